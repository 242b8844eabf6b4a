import {createSecretKey} from 'node:crypto';
import type {User} from '@audit/core';
import {errors, jwtVerify, SignJWT} from 'jose';
import {LruMap} from 'toad-cache';
import type {Database} from '../db/tables';
import {MINUTE} from '../time';

const LIFETIME = 15 * MINUTE;

export type Claims = Pick<User, 'id' | 'role'> & {sessionId: string};

export interface AccessTokens {
  issue(claims: Claims): Promise<string>;
  /** Null for a token that is forged, damaged or expired. */
  read(token: string): Promise<Claims | null>;
}

interface Payload {
  sub: string;
  sid: string;
  role: Claims['role'];
  exp: number;
}

export async function loadAccessTokens(db: Database, now: () => number): Promise<AccessTokens> {
  const {signingSecret} = await db
    .selectFrom('installation')
    .select('signingSecret')
    .executeTakeFirstOrThrow();
  const key = createSecretKey(signingSecret, 'base64url');
  // Checking a signature costs a trip to the thread pool; a device repeats one token for minutes.
  const verified = new LruMap<Payload>(5000);

  async function verify(token: string): Promise<Payload | null> {
    try {
      const {payload} = await jwtVerify<Payload>(token, key, {
        algorithms: ['HS256'],
        currentDate: new Date(now()),
      });
      verified.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }

  return {
    issue: ({id, sessionId, role}) =>
      new SignJWT({sub: id, sid: sessionId, role})
        .setProtectedHeader({alg: 'HS256'})
        .setIssuedAt(new Date(now()))
        .setExpirationTime(new Date(now() + LIFETIME))
        .sign(key),
    async read(token) {
      const payload = verified.get(token) ?? (await verify(token));
      if (!payload || payload.exp * 1000 <= now()) return null;
      return {id: payload.sub, sessionId: payload.sid, role: payload.role};
    },
  };
}
