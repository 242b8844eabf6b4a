import {expect, test} from 'vitest';
import {ok} from '../../test/client';
import {serverWithLocation} from '../../test/setup';
import {START} from '../../test/testServer';
import {DAY, HOUR, iso} from '../time';

const [ASHA, BINU] = ['+919800000001', '+919800000002'];

async function scene() {
  const {server, ...rest} = await serverWithLocation();
  const [admin, reader] = [await server.signUpAdmin(), await server.signUp()];
  await server.advance(DAY);
  /** Every number that another auditor, or a report, can reach. */
  async function phonesAt(id: string) {
    const replies = await Promise.all([
      ...['', '/audits', '/record'].map(path => reader.get(`/locations/${id}${path}`)),
      admin.get('/admin/reports?format=csv'),
    ]);
    return [...new Set(replies.flatMap(({bytes}) => bytes.toString().match(/\+9198\d+/g) ?? []))];
  }
  return {server, admin, reader, phonesAt, ...rest};
}

test("only a re-auditor's phone reaches other auditors, and only in the location's history", async () => {
  const {server, asha, binu, reader, location, phonesAt} = await scene();
  const first = await asha.submit(location.id);
  await server.advance(HOUR);
  const second = await binu.submit(location.id);
  expect(await phonesAt(location.id)).toEqual([BINU]);
  for (const url of ['/locations', `/audits/${first.id}`, `/audits/${second.id}`])
    expect((await reader.get(url)).bytes.toString()).not.toMatch(/\+9198|@example/);
  expect((await reader.get(`/locations/${location.id}/record`)).bytes.toString()).not.toContain(
    '@example',
  );
  expect((await binu.get('/me/audits')).bytes.toString()).not.toContain('+9198');

  await asha.post(`/audits/${first.id}/void`);
  expect(await phonesAt(location.id)).toEqual([]);
});

test('an audit dated 2001 starts at its account, and exposes no phone', async () => {
  const {asha, binu, reader, location, phonesAt} = await scene();
  const first = await asha.submit(location.id);
  const backdated = await binu.submit(location.id, {at: START + HOUR});
  const in2001 = Date.parse('2001-01-01');
  const oldest = await reader.submit(location.id, {at: in2001, notBefore: iso(in2001)});
  expect(oldest).toMatchObject({startedAt: iso(START), submittedAt: iso(START)});
  expect((await reader.get(`/locations/${location.id}`)).body.audits).toMatchObject([
    {id: first.id, isReaudit: true},
    {id: backdated.id, isReaudit: true},
    {id: oldest.id, isReaudit: false},
  ]);
  expect(await phonesAt(location.id)).toEqual([]);
});

test('a merge exposes no phone, and hides none', async () => {
  const {server, admin, asha, binu, location, phonesAt} = await scene();
  const twin = await binu.addLocation();
  await asha.submit(location.id, {at: START + HOUR});
  await binu.submit(twin.id);
  await ok(admin.post(`/admin/locations/${twin.id}/merge`, {intoId: location.id}));
  expect(await phonesAt(location.id)).toEqual([]);
  await server.advance(HOUR);
  await asha.submit(twin.id);
  expect(await phonesAt(location.id)).toEqual([ASHA]);
});
