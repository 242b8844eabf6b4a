import {randomUUID} from 'node:crypto';
import type {AuditReceipt, Location, NewLocation, Photo, Session, SignUp} from '@audit/core';
import {
  auditBody,
  locationBody,
  photoForm,
  plainJpeg,
  signUpBody,
  type AuditFields,
} from './samples';

export interface Call {
  method: string;
  url: string;
  headers: Record<string, string>;
  payload?: string | Buffer;
}

export interface RawReply {
  status: number;
  headers: Record<string, unknown>;
  bytes: Buffer;
}

export type Transport = (call: Call) => Promise<RawReply>;

export function httpTransport(origin: string): Transport {
  return async ({method, url, headers, payload}) => {
    const response = await fetch(origin + url, {
      method,
      headers,
      body: payload as BodyInit,
      redirect: 'manual',
    });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      bytes: Buffer.from(await response.arrayBuffer()),
    };
  };
}

async function encode(
  body: unknown,
): Promise<[headers: Record<string, string>, payload?: string | Buffer]> {
  if (body === undefined) return [{}];
  if (!(body instanceof FormData)) {
    return [
      {'content-type': 'application/json'},
      Buffer.isBuffer(body) ? body : JSON.stringify(body),
    ];
  }
  const encoded = new Response(body);
  return [Object.fromEntries(encoded.headers), Buffer.from(await encoded.arrayBuffer())];
}

/** Calls the API. A body is JSON, a form, or a Buffer that is sent as it is. */
export function client(
  transport: Transport,
  accessToken: () => string | undefined = () => undefined,
) {
  async function send(
    method: string,
    url: string,
    body?: unknown,
    extra: Record<string, string> = {},
  ) {
    const [headers, payload] = await encode(body);
    const token = accessToken();
    if (token) headers.authorization = `Bearer ${token}`;
    const reply = await transport({method, url, headers: {...headers, ...extra}, payload});
    const isJson = String(reply.headers['content-type']).includes('json') && reply.bytes.length > 0;
    return {...reply, body: isJson ? JSON.parse(reply.bytes.toString()) : undefined};
  }
  return {
    send,
    get: (url: string) => send('GET', url),
    post: (url: string, body: unknown = {}, headers?: Record<string, string>) =>
      send('POST', url, body, headers),
    put: (url: string, body: unknown) => send('PUT', url, body),
    patch: (url: string, body: unknown) => send('PATCH', url, body),
    delete: (url: string) => send('DELETE', url),
  };
}

export type Client = ReturnType<typeof client>;
export type Reply = Awaited<ReturnType<Client['send']>>;

/** The body of a reply that had to succeed. */
export async function ok<Body>(call: Promise<Reply>): Promise<Body> {
  const {status, body} = await call;
  if (status >= 300) throw new Error(`Refused with ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** A client with a session, and the steps that most tests begin with. */
export function account(transport: Transport, session: Session, now: () => number = Date.now) {
  const tokens = {accessToken: session.accessToken, refreshToken: session.refreshToken};
  const api = client(transport, () => tokens.accessToken);
  return {
    ...api,
    tokens,
    session: {...session},
    id: session.user.id,
    email: session.user.email,
    refresh: async () => void Object.assign(tokens, await ok(api.post('/auth/refresh', tokens))),
    me: () => ok<Session['user']>(api.get('/me')),
    addLocation: (fields?: Partial<NewLocation>) =>
      ok<Location>(api.post('/locations', locationBody(fields))),
    submit: (locationId: string, fields?: AuditFields) =>
      ok<AuditReceipt>(api.post('/audits', auditBody(locationId, {at: now(), ...fields}))),
    upload: async (auditId: string, id: string = randomUUID(), file?: Buffer) =>
      ok<Photo>(api.post('/photos', photoForm({id, auditId}, file ?? (await plainJpeg())))),
  };
}

export type Account = ReturnType<typeof account>;

export async function signUp(
  transport: Transport,
  fields?: Partial<SignUp>,
  now?: () => number,
): Promise<Account> {
  return account(
    transport,
    await ok(client(transport).post('/auth/signup', signUpBody(fields))),
    now,
  );
}
