import {ANSWER_VALUES, scoreCategory, sectionOf} from '@audit/core';
import {builtInQuestionSet as set} from '@audit/core/content';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {standInServices} from '../../../test/sync/standInServices';
import type {DraftEditor} from './DraftEditor';

const categories = set.categories.slice(0, 2);
const keys = categories.flatMap(({questions}) => questions.slice(0, 3).map(({key}) => key));
const PLACE = {
  id: crypto.randomUUID(),
  name: 'Clinic',
  type: 'hospital',
  address: '',
  lat: 0,
  lng: 0,
} as const;

const edit = fc.record({
  tab: fc.constantFrom(0, 1),
  key: fc.constantFrom(...keys),
  change: fc.oneof(
    fc.record({value: fc.constantFrom(...ANSWER_VALUES, null)}),
    fc.record({note: fc.string({unit: 'binary'})}),
  ),
});

test('after any edits in two tabs, both show the last value of every field, with a true score and count', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(edit, {maxLength: 30}), async edits => {
      const first = standInServices();
      await first.engine.signIn({email: first.api.user.email, password: 'any'});
      const engines = [first.engine, standInServices(set, first.device).engine];
      const id =
        first.engine.session?.account.drafts.start(
          PLACE,
          set,
          categories.map(({key}) => key),
        ) ?? '';
      const tabs = (await Promise.all(
        engines.map(({session}) => session?.account.drafts.open(id)),
      )) as DraftEditor[];

      const expected: Record<string, object> = {};
      for (const {tab, key, change} of edits) {
        tabs[tab].change(key, change);
        expected[key] = {value: null, ...expected[key], ...change};
      }
      await Promise.resolve();

      for (const editor of tabs) {
        expect(editor.draft.answers).toEqual(expected);
        expect(editor.progress().answered).toBe(keys.filter(editor.valueOf).length);
        for (const category of categories)
          expect(editor.categoryResult(category)).toEqual(
            scoreCategory(sectionOf(category, editor.valueOf, [])),
          );
      }
      for (const engine of engines) engine.close();
    }),
    {seed: 3, numRuns: 100},
  );
});
