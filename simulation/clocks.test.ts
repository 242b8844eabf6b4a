import {expect, test} from 'vitest';
import {START} from '../server/test/testServer';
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
