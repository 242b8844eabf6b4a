import {
  CORRECTED_TIME_HEADER,
  locationDetailSchema,
  locationEditSchema,
  locationMergeSchema,
  locationPageSchema,
  locationReceiptSchema,
  locationRecordSchema,
  locationSchema,
  newLocationSchema,
  optionalParameter,
} from '@audit/core';
import {z} from 'zod';
import {readTimeHeader} from '../audits/clock';
import {auditPageQuery, auditPageSchema, listHistory} from '../audits/lists';
import type {Context} from '../context';
import {idParams, noContent, type Api} from '../http/api';
import {limitSchema} from '../http/paging';
import {createLocation} from './create';
import {deleteLocation, editLocation, mergeLocation} from './manage';
import {readLocation} from './read';
import {readRecord} from './record';
import {listLocations, syncTokenSchema} from './sync';

const HISTORY_IN_DETAIL = 50;

const listQuery = z.object({
  since: optionalParameter(syncTokenSchema),
  cursor: optionalParameter(syncTokenSchema),
  limit: limitSchema(500, 2000),
});

export function locationRoutes(api: Api, context: Context): void {
  const {db} = context;

  api.get(
    '/locations',
    {schema: {querystring: listQuery, response: {200: z.compile(locationPageSchema)}}},
    ({query}) => listLocations(db, query.limit, query.cursor ?? query.since),
  );

  api.post(
    '/locations',
    {
      schema: {
        body: newLocationSchema,
        response: {200: locationReceiptSchema, 201: locationReceiptSchema},
      },
    },
    async ({actor, body, headers}, reply) => {
      const correctedTime = readTimeHeader(headers[CORRECTED_TIME_HEADER]);
      const {created, receipt} = await createLocation(context, actor.id, body, correctedTime);
      return reply.code(created ? 201 : 200).send(receipt);
    },
  );

  api.get(
    '/locations/:id',
    {schema: {params: idParams, response: {200: locationDetailSchema}}},
    async ({params}) => {
      const location = await readLocation(db, params.id);
      const {items, nextCursor} = await listHistory(db, location.id, {limit: HISTORY_IN_DETAIL});
      return {...location, audits: items, auditsCursor: nextCursor};
    },
  );

  api.get(
    '/locations/:id/audits',
    {schema: {params: idParams, querystring: auditPageQuery, response: {200: auditPageSchema}}},
    async ({params, query}) => listHistory(db, (await readLocation(db, params.id)).id, query),
  );

  api.get(
    '/locations/:id/record',
    {schema: {params: idParams, response: {200: z.compile(locationRecordSchema)}}},
    ({actor, params}) => readRecord(db, actor, params.id),
  );

  api.patch(
    '/locations/:id',
    {schema: {params: idParams, body: locationEditSchema, response: {200: locationSchema}}},
    ({actor, params, body}) => editLocation(context, actor, params.id, body),
  );

  api.post(
    '/admin/locations/:id/merge',
    {schema: {params: idParams, body: locationMergeSchema, response: {200: locationSchema}}},
    ({actor, params, body}) => mergeLocation(context, actor, params.id, body.intoId),
  );

  api.delete(
    '/locations/:id',
    {schema: {params: idParams, response: noContent}},
    async ({actor, params}, reply) => {
      await deleteLocation(context, actor, params.id);
      return reply.code(204).send();
    },
  );
}
