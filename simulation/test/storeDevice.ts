import {writeFileSync} from 'node:fs';
import {answerKey} from '@audit/core';
import {ok} from '../../server/test/client';
import {MINUTE} from '../VirtualTime';
import {credentialsOf, World} from '../World';
import {fillDraft, keysOf, SIGNATURE, submitAudit} from './field';

// Run once for each new format: `npx tsx simulation/test/storeDevice.ts format-N.json`. It keeps a
// device with a record of every kind and stage, for every later release to open.

const world = await World.start();
const set = await world.publishSmallSet();
const user = await world.addUser();
const phone = world.addPhone();
const app = phone.launch();
await world.finish(app.engine.signIn(credentialsOf(user)));
const {account} = app;

const sent = await fillDraft(app, {set, photos: 1});
const [category] = set.categories;
const rear = sent.addSpot(category) ?? '';
sent.renameSpot(rear, 'പിൻവാതിൽ');
sent.setMany(Object.fromEntries(keysOf(sent).map(key => [answerKey(key, rear), 'no'])));
await account.drafts.submit(sent.id, SIGNATURE);
const deleted = await user.addLocation({name: 'Old post office'});
await ok(user.delete(`/locations/${deleted.id}`));
await submitAudit(app, {set, location: deleted});
account.learn.locations({deletedIds: [deleted.id]});
await world.time.run(MINUTE);
account.doubted.emit();
await world.time.run(MINUTE);

phone.setOnline(false);
await submitAudit(app, {set, value: 'partial', photos: 1});
const draft = await fillDraft(app, {set, location: sent.head().location, photos: 2});
const [first, second] = keysOf(draft);
await account.drafts.removePhoto(draft, second, draft.answer(second).photoIds?.[0] ?? '');
draft.change(first, {note: 'പടി 2 ', typed: {amount: '2 ft 8', unit: 'mm', form: 'rise_run'}});
draft.addSpot(category);
const removed = draft.addSpot(category) ?? '';
draft.change(answerKey(first, removed), {value: 'no'});
draft.removeSpot(removed);
account.drafts.habits.choose({sizeUnit: 'cm', withPhone: false});
account.chooseLanguage('ml');

const {records, files} = phone.device;
const texts = [...files].map(async ([path, file]) => [
  path,
  path.endsWith('.json') ? await file.text() : null,
]);
const stored = {
  userId: user.id,
  setId: set.id,
  records: Object.fromEntries(records),
  files: Object.fromEntries(await Promise.all(texts)),
};
writeFileSync(new URL(process.argv[2], import.meta.url), `${JSON.stringify(stored, null, 2)}\n`);
await world.server.close();
