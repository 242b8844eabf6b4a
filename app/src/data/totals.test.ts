import {expect, test, vi} from 'vitest';
import {serverWithLocation} from '../../../server/test/setup';
import {readerOn} from '../../test/data/reader';
import {overlay} from './overlay';
import {totals, totalsLayer} from './totals';

async function start() {
  const world = await serverWithLocation({storage: 'memory', now: Date.now});
  const phone = await readerOn(world.server, world.asha);
  const {queries, account} = phone.reads;
  const shown = async () =>
    overlay(await queries.read(totals), totalsLayer, account.submitted.get());
  return {...world, phone, shown};
}

test('an audit is counted once: while it waits, when its reply is lost, and after its receipt', async () => {
  const {phone, shown, location, asha} = await start();
  phone.link = call => (call === 'POST /audits' ? 'down' : 'up');
  const id = await phone.submit(location, ['entrances']);
  expect(await shown()).toEqual({auditCount: 0, points: 0, pending: 1});

  phone.link = call => (call === 'POST /audits' ? 'lost' : 'up');
  await phone.reads.account.sendNow();
  await vi.waitFor(async () => expect((await asha.me()).auditCount).toBe(1), {timeout: 10_000});
  expect(await shown()).toEqual({auditCount: 1, points: 10, pending: 0});

  phone.link = () => 'up';
  await phone.send(id);
  expect(await shown()).toEqual({auditCount: 1, points: 10, pending: 0});
});

test('a receipt counts at once, also if the totals cannot be fetched', async () => {
  const {phone, shown, location} = await start();
  await shown();
  phone.link = call => (call === 'POST /me/totals' ? 'down' : 'up');
  await phone.send(await phone.submit(location, ['entrances']));
  expect(await shown()).toEqual({auditCount: 1, points: 10, pending: 0});
});

test('a refused audit is not pending', async () => {
  const {phone, shown, location, asha} = await start();
  await asha.delete(`/locations/${location.id}`);
  await phone.send(await phone.submit(location, ['entrances']), 'refused');
  expect(await shown()).toEqual({auditCount: 0, points: 0, pending: 0});
});
