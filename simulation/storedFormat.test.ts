import {cpSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {expect, test} from 'vitest';
import {sqliteFile} from '../server/src/db/sqlite';
import {folderForTest} from '../server/test/setup';
import {storedDevice} from './test/storedDevice';
import {photoBytes} from './Phone';
import {
  auditsOf,
  inTheField,
  itemOf,
  keysOf,
  openDraft,
  photoStatuses,
  SIGNATURE,
} from './test/field';
import {credentialsOf} from './World';

const QUEUED = '00000000-0000-4000-8000-00000000000a';

/** An offline phone as format 1 left it, and a server whose version 2 is, or is not, the set that it used. */
async function withFormat1({sameSet = true} = {}) {
  const field = await inTheField({online: false});
  const set = await field.world.publishSmallSet();
  const {files, records} = storedDevice(field.user.id, sameSet ? set.id : undefined);
  field.phone.kill();
  field.device.records = new Map(records);
  field.device.files = new Map(
    files.map(path => [path, new Blob([new Uint8Array(photoBytes(path))])]),
  );
  return field;
}

test('a device written in format 1 opens whole, and sends what it had queued', async () => {
  const {user, phone, wait} = await withFormat1();
  const app = phone.launch();
  await wait();
  const {items, unreadable} = app.account.outboxState.get();
  expect(unreadable).toEqual([]);
  expect(
    items
      .map(
        ({kind, name, state, photos}) =>
          `${kind}, ${name}, ${state}, ${photos.sent}/${photos.total}`,
      )
      .sort(),
  ).toEqual([
    'audit, Central library, sent, 1/1',
    'audit, Ferry terminal, attention, 1/3',
    'audit, Old post office, attention, 0/0',
    'audit, ജില്ലാ ആശുപത്രി, waiting, 0/1',
    'location, Central library, sent, 0/0',
    'location, ജില്ലാ ആശുപത്രി, waiting, 0/0',
  ]);
  const [draft] = app.account.drafts.list.get();
  expect(draft).toMatchObject({location: {name: 'Town clinic'}, answered: 1, total: 3});
  const editor = await openDraft(app, draft.id);
  expect(editor.answer('doors.0').photoIds).toHaveLength(1);
  expect(editor.answer(editor.currentKey() ?? '')).toEqual({
    value: 'no',
    note: 'പടി 2 ',
    suggestion: 'Add a ramp',
    measurement: {rise: 150, run: 900},
  });

  expect(app.account.submitted.get().find(({id}) => id === QUEUED)).toMatchObject({
    overallScore: 50,
    partial: true,
    verdict: {status: 'limited'},
  });

  phone.setOnline(true);
  await wait();
  expect((await auditsOf(user)).find(({id}) => id === QUEUED)).toMatchObject({
    locationName: 'ജില്ലാ ആശുപത്രി',
    overallScore: 50,
    points: 12,
  });
});

test('a format 1 audit is not scored against another set that has taken its number', async () => {
  const {user, phone, wait} = await withFormat1({sameSet: false});
  const app = phone.launch();
  phone.setOnline(true);
  await wait();
  expect(itemOf(app, QUEUED)?.refusal?.code).toBe('unknown_question_set');
  expect(await auditsOf(user)).toEqual([]);
});

test.each(['kill', 'fail'] as const)(
  'a first launch on format 1 loses nothing, whichever write meets a %s',
  async fault => {
    const {phone, device, wait} = await withFormat1();
    const [records, files] = [[...device.records], [...device.files]];
    for (let fatal = 1, writes = 1; writes >= fatal; fatal++) {
      phone.kill();
      Object.assign(device, {records: new Map(records), files: new Map(files)});
      writes = 0;
      device.beforeWrite = () => (++writes >= fatal ? fault : undefined);
      phone.launch();
      await wait();
      device.beforeWrite = () => undefined;

      const app = phone.restart();
      const {unsentCount, unreadable} = app.account.outboxState.get();
      expect({unsentCount, unreadable}).toEqual({unsentCount: 4, unreadable: []});
      const draft = await openDraft(app, app.account.drafts.list.get()[0].id);
      expect(draft.answer('doors.1').note).toBe('പടി 2 ');
    }
  },
);

test('a browser and a server folder that release 0.1.0 left in mid-work carry on together', async () => {
  const released = join(import.meta.dirname, 'test/0.1.0');
  const storage = folderForTest();
  const {DATA_DIR} = storage.environment;
  cpSync(join(released, 'photos'), join(DATA_DIR, 'photos'), {recursive: true});
  writeFileSync(sqliteFile(DATA_DIR), gunzipSync(readFileSync(join(released, 'audit.sqlite.gz'))));
  const {records, files} = JSON.parse(readFileSync(join(released, 'browser.json'), 'utf8'));
  const {world, wait} = await inTheField({storage});
  const phone = world.addPhone();
  phone.device.records = new Map(Object.entries(records));
  for (const [path, bytes] of Object.entries<string>(files))
    phone.device.files.set(path, new Blob([Buffer.from(bytes, 'base64')]));

  const app = phone.launch();
  const asha = {email: 'asha@example.org'};
  await world.finish(app.engine.signIn(credentialsOf(asha)));
  await wait();
  const replies = phone.network.sent.filter(({route}) => route === 'POST /audits');
  // One audit was stored already, and only its reply was lost.
  expect(replies.map(({status}) => status).sort()).toEqual([200, 201]);

  const draft = await openDraft(app, app.account.drafts.list.get()[0].id);
  const [first, ...rest] = keysOf(draft);
  const {value, photoIds = []} = draft.answer(first);
  expect([value, photoIds.length]).toEqual(['no', 1]);
  draft.setMany(Object.fromEntries(rest.map(key => [key, 'no'])));
  await app.account.drafts.submit(draft.id, SIGNATURE);
  await wait();

  const outsider = await world.signIn(asha);
  const audits = await auditsOf(outsider);
  expect(audits.map(({locationName, points}) => `${locationName}: ${points}`).sort()).toEqual([
    'Draft clinic: 12',
    'Queued hospital: 12',
    'Sent library: 12',
    'Stored school: 10',
  ]);
  expect(await photoStatuses(outsider, photoIds)).toEqual([200]);
});

test('a device written in format 2 opens whole, sends what it had queued and refills the server', async () => {
  const {world, user, phone, device, wait} = await inTheField({online: false});
  const set = await world.publishSmallSet();
  const text = readFileSync(join(import.meta.dirname, 'test/format-2.json'), 'utf8');
  const {userId, setId} = JSON.parse(text);
  const {records, files} = JSON.parse(
    text
      .replaceAll(userId, user.id)
      .replaceAll(setId, set.id)
      .replaceAll('00000000-0000-4000', 'f0000000-0000-4000'),
  );
  phone.kill();
  device.records = new Map(Object.entries(records));
  for (const [path, json] of Object.entries<string | null>(files))
    device.files.set(path, new Blob([json ?? new Uint8Array(photoBytes(path))]));

  const app = phone.launch();
  expect(app.account.outboxState.get()).toMatchObject({
    unreadable: [],
    unsentCount: 3,
    attentionCount: 1,
    errands: [{name: 'language'}, {name: 'deletion'}],
  });
  expect(app.account.drafts.habits.get()).toMatchObject({sizeUnit: 'cm', withPhone: false});
  const {draft} = await openDraft(app, app.account.drafts.list.get()[0].id);
  expect(draft).toMatchObject({spots: [{}, {}], progress: {answered: 3, total: 6}});
  expect(draft.answers[`doors.0@${draft.spots?.[0].id}`]).toMatchObject({
    note: 'പടി 2 ',
    typed: {amount: '2 ft 8'},
  });
  expect(Object.values(draft.removed?.answers ?? {})).toEqual([{value: 'no'}]);

  phone.setOnline(true);
  await world.finish(app.engine.signIn(credentialsOf(user)));
  await wait();
  const audits = await auditsOf(user);
  expect(audits).toMatchObject(Array(2).fill({overallScore: 50, points: 12}));
  expect((await user.me()).language).toBe('ml');
});
