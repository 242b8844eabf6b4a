import type {QuestionSet} from '@audit/core';
import {builtInQuestionSet} from '@audit/core/content';
import {expect, test} from 'vitest';
import {newId} from './Random';
import {fillDraft, inTheField, openDraft} from './test/field';

function largeSet(version: number, words = 'Is it usable? '.repeat(70)): QuestionSet {
  const questions = Array.from({length: 1000}, (_, index) => ({
    key: `q${index}`,
    text: {en: words, hi: words},
    weight: 1,
    featureTags: [],
  }));
  const categories = [{...builtInQuestionSet.categories[0], questions}];
  return {id: newId(), version, active: true, categories};
}

const setFiles = (device: {files: Map<string, Blob>}) =>
  [...device.files.keys()].filter(path => path.startsWith('sets/'));

test("drafts on three 1,000-question versions fit a browser's store, and their sets go with them", async () => {
  const {app, device, wait} = await inTheField({online: false});
  device.capacity = 5_000_000;
  const drafts = [];
  for (const version of [2, 3, 4]) drafts.push(await fillDraft(app, {set: largeSet(version)}));
  expect(setFiles(device)).toHaveLength(3);
  for (const {id} of drafts.slice(1)) await app.account.drafts.remove(id);
  await wait();
  expect(setFiles(device)).toEqual([expect.stringContaining(drafts[0].set.id)]);
});

test('two sets with one version number are never mistaken for each other', async () => {
  const {app, phone} = await inTheField({online: false});
  const sets = [largeSet(2, 'Before the restore'), largeSet(2, 'After it')];
  const drafts = [await fillDraft(app, {set: sets[0]}), await fillDraft(app, {set: sets[1]})];
  const next = phone.restart();
  for (const index of [1, 0])
    expect((await openDraft(next, drafts[index].id)).set).toEqual(sets[index]);
});

test('a damaged set is fetched by its id, never by its number', async () => {
  const {world, app, phone, device} = await inTheField();
  const published = await world.publishSmallSet();
  const known = await fillDraft(app, {set: published});
  const unknown = await fillDraft(app, {set: {...published, id: newId()}});
  for (const path of setFiles(device)) device.files.set(path, new Blob(['{"format":1,']));
  const next = phone.restart();
  expect((await world.finish(openDraft(next, known.id))).set.id).toBe(published.id);
  await expect(world.finish(openDraft(next, unknown.id))).rejects.toMatchObject({
    code: 'not_found',
  });
});

/** A draft as the first release stored it: with no id for its set, which is pinned whole by version. */
async function pinnedByFirstRelease() {
  const field = await inTheField({online: false});
  const {app, phone, device} = field;
  const set = largeSet(2, 'Pinned');
  const {id} = await fillDraft(app, {set});
  const {prefix} = app.account.store;
  phone.kill();
  const record = JSON.parse(device.records.get(`${prefix}audit/${id}`) ?? '');
  delete record.value.questionSetId;
  device.records.set(`${prefix}audit/${id}`, JSON.stringify(record));
  device.records.set(`${prefix}set/2`, JSON.stringify({format: 1, value: set}));
  device.files.clear();
  return {...field, set, id, pinSize: () => device.records.get(`${prefix}set/2`)?.length};
}

test.each([
  ['nothing goes wrong', 'sets/', undefined],
  ['the disk is full', 'sets/', 'fail'],
  ['the app is killed before the file', 'sets/', 'kill'],
  ['the app is killed after the file', 'set/2', 'kill'],
] as const)('a pinned set moves to a file, when at first %s', async (_, where, fault) => {
  const {phone, device, set, id, pinSize, wait} = await pinnedByFirstRelease();
  device.beforeWrite = key => (key.includes(where) ? fault : undefined);
  const first = phone.launch();
  await wait(1000);
  expect((await openDraft(first, id)).set).toEqual(set);

  device.beforeWrite = () => undefined;
  const second = phone.restart();
  await wait(1000);
  expect(pinSize()).toBeLessThan(100);
  await fillDraft(second, {set: largeSet(2, 'Another version 2')});
  expect((await openDraft(phone.restart(), id)).set).toEqual(set);
});
