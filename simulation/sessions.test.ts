import {expect, test} from 'vitest';
import {account, ok} from '../server/test/client';
import {auditsOf, fillDraft, inTheField, itemOf, submitAudit} from './test/field';
import {DAY, HOUR, MINUTE, SECOND} from './VirtualTime';
import {credentialsOf} from './World';

test('when both tokens expire offline, surveying goes on and signing in later sends everything', async () => {
  const {world, user, phone, app, network, wait} = await inTheField({online: false});
  const first = await submitAudit(app, {photos: 1});
  await world.sleep(100 * DAY);
  await wait();
  expect(app.engine.session?.needsSignIn).toBe(false);

  phone.setOnline(true);
  await wait();
  expect(app.engine.session?.needsSignIn).toBe(true);
  const sent = network.sent.length;
  const next = phone.restart();
  const second = await submitAudit(next);
  await wait(HOUR);
  expect(itemOf(next, second.id)).toMatchObject({state: 'waiting', waitReason: 'signed_out'});
  expect(network.sent).toHaveLength(sent);

  await world.finish(next.engine.signIn(credentialsOf(user)));
  await wait();
  const {transport, stranger} = world.server;
  const again = account(transport, await ok(stranger.post('/auth/signin', credentialsOf(user))));
  expect((await auditsOf(again)).map(({id}) => id)).toEqual([second.id, first.id]);
});

test('five calls that get 401 at once share one refresh', async () => {
  const {world, app, network, wait} = await inTheField();
  await wait(20 * MINUTE);
  await world.finish(Promise.all(Array.from({length: 5}, () => app.engine.refreshUser())));
  expect(network.count('POST /auth/refresh')).toBe(1);
  expect(network.count('GET /me')).toBe(10);
});

test.each(['lose_reply', 'error_after', 'portal_401', 'hang'] as const)(
  'a refresh that fails (%s) signs nobody out',
  async fault => {
    const {user, app, network, wait} = await inTheField();
    await wait(20 * MINUTE);
    network.faultFor = ({route}) => (route === 'POST /auth/refresh' ? fault : undefined);
    const {id} = await submitAudit(app);
    await wait();
    expect(network.count('POST /auth/refresh')).toBeGreaterThan(1);
    expect(app.engine.session?.needsSignIn).toBe(false);

    network.faultFor = () => undefined;
    await wait(10 * MINUTE);
    expect(await auditsOf(user)).toMatchObject([{id}]);
  },
);

test('a locked keychain delays sending and signs nobody out', async () => {
  const {user, phone, app, wait} = await inTheField({online: false});
  await submitAudit(app);
  const {secrets} = app.process;
  const {get} = secrets;
  await wait(20 * MINUTE);
  secrets.get = () => Promise.reject(new Error('Locked'));
  phone.setOnline(true);
  await wait();
  expect(app.engine.session?.needsSignIn).toBe(false);
  secrets.get = get;
  await wait(10 * MINUTE);
  expect(await auditsOf(user)).toHaveLength(1);
});

test('the next account on a phone neither sees nor sends what the first one queued', async () => {
  const {world, user, phone, app, wait} = await inTheField({online: false});
  const other = await world.addUser();
  const {id} = await submitAudit(app, {photos: 1});
  await fillDraft(app);
  await wait(SECOND);
  await app.engine.signOut();
  phone.setOnline(true);
  await world.finish(app.engine.signIn(credentialsOf(other)));
  await wait(HOUR);
  expect([app.account.outboxState.get().items, app.account.drafts.list.get()]).toEqual([[], []]);
  expect([await auditsOf(user), await auditsOf(other)]).toEqual([[], []]);

  await app.engine.signOut();
  await world.finish(app.engine.signIn(credentialsOf(user)));
  await wait();
  expect(await auditsOf(user)).toMatchObject([{id, points: 12}]);
  expect(app.account.drafts.list.get()).toHaveLength(1);
});

test('signing out revokes the session and reaches the other tab', async () => {
  const {world, phone, app, device, wait} = await inTheField();
  const tab = phone.launch();
  const tokens = JSON.parse([...device.secrets.values()].join());
  await app.engine.signOut();
  await wait(SECOND);
  expect([tab.engine.session, device.secrets.size]).toEqual([null, 0]);
  expect((await world.server.stranger.post('/auth/refresh', tokens)).status).toBe(401);
});

test('deleting an account wipes its work from the device, even with a send under way', async () => {
  const {world, user, app, device, wait} = await inTheField();
  await fillDraft(app, {photos: 2});
  await submitAudit(app, {photos: 2});
  await world.finish(app.engine.deleteAccount());
  await wait();
  expect([...device.records].join()).not.toContain(user.id);
  expect([device.files.size, device.secrets.size]).toEqual([0, 0]);
});

test('when the reply to a deletion is lost, trying again still wipes the device', async () => {
  const {world, user, app, device, network} = await inTheField();
  await fillDraft(app, {photos: 1});
  network.faultFor = ({route}) => (route === 'DELETE /me' ? 'lose_reply' : undefined);
  await expect(world.finish(app.engine.deleteAccount())).rejects.toMatchObject({
    kind: 'unreachable',
  });
  expect(device.files.size).toBe(1);

  network.faultFor = () => undefined;
  await world.finish(app.engine.deleteAccount());
  expect([...device.records].join()).not.toContain(user.id);
  expect(device.files.size).toBe(0);
});

test('a session that has merely ended is not taken for a deleted account', async () => {
  const {world, app, device} = await inTheField();
  await fillDraft(app, {photos: 1});
  await world.sleep(100 * DAY);
  await expect(world.finish(app.engine.deleteAccount())).rejects.toMatchObject({
    kind: 'signed_out',
  });
  expect(device.files.size).toBe(1);
});

test('a suspended account is told so at sign-in, and its work goes once it is restored', async () => {
  const {world, user, app, wait} = await inTheField();
  const admin = await world.server.signUpAdmin();
  await ok(admin.post(`/admin/users/${user.id}/suspend`, {voidAudits: false}));
  const {id} = await submitAudit(app);
  await wait();
  expect(app.engine.session?.needsSignIn).toBe(true);
  const signIn = () => world.finish(app.engine.signIn(credentialsOf(user)));
  await expect(signIn()).rejects.toMatchObject({code: 'account_suspended'});

  await ok(admin.post(`/admin/users/${user.id}/restore`));
  await signIn();
  await wait();
  expect(app.account.outboxState.get().items).toContainEqual(
    expect.objectContaining({id, state: 'sent'}),
  );
});
