import {randomUUID} from 'node:crypto';
import type {AdminAction, Person} from '@audit/core';
import {expect, test} from 'vitest';
import {auditBody, PASSWORD} from '../../test/samples';
import {refused, serverForTest, serverWithLocation} from '../../test/setup';
import {iso, MINUTE} from '../time';

async function serverWithAdmin() {
  const furnished = await serverWithLocation();
  const admin = await furnished.server.signUpAdmin({displayName: 'Meera'});
  const actions = async (): Promise<AdminAction[]> =>
    (await admin.get('/admin/actions')).body.items;
  return {...furnished, admin, actions};
}

test('accounts are found by any part of a name or an email, however it is typed', async () => {
  const {server, admin, asha, location} = await serverWithAdmin();
  await server.signUp({displayName: 'José D’Souza', email: 'jose@ward.example'});
  await server.signUp({displayName: 'മോഹ\u0d7b 100%', email: 'mohan@ward.example'});
  await asha.submit(location.id);
  const find = async (text: string): Promise<Person[]> =>
    (await admin.get(`/admin/users?q=${encodeURIComponent(text)}`)).body.items;
  const emails = async (text: string) => (await find(text)).map(({email}) => email).sort();

  expect(await emails(' SOUZA josé ')).toEqual(['jose@ward.example']);
  expect(await emails('മോഹ\u0d28\u0d4d\u200d')).toEqual(['mohan@ward.example']);
  expect(await emails('%')).toEqual(['mohan@ward.example']);
  expect(await emails('@WARD')).toEqual(['jose@ward.example', 'mohan@ward.example']);
  expect(await emails('')).toHaveLength(5);
  expect(await find('asha')).toEqual([
    {
      id: asha.id,
      displayName: 'Asha',
      email: asha.email,
      role: 'auditor',
      suspended: false,
      auditCount: 1,
      createdAt: iso(server.now()),
    },
  ]);
});

test('paging through a search of many accounts gives each match once, newest first', async () => {
  const {server, admin} = await serverWithAdmin();
  const users = Array.from({length: 2500}, (_, n) => ({
    id: randomUUID(),
    email: `${n}@many.example`,
    displayName: n % 100 === 0 ? 'Rare' : 'Usual',
    passwordHash: '',
    role: 'auditor' as const,
    language: 'en',
    createdAt: n,
  }));
  await server.context.db.insertInto('users').values(users).execute();
  const found: Person[] = [];
  for (let cursor = ''; cursor !== null;) {
    const {body} = await admin.get(`/admin/users?q=rare&limit=12&cursor=${cursor}`);
    found.push(...body.items);
    cursor = body.nextCursor;
  }
  const rare = users.filter(user => user.displayName === 'Rare').reverse();
  expect(found.map(({id}) => id)).toEqual(rare.map(({id}) => id));
});

test('a suspended account can do nothing until it is restored', async () => {
  const {admin, asha, location} = await serverWithAdmin();
  const signIn = (password: string) => asha.post('/auth/signin', {email: asha.email, password});
  await asha.submit(location.id);
  expect(
    (await admin.post(`/admin/users/${asha.id}/suspend`, {voidAudits: false})).body,
  ).toMatchObject({suspended: true, auditCount: 1});

  expect((await asha.get('/me')).status).toBe(401);
  expect((await asha.post('/audits', auditBody(location.id))).status).toBe(401);
  expect((await asha.post('/auth/refresh', asha.tokens)).status).toBe(401);
  expect(await signIn(PASSWORD)).toMatchObject(refused(403, 'account_suspended'));
  expect(await signIn('a guess')).toMatchObject(refused(401, 'wrong_credentials'));

  expect((await admin.post(`/admin/users/${asha.id}/restore`)).body.suspended).toBe(false);
  expect(await signIn(PASSWORD)).toMatchObject({status: 200, body: {user: {auditCount: 1}}});
});

test("suspending can void all of an account's audits, which puts every score back", async () => {
  const {server, admin, asha, binu, location, actions} = await serverWithAdmin();
  const other = await asha.addLocation();
  await asha.submit(location.id);
  await server.advance(MINUTE);
  for (const {id} of [location, location, other]) await binu.submit(id, {value: 'no'});
  const scores = async () =>
    Promise.all(
      [location, other].map(async ({id}) => (await asha.get(`/locations/${id}`)).body.latestScore),
    );
  expect(await scores()).toEqual([0, 0]);

  for (let tries = 0; tries < 2; tries++) {
    const {body} = await admin.post(`/admin/users/${binu.id}/suspend`, {voidAudits: true});
    expect(body).toMatchObject({suspended: true, auditCount: 0});
  }
  expect(await scores()).toEqual([100, null]);
  const by = {actorName: 'Meera', subject: 'Binu', at: iso(server.now())};
  expect(await actions()).toMatchObject([
    {action: 'void_audits', ...by},
    {action: 'suspend', ...by},
  ]);
});

test('a change of role takes effect at once', async () => {
  const {admin, asha} = await serverWithAdmin();
  await admin.patch(`/admin/users/${asha.id}`, {role: 'admin'});
  await asha.refresh();
  expect((await asha.patch(`/admin/users/${admin.id}`, {role: 'auditor'})).status).toBe(200);
  expect((await admin.get('/admin/users')).status).toBe(403);
});

test('one admin always remains able to sign in', async () => {
  const server = await serverForTest();
  const [one, two] = [await server.signUpAdmin(), await server.signUpAdmin()];
  const own = refused(409, 'own_account');
  expect(await one.patch(`/admin/users/${one.id}`, {role: 'auditor'})).toMatchObject(own);
  expect(await one.post(`/admin/users/${one.id}/suspend`)).toMatchObject(own);

  const replies = await Promise.all([
    one.post(`/admin/users/${two.id}/suspend`),
    two.post(`/admin/users/${one.id}/suspend`),
  ]);
  expect(replies.filter(({status}) => status === 200)).toHaveLength(1);
  const last = replies[0].status === 200 ? one : two;
  expect(await last.delete('/me')).toMatchObject(refused(409, 'last_admin'));
});

test('the record of actions outlives both accounts, and keeps neither name', async () => {
  const {server, admin, asha, binu, actions} = await serverWithAdmin();
  await admin.patch(`/admin/users/${asha.id}`, {role: 'admin'});
  await asha.refresh();
  await asha.post(`/admin/users/${binu.id}/suspend`);
  await asha.delete('/me');

  expect(await actions()).toMatchObject([
    {action: 'suspend', actorId: null, actorName: null, subject: 'Binu'},
    {action: 'make_admin', actorName: 'Meera', subject: null},
  ]);
  const stored = await server.context.db.selectFrom('adminActions').selectAll().execute();
  expect(JSON.stringify(stored)).not.toMatch(/Asha|Binu|Meera|@/);
});
