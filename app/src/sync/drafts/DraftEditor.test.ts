import {
  ANSWER_VALUES,
  answerKey,
  LIMITS,
  unansweredKeys,
  type Answer,
  type AnswerValue,
} from '@audit/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {categoryOf, openSurvey} from '../../../test/sync/openSurvey';
import type {DraftEditor} from './DraftEditor';
import {asking} from './scope';

const [entrances, restrooms, lifts] = ['entrances', 'restrooms', 'lifts'].map(key =>
  categoryOf(key),
);
const {questions} = entrances;

function fill(editor: DraftEditor, value: AnswerValue = 'yes') {
  for (const key of unansweredKeys(editor.sections())) editor.change(key, {value});
}

const spotIds = (editor: DraftEditor) => editor.sections()[0].spots.map(spot => spot?.id);

/** The rules of follow-ups, written again from the manual. */
function countsAs(entered: (key: string) => AnswerValue | null, key: string): AnswerValue | null {
  const {dependsOn} = questions.find(question => question.key === key) ?? {};
  const parent = dependsOn && countsAs(entered, dependsOn.questionKey);
  if (parent === 'na') return 'na';
  return parent === 'no' && dependsOn ? dependsOn.whenNo : entered(key);
}

const tap = fc.record({
  tab: fc.constantFrom(0, 1),
  spot: fc.nat(5),
  key: fc.constantFrom(...questions.slice(0, 7).map(({key}) => key)),
  does: fc.oneof(
    {weight: 8, arbitrary: fc.record({value: fc.constantFrom(...ANSWER_VALUES, null)})},
    {weight: 2, arbitrary: fc.record({note: fc.stringMatching(/^[a-z]{1,5}$/)})},
    {weight: 3, arbitrary: fc.constantFrom('add', 'remove', 'undo' as const)},
  ),
});

test('no order of taps in two tabs submits a contradiction, loses an entry or pools wrongly', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(tap, {maxLength: 40, size: 'max'}), async taps => {
      const survey = await openSurvey(['entrances']);
      const tabs = [survey.editor, await survey.reopen()];
      type Entries = Record<string, Pick<Answer, 'value' | 'note'>>;
      let model: Entries[] = [{}];
      let unnamed = true;
      let removed: {index: number; entries: Entries} | undefined;

      for (const {tab, spot, key, does} of taps) {
        await Promise.resolve();
        const editor = tabs[tab];
        const index = spot % model.length;
        const id = spotIds(editor)[index];
        if (does === 'add') {
          editor.addSpot(entrances);
          model.push({});
          unnamed = false;
        } else if (does === 'remove') {
          if (!id) continue;
          editor.removeSpot(id);
          removed = {index, entries: model.splice(index, 1)[0]};
          unnamed = model.length === 0;
          if (unnamed) model = [{}];
        } else if (does === 'undo') {
          editor.restoreSpot(entrances);
          if (!removed) continue;
          if (unnamed && Object.keys(model[0]).length === 0) model = [];
          model.splice(removed.index, 0, removed.entries);
          [removed, unnamed] = [undefined, false];
        } else {
          editor.change(answerKey(key, id), does);
          model[index][key] = {value: null, ...model[index][key], ...does};
        }
      }
      await Promise.resolve();

      for (const editor of tabs)
        expect(
          spotIds(editor).map(id => questions.map(({key}) => editor.answer(answerKey(key, id)))),
        ).toEqual(model.map(entries => questions.map(({key}) => entries[key] ?? {value: null})));

      fill(survey.editor, 'partial');
      const expected = model.flatMap(entries =>
        questions.map(({key, weight}) => ({
          weight,
          value: countsAs(one => entries[one]?.value ?? 'partial', key),
          note: entries[key]?.note,
        })),
      );
      const {submission, score} = await survey.submit();
      expect(submission.answers.map(({value, note}) => ({value, note}))).toEqual(
        expected.map(({value, note}) => ({value, note})),
      );
      const counted = expected.filter(({value}) => value !== 'na');
      const share = {yes: 100, partial: 50, no: 0};
      const earned = counted.reduce((sum, {value, weight}) => sum + weight * share[value], 0);
      const possible = counted.reduce((sum, {weight}) => sum + weight, 0);
      expect(score.categoryScores.entrances).toBe(possible ? Math.round(earned / possible) : null);
    }),
    {seed: 3, numRuns: 150},
  );
}, 60_000);

test.each([
  ['no', 0],
  ['na', null],
] as const)('a lift answered all Yes, and then %s, scores %s', async (value, score) => {
  const {editor} = await openSurvey(['lifts']);
  fill(editor);
  editor.choose('lifts.provided', value);
  expect(editor.categoryResult(lifts).score).toBe(score);
  editor.choose('lifts.provided', 'yes');
  expect(editor.categoryResult(lifts).score).toBe(100);
});

test('the follow-ups of a No are unanswered again when it becomes Yes', async () => {
  const {editor} = await openSurvey(['restrooms']);
  editor.choose('restrooms.provided', 'no');
  expect(editor.progress()).toEqual({answered: 15, total: 15});
  editor.choose('restrooms.provided', 'yes');
  expect(editor.progress()).toEqual({answered: 1, total: 15});
});

test('a folded follow-up is sent with its note and photo, but not its measurement', async () => {
  const {editor, account, submit} = await openSurvey(['lifts']);
  editor.change('lifts.door_width', {value: 'yes', measurement: 950, note: 'Sticks'});
  await account.drafts.addPhotos(editor, 'lifts.door_width', 'camera');
  editor.choose('lifts.provided', 'no');
  expect((await submit()).submission.answers[1]).toEqual({
    questionKey: 'lifts.door_width',
    categoryKey: 'lifts',
    value: 'no',
    note: 'Sticks',
    photoIds: [expect.any(String)],
  });
});

test('removing a middle spot removes exactly that one, and its photo is neither sent nor kept', async () => {
  const {editor, account, device, submit} = await openSurvey(['lifts']);
  await account.drafts.addPhotos(editor, 'lifts.provided', 'camera');
  const [middle] = [editor.addSpot(lifts), editor.addSpot(lifts)];
  spotIds(editor).forEach((id, index) => editor.renameSpot(id, 'ABC'[index]));
  await account.drafts.addPhotos(editor, answerKey('lifts.provided', middle), 'camera');
  editor.removeSpot(middle);
  editor.change(answerKey('lifts.provided', middle), {note: 'Late'});
  fill(editor);

  const {submission} = await submit();
  expect(submission.spots.map(({name}) => name)).toEqual(['A', 'C']);
  expect(JSON.stringify(submission)).not.toContain(middle);
  const photoIds = submission.answers.flatMap(answer => answer.photoIds ?? []);
  expect(submission.answers[0].photoIds).toEqual(photoIds);
  expect([...device.files.keys()].filter(path => path.endsWith('.jpg'))).toEqual(
    photoIds.map(id => account.store.photoPath(id)),
  );
});

test('a removal can be undone after a restart, with its photo', async () => {
  const {editor, account, reopen} = await openSurvey(['lifts']);
  const key = answerKey('lifts.provided', editor.addSpot(lifts));
  await account.drafts.addPhotos(editor, key, 'camera');
  const before = editor.draft;
  editor.removeSpot(spotIds(editor)[1]);
  const reopened = await reopen();
  reopened.restoreSpot(lifts);
  expect(reopened.draft).toMatchObject({spots: before.spots, answers: before.answers});
});

test('a photo picked before a second spot is added stays with the first', async () => {
  const {editor, account} = await openSurvey(['lifts']);
  const adding = account.drafts.addPhotos(editor, 'lifts.provided', 'camera');
  editor.addSpot(lifts);
  await adding;
  expect(Object.keys(editor.draft.answers)).toEqual([
    answerKey('lifts.provided', spotIds(editor)[0]),
  ]);
});

test('the spots of a submitted audit cannot change', async () => {
  const {editor, account, submit} = await openSurvey(['lifts']);
  const id = editor.addSpot(lifts);
  fill(editor);
  const queued = await submit();
  editor.renameSpot(id, 'Late');
  editor.removeSpot(id);
  expect(editor.addSpot(lifts)).toBeUndefined();
  expect(account.store.audits.read(editor.id)).toBe(queued);
});

test('a category takes no more spots than the server accepts', async () => {
  const {editor} = await openSurvey(['restrooms']);
  while (editor.addSpot(restrooms));
  expect(editor.progress().total).toBe(LIMITS.spotsPerCategory * restrooms.questions.length);
});

test('an unticked category counts as what the auditor meant, and its answers return when ticked', async () => {
  const {editor} = await openSurvey(['entrances', 'restrooms']);
  editor.addSpot(restrooms);
  fill(editor);
  const meaning = (inclusion: 'no' | 'na' | 'out' | 'asked') => {
    editor.setScope(asking(['entrances']).set('restrooms', inclusion));
    const section = editor.sections()[1];
    return section && [section.spots.length, editor.categoryResult(restrooms).score];
  };
  expect((['no', 'na', 'out', 'asked'] as const).map(meaning)).toEqual([
    [1, 0],
    [1, null],
    undefined,
    [2, 100],
  ]);
});
