import sharp from 'sharp';
import {expect, test} from 'vitest';
import {plainJpeg} from '../server/test/samples';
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

test('when the link drops after photo 3 of 12, the outbox says so and only 9 more are sent', async () => {
  const {user, phone, app, network, wait} = await inTheField({online: false});
  const {id} = await submitAudit(app, {photos: 12});
  await wait(SECOND);
  const through = () => network.sent.filter(({route, fault}) => route === 'POST /photos' && !fault);
  network.faultFor = ({route}) =>
    route === 'POST /photos' && through().length === 3 ? 'drop' : undefined;
  phone.setOnline(true);
  await wait();
  expect(itemOf(app, id)).toMatchObject({received: true, photos: {sent: 3, total: 12}});

  network.faultFor = () => undefined;
  const next = phone.restart();
  expect(itemOf(next, id)?.photos).toEqual({sent: 3, total: 12});
  await wait();
  expect(through()).toHaveLength(12);
  expect(await pointsOf(user)).toBe(30);
});

test('five identical photos added at once all arrive under their question, and a sixth is refused', async () => {
  const {world, phone, app, wait} = await inTheField();
  const same = new File([new Uint8Array(await plainJpeg())], 'IMG_0001.jpg', {lastModified: 0});
  Object.assign(phone, {photosPerPick: 5, photoFor: () => same});
  const editor = await fillDraft(app);
  const key = keysOf(editor)[2];
  expect(await app.account.drafts.addPhotos(editor, key, 'gallery')).toBe('added');
  expect(await app.account.drafts.addPhotos(editor, key, 'gallery')).toBe('limit');
  await app.account.drafts.submit(editor.id, SIGNATURE);
  await wait();

  const rows = await world.server.context.db
    .selectFrom('photos')
    .select(['questionKey', 'listed'])
    .execute();
  expect(rows).toEqual(Array(5).fill({questionKey: key, listed: 1}));
});

test("a draft's photo is pending offline, and is analysed after reconnecting without being sent twice", async () => {
  const {user, phone, app, network, wait} = await inTheField({online: false});
  const editor = await fillDraft(app, {photos: 1});
  const [photoId = ''] = editor.answer(keysOf(editor)[0]).photoIds ?? [];
  await wait();
  expect(app.account.store.photo(photoId).analysis).toBe('pending');

  phone.setOnline(true);
  await wait();
  expect(app.account.store.photo(photoId)).toMatchObject({
    analysis: 'done',
    detections: [{feature: 'ramp'}],
  });
  const uploads = network.count('POST /photos');
  await app.account.drafts.submit(editor.id, SIGNATURE);
  await wait();
  expect(network.count('POST /photos')).toBe(uploads);
  expect(await pointsOf(user)).toBe(12);
});

test('a draft left for months loses no photo and no points when the early upload expires', async () => {
  const {world, user, app, wait} = await inTheField();
  const editor = await fillDraft(app, {photos: 2});
  await wait();
  await world.sleep(80 * DAY);
  expect(await world.server.context.db.selectFrom('photos').select('id').execute()).toEqual([]);

  await app.account.drafts.submit(editor.id, SIGNATURE);
  await wait();
  expect(await pointsOf(user)).toBe(14);
});

test('records hold no address of a photo, so moving the documents folder loses none', async () => {
  const {user, app, device} = await inTheField({online: false});
  const {photoIds} = await submitAudit(app, {photos: 1});
  expect([...device.files.keys()]).toEqual([`photos/${user.id}/${photoIds[0]}.jpg`]);
  expect([...device.records.values()].join()).not.toMatch(/file:|\.jpg/);
});

test('a missing file needs attention, and sending without it leaves the audit as it was frozen', async () => {
  const {user, phone, app, device, wait} = await inTheField({online: false});
  const {id, photoIds} = await submitAudit(app, {photos: 3});
  await wait(SECOND);
  device.files.delete(app.account.store.photoPath(photoIds[1]));
  phone.setOnline(true);
  await wait();
  expect(itemOf(app, id)).toMatchObject({
    state: 'attention',
    photos: {sent: 2, total: 3},
    photoProblems: [{photoId: photoIds[1], code: 'file_missing'}],
  });

  await app.account.sendWithout(photoIds[1]);
  await wait();
  expect(itemOf(app, id)).toMatchObject({state: 'sent', photos: {sent: 2, total: 2}});
  const {answers, missingPhotoIds} = (await user.get(`/audits/${id}`)).body;
  expect([answers[1].photoIds, missingPhotoIds]).toEqual([[photoIds[1]], [photoIds[1]]]);
  expect(app.account.submitted.get()[0].answers[1].photoIds).toEqual([]);
  expect(await pointsOf(user)).toBe(14);
});

test('a file that no draft lists is swept, and a removed photo goes at once', async () => {
  const {phone, app, device, wait} = await inTheField({online: false});
  const editor = await fillDraft(app, {photos: 2});
  const [key] = keysOf(editor);
  device.beforeWrite = written =>
    device.files.size === 3 && written.includes('/audit/') ? 'kill' : undefined;
  await app.account.drafts.addPhotos(editor, key, 'camera');
  device.beforeWrite = () => undefined;
  expect(device.files.size).toBe(3);

  const next = phone.launch();
  await wait(2 * MINUTE);
  expect(device.files.size).toBe(2);
  const reopened = await openDraft(next, editor.id);
  await next.account.drafts.removePhoto(reopened, key, reopened.answer(key).photoIds?.[0] ?? '');
  expect(device.files.size).toBe(1);
});

test('while the model loads, the audit reads as sent, the server is asked rarely, and points follow', async () => {
  const {world, user, app, network, wait} = await inTheField();
  world.server.analyser.mode = 'loading';
  const {id} = await submitAudit(app, {photos: 10});
  await wait(HOUR);
  expect(itemOf(app, id)?.state).toBe('sent');
  const asked = () => network.sent.filter(({route}) => route.endsWith('/analyze')).length;
  const before = asked();
  await wait(HOUR);
  expect(asked() - before).toBeLessThanOrEqual(10);

  world.server.analyser.mode = 'ready';
  await wait(HOUR);
  expect(await auditsOf(user)).toMatchObject([{points: 30}]);
});

test('a server with analysis off is asked once', async () => {
  const {world, app, network, wait} = await inTheField();
  world.server.analyser.mode = 'off';
  const {id} = await submitAudit(app, {photos: 10});
  await wait(6 * HOUR);
  expect(itemOf(app, id)?.state).toBe('sent');
  expect(network.sent.filter(({route}) => route.endsWith('/analyze'))).toHaveLength(1);
});

test('a large, turned photo with GPS tags ends upright, small and bare on the server', async () => {
  const {user, phone, app, wait} = await inTheField();
  const jpeg = await sharp(await plainJpeg(2000, 1000))
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '9/1 56/1 0/1'}})
    .toBuffer();
  phone.photoFor = () => new Blob([new Uint8Array(jpeg)]);
  const {photoIds} = await submitAudit(app, {photos: 1});
  await wait();

  const {width, height, exif} = await sharp(
    (await user.get(`/photos/${photoIds[0]}`)).bytes,
  ).metadata();
  expect({width, height, exif}).toEqual({width: 800, height: 1600, exif: undefined});
});

test('Submit waits for photos that are still being stored', async () => {
  const {world, user, app, wait} = await inTheField();
  const editor = await fillDraft(app);
  const bytes = new Blob([new Uint8Array(await plainJpeg())]);
  const saveTo = (path: string) =>
    new Promise<void>(done =>
      world.time.after(SECOND, () => done(app.process.saveFile(path, bytes))),
    );
  app.platform.pickPhotos = async () => ({outcome: 'picked', photos: [{saveTo}, {saveTo}]});
  void app.account.drafts.addPhotos(editor, keysOf(editor)[0], 'gallery');
  await wait(SECOND / 2);
  await world.finish(app.account.drafts.submit(editor.id, SIGNATURE));
  await wait();
  expect(await pointsOf(user)).toBe(14);
});

test('a photo that expired and went again earns its points, though neither receipt could be stored', async () => {
  const {world, user, phone, app, device, network, wait} = await inTheField();
  const editor = await fillDraft(app, {photos: 1});
  await wait();
  await world.sleep(80 * DAY);
  network.faultFor = ({route}) => (route === 'POST /photos' ? 'lose_reply' : undefined);
  await app.account.drafts.submit(editor.id, SIGNATURE);
  device.beforeWrite = () => 'fail';
  await wait();

  network.faultFor = () => undefined;
  device.beforeWrite = () => undefined;
  phone.restart();
  await wait();
  expect(await pointsOf(user)).toBe(12);
});
