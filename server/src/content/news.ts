import {newsInputSchema, newsItemSchema, pageSchema, type NewsItem} from '@audit/core';
import type {Context} from '../context';
import type {NewsRow} from '../db/tables';
import type {Api} from '../http/api';
import {found} from '../http/errors';
import {pageBy, pageQuery} from '../http/paging';
import {iso} from '../time';
import {editingRoutes} from './editingRoutes';
import {readTexts, storeTexts} from './text';

function toNewsItem(row: NewsRow): NewsItem {
  return {...row, ...readTexts(row), publishedAt: iso(row.publishedAt)};
}

export function newsRoutes(api: Api, context: Context): void {
  api.get(
    '/content/news',
    {schema: {querystring: pageQuery, response: {200: pageSchema(newsItemSchema)}}},
    ({query}) =>
      pageBy(context.db.selectFrom('news').selectAll(), ['publishedAt', 'desc'], query, toNewsItem),
  );

  editingRoutes(api, context, {
    table: 'news',
    input: newsInputSchema,
    item: newsItemSchema,
    columnsOf: news => ({...storeTexts(news)}),
    timed: {created: ['publishedAt'], edited: []},
    read: async (db, id) =>
      toNewsItem(
        found(await db.selectFrom('news').selectAll().where('id', '=', id).executeTakeFirst()),
      ),
  });
}
