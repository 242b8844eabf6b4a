import {exec} from 'node:child_process';
import {setTimeout} from 'node:timers/promises';
import {promisify} from 'node:util';
import type {Location, LocationPage} from '@audit/core';
import {expect, test} from 'vitest';
import {account, ok, signUp, type Account} from '../test/client';
import {auditBody, PASSWORD} from '../test/samples';
import {processForTest, storageForTest} from '../test/setup';

async function twoProcesses(databaseServer?: string) {
  const {environment} = await storageForTest(databaseServer);
  const starting = processForTest(environment);
  // Only on PostgreSQL may two processes create the database at the same moment.
  if (!environment.DATABASE_URL) await starting;
  const processes = await Promise.all([starting, processForTest(environment)]);
  const first = await signUp(processes[0].transport);
  return {processes, first, second: account(processes[1].transport, first.session)};
}

/**
 * Sends 400 audits over 16 connections, causes `fault` in the middle, and sends again, as a device
 * does, only what was not acknowledged. An audit that was acknowledged and then lost stays missing.
 */
async function expectEachStoredOnce(clients: Account[], fault: () => Promise<unknown>) {
  const {id} = await clients[0].addLocation();
  const waiting = Array.from({length: 400}, () => auditBody(id));
  let faulted: Promise<unknown> | undefined;
  let failures = 0;
  const send = async (_: unknown, turn: number) => {
    for (let body; (body = waiting.pop());) {
      if (waiting.length === 250) faulted ??= fault();
      for (;;) {
        const reply = await clients[turn++ % clients.length]
          .post('/audits', body)
          .catch(() => null);
        if (reply && reply.status < 300) break;
        expect(reply?.status ?? 500).toBeGreaterThanOrEqual(500);
        failures += 1;
        await setTimeout(20);
      }
      // Keeps the load going until the fault has been felt.
      if (faulted && failures === 0) await setTimeout(100);
    }
  };
  await Promise.all(Array.from({length: 16}, send));
  await faulted;

  expect(failures).toBeGreaterThan(0);
  const reader = clients[clients.length - 1];
  expect(await reader.me()).toMatchObject({auditCount: 400, points: 4000});
  expect((await reader.get(`/locations/${id}`)).body.auditCount).toBe(400);
}

test('two processes that start together share their secret and their limits', async () => {
  const {first, second} = await twoProcesses();
  expect(await second.me()).toEqual(await first.me());
  const signIn = (through: Account, password: string) =>
    through.post('/auth/signin', {email: first.email, password});
  await Promise.all(
    Array.from({length: 10}, (_, index) => signIn(index % 2 ? first : second, 'guess')),
  );
  expect((await signIn(second, PASSWORD)).status).toBe(429);
});

test('every rule holds under parallel submits, voids and syncs through both', async () => {
  const {first, second} = await twoProcesses();
  const places = await Promise.all(Array.from({length: 10}, () => first.addLocation()));
  const device = new Map<string, Location>();
  let since = '';
  async function pull() {
    const page = await ok<LocationPage>(second.get(`/locations${since}`));
    for (const place of page.items) device.set(place.id, place);
    since = `?since=${page.syncToken}`;
  }

  let writing = true;
  const writes = Promise.all(
    Array.from({length: 120}, async (_, index) => {
      const body = auditBody(places[index % 10].id);
      const replies = await Promise.all(
        [first, second].map(through => through.post('/audits', body)),
      );
      expect(replies.map(({status}) => status).sort()).toEqual([200, 201]);
      if (index % 3 === 0)
        await Promise.all(
          [first, second].map(through => ok(through.post(`/audits/${body.id}/void`))),
        );
    }),
  ).finally(() => (writing = false));
  while (writing) await pull();
  await writes;
  await pull();

  for (const {id} of places) {
    const {audits} = (await first.get(`/locations/${id}`)).body;
    expect(audits).toHaveLength(8);
    expect(device.get(id)).toMatchObject({auditCount: 8, latestAuditId: audits[0].id});
  }
  expect(await first.me()).toMatchObject({points: 800});
});

test('killing one of two processes under load loses no acknowledged audit and doubles none', async () => {
  const {processes, first, second} = await twoProcesses();
  await expectEachStoredOnce([first, second], () => processes[0].stop('SIGKILL'));
});

const {TEST_SPARE_DATABASE_URL: spare, TEST_SPARE_DATABASE_RESTART: restart = ''} = process.env;
test.runIf(restart)(
  'restarting PostgreSQL under load loses no acknowledged audit and doubles none',
  async () => {
    const {first, second} = await twoProcesses(spare);
    await expectEachStoredOnce([first, second], () => promisify(exec)(restart));
    expect((await first.get('/health')).status).toBe(200);
  },
);
