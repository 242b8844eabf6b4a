import {articleInputSchema, articleSchema, pageSchema, type Article} from '@audit/core';
import {builtInArticles} from '@audit/core/articles';
import type {Context} from '../context';
import type {ArticleRow, Database} from '../db/tables';
import {write} from '../db/write';
import type {Api} from '../http/api';
import {found} from '../http/errors';
import {pageBy, pageQuery} from '../http/paging';
import {iso} from '../time';
import {editingRoutes} from './editingRoutes';
import {readTexts, storeTexts} from './text';

function toArticle(row: ArticleRow): Article {
  return {...row, ...readTexts(row), updatedAt: iso(row.updatedAt)};
}

async function seedArticle(
  trx: Database,
  article: Article,
  position: number,
  seededAt?: number,
): Promise<void> {
  const {id, category} = article;
  const updatedAt = Date.parse(article.updatedAt);
  const content = {category, updatedAt, ...storeTexts(article)};
  const stored = trx.updateTable('articles').where('id', '=', id);
  if (seededAt === undefined) {
    await trx.insertInto('seededArticles').values({id, updatedAt}).execute();
    await trx
      .insertInto('articles')
      .values({id, position, revision: 1, ...content})
      .execute();
    return;
  }
  await stored.set({position}).execute();
  if (updatedAt <= seededAt) return;
  await trx.updateTable('seededArticles').set({updatedAt}).where('id', '=', id).execute();
  await stored
    .set(column => ({...content, revision: column('revision', '+', 1)}))
    .where('updatedAt', '=', seededAt)
    .execute();
}

/** Brings the built-in articles up to this release's text, unless an admin edited or deleted them. */
export function seedArticles(context: Context): Promise<void> {
  return write(context, async trx => {
    const seeded = await trx.selectFrom('seededArticles').selectAll().execute();
    for (const [position, article] of builtInArticles.entries())
      await seedArticle(
        trx,
        article,
        position,
        seeded.find(({id}) => id === article.id)?.updatedAt,
      );
  });
}

export function articleRoutes(api: Api, context: Context): void {
  for (const url of ['/content/articles', '/articles']) {
    api.get(
      url,
      {schema: {querystring: pageQuery, response: {200: pageSchema(articleSchema)}}},
      ({query}) =>
        pageBy(
          context.db.selectFrom('articles').selectAll(),
          ['position', 'asc'],
          query,
          toArticle,
        ),
    );
  }

  editingRoutes(api, context, {
    table: 'articles',
    input: articleInputSchema,
    item: articleSchema,
    columnsOf: article => ({category: article.category, ...storeTexts(article)}),
    timed: {created: ['position', 'updatedAt'], edited: ['updatedAt']},
    read: async (db, id) =>
      toArticle(
        found(await db.selectFrom('articles').selectAll().where('id', '=', id).executeTakeFirst()),
      ),
  });
}
