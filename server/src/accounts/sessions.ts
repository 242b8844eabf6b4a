import {randomBytes, randomUUID} from 'node:crypto';
import type {Tokens, User} from '@audit/core';
import type {Context} from '../context';
import type {Database, UserRow} from '../db/tables';
import {write} from '../db/write';
import {digest} from '../digest';
import {Refusal} from '../http/errors';
import {DAY} from '../time';

const IDLE_LIFETIME = 90 * DAY;

/** Refused if the password changed, or the account went, while the old password was being checked. */
export async function startSession(
  context: Context,
  {id, role, passwordHash}: Pick<UserRow, 'id' | 'role' | 'passwordHash'>,
): Promise<Tokens> {
  const sessionId = randomUUID();
  const refreshToken = randomBytes(32).toString('base64url');
  await write(context, async trx => {
    const {suspendedAt} = await trx
      .selectFrom('users')
      .select('suspendedAt')
      .where(where => where.and({id, passwordHash}))
      .executeTakeFirstOrThrow(() => new Refusal('wrong_credentials'));
    if (suspendedAt !== null) throw new Refusal('account_suspended');
    await trx
      .insertInto('sessions')
      .values({
        id: sessionId,
        userId: id,
        refreshHash: digest(refreshToken),
        expiresAt: context.now() + IDLE_LIFETIME,
      })
      .execute();
  });
  return {accessToken: await context.accessTokens.issue({id, sessionId, role}), refreshToken};
}

export async function sessionRole(
  {db}: Context,
  sessionId: string,
): Promise<User['role'] | undefined> {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select('role')
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  return row?.role;
}

/** The answer to a call whose session is not there. */
export async function whyEnded(
  db: Database,
  userId: string,
  otherwise: 'unauthenticated' | 'session_ended' = 'unauthenticated',
): Promise<Refusal> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  return new Refusal(user ? otherwise : 'account_gone');
}

/** The refresh token stays the same, so a lost reply or several calls at once can sign nobody out. */
export async function refreshSession(
  context: Context,
  refreshToken: string,
  userId?: string,
): Promise<Tokens> {
  const {db, now, accessTokens} = context;
  const session = await db
    .updateTable('sessions')
    .set({expiresAt: now() + IDLE_LIFETIME})
    .where('refreshHash', '=', digest(refreshToken))
    .where('expiresAt', '>', now())
    .returning(['id', 'userId'])
    .executeTakeFirst();
  const role = session && (await sessionRole(context, session.id));
  if (!session || !role) {
    throw userId ? await whyEnded(db, userId, 'session_ended') : new Refusal('session_ended');
  }
  const accessToken = await accessTokens.issue({id: session.userId, sessionId: session.id, role});
  return {accessToken, refreshToken};
}

export async function endSession({db}: Context, refreshToken: string): Promise<void> {
  await db.deleteFrom('sessions').where('refreshHash', '=', digest(refreshToken)).execute();
}

/** Reset codes go too, since each can start a session. Says how many sessions there were. */
export async function endAllSessions(db: Database): Promise<number> {
  await db.updateTable('users').set({resetCodeHash: null, resetExpiresAt: null}).execute();
  return Number((await db.deleteFrom('sessions').executeTakeFirst()).numDeletedRows);
}
