import {
  profileChangeSchema,
  refreshSchema,
  resetConfirmSchema,
  resetDeliverySchema,
  resetRequestSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
  tokensSchema,
  userSchema,
  type Session,
} from '@audit/core';
import type {Context} from '../context';
import type {UserRow} from '../db/tables';
import {PUBLIC} from '../http/access';
import {noContent, type Api} from '../http/api';
import {loggable} from '../http/errors';
import {countAttempts, forgetAttempts, giveBack, limitGuess, type Attempt} from './attempts';
import {resetPassword} from './reset';
import {connectToMail, mailResetCode} from './resetMail';
import {readServerId} from './serverId';
import {endSession, refreshSession, startSession} from './sessions';
import {checkSignUpCode} from './signUpCode';
import {changeProfile, checkPassword, createUser, deleteUser, readUser} from './users';

const ACCOUNT_BODY_BYTES = 64 * 1024;

function passwordAttempts(email: string, ip: string): Attempt[] {
  return [
    ['passwordByEmailAndAddress', email, ip],
    ['passwordByEmail', email],
  ];
}

function signInRoutes(api: Api, context: Context): void {
  const signIn = async (user: UserRow): Promise<Session> => ({
    ...(await startSession(context, user)),
    user: await readUser(context.db, user.id),
    serverId: await readServerId(context.db),
  });

  api.post(
    '/auth/signup',
    {config: PUBLIC, schema: {body: signUpSchema, response: {201: sessionSchema}}},
    async ({body, ip}, reply) => {
      await checkSignUpCode(context, body.code, ip);
      await countAttempts(context, [['signUpByAddress', ip]]);
      return reply.code(201).send(await signIn(await createUser(context, body)));
    },
  );

  api.post(
    '/auth/signin',
    {config: PUBLIC, schema: {body: signInSchema, response: {200: sessionSchema}}},
    async ({body, ip}) => {
      const attempts: Attempt[] = [['guessByAddress', ip], ...passwordAttempts(body.email, ip)];
      return signIn(await limitGuess(context, attempts, () => checkPassword(context, body)));
    },
  );

  api.post(
    '/auth/refresh',
    {config: PUBLIC, schema: {body: refreshSchema, response: {200: tokensSchema}}},
    ({body}) => refreshSession(context, body.refreshToken, body.userId),
  );

  api.post(
    '/auth/signout',
    {config: PUBLIC, schema: {body: refreshSchema, response: noContent}},
    async ({body}, reply) => {
      await endSession(context, body.refreshToken);
      return reply.code(204).send();
    },
  );
}

function resetRoutes(api: Api, context: Context): void {
  const mailing = new Set<Promise<unknown>>();
  api.addHook('onClose', () => Promise.all(mailing));

  api.post(
    '/auth/reset',
    {config: PUBLIC, schema: {body: resetRequestSchema, response: {202: resetDeliverySchema}}},
    async ({body: {email}, ip, log}, reply) => {
      const {SMTP_URL} = context.settings;
      if (!SMTP_URL) return reply.code(202).send({delivery: 'operator'});
      const byEmail: Attempt = ['resetByEmail', email];
      await countAttempts(context, [['resetByAddress', ip], byEmail]);
      const failed = (error: unknown): void =>
        log.error({error: loggable(error)}, 'reset mail failed');
      const transport = await connectToMail(SMTP_URL).catch(failed);
      if (!transport) {
        await giveBack(context, [byEmail]);
        return reply.code(202).send({delivery: 'operator'});
      }
      // Not awaited: how long the reply takes must not tell whether the address is known.
      const mail: Promise<unknown> = mailResetCode(context, transport, email)
        .catch(failed)
        .finally(() => mailing.delete(mail));
      mailing.add(mail);
      return reply.code(202).send({delivery: 'email'});
    },
  );

  api.post(
    '/auth/reset/confirm',
    {config: PUBLIC, schema: {body: resetConfirmSchema, response: noContent}},
    async ({body, ip}, reply) => {
      const attempts: Attempt[] = [
        ['guessByAddress', ip],
        ['codeByEmail', body.email],
      ];
      await limitGuess(context, attempts, () => resetPassword(context, body));
      // Someone who resets has often just used up their tries on the forgotten password.
      await forgetAttempts(context, passwordAttempts(body.email, ip));
      return reply.code(204).send();
    },
  );
}

export function accountRoutes(api: Api, context: Context): void {
  const {db} = context;
  // Strangers can reach these routes, and none needs a large body.
  api.addHook('onRoute', route => void (route.bodyLimit = ACCOUNT_BODY_BYTES));
  signInRoutes(api, context);
  resetRoutes(api, context);

  api.get('/me', {schema: {response: {200: userSchema}}}, ({actor}) => readUser(db, actor.id));

  api.patch(
    '/me',
    {schema: {body: profileChangeSchema, response: {200: userSchema}}},
    async ({actor, body}) => {
      await changeProfile(db, actor.id, body);
      return readUser(db, actor.id);
    },
  );

  api.delete('/me', {schema: {response: noContent}}, async ({actor}, reply) => {
    await deleteUser(context, actor.id);
    return reply.code(204).send();
  });
}
