import {ERRORS, type ErrorBody, type ErrorCode, type Problem} from '@audit/core';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The code for a body that fails its schema, where the catalogue has a closer one. */
    invalidBody?: ErrorCode;
  }
}

const MAX_PROBLEMS = 100;

/** How a file system, SQLite and PostgreSQL each say that there is no room. */
const NO_ROOM = new Set(['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100']);

interface Particulars {
  message?: string;
  problems?: Problem[];
  retryAfterSeconds?: number;
  /** What went wrong on the server, for the log alone. */
  fault?: unknown;
}

/** An answer from the error catalogue. Anything else that is thrown becomes a 500. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly particulars: Particulars = {},
  ) {
    super(particulars.message ?? ERRORS[code].message);
  }
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}

export function tooLarge(what: string, limit: string): Refusal {
  return new Refusal('too_large', {message: `${what} is over the limit of ${limit}.`});
}

/** Always logged, since only the operator can put it right. */
export function diskFull(fault = new Error()): Refusal {
  return new Refusal('disk_full', {retryAfterSeconds: 60, fault});
}

export function sizeText(bytes: number): string {
  return bytes < 2 ** 20 ? `${bytes / 2 ** 10} kB` : `${bytes / 2 ** 20} MB`;
}

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (NO_ROOM.has(error.code)) return diskFull(error);
  if (error.validation) {
    const problems = error.validation.slice(0, MAX_PROBLEMS).map(({instancePath, message}) => ({
      path: instancePath.slice(1).replaceAll('/', '.'),
      message: message ?? 'Invalid value',
    }));
    const closer = error.validationContext === 'body' && request.routeOptions.config.invalidBody;
    const code = closer || 'invalid_request';
    const first = `${problems[0]?.path || error.validationContext}: ${problems[0]?.message}`;
    return new Refusal(code, {message: `${ERRORS[code].message} ${first}`, problems});
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE')
    return tooLarge('The body', sizeText(request.routeOptions.bodyLimit));
  if (error.statusCode === 415) return new Refusal('unsupported_media');
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal('invalid_request', {message: error.message});
  }
  return undefined;
}

/** Drivers put a query's values or a recipient in their messages, so a log gets only the kind and place. */
export function loggable(error: unknown): {kind: string; code?: unknown; at?: string[]} {
  if (!(error instanceof Error)) return {kind: typeof error};
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length);
  return {
    kind: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    at: frames?.match(/(?<=^ {4}at ).+/gm) ?? [],
  };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error, request);
  const fault = refusal ? refusal.particulars.fault : error;
  if (fault) {
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({route, error: loggable(fault)}, refusal?.message ?? 'request failed');
  }
  const {code, message, particulars} = refusal ?? new Refusal('internal');
  if (particulars.retryAfterSeconds) reply.header('retry-after', particulars.retryAfterSeconds);
  const body: ErrorBody = {code, message, details: particulars.problems?.slice(0, MAX_PROBLEMS)};
  void reply.code(ERRORS[code].status).type('application/json').send(body);
}
