import {expect, test} from 'vitest';
import {ok} from '../../test/client';
import {auditBody, locationBody} from '../../test/samples';
import {refused, serverWithLocation} from '../../test/setup';
import {write} from '../db/write';
import {DAY, HOUR} from '../time';
import {DAILY, spendAllowance, type Amounts} from './allowance';

async function scene() {
  const {server, ...rest} = await serverWithLocation();
  const spend = (userId: string, amounts: Amounts) =>
    write(server.context, trx => spendAllowance(trx, server.now(), userId, amounts));
  return {server, spend, ...rest};
}

test('the 501st audit of a day waits, while repeats and other accounts go on', async () => {
  const {server, asha, binu, location} = await scene();
  await server.advance(HOUR);
  const bodies = Array.from({length: 510}, () => auditBody(location.id));
  const replies = await Promise.all(bodies.map(body => asha.post('/audits', body)));
  const waiting = replies.findIndex(({status}) => status !== 201);
  expect(replies.filter(({status}) => status === 201)).toHaveLength(500);
  expect(replies[waiting]).toMatchObject({
    status: 429,
    headers: {'retry-after': String(23 * 3600)},
    body: {code: 'daily_limit', message: expect.stringContaining('500 audits')},
  });
  expect((await asha.post('/audits', bodies[0])).status).toBe(200);
  await asha.addLocation();
  await binu.submit(location.id);

  await server.advance(DAY - HOUR);
  expect((await asha.post('/audits', bodies[waiting])).status).toBe(201);
});

test('the 2,001st location of a day waits', async () => {
  const {asha, location, spend} = await scene();
  await spend(asha.id, {locations: 1998});
  await asha.addLocation();
  expect(await asha.post('/locations', locationBody())).toMatchObject(refused(429, 'daily_limit'));
  expect((await asha.post('/locations', location)).status).toBe(200);
});

test('answers count towards the bytes of a day', async () => {
  const {asha, location, spend} = await scene();
  await spend(asha.id, {bytes: DAILY.bytes - 100});
  expect(await asha.post('/audits', auditBody(location.id))).toMatchObject({
    status: 429,
    body: {message: expect.stringContaining('3 GB')},
  });
});

test('an admin has no limit', async () => {
  const {server, location, spend} = await scene();
  const admin = await server.signUpAdmin();
  await spend(admin.id, DAILY);
  await ok(admin.post('/locations', locationBody()));
  expect(await admin.submit(location.id)).toMatchObject({points: 10});
});
