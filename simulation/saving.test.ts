import {LIMITS} from '@audit/core';
import {builtInQuestionSet} from '@audit/core/content';
import {expect, test, vi} from 'vitest';
import {asking} from '../app/src/sync/drafts/scope';
import {
  auditsOf,
  fillDraft,
  inTheField,
  itemOf,
  keysOf,
  openDraft,
  SIGNATURE,
  submitAudit,
} from './test/field';
import {MINUTE} from './VirtualTime';

test('an app killed after any keystroke reopens on the same question, with everything typed', async () => {
  const {phone, app} = await inTheField({online: false});
  let editor = await fillDraft(app, {value: null, photos: 1});
  const [first, , third] = keysOf(editor);
  const {photoIds} = editor.answer(first);
  editor.change(third, {value: 'no'});

  let note = '';
  for (const letter of 'പടി 2 ') {
    editor.change(third, {note: (note += letter)});
    editor = await openDraft(phone.restart(), editor.id);
    expect(editor.currentKey()).toBe(third);
    expect(editor.answer(third)).toEqual({value: 'no', note});
  }
  expect(editor.answer(first).photoIds).toEqual(photoIds);
  expect(phone.device.files.size).toBe(1);
});

test.each([
  ['cut short', (text: string) => text.slice(0, 90)],
  ['of the wrong shape', () => '{"format":1,"value":{"stage":"draft"}}'],
  ['from a newer release', (text: string) => text.replace(/"format":\d+/, '"format":99')],
])(
  'a record %s is kept and reported, with its photos, and no other draft suffers',
  async (_, damage) => {
    const {phone, app, device, wait} = await inTheField({online: false});
    const broken = await fillDraft(app, {photos: 1});
    const sound = await fillDraft(app);
    const key = `${app.account.store.prefix}audit/${broken.id}`;
    const text = damage(device.records.get(key) ?? '');
    phone.kill();
    device.records.set(key, text);

    const {account} = phone.launch();
    await wait(5 * MINUTE);
    expect(account.drafts.list.get().map(({id}) => id)).toEqual([sound.id]);
    expect(account.outboxState.get().unreadable).toEqual([{key, text}]);
    expect(device.records.get(key)).toBe(text);
    expect(device.files.size).toBe(1);
  },
);

test('an unreadable record is moved aside before its key is written again', async () => {
  const {user, phone, app, device, wait} = await inTheField({online: false});
  const {photoIds} = await submitAudit(app, {photos: 1});
  phone.kill();
  device.records.set(`account/${user.id}/photo/${photoIds[0]}`, '{"form');
  phone.setOnline(true);
  const {account} = phone.launch();
  await wait();
  expect(account.outboxState.get()).toMatchObject({
    unsentCount: 0,
    unreadable: [{text: expect.stringContaining('{"form')}],
  });
});

test('a draft on version 1 opens, scores and submits as version 1 after version 2 is published', async () => {
  const {world, user, phone, app, wait} = await inTheField();
  const {id} = await fillDraft(app, {value: 'partial'});
  await world.publishSmallSet();

  const next = phone.restart();
  expect((await openDraft(next, id)).set).toBe(builtInQuestionSet);
  await next.account.drafts.submit(id, SIGNATURE);
  await wait();
  expect(await auditsOf(user)).toMatchObject([{id, questionSetVersion: 1, overallScore: 50}]);
});

test('a later version stays beside its draft for opening offline, and goes once nothing uses it', async () => {
  const {world, phone, app, device, wait} = await inTheField({online: false});
  const set = await world.publishSmallSet();
  const {id} = await fillDraft(app, {set});
  const pinned = () => [...device.files.keys()].filter(path => path.startsWith('sets/'));
  phone.restart();
  await wait(2 * MINUTE);

  const next = phone.restart();
  expect((await openDraft(next, id)).set).toEqual(set);
  expect(pinned()).toHaveLength(1);
  await next.account.drafts.remove(id);
  await wait(2 * MINUTE);
  expect(pinned()).toEqual([]);
});

test('an app destroyed while the camera is open reopens on that question and asks for a retake, once', async () => {
  const {phone, app} = await inTheField();
  const editor = await fillDraft(app);
  const key = keysOf(editor)[3];
  app.platform.pickPhotos = () => new Promise(() => {});
  void app.account.drafts.addPhotos(editor, key, 'camera');
  expect(editor.photos.interruptedAt(key)).toBeUndefined();

  const next = phone.restart();
  expect(next.account.drafts.list.get()).toMatchObject([{cameraWasOpen: true}]);
  const reopened = await openDraft(next, editor.id);
  expect(reopened.currentKey()).toBe(key);
  expect(reopened.photos.interruptedAt(key)).toMatchObject({source: 'camera'});
  await next.account.drafts.addPhotos(reopened, key, 'camera');
  expect(reopened.photos.interruptedAt(key)).toBeUndefined();
  expect((await openDraft(phone.restart(), editor.id)).photos.interruptedAt(key)).toBeUndefined();
});

test('with storage full, a change never reads as saved and the earlier draft survives', async () => {
  const {phone, app, device} = await inTheField({online: false});
  const editor = await fillDraft(app);
  const [key] = keysOf(editor);
  device.beforeWrite = () => 'fail';

  editor.change(key, {value: 'no'});
  expect([editor.answer(key).value, editor.head().saveState]).toEqual(['no', 'failed']);
  expect(await app.account.drafts.addPhotos(editor, key, 'camera')).toBe('storage');
  await expect(app.account.drafts.submit(editor.id, SIGNATURE)).rejects.toMatchObject({
    code: 'storage_full',
  });
  expect((await openDraft(phone.restart(), editor.id)).answer(key).value).toBe('yes');
});

test('changes that storage refused are all saved by the next write that works', async () => {
  const {phone, app, device} = await inTheField({online: false});
  const editor = await fillDraft(app);
  const [first, second] = keysOf(editor);
  device.beforeWrite = () => 'fail';
  editor.change(first, {note: 'Steep'});
  editor.change(first, {value: 'no'});
  device.beforeWrite = () => undefined;
  editor.change(second, {value: 'na'});

  expect(editor.head().saveState).toBe('saved');
  const reopened = await openDraft(phone.restart(), editor.id);
  expect(reopened.answer(first)).toEqual({value: 'no', note: 'Steep'});
});

test('a note and a photo that storage refused are saved by themselves once there is room', async () => {
  const {phone, app, device, wait} = await inTheField({online: false});
  const editor = await fillDraft(app);
  const [key] = keysOf(editor);
  device.beforeWrite = () => 'fail';
  editor.change(key, {note: 'Steep'});
  await app.account.drafts.addPhotos(editor, key, 'camera');
  await wait();
  expect([editor.head().saveState, editor.photos.heldAt(key)]).toEqual(['failed', 1]);

  device.beforeWrite = () => undefined;
  await wait(5000);
  expect(editor.head().saveState).toBe('saved');
  const reopened = await openDraft(phone.restart(), editor.id);
  const {note, photoIds = []} = reopened.answer(key);
  expect([note, photoIds.length, reopened.photos.interruptedAt(key)]).toEqual([
    'Steep',
    1,
    undefined,
  ]);
  expect(device.files.has(app.account.store.photoPath(photoIds[0]))).toBe(true);
});

test('photos being stored never read as saved, and a kill says how many were kept', async () => {
  const {phone, app, wait} = await inTheField({online: false});
  const editor = await fillDraft(app);
  const [key] = keysOf(editor);
  const [quick, slow] = [{saveTo: async () => {}}, {saveTo: () => new Promise<void>(() => {})}];
  app.account.platform.pickPhotos = async () => ({
    outcome: 'picked',
    photos: [quick, quick, slow, slow, slow],
  });
  void app.account.drafts.addPhotos(editor, key, 'gallery');
  await wait(1000);
  const intake = {source: 'gallery', stored: 2, picked: 5};
  expect([editor.head().saveState, editor.photos.storing(key)]).toEqual(['saving', intake]);

  const reopened = await openDraft(phone.restart(), editor.id);
  expect(reopened.photos.interruptedAt(key)).toEqual(intake);
  expect(reopened.answer(key).photoIds).toHaveLength(2);
});

test('a device with no room left still sends what it has queued', async () => {
  const {user, phone, app, device, wait} = await inTheField({online: false});
  const {id} = await submitAudit(app, {photos: 2});
  const used = () =>
    [...device.records].reduce((sum, [key, text]) => sum + key.length + text.length, 0);
  device.capacity = used();

  phone.setOnline(true);
  await wait(20 * MINUTE);
  expect(await auditsOf(user)).toMatchObject([{id, points: 14}]);
  expect(itemOf(app, id)?.state).toBe('sent');
  expect(device.files.size).toBe(0);
});

test('two tabs on one draft keep both sets of answers, even before either has heard of the other', async () => {
  const {phone, app, wait} = await inTheField({online: false});
  const here = await fillDraft(app, {value: null});
  const there = await openDraft(phone.launch(), here.id);
  const [first, second] = keysOf(here);

  here.change(first, {value: 'yes'});
  there.change(second, {value: 'no'});
  there.change(first, {note: 'Wide'});
  here.change(second, {suggestion: 'Build one'});
  await wait();
  for (const editor of [here, there]) {
    expect(editor.answer(first)).toEqual({value: 'yes', note: 'Wide'});
    expect(editor.answer(second)).toEqual({value: 'no', suggestion: 'Build one'});
    expect(editor.progress().answered).toBe(6);
  }
});

test('a tab cannot turn an audit that another tab submitted back into a draft', async () => {
  const {user, phone, app, wait} = await inTheField();
  const here = await fillDraft(app);
  const there = await openDraft(phone.launch(), here.id);
  await app.account.drafts.submit(here.id, SIGNATURE);
  there.change(keysOf(there)[0], {value: 'no'});

  expect(there.head().saveState).toBe('gone');
  await wait();
  expect(await auditsOf(user)).toMatchObject([{overallScore: 100}]);
});

test('what two tabs queue at once all arrives, and each item is sent by only one of them', async () => {
  const {user, phone, app, network, wait} = await inTheField({online: false});
  await Promise.all([submitAudit(app, {photos: 2}), submitAudit(phone.launch(), {photos: 2})]);
  await wait(1000);
  phone.setOnline(true);
  await wait();
  expect(await auditsOf(user)).toHaveLength(2);
  const arrived = network.sent.filter(({id, fault}) => id && !fault).map(({id}) => id);
  expect([arrived.length, new Set(arrived).size]).toEqual([8, 8]);
});

test('an answer leaves the other answers untouched, and writes only its own draft', async () => {
  const {app, device} = await inTheField({online: false});
  await submitAudit(app);
  const editor = await fillDraft(app, {value: null});
  const [first, second] = keysOf(editor);
  const [told, outbox, written] = [vi.fn(), vi.fn(), vi.fn()];
  const head = editor.head();
  const other = editor.answer(second);
  editor.subscribe(told);
  app.account.outboxState.subscribe(outbox);
  device.beforeWrite = written;

  editor.change(first, {value: 'yes'});
  expect([told, outbox, written].map(spy => spy.mock.calls.length)).toEqual([1, 0, 1]);
  expect(editor.answer(second)).toBe(other);
  expect(editor.head()).toBe(head);
});

test('Submit refuses an incomplete draft, and leaves out deselected categories and idle suggestions', async () => {
  const {user, app, wait} = await inTheField();
  const {drafts} = app.account;
  const editor = await fillDraft(app);
  const [first, second] = builtInQuestionSet.categories;
  const [key] = keysOf(editor);
  editor.change(key, {suggestion: 'Add a ramp', note: 'x'.repeat(LIMITS.note + 5)});
  editor.setScope(asking([second.key, first.key]));
  editor.change(second.questions[0].key, {value: 'no'});
  await expect(drafts.submit(editor.id, SIGNATURE)).rejects.toMatchObject({
    code: 'incomplete_audit',
  });

  editor.setScope(asking([first.key]));
  await drafts.submit(editor.id, SIGNATURE);
  await wait();
  const {answers} = (await user.get(`/audits/${editor.id}`)).body;
  expect(answers).toHaveLength(first.questions.length);
  expect(answers[0].note).toHaveLength(LIMITS.note);
  expect(answers[0].suggestion).toBeFalsy();
});
