import {expect, test} from 'vitest';
import {account, ok} from '../server/test/client';
import type {App} from './Phone';
import {auditsOf, fillDraft, inTheField, keysOf, openDraft, submitAudit} from './test/field';
import {HOUR, SECOND} from './VirtualTime';
import {credentialsOf} from './World';

type Field = Awaited<ReturnType<typeof inTheField>>;

const storedText = ({device}: Field) => [...device.records, ...device.secrets].join();

async function signUpAgain({world, user}: Field, app: App, email = user.email) {
  const credentials = credentialsOf({email});
  await world.finish(app.engine.signUp({...credentials, displayName: 'Asha M', language: 'en'}));
  const {transport, stranger} = world.server;
  return account(transport, await ok(stranger.post('/auth/signin', credentials)));
}

/** One audit sent; then, offline, one queued and a draft. The account is deleted from elsewhere. */
async function deletedElsewhere() {
  const field = await inTheField();
  const {app, phone, user, wait} = field;
  const sent = await submitAudit(app, {photos: 1});
  await wait();
  phone.setOnline(false);
  const editor = await fillDraft(app, {location: sent.location, photos: 2});
  await app.account.drafts.submit(editor.id, {name: 'Asha', phone: '+919876543210'});
  const draft = await fillDraft(app, {photos: 1});
  await ok(user.delete('/me'));
  return {...field, sent, queuedId: editor.id, draftId: draft.id};
}

test('an account deleted elsewhere is named, and leaves only its work on the device', async () => {
  const field = await deletedElsewhere();
  const {app, phone, user, device, wait} = field;
  const lost: string[] = [];
  app.engine.accountLost.subscribe(email => lost.push(email));
  phone.setOnline(true);
  await wait();
  expect([app.engine.session, lost, device.secrets.size]).toEqual([null, [user.email], 0]);
  for (const personal of [user.email, 'Asha', '9876543210'])
    expect(storedText(field)).not.toContain(personal);

  const {former} = phone.restart().engine;
  expect(former.work.get()).toEqual([{userId: user.id, unsent: 3, sent: 1}]);
  await former.clear(user.id);
  expect(storedText(field)).not.toContain(user.id);
  expect([device.files.size, former.work.get()]).toEqual([0, []]);
});

test('after signing up again, the unsent work arrives once and what the server kept is not doubled', async () => {
  const field = await deletedElsewhere();
  const {world, phone, user, wait, sent, queuedId, draftId} = field;
  phone.setOnline(true);
  await wait();
  const app = phone.restart();
  const heir = await signUpAgain(field, app);
  await wait();
  expect(await auditsOf(heir)).toEqual([]);

  await world.finish(app.engine.former.claim(app.account));
  await wait();
  expect(await auditsOf(heir)).toMatchObject([{id: queuedId, auditorName: 'Asha M', points: 14}]);
  expect((await heir.get(`/locations/${sent.location.id}`)).body.auditCount).toBe(2);
  expect(app.account.outboxState.get().unsentCount).toBe(0);
  const draft = await openDraft(app, draftId);
  const [photoId] = draft.answer(keysOf(draft)[0]).photoIds ?? [];
  expect(field.device.files.has(app.account.store.photoPath(photoId))).toBe(true);
  expect([storedText(field), ...field.device.files.keys()].join()).not.toContain(user.id);
});

test.each([1, 2, 3, 5, 8])('a kill at write %i of the claim loses nothing', async killAt => {
  const field = await deletedElsewhere();
  const {world, phone, app, device, wait, queuedId} = field;
  phone.setOnline(true);
  await wait();
  const heir = await signUpAgain(field, app);
  await wait();
  let writes = 0;
  device.beforeWrite = () => (++writes === killAt ? 'kill' : undefined);
  app.engine.former.claim(app.account).catch(() => undefined);
  await wait();
  expect(app.process.alive).toBe(false);

  const next = phone.restart();
  await world.finish(next.engine.former.claim(next.account));
  await wait();
  expect(await auditsOf(heir)).toMatchObject([{id: queuedId, points: 14}]);
  expect(next.account.drafts.list.get()).toHaveLength(1);
});

test('an account that a restore took back gets its sent audits again', async () => {
  const field = await inTheField();
  const {world, app, wait} = field;
  const backup = await world.backUp();
  await app.engine.signOut();
  await signUpAgain(field, app, 'later@example.org');
  const {id} = await submitAudit(app, {photos: 2});
  await wait();
  await world.restore(backup, 'dump');
  await wait(7 * HOUR);
  expect(app.engine.former.work.get()).toMatchObject([{unsent: 0, sent: 1}]);

  const heir = await signUpAgain(field, app, 'later@example.org');
  await world.finish(app.engine.former.claim(app.account));
  await wait();
  expect(await auditsOf(heir)).toMatchObject([{id, points: 14}]);
});

test('another email is not offered the work', async () => {
  const field = await deletedElsewhere();
  const {world, app, phone, user, wait} = field;
  phone.setOnline(true);
  await wait();
  const other = await signUpAgain(field, app, 'other@example.org');
  expect(app.engine.former.isHeir(other.id, user.id)).toBe(false);
  await world.finish(app.engine.former.claim(app.account));
  await wait();
  expect([await auditsOf(other), app.engine.former.work.get().length]).toEqual([[], 1]);
});

test('the right password of an account deleted after sign-out is not called wrong', async () => {
  const {world, app, phone, user, wait} = await deletedElsewhere();
  await app.engine.signOut();
  phone.setOnline(true);
  await expect(world.finish(app.engine.signIn(credentialsOf(user)))).rejects.toMatchObject({
    code: 'account_gone',
  });
  await wait(SECOND);
  expect(app.engine.former.work.get()).toHaveLength(1);
});

test('a wrong password is still called wrong', async () => {
  const {world, app, user} = await inTheField();
  await app.engine.signOut();
  const attempt = app.engine.signIn({email: user.email, password: 'not this one'});
  await expect(world.finish(attempt)).rejects.toMatchObject({code: 'wrong_credentials'});
});

async function deletionThatFails(fault: 'lose_reply' | 'drop') {
  const field = await inTheField();
  const {world, app, network, wait} = field;
  await fillDraft(app, {photos: 1});
  await wait();
  network.faultFor = ({route}) => (route === 'DELETE /me' ? fault : undefined);
  await expect(world.finish(app.engine.deleteAccount())).rejects.toThrow();
  return field;
}

test('a deletion whose reply was lost is finished after a restart', async () => {
  const field = await deletionThatFails('lose_reply');
  const next = field.phone.restart();
  await field.wait();
  expect([next.engine.session, field.device.files.size]).toEqual([null, 0]);
  expect(storedText(field)).not.toContain(field.user.id);
});

test('work done after a deletion whose reply was lost is kept', async () => {
  const {app, phone, wait} = await deletionThatFails('lose_reply');
  phone.setOnline(false);
  await submitAudit(app);
  phone.setOnline(true);
  await wait();
  expect(app.engine.former.work.get()).toHaveLength(1);
});

test('a deletion that never arrived does not wipe work when the account goes later', async () => {
  const {world, app, user, wait} = await deletionThatFails('drop');
  await world.finish(app.engine.refreshUser());
  await ok(user.delete('/me'));
  await expect(world.finish(app.engine.refreshUser())).rejects.toThrow();
  await wait();
  expect(app.engine.former.work.get()).toHaveLength(1);
});
