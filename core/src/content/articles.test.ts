import {expect, test} from 'vitest';
import {articleSchema} from '../schemas/content';
import {ARTICLE_IDS} from './articleIds';
import {builtInArticles} from './articles';
import {builtInQuestionSet} from './index';
import {secondEdition} from './secondEdition';

const {categories} = builtInQuestionSet;

test('the built-in articles pass the schema unchanged', () => {
  expect(articleSchema.array().parse(builtInArticles)).toEqual(builtInArticles);
});

test('each article id belongs to exactly one article', () => {
  expect(builtInArticles.map(article => article.id).sort()).toEqual(
    [...new Set(Object.values(ARTICLE_IDS))].sort(),
  );
});

test('every question links to an article of its own category', () => {
  const categoryOf = new Map(builtInArticles.map(article => [article.id, article.category]));
  const unlinked = [...categories, ...secondEdition.categories].flatMap(({key, questions}) =>
    questions.filter(question => categoryOf.get(question.articleId) !== key),
  );
  expect(unlinked.map(question => question.key)).toEqual([]);
});

test('the articles cover the basics, then the categories in survey order', () => {
  expect([...new Set(builtInArticles.map(article => article.category))]).toEqual([
    'basics',
    ...categories.map(category => category.key),
  ]);
});
