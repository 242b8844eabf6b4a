import {expect, test} from 'vitest';
import {relaunch} from '../app/test/sync/relaunch';
import {fillDraft, inTheField, keysOf, submitAudit} from './test/field';
import {SECOND} from './VirtualTime';

/** Two sent audits and a queued one, with a photo each, an open draft, and a cache. */
async function crowded({ownQuota = false} = {}) {
  const field = await inTheField();
  const cache = {held: true};
  const app = relaunch(field.phone, ({records}) => ({
    records: {...records, ownQuota},
    dropCaches: async () => (cache.held = false),
  }));
  const ids: string[] = [];
  for (const online of [true, true, false]) {
    field.phone.setOnline(online);
    ids.push((await submitAudit(app, {photos: 1})).id);
    await field.wait();
  }
  const editor = await fillDraft(app);
  const [key] = keysOf(editor);
  const kept = () => ids.map(id => !!app.account.store.audits.peek(id));
  const addPhoto = () => app.account.drafts.addPhotos(editor, key, 'camera');
  const fullWhile = (full: (key: string) => boolean) =>
    (field.device.beforeWrite = key => (full(key) ? 'fail' : undefined));
  return {...field, app, cache, editor, key, kept, addPhoto, fullWhile};
}

test('the cache makes way for a photo before any sent copy', async () => {
  const {cache, kept, addPhoto, fullWhile} = await crowded();
  fullWhile(key => key.startsWith('photos/') && cache.held);
  expect(await addPhoto()).toBe('added');
  expect([cache.held, kept()]).toEqual([false, [true, true, true]]);
});

test('then the oldest sent copy does, and no more than is needed', async () => {
  const {device, kept, addPhoto, fullWhile} = await crowded();
  fullWhile(key => key.startsWith('photos/') && device.files.size >= 3);
  expect(await addPhoto()).toBe('added');
  expect(kept()).toEqual([false, true, true]);
});

test("a browser's full record store gives up a sent copy, and spares the cache that cannot help", async () => {
  const {device, cache, editor, key, kept} = await crowded({ownQuota: true});
  device.capacity = [...device.records].flat().join('').length;
  editor.change(key, {note: 'The ramp is steep. '.repeat(20)});
  expect(editor.head().saveState).toBe('saved');
  expect([cache.held, kept()]).toEqual([true, [false, true, true]]);
});

test('unsent work never makes way, and a refused note is saved once there is room', async () => {
  const {app, device, editor, key, kept, fullWhile, wait} = await crowded();
  fullWhile(() => true);
  editor.change(key, {note: 'Typed on a full phone'});
  await wait();
  expect([editor.head().saveState, kept()]).toEqual(['failed', [false, false, true]]);
  expect(device.files.size).toBe(1);

  fullWhile(() => false);
  await wait(4 * SECOND);
  expect(editor.head().saveState).toBe('saved');
  expect(device.records.get(`${app.account.store.prefix}audit/${editor.id}`)).toContain(
    'full phone',
  );
});

test('a copy of a missing file costs no cache and no sent copy', async () => {
  const {app, cache, kept} = await crowded();
  await expect(
    app.account.platform.files.copy('photos/gone.jpg', 'photos/b.jpg'),
  ).rejects.toThrow();
  expect([cache.held, kept()]).toEqual([true, [true, true, true]]);
});
