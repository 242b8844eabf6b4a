import {challengeInputSchema, challengeSchema, pageSchema} from '@audit/core';
import {editingRoutes} from '../content/editingRoutes';
import type {Context} from '../context';
import {idParams, type Api} from '../http/api';
import {pageQuery} from '../http/paging';
import {challengeColumns, joinChallenge, listChallenges, readChallenge} from './queries';

export function challengeRoutes(api: Api, context: Context): void {
  const {db} = context;

  for (const url of ['/content/challenges', '/challenges']) {
    api.get(
      url,
      {schema: {querystring: pageQuery, response: {200: pageSchema(challengeSchema)}}},
      ({actor, query}) => listChallenges(db, actor.id, query),
    );
  }

  api.post(
    '/challenges/:id/join',
    {schema: {params: idParams, response: {200: challengeSchema}}},
    ({actor, params}) => joinChallenge(context, actor.id, params.id),
  );

  editingRoutes(api, context, {
    table: 'challenges',
    input: challengeInputSchema,
    item: challengeSchema,
    columnsOf: challengeColumns,
    read: (trx, id, actor) => readChallenge(trx, actor.id, id),
  });
}
