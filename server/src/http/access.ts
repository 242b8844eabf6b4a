import type {FastifyContextConfig, FastifyRequest} from 'fastify';
import type {Claims} from '../accounts/accessTokens';
import {sessionRole, whyEnded} from '../accounts/sessions';
import type {Context} from '../context';
import type {Api} from './api';
import {Refusal} from './errors';

/** `token` checks only the signature, for a route that confirms the session in its own transaction. */
export type Access = 'public' | 'token' | 'session' | 'admin';

export type Actor = Claims;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    actor: Actor;
  }
}

export const PUBLIC = {access: 'public'} as const;

/** A route needs a session unless it says otherwise, and everything under /admin/ needs an admin. */
export function accessOf(url: string, config?: FastifyContextConfig): Access {
  return url.startsWith('/admin/') ? 'admin' : (config?.access ?? 'session');
}

async function confirm(context: Context, claims: Claims, access: Access): Promise<Actor> {
  const role = await sessionRole(context, claims.sessionId);
  if (!role) throw await whyEnded(context.db, claims.id);
  if (access === 'admin' && role !== 'admin') throw new Refusal('forbidden');
  // Made an admin since this token was issued: a 401 has the client fetch one with the new role.
  if (access === 'admin' && claims.role !== 'admin') throw new Refusal('unauthenticated');
  return {id: claims.id, sessionId: claims.sessionId, role};
}

export function guardRoutes(api: Api, context: Context): void {
  api.decorateRequest('actor');
  api.addHook('onRequest', async (request: FastifyRequest) => {
    const {url, config} = request.routeOptions;
    const access = url === undefined ? 'public' : accessOf(url, config);
    if (access === 'public') return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const claims = token && (await context.accessTokens.read(token));
    if (!claims) throw new Refusal('unauthenticated');
    request.actor = access === 'token' ? claims : await confirm(context, claims, access);
  });
}
