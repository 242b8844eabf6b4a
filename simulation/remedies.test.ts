import {expect, test} from 'vitest';
import {ok} from '../server/test/client';
import {
  auditsOf,
  fillDraft,
  inTheField,
  itemOf,
  keysOf,
  photoStatuses,
  submitAudit,
} from './test/field';
import {HOUR, MINUTE, SECOND} from './VirtualTime';
import {PLACE} from './World';

test('audits for a deleted location go to one new location in one step, with their photos and times', async () => {
  const {world, user, phone, app, wait} = await inTheField({online: false});
  const owner = await world.addUser();
  const location = await owner.addLocation();
  const at = world.time.now();
  const first = await submitAudit(app, {location, photos: 1});
  await submitAudit(app, {location});
  await ok(owner.delete(`/locations/${location.id}`));
  phone.setOnline(true);
  await wait(HOUR);
  expect(itemOf(app, first.id)?.refusal?.code).toBe('location_deleted');

  app.account.sendToNewLocation(first.id);
  await wait();
  const audits = await auditsOf(user);
  const {items} = (await user.get('/locations')).body;
  expect(items).toMatchObject([{name: location.name, createdBy: user.id, auditCount: 2}]);
  expect(audits.find(({id}) => id === first.id)?.points).toBe(12);
  expect(Date.parse(audits[0].submittedAt) - at).toBeLessThan(SECOND);
});

test('a draft and a queued audit follow their location into the one that was kept', async () => {
  const {world, user, phone, app, wait} = await inTheField({online: false});
  const admin = await world.server.signUpAdmin();
  const [location, into] = [await user.addLocation(), await user.addLocation({name: 'Kept'})];
  const {id} = await submitAudit(app, {location});
  const draft = await fillDraft(app, {location});
  await ok(admin.post(`/admin/locations/${location.id}/merge`, {intoId: into.id}));
  app.account.learn.locations({deletedIds: [location.id], merged: [{id: location.id, into}]});

  const kept = {id, locationId: into.id, locationName: 'Kept'};
  expect(app.account.submitted.get()).toMatchObject([kept]);
  expect(app.account.store.audits.peek(draft.id)).toMatchObject({location: {id: into.id}});
  phone.setOnline(true);
  await wait();
  expect(await auditsOf(user)).toMatchObject([kept]);
});

test("a proxy's 413 names the photo's size, and the photo goes once the limit is raised", async () => {
  const {user, app, device, network, wait} = await inTheField();
  network.faultFor = ({route}) => (route === 'POST /photos' ? 'proxy_413' : undefined);
  const {id, photoIds} = await submitAudit(app, {photos: 1});
  await wait(HOUR);
  const bytes = device.files.get(app.account.store.photoPath(photoIds[0]))?.size;
  expect(itemOf(app, id)).toMatchObject({
    state: 'attention',
    photoProblems: [{code: 'proxy_too_large', bytes}],
  });

  network.faultFor = () => undefined;
  app.account.tryAgain(id);
  await wait();
  expect(await photoStatuses(user, photoIds)).toEqual([200]);
});

test('"Send now" gives up uploads that hang and makes them again, while a reconnect lets them run', async () => {
  const {app, network, wait} = await inTheField();
  network.faultFor = ({route}) => (route === 'POST /photos' ? 'hang' : undefined);
  const {id} = await submitAudit(app, {photos: 3});
  await wait(5 * SECOND);
  network.faultFor = () => undefined;
  app.engine.reconnected();
  await wait(5 * SECOND);
  expect(itemOf(app, id)).toMatchObject({state: 'sending', photos: {sent: 0}});

  await app.account.startAfresh();
  await wait(2 * SECOND);
  expect(itemOf(app, id)?.state).toBe('sent');
});

test.each(['daily_limit', 'disk_full'] as const)('a wait for %s is named', async reason => {
  const {app, network, wait} = await inTheField();
  network.faultFor = ({route}) => (route === 'POST /photos' ? reason : undefined);
  const {id} = await submitAudit(app, {photos: 3});
  await wait(MINUTE);
  expect(itemOf(app, id)).toMatchObject({received: true, state: 'waiting', waitReason: reason});
});

test('early uploads of a removed photo and a deleted draft leave the server at the next connection', async () => {
  const {world, phone, app, wait} = await inTheField();
  const onServer = () => world.server.context.db.selectFrom('photos').select('id').execute();
  const [kept, deleted] = [await fillDraft(app, {photos: 2}), await fillDraft(app, {photos: 2})];
  await wait();
  expect(await onServer()).toHaveLength(4);

  phone.setOnline(false);
  const [removed, stays] = keysOf(kept).flatMap(key => kept.answer(key).photoIds ?? []);
  await app.account.drafts.removePhoto(kept, keysOf(kept)[0], removed);
  await app.account.drafts.remove(deleted.id);
  expect(app.account.outboxState.get()).toMatchObject({
    unsentCount: 0,
    errands: [{name: 'deletion', count: 3}],
  });
  phone.restart();
  phone.setOnline(true);
  await wait();
  expect(await onServer()).toEqual([{id: stays}]);
});

test('a photo removed while its upload is under way is deleted after it', async () => {
  const {world, app, network, wait} = await inTheField();
  const location = app.account.createLocation(PLACE);
  await wait();
  network.latency = () => (network.sent.at(-1)?.route === 'POST /photos' ? 5 * SECOND : 10);
  const editor = await fillDraft(app, {location, photos: 1});
  await wait(SECOND);
  await app.account.drafts.remove(editor.id);
  await wait();
  expect(await world.server.context.db.selectFrom('photos').select('id').execute()).toEqual([]);
});

test('the last language chosen reaches the account, across a restart and a choice made mid-request', async () => {
  const {user, phone, app, wait} = await inTheField({online: false});
  app.account.chooseLanguage('hi');
  const next = phone.restart();
  phone.setOnline(true);
  await wait(50);
  next.account.chooseLanguage('ml');
  await wait();
  expect((await user.me()).language).toBe('ml');
  expect(next.account.unsentLanguage()).toBeUndefined();
});
