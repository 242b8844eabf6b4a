import {randomUUID} from 'node:crypto';
import {newsInputSchema, newsItemSchema, pageSchema, type NewsItem} from '@audit/core';
import {sql} from 'kysely';
import type {Context} from '../context';
import type {NewsRow} from '../db/tables';
import {idParams, type Api} from '../http/api';
import {found} from '../http/errors';
import {pageQuery, positionText, toPage} from '../http/paging';
import {iso} from '../time';
import {deleteRoute} from './deleteRoute';
import {readTexts, storeTexts} from './text';

function toNewsItem(row: NewsRow): NewsItem {
  return {id: row.id, ...readTexts(row), publishedAt: iso(row.publishedAt)};
}

export function newsRoutes(api: Api, {db, now}: Context): void {
  api.get(
    '/content/news',
    {schema: {querystring: pageQuery, response: {200: pageSchema(newsItemSchema)}}},
    async ({query: {cursor, limit}}) => {
      let query = db.selectFrom('news').selectAll();
      if (cursor)
        query = query.where(sql<boolean>`("publishedAt", id) < (${cursor.rank}, ${cursor.id})`);
      const rows = await query
        .orderBy('publishedAt', 'desc')
        .orderBy('id', 'desc')
        .limit(limit + 1)
        .execute();
      return toPage(rows, limit, row => positionText(row.publishedAt, row.id), toNewsItem);
    },
  );

  api.post(
    '/admin/news',
    {schema: {body: newsInputSchema, response: {201: newsItemSchema}}},
    async ({body}, reply) => {
      const row = {id: randomUUID(), publishedAt: now(), ...storeTexts(body)};
      await db.insertInto('news').values(row).execute();
      return reply.code(201).send(toNewsItem(row));
    },
  );

  api.put(
    '/admin/news/:id',
    {schema: {params: idParams, body: newsInputSchema, response: {200: newsItemSchema}}},
    async ({params, body}) => {
      const update = db.updateTable('news').set(storeTexts(body)).where('id', '=', params.id);
      return toNewsItem(found(await update.returningAll().executeTakeFirst()));
    },
  );

  deleteRoute(api, db, 'news');
}
