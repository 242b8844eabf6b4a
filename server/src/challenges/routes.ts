import {randomUUID} from 'node:crypto';
import {challengeInputSchema, challengeSchema, pageSchema} from '@audit/core';
import {deleteRoute} from '../content/deleteRoute';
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

  api.post(
    '/admin/challenges',
    {schema: {body: challengeInputSchema, response: {201: challengeSchema}}},
    async ({actor, body}, reply) => {
      const id = randomUUID();
      await db
        .insertInto('challenges')
        .values({id, ...challengeColumns(body)})
        .execute();
      return reply.code(201).send(await readChallenge(db, actor.id, id));
    },
  );

  api.put(
    '/admin/challenges/:id',
    {schema: {params: idParams, body: challengeInputSchema, response: {200: challengeSchema}}},
    async ({actor, params: {id}, body}) => {
      await db.updateTable('challenges').set(challengeColumns(body)).where('id', '=', id).execute();
      return readChallenge(db, actor.id, id);
    },
  );

  deleteRoute(api, db, 'challenges');
}
