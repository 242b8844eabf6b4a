import {execFileSync} from 'node:child_process';
import {join} from 'node:path';
import type {LocationPage} from '@audit/core';
import {expect, test} from 'vitest';
import {account, ok, type Account} from '../../test/client';
import {category, publishOwnSet, question} from '../../test/ownSet';
import {auditBody, locationBody, PASSWORD} from '../../test/samples';
import {folderForTest, refused, serverForTest, storageForTest} from '../../test/setup';
import {START, type TestServer} from '../../test/testServer';
import {backup} from '../commands/backup';
import {DAY, HOUR, iso} from '../time';

const {TEST_DATABASE_URL, TEST_POSTGRES_BIN = ''} = process.env;

/** Takes a backup, and gives a function that restores it and gives the server that then runs. */
type Method = (server: TestServer) => Promise<() => Promise<TestServer>>;

const byCommand: Method = async ({context, now}) => {
  const storage = folderForTest();
  await backup(context.settings, storage.environment.DATA_DIR);
  return () => serverForTest({storage, now});
};

const byDumpWhileRunning: Method = async server => {
  const url = server.context.settings.DATABASE_URL ?? '';
  const input = execFileSync(join(TEST_POSTGRES_BIN, 'pg_dump'), ['-Fc', url], {maxBuffer: 1e8});
  return async () => {
    execFileSync(join(TEST_POSTGRES_BIN, 'pg_restore'), ['--clean', '-d', url], {input});
    return server;
  };
};

const takeBackup = TEST_DATABASE_URL ? byDumpWhileRunning : byCommand;

async function signIn({stranger, transport, now}: TestServer, {email}: Account) {
  return account(
    transport,
    await ok(stranger.post('/auth/signin', {email, password: PASSWORD})),
    now,
  );
}

const pull = (reader: Account, token = '') =>
  ok<LocationPage>(reader.get(`/locations?since=${token}`));

test.each([0, 1, 5])(
  'a token from after the backup resets, with %i writes since the restore',
  async writes => {
    const server = await serverForTest();
    const before = await server.signUp();
    const kept = [(await before.addLocation()).id];
    const early = (await pull(before)).syncToken;
    const restore = await takeBackup(server);
    await before.addLocation();
    const late = (await pull(before, early)).syncToken;

    const asha = await signIn(await restore(), before);
    for (let count = 0; count < writes; count++) kept.push((await asha.addLocation()).id);
    const page = await pull(asha, late);
    expect(page.reset).toBe(true);
    expect(page.items.map(({id}) => id)).toEqual(kept);
    expect(await pull(asha, page.syncToken)).toEqual({...page, items: [], reset: undefined});

    const caughtUp = await pull(asha, early);
    expect(caughtUp.reset).toBeUndefined();
    expect(caughtUp.items.map(({id}) => id)).toEqual(kept.slice(1));
  },
);

test('restarts, other processes and refused writes reset nothing', async () => {
  const storage = await storageForTest();
  const first = await serverForTest({storage});
  const asha = await first.signUp();
  let token = (await pull(asha)).syncToken;
  const clients = [asha, await signIn(await serverForTest({storage}), asha)];
  for (const turn of [0, 0, 1, 0, 1, 1]) {
    const {id} = await clients[turn].addLocation();
    expect((await clients[turn].post('/locations', locationBody({id, lat: 0}))).status).toBe(409);
    const page = await pull(clients[1 - turn], token);
    expect([page.reset, ...page.items.map(place => place.id)]).toEqual([undefined, id]);
    token = page.syncToken;
  }
});

test('an audit is never scored against another set that took its number', async () => {
  const server = await serverForTest();
  const before = await server.signUpAdmin();
  const {id} = await before.addLocation();
  const restore = await takeBackup(server);
  const weighted = (weight: number) => [
    category('doors', [question('a', {weight}), question('b', {weight: 4 - weight})]),
  ];
  const lost = await publishOwnSet(before, weighted(3));

  const admin = await signIn(await restore(), before);
  expect((await publishOwnSet(admin, weighted(1))).questionSetVersion).toBe(
    lost.questionSetVersion,
  );
  expect(await admin.post('/audits', auditBody(id, lost))).toMatchObject(
    refused(422, 'unknown_question_set'),
  );
});

test('what is sent again takes its earlier time, within what is possible', async () => {
  const server = await serverForTest();
  const asha = await server.signUp();
  await server.advance(9 * DAY);
  for (const [earlier, expected] of [
    [START + HOUR, START + HOUR],
    [0, START],
    [START + 99 * DAY, server.now()],
  ]) {
    const headers = {'x-corrected-time': iso(earlier), 'x-device-time': iso(0)};
    const {body: location} = await asha.post('/locations', locationBody(), headers);
    const {body: receipt} = await asha.post('/audits', auditBody(location.id), headers);
    expect([location.createdAt, receipt.submittedAt]).toEqual([iso(expected), iso(expected)]);
  }
});
