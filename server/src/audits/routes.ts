import {
  auditOverviewSchema,
  auditReceiptSchema,
  auditSchema,
  auditSubmissionSchema,
  CORRECTED_TIME_HEADER,
  DEVICE_TIME_HEADER,
  idSchema,
  optionalParameter,
  pageSchema,
  voidRequestSchema,
} from '@audit/core';
import {z} from 'zod';
import type {Context} from '../context';
import {idParams, type Api} from '../http/api';
import {pageQuery} from '../http/paging';
import {readTimeHeader} from './clock';
import {auditPageQuery, auditPageSchema, listOwnAudits, listRecentAudits} from './lists';
import {readAudit} from './read';
import {auditSubmitter} from './submit';
import {voidAudit} from './voiding';

export function auditRoutes(api: Api, context: Context): void {
  const {db} = context;
  const submit = auditSubmitter(context);

  api.post(
    '/audits',
    {
      config: {access: 'token'},
      compress: false,
      schema: {
        description:
          'Send the time on the device, in ISO 8601, in the X-Device-Time header. To send an audit ' +
          'again after a restore, put the submittedAt of its earlier receipt in X-Corrected-Time.',
        body: z.compile(auditSubmissionSchema),
        response: {200: auditReceiptSchema, 201: z.compile(auditReceiptSchema)},
      },
    },
    async ({actor, body, headers}, reply) => {
      const {created, receipt} = await submit(actor, body, {
        deviceTime: readTimeHeader(headers[DEVICE_TIME_HEADER]),
        correctedTime: readTimeHeader(headers[CORRECTED_TIME_HEADER]),
      });
      return reply.code(created ? 201 : 200).send(receipt);
    },
  );

  api.get(
    '/audits/:id',
    {schema: {params: idParams, response: {200: auditSchema}}},
    ({actor, params}) => readAudit(db, actor, params.id),
  );

  api.post(
    '/audits/:id/void',
    {schema: {params: idParams, body: voidRequestSchema.nullish(), response: {200: auditSchema}}},
    ({actor, params, body}) => voidAudit(context, actor, params.id, body?.reason),
  );

  api.get(
    '/me/audits',
    {schema: {querystring: auditPageQuery, response: {200: auditPageSchema}}},
    ({actor, query}) => listOwnAudits(db, actor.id, query),
  );

  api.get(
    '/admin/audits',
    {
      schema: {
        querystring: pageQuery.extend({auditorId: optionalParameter(idSchema)}),
        response: {200: pageSchema(auditOverviewSchema)},
      },
    },
    ({query}) => listRecentAudits(db, query),
  );
}
