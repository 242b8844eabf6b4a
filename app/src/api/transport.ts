import {errorBodySchema, SERVER_TIME_HEADER} from '@audit/core';
import axios, {type AxiosAdapter, type AxiosResponse} from 'axios';
import type {z} from 'zod';
import {ApiError, PROXY_TOO_LARGE} from './ApiError';

export interface Call<Reply> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  /** Asked for at each attempt, since a refresh may come between two. */
  headers?(): Record<string, string>;
  /** The reply must parse as this. Use `z.unknown()` where there is no body. */
  schema: z.ZodType<Reply>;
  responseType?: 'json' | 'arraybuffer';
  timeoutMs?: number;
  /** Aborting it fails the call as `unreachable`. The server may still have acted. */
  signal?: AbortSignal;
}

/** Resolves to the parsed reply, or rejects with an `ApiError`. */
export type Request = <Reply>(call: Call<Reply>) => Promise<Reply>;

export const TIMEOUT_MS = 20_000;
const WAIT_STATUSES = [408, 429];

interface TransportOptions {
  serverUrl: string;
  adapter?: AxiosAdapter;
  /** Called as a request starts. What it returns is given the reply's time. */
  awaitServerTime(): (time: number) => void;
}

function retryAfterMs(header: unknown, serverTime: number): number | undefined {
  if (typeof header !== 'string') return undefined;
  const wait = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - serverTime;
  return wait > 0 ? wait : undefined;
}

/** A refused download arrives as bytes, though it holds JSON. Our error bodies are ASCII. */
function errorBodyOf(data: unknown): unknown {
  if (!(data instanceof ArrayBuffer)) return data;
  try {
    return JSON.parse(String.fromCharCode(...new Uint8Array(data.slice(0, 8192))));
  } catch {
    return null;
  }
}

function failureOf({status, data, headers}: AxiosResponse, serverTime: number): ApiError {
  const body = Number.isNaN(serverTime) ? null : errorBodySchema.safeParse(errorBodyOf(data)).data;
  const particulars = {
    ...body,
    status,
    retryAfterMs: retryAfterMs(headers['retry-after'], serverTime),
  };
  if (status >= 500 || WAIT_STATUSES.includes(status)) return new ApiError('not_now', particulars);
  if (status === 413 && !body) return new ApiError('refused', {status, ...PROXY_TOO_LARGE});
  return new ApiError(body && status >= 400 ? 'refused' : 'not_ours', particulars);
}

/** A reply is ours only if it carries the server's time and has the expected shape. */
export function createTransport({serverUrl, adapter, awaitServerTime}: TransportOptions): Request {
  const http = axios.create({baseURL: serverUrl, validateStatus: null, ...(adapter && {adapter})});

  return async call => {
    const onServerTime = awaitServerTime();
    const response = await http
      .request({
        method: call.method ?? 'GET',
        url: call.path,
        params: call.query,
        data: call.body,
        headers: call.headers?.(),
        responseType: call.responseType,
        timeout: call.timeoutMs ?? TIMEOUT_MS,
        signal: call.signal,
      })
      .catch((cause: unknown) => {
        throw new ApiError('unreachable', {cause});
      });

    const serverTime = Date.parse(String(response.headers[SERVER_TIME_HEADER]));
    if (Number.isNaN(serverTime)) throw failureOf(response, serverTime);
    onServerTime(serverTime);
    if (response.status >= 300) throw failureOf(response, serverTime);
    const reply = call.schema.safeParse(response.data);
    if (!reply.success) throw new ApiError('not_ours', {cause: reply.error});
    return reply.data;
  };
}
