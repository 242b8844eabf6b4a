import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {expect, test} from 'vitest';
import {ArchiveWriter, MAX_FILE_BYTES} from '../app/src/sync/transfer/archive';
import {openWork, saveWork} from '../app/src/sync/transfer/workFile';
import {START} from '../server/test/testServer';
import {photoBytes} from './Phone';
import {Random} from './Random';
import {auditsOf, fillDraft, inTheField, openDraft, SIGNATURE, submitAudit} from './test/field';
import {DAY, HOUR, SECOND} from './VirtualTime';
import {credentialsOf} from './World';

/** A phone with no connection, and a desk on which the same account is signed in. */
async function twoDevices(deskClockError = 0) {
  const field = await inTheField({online: false});
  const {world, user} = field;
  const desk = world.addPhone();
  desk.clockError = deskClockError;
  const atDesk = desk.launch();
  await world.finish(atDesk.engine.signIn(credentialsOf(user)));
  await field.wait();
  const open = (bytes: Uint8Array, size = bytes.length) =>
    world.finish(openWork(atDesk.account, {size, bytes: async () => bytes}));
  const stored = () => [...desk.device.records, ...desk.device.files.keys()].sort();
  return {...field, desk, atDesk, open, stored};
}

test.each([
  [0, 0],
  [365 * DAY, -3 * HOUR],
  [-START, DAY],
])('with clocks off by %i and %i, both devices send one audit, at its time', async (own, other) => {
  const {world, user, phone, app, open, wait} = await twoDevices(other);
  phone.clockError = own;
  await wait(HOUR);
  const at = world.time.now();
  const {id, photoIds} = await submitAudit(app, {photos: 3});
  await wait(5 * HOUR);
  const {bytes} = await saveWork(app.account);
  await wait(2 * HOUR);

  expect(await open(bytes)).toEqual({audits: 1, drafts: 0, locations: 1, alreadyHere: 0});
  await wait();
  const [audit] = await auditsOf(user);
  expect(Math.abs(Date.parse(audit.submittedAt) - at)).toBeLessThan(2 * SECOND);
  phone.setOnline(true);
  await wait();
  expect(await auditsOf(user)).toMatchObject([{id, points: 16, submittedAt: audit.submittedAt}]);
  expect(app.account.outboxState.get().unsentCount).toBe(0);
  const carried = unzipSync(bytes)[`photos/${photoIds[0]}.jpg`];
  expect(photoBytes(photoIds[0]).equals(carried)).toBe(true);
});

test('a draft opens offline with its questions, and deleting the original takes no photo back', async () => {
  const {world, user, phone, app, desk, atDesk, open, wait} = await twoDevices();
  const set = await world.publishSmallSet();
  const {id} = await fillDraft(app, {set, photos: 2});
  desk.setOnline(false);
  await open((await saveWork(app.account)).bytes);
  expect((await openDraft(desk.restart(), id)).set.id).toBe(set.id);
  expect(atDesk.process.alive).toBe(false);

  desk.setOnline(true);
  await desk.running[0].account.drafts.submit(id, SIGNATURE);
  await wait();
  await app.account.drafts.remove(id);
  phone.setOnline(true);
  await wait();
  expect(await auditsOf(user)).toMatchObject([{id, points: 14}]);
});

test('opening a file again overwrites nothing', async () => {
  const {app, atDesk, open} = await twoDevices();
  const {id} = await fillDraft(app);
  const {bytes} = await saveWork(app.account);
  await open(bytes);
  const editor = await openDraft(atDesk, id);
  const [key] = Object.keys(editor.draft.answers);
  editor.change(key, {note: 'Typed at the desk'});
  expect(await open(bytes)).toMatchObject({drafts: 0, alreadyHere: 1});
  expect(editor.answer(key).note).toBe('Typed at the desk');
});

test('a file holds no tokens, and opens after being unpacked and packed again', async () => {
  const {app, device, open} = await twoDevices();
  await submitAudit(app, {photos: 1});
  const {bytes} = await saveWork(app.account);
  const {accessToken, refreshToken} = JSON.parse([...device.secrets.values()].join());
  for (const token of [accessToken, refreshToken])
    expect(strFromU8(bytes, true)).not.toContain(token);
  const repacked = zipSync({'audit work': unzipSync(bytes), '__MACOSX/._x': strToU8('x')});
  expect(await open(repacked)).toMatchObject({audits: 1});
});

function rewritten(bytes: Uint8Array, edit: (manifest: string) => string): Uint8Array {
  const archive = new ArchiveWriter();
  archive.add('work.json', strToU8(edit(strFromU8(unzipSync(bytes)['work.json']))));
  return archive.finish();
}

test('a foreign, newer, oversized or cut file is refused by name, and changes nothing', async () => {
  const {user, app, open, stored} = await twoDevices();
  const {id} = await submitAudit(app, {photos: 1});
  const {bytes} = await saveWork(app.account);
  const swollen = Buffer.from(zipSync({a: new Uint8Array(1000)}, {level: 0}));
  swollen.writeUInt32LE(MAX_FILE_BYTES + 1, swollen.lastIndexOf('PK\x01\x02') + 24);
  const files = [
    ['not_work', new Uint8Array()],
    ['not_work', photoBytes(id)],
    ['not_work', zipSync({'list.csv': strToU8('name')})],
    ['damaged', bytes.slice(0, -100)],
    ['damaged', rewritten(bytes, text => text.replaceAll(id, '../../other'))],
    ['other_account', rewritten(bytes, text => text.replace(user.id, id))],
    ['newer', rewritten(bytes, () => '{"format":2}')],
    ['newer', rewritten(bytes, text => text.replace(/format\\":\d+/, 'format\\":99'))],
    ['too_large', swollen],
  ] as const;

  const before = stored();
  for (const [reason, file] of files) await expect(open(file)).rejects.toMatchObject({reason});
  await expect(open(bytes, MAX_FILE_BYTES + 1)).rejects.toMatchObject({reason: 'too_large'});
  expect(stored()).toEqual(before);
});

test('a changed byte never brings in changed work', async () => {
  const {app, desk, atDesk, open} = await twoDevices();
  desk.setOnline(false);
  const {id, photoIds} = await submitAudit(app, {photos: 1});
  const {bytes} = await saveWork(app.account);
  const {store} = atDesk.account;
  const random = new Random(1);
  let refused = 0;
  for (let run = 0; run < 300; run++) {
    const changed = bytes.slice();
    changed[Math.floor(random.next() * bytes.length)] ^= 1 << (run % 8);
    await open(changed).catch(() => refused++);
    const audit = store.audits.peek(id);
    if (!audit) continue;
    expect(audit).toMatchObject({
      submission: (app.account.store.audits.peek(id) as never)['submission'],
    });
    const photo = await atDesk.platform.files.read(store.photoPath(photoIds[0]));
    expect(photoBytes(photoIds[0]).equals(photo ?? Buffer.of())).toBe(true);
    store.audits.remove(id);
    desk.device.files.clear();
  }
  expect(refused).toBeGreaterThan(200);
});

test.each([0, 1, 2, 3, 4, 5])('a disk that fills after %i writes takes none of it', async room => {
  const {app, desk, open, stored, wait} = await twoDevices();
  desk.setOnline(false);
  await submitAudit(app, {photos: 1});
  await fillDraft(app, {photos: 1});
  const {bytes} = await saveWork(app.account);
  const before = stored();
  let writes = 0;
  desk.device.beforeWrite = () => (writes++ < room ? undefined : 'fail');
  await expect(open(bytes)).rejects.toMatchObject({code: 'storage_full'});
  await wait();
  expect(stored()).toEqual(before);
});

test('what does not fit in one file goes in the next', async () => {
  const {app, device} = await twoDevices();
  await submitAudit(app, {photos: 1});
  const second = await submitAudit(app, {photos: 1});
  for (const photo of device.files.values())
    Object.defineProperty(photo, 'size', {value: MAX_FILE_BYTES / 2});
  const {leftIds} = await saveWork(app.account);
  expect(leftIds).toEqual([second.id]);
  const next = await saveWork(app.account, leftIds);
  expect(next.leftIds).toEqual([]);
  expect(unzipSync(next.bytes)).toHaveProperty([`photos/${second.photoIds[0]}.jpg`]);
});
