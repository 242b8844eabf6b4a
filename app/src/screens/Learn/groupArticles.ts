import type {Article, Category, LocalizedText} from '@audit/core';

export interface Shelf {
  key: string;
  /** A category's own title, or the name of one of the app's labels. */
  title: LocalizedText | 'basics' | 'other';
  articles: Article[];
}

const BASICS = 'basics';

/** The basics, then the categories in survey order, then articles whose category the set lacks. */
export function groupArticles(
  articles: readonly Article[],
  categories: readonly Pick<Category, 'key' | 'title'>[],
): Shelf[] {
  const shelves = new Map<string, Shelf>([[BASICS, {key: BASICS, title: BASICS, articles: []}]]);
  for (const {key, title} of categories) shelves.set(key, {key, title, articles: []});
  // No category's key is empty.
  const other: Shelf = {key: '', title: 'other', articles: []};
  for (const article of articles) (shelves.get(article.category) ?? other).articles.push(article);
  return [...shelves.values(), other].filter(shelf => shelf.articles.length > 0);
}
