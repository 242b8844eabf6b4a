import {
  locationDetailSchema,
  locationPageSchema,
  locationSchema,
  newLocationSchema,
  optionalParameter,
} from '@audit/core';
import {z} from 'zod';
import {auditPageQuery, auditPageSchema, listHistory} from '../audits/lists';
import type {Context} from '../context';
import {idParams, noContent, type Api} from '../http/api';
import {limitSchema, positionSchema} from '../http/paging';
import {createLocation, hideLocation, listLocations, readLocation} from './queries';

const HISTORY_IN_DETAIL = 50;

const listQuery = z.object({
  since: optionalParameter(positionSchema),
  cursor: optionalParameter(positionSchema),
  limit: limitSchema(500, 2000),
});

export function locationRoutes(api: Api, context: Context): void {
  const {db} = context;

  api.get(
    '/locations',
    {schema: {querystring: listQuery, response: {200: locationPageSchema}}},
    ({query}) => listLocations(db, query.limit, query.cursor ?? query.since),
  );

  api.post(
    '/locations',
    {schema: {body: newLocationSchema, response: {200: locationSchema, 201: locationSchema}}},
    async ({actor, body}, reply) => {
      const {created, location} = await createLocation(context, actor.id, body);
      return reply.code(created ? 201 : 200).send(location);
    },
  );

  api.get(
    '/locations/:id',
    {schema: {params: idParams, response: {200: locationDetailSchema}}},
    async ({params: {id}}) => {
      const location = await readLocation(db, id);
      const {items, nextCursor} = await listHistory(db, id, {limit: HISTORY_IN_DETAIL});
      return {...location, audits: items, auditsCursor: nextCursor};
    },
  );

  api.get(
    '/locations/:id/audits',
    {schema: {params: idParams, querystring: auditPageQuery, response: {200: auditPageSchema}}},
    async ({params: {id}, query}) => {
      await readLocation(db, id);
      return listHistory(db, id, query);
    },
  );

  api.delete(
    '/locations/:id',
    {schema: {params: idParams, response: noContent}},
    async ({actor, params}, reply) => {
      await hideLocation(context, actor.id, params.id);
      return reply.code(204).send();
    },
  );
}
