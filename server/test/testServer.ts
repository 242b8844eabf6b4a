import type {SignUp} from '@audit/core';
import Sqlite from 'better-sqlite3';
import type {InjectOptions} from 'fastify';
import {makeAdmin} from '../src/accounts/users';
import {sqliteDialect} from '../src/db/sqlite';
import type {Edition} from '../src/questionSets/editions';
import {createServer} from '../src/server';
import {readSettings} from '../src/settings';
import {sweep} from '../src/sweep';
import {client, signUp, type Account, type Transport} from './client';
import {fakeAnalyser, memoryPhotoStore} from './fakes';
import {emptyStorage, type Environment, type Storage} from './storage';

export const START = Date.parse('2027-03-01T09:00:00Z');

export interface TestServerOptions {
  environment?: Environment;
  /** The newest built-in questions that the server publishes. Most tests need only the first. */
  edition?: Edition;
  /** Storage that outlives this server, or `memory` for none. By default, fresh storage that `close` removes. */
  storage?: Storage | 'memory';
  /** By default the clock stands at START until `advance` moves it. */
  now?: () => number;
}

/** The real server in this process, with a cheap password hash and a fake analyser. */
export async function startTestServer({
  environment,
  storage,
  edition = 'first',
  now: clock,
}: TestServerOptions = {}) {
  let time = START;
  const now = clock ?? (() => time);
  const owned = storage ? undefined : await emptyStorage();
  const analyser = fakeAnalyser();
  const logs: string[] = [];
  const server = await createServer({
    settings: readSettings({
      ...(storage === 'memory' ? {} : (storage ?? owned)?.environment),
      ...environment,
    }),
    now,
    analyser,
    edition,
    hashOptions: {memoryCost: 8, timeCost: 1},
    logStream: {write: line => void logs.push(line)},
    ...(storage === 'memory' && {
      dialect: sqliteDialect(new Sqlite(':memory:')),
      photoStore: memoryPhotoStore(),
    }),
  });

  const transport: Transport = async call => {
    const {statusCode, headers, rawPayload} = await server.api.inject(call as InjectOptions);
    return {status: statusCode, headers, bytes: rawPayload};
  };
  const accounts: Account[] = [];

  async function addAccount(fields?: Partial<SignUp>) {
    const added = await signUp(transport, fields, now);
    accounts.push(added);
    return added;
  }

  return {
    ...server,
    now,
    analyser,
    logs,
    transport,
    stranger: client(transport),
    signUp: addAccount,
    async signUpAdmin(fields?: Partial<SignUp>) {
      const admin = await addAccount(fields);
      await makeAdmin(server.context.db, admin.email);
      await admin.refresh();
      return admin;
    },
    /** Moves the clock, and renews every access token that can be renewed unless told not to. */
    async advance(milliseconds: number, {refresh = true} = {}) {
      time += milliseconds;
      if (refresh) await Promise.allSettled(accounts.map(account => account.refresh()));
    },
    sweep: () => sweep(server.context),
    async close() {
      await server.api.close();
      await owned?.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
