import {expect, test} from 'vitest';
import {ok, type Account} from '../server/test/client';
import {auditBody} from '../server/test/samples';
import {RETRY_AFTER_MS} from './Network';
import {
  auditsOf,
  fillDraft,
  inTheField,
  itemOf,
  keysOf,
  openDraft,
  pointsOf,
  SIGNATURE,
  submitAudit,
} from './test/field';
import {DAY, HOUR, MINUTE, SECOND} from './VirtualTime';
import {credentialsOf, PLACE} from './World';

async function deletedLocation(user: Account) {
  const location = await user.addLocation();
  await ok(user.delete(`/locations/${location.id}`));
  return location;
}

test('a lost reply, a kill and a second tap on Submit make one audit, one award and one challenge count', async () => {
  const {world, user, phone, app, network, wait} = await inTheField();
  const admin = await world.server.signUpAdmin();
  const [startsAt, endsAt] = [-DAY, DAY].map(ms => new Date(world.time.now() + ms).toISOString());
  const challenge = {title: {en: 'Clinics'}, startsAt, endsAt, goalCount: 3};
  const {id: challengeId} = await ok<{id: string}>(admin.post('/admin/challenges', challenge));
  await ok(user.post(`/challenges/${challengeId}/join`));

  network.faultFor = ({route}) => (route === 'POST /audits' ? 'lose_reply' : undefined);
  const {id} = await submitAudit(app);
  await app.account.drafts.submit(id, SIGNATURE);
  await wait(10 * SECOND);
  expect(itemOf(app, id)?.received).toBe(false);

  network.faultFor = () => undefined;
  const next = phone.restart();
  await next.account.drafts.submit(id, SIGNATURE);
  await wait();
  expect(network.count('POST /audits')).toBeGreaterThan(1);
  expect(itemOf(next, id)?.state).toBe('sent');
  expect(await auditsOf(user)).toHaveLength(1);
  expect(await pointsOf(user)).toBe(10);
  expect((await user.get('/challenges')).body.items).toMatchObject([{progress: 1}]);
});

test('an id that the server holds with other answers is refused, and the phone keeps a copy that can be edited and sent', async () => {
  const {user, phone, app, device, wait} = await inTheField({online: false});
  const location = await user.addLocation();
  const {id, photoIds} = await submitAudit(app, {location, photos: 2});
  await ok(user.post('/audits', auditBody(location.id, {id, value: 'no'})));
  phone.setOnline(true);
  await wait();
  expect(itemOf(app, id)).toMatchObject({state: 'attention', refusal: {code: 'id_conflict'}});
  expect(device.files.size).toBe(2);

  const copy = await openDraft(app, await app.account.editableCopy(id));
  const copiedIds = keysOf(copy).flatMap(key => copy.answer(key).photoIds ?? []);
  expect(new Set([id, copy.id, ...photoIds, ...copiedIds]).size).toBe(6);
  expect(itemOf(app, id)).toBeUndefined();
  await app.account.drafts.submit(copy.id, SIGNATURE);
  await wait();
  expect((await auditsOf(user))[0]).toMatchObject({id: copy.id, overallScore: 100, points: 14});
});

test('a kill at any write while a copy is made leaves the refused audit or its copy, never both or neither', async () => {
  const {user, phone, app: first, device, wait} = await inTheField();
  const {id} = await submitAudit(first, {location: await deletedLocation(user), photos: 2});
  await wait();
  expect(itemOf(first, id)?.refusal?.code).toBe('location_deleted');
  phone.setOnline(false);
  const [records, files] = [[...device.records], [...device.files]];

  for (let fatal = 1, survived = false; !survived; fatal++) {
    phone.kill();
    Object.assign(device, {records: new Map(records), files: new Map(files)});
    const app = phone.launch();
    let writes = 0;
    device.beforeWrite = () => (++writes === fatal ? 'kill' : undefined);
    await app.account.editableCopy(id);
    survived = app.process.alive;
    device.beforeWrite = () => undefined;

    const {store} = phone.restart().account;
    await wait(2 * MINUTE);
    expect(store.audits.all()).toHaveLength(1);
    expect(device.files.size).toBe(2);
  }
});

test('when the server returns with no connectivity event, the queue drains by its timer', async () => {
  const {user, app, network, wait} = await inTheField({online: false});
  for (let count = 0; count < 5; count++) await submitAudit(app, {photos: 4});
  await wait(6 * HOUR);
  const before = network.sent.length;
  await wait(HOUR);
  // Two lanes, two at a time, at least two and a half minutes apart: not once for each of 30 items.
  expect(network.sent.length - before).toBeLessThanOrEqual(2 * 2 * 24);

  network.online = true;
  await wait(11 * MINUTE);
  expect(await auditsOf(user)).toHaveLength(5);
  expect(app.account.outboxState.get().unsentCount).toBe(0);
});

test('Retry-After is honoured, unless the auditor presses Send now', async () => {
  const {app, network, wait} = await inTheField();
  network.faultFor = () => 'rate_limit';
  const {id} = app.account.createLocation(PLACE);
  await wait(RETRY_AFTER_MS - SECOND);
  expect(network.count('POST /locations')).toBe(1);
  expect(itemOf(app, id)).toMatchObject({state: 'waiting', waitReason: 'not_now'});
  await wait(2 * SECOND);
  expect(network.count('POST /locations')).toBe(2);

  network.faultFor = () => undefined;
  await app.account.sendNow();
  await wait(SECOND);
  expect(itemOf(app, id)?.state).toBe('sent');
});

test('a photo that hangs and an audit that is refused hold up nothing else', async () => {
  const {user, phone, app, network, wait} = await inTheField({online: false});
  const refused = await submitAudit(app, {location: await deletedLocation(user)});
  const slow = await submitAudit(app, {photos: 4});
  const other = await submitAudit(app, {photos: 4});
  network.faultFor = ({id}) => (id === slow.photoIds[0] ? 'hang' : undefined);
  phone.setOnline(true);
  await wait(10 * SECOND);

  expect(itemOf(app, refused.id)?.state).toBe('attention');
  expect(itemOf(app, slow.id)).toMatchObject({state: 'sending', photos: {sent: 3, total: 4}});
  expect(itemOf(app, other.id)?.state).toBe('sent');
});

test('work unsent for days has a count, an age and a reason', async () => {
  const {world, app, wait} = await inTheField({online: false});
  const queuedAt = world.time.now();
  const {id, location} = await submitAudit(app);
  await world.sleep(4 * DAY);
  await wait(SECOND);

  expect(app.account.outboxState.get()).toMatchObject({unsentCount: 2, oldestUnsentAt: queuedAt});
  for (const item of [id, location.id])
    expect(itemOf(app, item)).toMatchObject({state: 'waiting', waitReason: 'unreachable'});
});

test('a location, its audit and a re-audit made offline arrive whole and linked, with a kill at any write', async () => {
  const {world, phone, device, wait} = await inTheField();
  for (let fatal = 1, survived = false; !survived; fatal++) {
    const user = await world.addUser();
    let app = phone.restart();
    await world.finish(app.engine.signIn(credentialsOf(user)));
    phone.setOnline(false);
    const first = await submitAudit(app, {value: 'no', photos: 1});
    await wait();
    const second = await submitAudit(app, {location: first.location, photos: 1});

    let writes = 0;
    device.beforeWrite = () => (++writes === fatal ? 'kill' : undefined);
    phone.setOnline(true);
    await wait();
    survived = app.process.alive;
    device.beforeWrite = () => undefined;
    app = phone.restart();
    await wait();

    expect((await user.get(`/locations/${first.location.id}`)).body).toMatchObject({
      latestScore: 100,
      audits: [
        {id: second.id, previousAuditId: first.id, points: 12},
        {id: first.id, previousAuditId: null, points: 12},
      ],
    });
    expect(app.account.outboxState.get().unsentCount).toBe(0);
  }
});

test.each(['portal', 'portal_401', 'redirect', 'wrong_receipt'] as const)(
  'a reply that is not ours (%s) leaves the audit queued and the session intact',
  async fault => {
    const {user, app, network, wait} = await inTheField();
    const profile = app.engine.session?.user;
    network.faultFor = () => fault;
    const {id} = await submitAudit(app, {location: await user.addLocation()});
    const refreshed = app.engine.refreshUser().catch(error => error.kind);
    await wait(SECOND);

    expect(await refreshed).toBe('not_ours');
    expect(itemOf(app, id)).toMatchObject({state: 'waiting', waitReason: 'not_ours'});
    expect(app.engine.session).toMatchObject({user: profile, needsSignIn: false});
    network.faultFor = () => undefined;
    await wait();
    expect(await auditsOf(user)).toMatchObject([{id}]);
  },
);

test('a send repeated after a void does not revive the audit', async () => {
  const {user, app, network, wait} = await inTheField();
  network.faultFor = ({route}) => (route === 'POST /audits' ? 'lose_reply' : undefined);
  const {id} = await submitAudit(app, {photos: 1});
  await wait(SECOND);
  await ok(user.post(`/audits/${id}/void`));
  network.faultFor = () => undefined;
  await wait();

  expect(itemOf(app, id)?.state).toBe('sent');
  expect(await auditsOf(user)).toMatchObject([{status: 'void'}]);
  expect(await pointsOf(user)).toBe(0);
});

test('a location cannot be deleted from under a draft, and once deleted is not sent again', async () => {
  const {world, user, app, network, wait} = await inTheField();
  network.faultFor = ({route}) => (route === 'POST /locations' ? 'lose_reply' : undefined);
  const editor = await fillDraft(app);
  const {id} = editor.head().location;
  await wait(SECOND);
  await expect(app.account.deleteLocation(id)).rejects.toMatchObject({code: 'location_has_work'});

  await app.account.drafts.remove(editor.id);
  await world.finish(app.account.deleteLocation(id));
  await wait();
  expect(app.account.locations.get()).toEqual([]);
  expect((await user.get('/locations')).body.items).toEqual([]);
});
