import {readFileSync} from 'node:fs';
import {LIMITS, SERVER_TIME_HEADER} from '@audit/core';
import compress from '@fastify/compress';
import etag from '@fastify/etag';
import fastify, {LogController, type FastifyReply, type FastifyServerOptions} from 'fastify';
import {validatorCompiler, type ZodTypeProvider} from 'fastify-type-provider-zod';
import type {Context} from '../context';
import {iso, MINUTE} from '../time';
import {guardRoutes} from './access';
import type {Api} from './api';
import {Refusal, sendError} from './errors';
import {useJson} from './json';
import {describeRoutes} from './openapi';

export interface LogStream {
  write(line: string): void;
}

/** Fastify with everything that is the same for all routes. */
export async function createApi(context: Context, stream: LogStream): Promise<Api> {
  const {LOG_LEVEL, TRUST_PROXY, TLS_CERT_FILE, TLS_KEY_FILE} = context.settings;
  const stamp = (reply: FastifyReply): FastifyReply =>
    reply.headers({
      [SERVER_TIME_HEADER]: iso(context.now()),
      'cache-control': 'private, no-cache',
      'x-content-type-options': 'nosniff',
    });
  const options: FastifyServerOptions = {
    logger: {level: LOG_LEVEL, stream},
    logController: new LogController({disableRequestLogging: true}),
    bodyLimit: LIMITS.jsonBytes,
    trustProxy: TRUST_PROXY ?? false,
    // Long enough for the largest photo on a poor link.
    requestTimeout: 10 * MINUTE,
    frameworkErrors: (error, request, reply) => sendError(error, request, stamp(reply)),
    // Calls on connections that are already open are served until shutdown reaches them.
    return503OnClosing: false,
    ...(TLS_CERT_FILE &&
      TLS_KEY_FILE && {
        https: {cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE)},
      }),
  };
  const api = fastify(options).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  useJson(api);
  api.setErrorHandler(sendError);
  api.setNotFoundHandler((request, reply) => sendError(new Refusal('not_found'), request, reply));
  api.addHook('onRequest', (_, reply, done) => {
    stamp(reply);
    done();
  });
  if (LOG_LEVEL === 'info') {
    // The route's pattern is logged instead of the address, and never a header or a body.
    api.addHook('onResponse', ({log, method, routeOptions}, {statusCode, elapsedTime}, done) => {
      log.info({
        route: `${method} ${routeOptions.url ?? '?'}`,
        status: statusCode,
        ms: Math.round(elapsedTime),
      });
      done();
    });
  }
  guardRoutes(api, context);

  await api.register(etag, {weak: true});
  await api.register(compress, {encodings: ['br', 'gzip'], globalDecompression: false});
  await describeRoutes(api);
  return api;
}
