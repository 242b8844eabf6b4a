import type {Database} from '../db/tables';
import {idParams, noContent, type Api} from '../http/api';
import {found} from '../http/errors';

export function deleteRoute(
  api: Api,
  db: Database,
  table: 'news' | 'articles' | 'challenges',
): void {
  api.delete(
    `/admin/${table}/:id`,
    {schema: {params: idParams, response: noContent}},
    async ({params}, reply) => {
      found(
        await db.deleteFrom(table).where('id', '=', params.id).returning('id').executeTakeFirst(),
      );
      return reply.code(204).send();
    },
  );
}
