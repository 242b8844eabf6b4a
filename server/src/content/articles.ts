import {randomUUID} from 'node:crypto';
import {articleInputSchema, articleSchema, pageSchema, type Article} from '@audit/core';
import {builtInArticles} from '@audit/core/articles';
import type {Context} from '../context';
import type {ArticleRow} from '../db/tables';
import {write} from '../db/write';
import {idParams, type Api} from '../http/api';
import {found} from '../http/errors';
import {pageBy, pageQuery} from '../http/paging';
import {iso} from '../time';
import {deleteRoute} from './deleteRoute';
import {readTexts, storeTexts} from './text';

function toArticle(row: ArticleRow): Article {
  return {id: row.id, category: row.category, ...readTexts(row), updatedAt: iso(row.updatedAt)};
}

/** Each built-in article is added once, so an admin's edits and deletions stand. */
export function seedArticles(context: Context): Promise<void> {
  return write(context, async trx => {
    const unseen = await trx
      .insertInto('seededArticles')
      .values(builtInArticles.map(({id}) => ({id})))
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .execute();
    for (const [position, article] of builtInArticles.entries()) {
      const {id, category, updatedAt} = article;
      if (!unseen.some(row => row.id === id)) continue;
      await trx
        .insertInto('articles')
        .values({id, category, position, updatedAt: Date.parse(updatedAt), ...storeTexts(article)})
        .execute();
    }
  });
}

export function articleRoutes(api: Api, {db, now}: Context): void {
  for (const url of ['/content/articles', '/articles']) {
    api.get(
      url,
      {schema: {querystring: pageQuery, response: {200: pageSchema(articleSchema)}}},
      ({query}) =>
        pageBy(db.selectFrom('articles').selectAll(), ['position', 'asc'], query, toArticle),
    );
  }

  api.post(
    '/admin/articles',
    {schema: {body: articleInputSchema, response: {201: articleSchema}}},
    async ({body}, reply) => {
      const row = {
        id: randomUUID(),
        category: body.category,
        position: now(),
        updatedAt: now(),
        ...storeTexts(body),
      };
      await db.insertInto('articles').values(row).execute();
      return reply.code(201).send(toArticle(row));
    },
  );

  api.put(
    '/admin/articles/:id',
    {schema: {params: idParams, body: articleInputSchema, response: {200: articleSchema}}},
    async ({params, body}) => {
      const update = db
        .updateTable('articles')
        .set({category: body.category, updatedAt: now(), ...storeTexts(body)})
        .where('id', '=', params.id);
      return toArticle(found(await update.returningAll().executeTakeFirst()));
    },
  );

  deleteRoute(api, db, 'articles');
}
