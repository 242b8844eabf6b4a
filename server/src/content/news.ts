import {randomUUID} from 'node:crypto';
import {newsInputSchema, newsItemSchema, pageSchema, type NewsItem} from '@audit/core';
import type {Context} from '../context';
import type {NewsRow} from '../db/tables';
import {idParams, type Api} from '../http/api';
import {found} from '../http/errors';
import {pageBy, pageQuery} from '../http/paging';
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
    ({query}) =>
      pageBy(db.selectFrom('news').selectAll(), ['publishedAt', 'desc'], query, toNewsItem),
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
