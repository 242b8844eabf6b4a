import {expect, test} from 'vitest';
import {ok} from '../server/test/client';
import {auditsOf, inTheField, itemOf, photoStatuses, pointsOf, submitAudit} from './test/field';
import {DAY, HOUR, MINUTE} from './VirtualTime';
import {credentialsOf, PLACE} from './World';

test.each(['folder', 'dump'] as const)(
  'after a restore from a %s, the location, audit and photos return at their original times',
  async kind => {
    const {world, user, phone, app, network, wait} = await inTheField();
    const backup = await world.backUp();
    const {id, location, photoIds} = await submitAudit(app, {photos: 3});
    await wait();
    const [before] = await auditsOf(user);
    const {createdAt} = (await user.get(`/locations/${location.id}`)).body;

    await world.sleep(3 * DAY);
    await wait();
    await world.restore(backup, kind);
    // A jump that the app cannot see would move the time, were it worked out again.
    phone.kill();
    phone.clockError = 5 * HOUR;
    const next = phone.launch();
    await wait();
    expect(next.engine.session?.needsSignIn).toBe(kind === 'folder');
    if (kind === 'folder') await world.finish(next.engine.signIn(credentialsOf(user)));
    await wait();

    const outsider = await world.signIn(user);
    const {submittedAt, startedAt, overallScore} = before;
    expect(await auditsOf(outsider)).toMatchObject([
      {id, submittedAt, startedAt, overallScore, points: 16},
    ]);
    expect((await outsider.get(`/locations/${location.id}`)).body.createdAt).toBe(createdAt);
    expect(await photoStatuses(outsider, photoIds)).toEqual([200, 200, 200]);
    expect(network.count('POST /audits')).toBe(2);
    expect(itemOf(next, id)?.state).toBe('sent');
  },
);

test('a restore after 3 of 5 photos have arrived loses none of the 5', async () => {
  const {world, user, phone, app, network, wait} = await inTheField({online: false});
  const backup = await world.backUp();
  const {id, photoIds} = await submitAudit(app, {photos: 5});
  network.faultFor = request => (photoIds.slice(3).includes(request.id ?? '') ? 'drop' : undefined);
  phone.setOnline(true);
  await wait();
  expect(itemOf(app, id)?.photos).toEqual({sent: 3, total: 5});

  await world.restore(backup, 'dump');
  // With the check out of reach, only the photos' own receipts can show the loss.
  network.faultFor = ({route}) => (route === 'POST /me/holdings' ? 'drop' : undefined);
  await wait(10 * MINUTE);
  expect(itemOf(app, id)).toMatchObject({state: 'sent', photos: {sent: 5, total: 5}});
  expect(await photoStatuses(user, photoIds)).toEqual(Array(5).fill(200));
  expect(await pointsOf(user)).toBe(20);
});

test('a photo file lost on its own is sent again by the timer, and nothing else is', async () => {
  const {world, user, app, network, wait} = await inTheField();
  const {photoIds} = await submitAudit(app, {photos: 3});
  await wait(7 * HOUR);
  await world.loseFile(photoIds[1]);
  const before = network.count('POST /photos');

  await wait(7 * HOUR);
  expect(await photoStatuses(await world.signIn(user), photoIds)).toEqual([200, 200, 200]);
  expect(network.count('POST /photos') - before).toBe(1);
  expect(network.count('POST /audits')).toBe(1);
});

test('a backup made before the photos were analysed takes no points for good', async () => {
  const {world, user, phone, app, wait} = await inTheField();
  world.server.analyser.mode = 'loading';
  await submitAudit(app, {photos: 2});
  await wait();
  const backup = await world.backUp();
  phone.restart();
  await wait();
  world.server.analyser.mode = 'ready';
  await wait(HOUR);
  await world.restore(backup, 'dump');
  phone.restart();
  await wait();
  expect(await pointsOf(user)).toBe(14);
});

test("an audit brings back another auditor's location, whose creator is not then refused", async () => {
  const {world, user, phone, app, wait} = await inTheField();
  const [creator, other] = [await world.addUser(), world.addPhone()];
  const first = other.launch();
  await world.finish(first.engine.signIn(credentialsOf(creator)));
  const backup = await world.backUp();
  const {location} = await submitAudit(first);
  await wait();
  await submitAudit(app, {location});
  await wait();

  other.kill();
  await world.restore(backup, 'dump');
  phone.restart();
  await wait();
  expect(await auditsOf(user)).toMatchObject([{locationId: location.id, isReaudit: false}]);
  const returned = other.launch();
  await wait();
  expect(returned.account.outboxState.get().unsentCount).toBe(0);
  expect(await auditsOf(user)).toMatchObject([{isReaudit: true}]);
});

test('a creator who never got the receipt is not refused either', async () => {
  const {world, user, phone, app, wait} = await inTheField();
  const [creator, other] = [await world.addUser(), world.addPhone()];
  const first = other.launch();
  await world.finish(first.engine.signIn(credentialsOf(creator)));
  const backup = await world.backUp();
  other.network.faultFor = () => 'lose_reply';
  const {location} = await submitAudit(first);
  await wait();
  await submitAudit(app, {location});
  await wait();

  other.kill();
  await world.restore(backup, 'dump');
  phone.restart();
  await wait();
  other.network.faultFor = () => undefined;
  const returned = other.launch();
  await wait();
  expect(returned.account.outboxState.get().unsentCount).toBe(0);
  expect([...(await auditsOf(creator)), ...(await auditsOf(user))]).toMatchObject(
    Array(2).fill({locationId: location.id}),
  );
});

test('what the device knows was voided, deleted or taken down is not revived', async () => {
  const {world, user, phone, app, wait} = await inTheField();
  const admin = await world.server.signUpAdmin();
  const backup = await world.backUp();
  const voided = await submitAudit(app, {photos: 1});
  const voidedByAdmin = await submitAudit(app, {location: voided.location});
  const kept = await submitAudit(app, {location: voided.location, photos: 2});
  const atDeleted = await submitAudit(app);
  await wait();
  await world.finish(app.account.voidAudit(voided.id));
  await ok(admin.post(`/audits/${voidedByAdmin.id}/void`));
  await ok(admin.delete(`/photos/${kept.photoIds[0]}`));
  await world.finish(app.account.deleteLocation(atDeleted.location.id));
  phone.restart();
  await wait();

  await world.restore(backup, 'dump');
  const next = phone.restart();
  await wait();
  expect(await auditsOf(user)).toMatchObject([{id: kept.id, points: 12}]);
  expect(await photoStatuses(user, [...voided.photoIds, ...kept.photoIds])).toEqual([
    404, 404, 200,
  ]);
  expect((await user.get(`/locations/${atDeleted.location.id}`)).status).toBe(404);
  expect(itemOf(next, atDeleted.id)?.refusal?.code).toBe('location_deleted');
});

test('copies go after 30 days, but only once the server has confirmed them', async () => {
  const {world, user, app, device, wait} = await inTheField();
  const backup = await world.backUp();
  const {id} = await submitAudit(app, {photos: 1});
  await wait();
  await world.restore(backup, 'dump');
  await world.sleep(40 * DAY);
  await wait();
  expect(await auditsOf(user)).toMatchObject([{id, points: 12}]);

  await world.sleep(29 * DAY);
  await wait();
  expect(device.files.size).toBe(1);
  await world.sleep(2 * DAY);
  await wait();
  expect(device.files.size).toBe(0);
  expect([...device.records.keys()].filter(key => /\/(audit|photo|location)\//.test(key))).toEqual(
    [],
  );
});

test('photos that wait over 30 days for the model still earn their points', async () => {
  const {world, user, app, device, wait} = await inTheField();
  world.server.analyser.mode = 'loading';
  await submitAudit(app, {photos: 2});
  await wait();
  await world.sleep(40 * DAY);
  await wait();
  expect(device.files.size).toBe(0);
  world.server.analyser.mode = 'ready';
  await wait(HOUR);
  expect(await pointsOf(user)).toBe(14);
});

test('short of room, the oldest sent copy goes first, and unsent work never does', async () => {
  const {phone, app, device, wait} = await inTheField();
  const location = app.account.createLocation(PLACE);
  const sent = [];
  for (let count = 0; count < 2; count++) {
    sent.push(await submitAudit(app, {location, photos: 1}));
    await wait();
  }
  phone.setOnline(false);
  const unsent = await submitAudit(app, {location, photos: 1});
  const kept = () => app.account.submitted.get().map(({id}) => id);

  await (app.account.releaseSentCopy() || undefined)?.filesGone;
  expect(kept()).toEqual([unsent.id, sent[1].id]);
  await (app.account.releaseSentCopy() || undefined)?.filesGone;
  expect(app.account.releaseSentCopy()).toBe(false);
  expect(kept()).toEqual([unsent.id]);
  expect([...device.files.keys()]).toEqual([app.account.store.photoPath(unsent.photoIds[0])]);
});

test('with nothing missing a check is one small request, whatever another device has sent since', async () => {
  const {user, phone, app, network, wait} = await inTheField();
  for (let count = 0; count < 20; count++) await submitAudit(app, {photos: 1});
  await wait();
  phone.restart();
  await wait();
  await user.submit((await user.addLocation()).id);

  const before = network.sent.length;
  phone.restart();
  await wait();
  expect(network.sent.slice(before)).toMatchObject([{route: 'POST /me/holdings'}]);
  expect(network.sent[before].bytes).toBeLessThan(100);
});
