import {expect, test} from 'vitest';
import {relaunch} from '../app/test/sync/relaunch';
import {START} from '../server/test/testServer';
import type {Phone} from './Phone';
import {auditsOf, inTheField, itemOf, submitAudit} from './test/field';
import {DAY, HOUR, MINUTE, SECOND} from './VirtualTime';

const ERRORS = [
  ['1970', -START],
  ['next year', 365 * DAY],
  ['yesterday', -DAY],
] as const;

function expectNear(time: string | number | undefined, expected: number) {
  expect(Math.abs(new Date(time ?? NaN).getTime() - expected)).toBeLessThan(SECOND);
}

test.each(ERRORS)(
  'an audit stamped by a clock that says %s gets its true time',
  async (_, error) => {
    const {world, user, phone, wait} = await inTheField({online: false});
    phone.clockError = error;
    const app = phone.restart();
    await wait();
    const at = world.time.now();
    const {location} = await submitAudit(app, {value: 'no'});
    await world.sleep(2 * DAY);
    phone.setOnline(true);
    await wait();
    expectNear((await auditsOf(user))[0].submittedAt, at);

    await user.submit(location.id, {value: 'yes'});
    expect((await user.get(`/locations/${location.id}`)).body.latestScore).toBe(100);
  },
);

test.each(ERRORS)(
  'a clock that says %s and is corrected on reconnecting changes neither time nor age',
  async (_, error) => {
    const {world, user, phone, wait} = await inTheField({online: false});
    phone.clockError = error;
    const app = phone.restart();
    await wait();
    const at = world.time.now();
    const {id} = await submitAudit(app);
    await wait(3 * HOUR);
    phone.clockError = 0;
    await wait();

    const next = phone.restart();
    expectNear(itemOf(next, id)?.queuedAt, at);
    phone.setOnline(true);
    await wait();
    expectNear((await auditsOf(user))[0].submittedAt, at);
  },
);

test.each(ERRORS)(
  'after a jump from %s that the app could not see, the time stays between last contact and receipt',
  async (_, error) => {
    const {world, user, phone, wait} = await inTheField({online: false});
    phone.clockError = error;
    await submitAudit(phone.restart());
    phone.kill();
    phone.clockError = 0;
    await wait(HOUR);
    phone.setOnline(true);
    phone.launch();
    await wait();
    const time = Date.parse((await auditsOf(user))[0].submittedAt);
    expect(time).toBeGreaterThanOrEqual(START);
    expect(time).toBeLessThanOrEqual(world.time.now());
  },
);

test('retries still run after the clock jumps back a year', async () => {
  const {user, phone, app, network, wait} = await inTheField({online: false});
  await submitAudit(app);
  await wait(HOUR);
  phone.clockError = -365 * DAY;
  network.online = true;
  await wait(6 * MINUTE);
  expect(await auditsOf(user)).toHaveLength(1);
});

test('two tabs that see one jump count it once', async () => {
  const {world, user, phone, app, wait} = await inTheField({online: false});
  phone.launch();
  await wait(HOUR);
  const at = world.time.now();
  await submitAudit(app);
  await wait(HOUR);
  phone.clockError = 20 * MINUTE;
  await wait(HOUR);
  phone.setOnline(true);
  await wait();
  expectNear((await auditsOf(user))[0].submittedAt, at);
});

const onLaptop = (phone: Phone) =>
  relaunch(phone, ({time}) => ({time: {...time, sleepsUnseen: true}}));

test.each([
  [15 * SECOND, 0],
  [9 * HOUR, 0],
  [9 * HOUR, -2 * HOUR],
])("a laptop's sleep of %i ms, with its clock off by %i, is not a jump", async (sleep, error) => {
  const {world, user, phone, wait} = await inTheField();
  phone.clockError = error;
  const app = onLaptop(phone);
  await world.finish(app.engine.refreshUser());
  const location = await user.addLocation();
  phone.setOnline(false);
  const at = world.time.now();
  const {id} = await submitAudit(app, {location, value: 'no'});
  await wait(5 * SECOND);
  await user.submit(location.id, {value: 'yes'});
  world.time.sleep(sleep);
  phone.setOnline(true);
  await wait();
  expectNear((await auditsOf(user)).find(audit => audit.id === id)?.submittedAt, at);
  expect((await user.get(`/locations/${location.id}`)).body.latestScore).toBe(100);
});

test.each([
  ['was set back while the app was closed', false],
  ['was behind at the last contact', true],
])("a laptop's clock that %s is still seen to be corrected", async (_, contact) => {
  const {world, user, phone, wait} = await inTheField({online: contact});
  phone.clockError = -DAY;
  const app = onLaptop(phone);
  if (contact) await world.finish(app.engine.refreshUser());
  phone.setOnline(false);
  await wait(HOUR);
  const at = world.time.now();
  await submitAudit(app);
  await wait(HOUR);
  phone.clockError = 0;
  phone.setOnline(true);
  await wait();
  expectNear((await auditsOf(user))[0].submittedAt, at);
});
