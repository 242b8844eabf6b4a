import {expect, test} from 'vitest';
import {storedDevice} from './test/storedDevice';
import {photoBytes} from './Phone';
import {auditsOf, inTheField, openDraft} from './test/field';

test('a device written in format 1 opens whole, and sends what it had queued', async () => {
  const {world, user, phone, device, wait} = await inTheField({online: false});
  const {files, records} = storedDevice(user.id);
  phone.kill();
  device.records = new Map(records);
  device.files = new Map(files.map(path => [path, new Blob([new Uint8Array(photoBytes(path))])]));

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

  await world.publishSmallSet();
  phone.setOnline(true);
  await wait();
  expect(await auditsOf(user)).toMatchObject([
    {locationName: 'ജില്ലാ ആശുപത്രി', overallScore: 50, points: 12},
  ]);
});
