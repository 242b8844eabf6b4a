import {
  auditReceiptSchema,
  auditSchema,
  auditSubmissionSchema,
  DEVICE_TIME_HEADER,
  voidRequestSchema,
} from '@audit/core';
import {z} from 'zod';
import type {Context} from '../context';
import {idParams, type Api} from '../http/api';
import {auditPageQuery, auditPageSchema, listOwnAudits} from './lists';
import {readAudit, voidAudit} from './queries';
import {auditSubmitter} from './submit';

/** NaN unless the header is an ISO time: `Date.parse` alone would read a bare "1" as the year 2001. */
function readDeviceTime(header: unknown): number {
  return typeof header === 'string' && /-\d\dT.+(Z|[+-]\d\d:\d\d)$/.test(header)
    ? Date.parse(header)
    : NaN;
}

export function auditRoutes(api: Api, context: Context): void {
  const {db} = context;
  const submit = auditSubmitter(context);

  api.post(
    '/audits',
    {
      config: {access: 'token'},
      compress: false,
      schema: {
        description: 'Send the time on the device, in ISO 8601, in the X-Device-Time header.',
        body: z.compile(auditSubmissionSchema),
        response: {200: auditReceiptSchema, 201: z.compile(auditReceiptSchema)},
      },
    },
    async ({actor, body, headers}, reply) => {
      const {created, receipt} = await submit(
        actor,
        body,
        readDeviceTime(headers[DEVICE_TIME_HEADER]),
      );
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
}
