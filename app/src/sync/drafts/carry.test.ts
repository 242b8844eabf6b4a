import {answerKey, unansweredKeys} from '@audit/core';
import {builtInQuestionSet as FIRST} from '@audit/core/content';
import {expect, test} from 'vitest';
import {categoryOf, openSurvey, SECOND} from '../../../test/sync/openSurvey';

const lifts = categoryOf('lifts');

test('a draft moves to another set by key, and says what is new and what was dropped', async () => {
  const {editor, account, device, reopen} = await openSurvey(['lifts', 'service_counters'], FIRST);
  editor.change('lifts.provided', {value: 'yes', note: 'By the stairs'});
  editor.change('service_counters.height', {value: 'no', measurement: 690});
  editor.change('lifts.floor_announcements', {value: 'partial', note: 'Too quiet'});
  await account.drafts.addPhotos(editor, 'lifts.floor_announcements', 'camera');
  await account.drafts.move(editor, SECOND);

  const moved = await reopen();
  expect([editor.head().saveState, moved.set.id]).toEqual(['gone', SECOND.id]);
  expect(moved.answer('lifts.provided')).toMatchObject({value: 'yes', note: 'By the stairs'});
  expect(moved.answer('service_counters.height')).toMatchObject({value: 'yes', measurement: 690});
  expect(moved.draft.moved?.added).toContain('lifts.floor_voice');
  expect(moved.draft.moved?.dropped).toMatchObject([
    {value: 'partial', note: 'Too quiet', photos: 1},
  ]);
  expect([...device.files.keys()].filter(path => path.endsWith('.jpg'))).toEqual([]);
});

test('where a category no longer repeats, the first spot carries over and the others are listed as dropped', async () => {
  const {editor, account, reopen} = await openSurvey(['lifts']);
  editor.choose('lifts.provided', 'yes');
  const second = editor.addSpot(lifts);
  editor.renameSpot(second, 'Block B');
  editor.choose(answerKey('lifts.provided', second), 'no');
  await account.drafts.move(editor, FIRST);

  const {answers, spots, moved} = (await reopen()).draft;
  expect([Object.keys(answers), spots]).toEqual([['lifts.provided'], []]);
  expect(moved?.dropped).toMatchObject([{spotName: 'Block B', value: 'no'}]);
});

test('a copy holds everything under new ids, but no answer that was only derived', async () => {
  const {editor, account, location, submit} = await openSurvey(['lifts']);
  editor.change('lifts.door_width', {value: 'yes', measurement: 950, note: 'Sticks'});
  await account.drafts.addPhotos(editor, 'lifts.door_width', 'camera');
  const missing = answerKey('lifts.provided', editor.addSpot(lifts));
  editor.choose(missing, 'no');
  for (const key of unansweredKeys(editor.sections())) editor.choose(key, 'partial');
  const {submission} = await submit();

  const original = {entries: submission, from: SECOND, location, previousAuditId: null};
  const copy = await account.drafts.open(await account.drafts.copy(original));
  copy.choose(missing, 'yes');
  expect(copy.progress()).toEqual({answered: 8, total: 14});
  copy.choose(missing, 'no');

  const again = (await submit(copy.id)).submission;
  const [photoId] = again.answers[1].photoIds;
  expect(photoId).not.toBe(submission.answers[1].photoIds[0]);
  expect(await account.platform.files.read(account.store.photoPath(photoId))).toBeTruthy();
  expect(again).toMatchObject({
    spots: submission.spots,
    answers: submission.answers.map(({photoIds: _, ...answer}) => answer),
  });
});
