import fc from 'fast-check';
import {expect, test} from 'vitest';
import {groupArticles} from './groupArticles';

const article = (category: string, index: number) => ({
  id: String(index),
  category,
  title: {en: 'Title'},
  body: {en: 'Body'},
  updatedAt: '2026-01-01T00:00:00Z',
});
const category = (key: string) => ({key, title: {en: key}});

test('the basics lead, categories follow in survey order, and unknown ones share the end', () => {
  const shelves = groupArticles(
    ['gone', 'lifts', 'entrances', 'basics', 'lifts', 'removed'].map(article),
    ['entrances', 'parking', 'lifts'].map(category),
  );
  expect(shelves.map(({title, articles}) => [title, articles.map(({id}) => id)])).toEqual([
    ['basics', ['3']],
    [{en: 'entrances'}, ['2']],
    [{en: 'lifts'}, ['1', '4']],
    ['other', ['0', '5']],
  ]);
});

test('every article is listed once, under a key of its own shelf', () => {
  const key = fc.constantFrom('basics', 'other', 'lifts', 'parking');
  fc.assert(
    fc.property(fc.array(key), fc.uniqueArray(key), (topics, keys) => {
      const articles = topics.map(article);
      const shelves = groupArticles(articles, keys.map(category));
      const listed = shelves.flatMap(shelf => shelf.articles);
      expect(listed.sort((a, b) => Number(a.id) - Number(b.id))).toEqual(articles);
      expect(new Set(shelves.map(shelf => shelf.key)).size).toBe(shelves.length);
    }),
    {seed: 1},
  );
});
