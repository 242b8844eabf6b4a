import {guidanceOf} from '@audit/core';
import {builtInQuestionSet} from '@audit/core/content';
import {secondEdition} from '@audit/core/second-edition';
import {expect, test} from 'vitest';
import {check} from '../form/check';
import {differencesBetween} from './differences';
import {keyFor} from './keys';
import {PUBLISH_RULES, SAVE_RULES} from './setInput';
import {categoryValues, questionValues, type SetValues} from './setValues';

function edited(
  edit: (values: SetValues) => unknown,
  rules = PUBLISH_RULES,
  set = builtInQuestionSet,
) {
  const values = structuredClone({categories: set.categories.map(categoryValues)});
  edit(values);
  return check(rules, values);
}

test.each([builtInQuestionSet, secondEdition])(
  'a built-in set passes through the form unchanged',
  set => {
    expect(edited(() => {}, PUBLISH_RULES, set).input).toEqual({categories: set.categories});
  },
);

test.each(['1.5', ' 1,5 ', '१.५', '൧,൫'])('a weight typed as "%s" is 1.5', weight => {
  expect(
    edited(({categories}) => (categories[0].weight = weight)).input?.categories[0].weight,
  ).toBe(1.5);
});

const RAMP = 'categories.0.questions.1';
const range = (min: string, max: string) => ({
  unit: 'mm',
  yes: {min, max},
  partial: {min: '', max: ''},
  plausible: {min: '', max: ''},
  guide: '',
});

test.each([
  [{text: {en: ' ', ml: 'റാമ്പ്'}}, 'text.en', 'problem.english'],
  [{fix: {en: '', hi: 'रैंप'}}, 'fix.en', 'problem.english'],
  [
    {criteria: {yes: {en: 'Firm'}, partial: {en: ''}, no: {en: ''}, na: {en: ''}}},
    'criteria.partial.en',
    'problem.english',
  ],
  [{key: 'a ramp'}, 'key', 'problem.key'],
  [{key: builtInQuestionSet.categories[0].questions[0].key}, 'key', 'problem.keyTaken'],
  [{dependsOn: {questionKey: 'gone', whenNo: 'na'}}, 'dependsOn.questionKey', 'problem.dependsOn'],
  [{measure: range('', '')}, 'measure.yes.min', 'problem.range'],
  [{measure: range('900', '800')}, 'measure.yes.min', 'problem.range'],
  [{measure: range('900', '')}, 'featureTags', 'problem.tag_on_measured'],
  [
    {measure: {...range('900', ''), partial: {min: '950', max: ''}}},
    'measure.partial.min',
    'problem.partial_never',
  ],
  [{measure: range('', '-1')}, 'measure.yes.max', 'problem.negative'],
  [{measure: range('900', '1,200')}, 'measure.yes.max', 'common:number.ambiguous_comma'],
])('a question with %j has its problem at %s', (change, field, problem) => {
  const {input, problems} = edited(({categories}) =>
    Object.assign(categories[0].questions[1], change),
  );
  expect([input, problems.get(`${RAMP}.${field}`)]).toEqual([undefined, problem]);
});

test('a new category needs a title and a question, and a sound weight', () => {
  const {problems} = edited(
    values => (values.categories = [{...categoryValues({}), weight: '0.001'}]),
  );
  expect(Object.fromEntries(problems)).toEqual({
    'categories.0.key': 'problem.key',
    'categories.0.title.en': 'problem.english',
    'categories.0.weight': 'problem.weight',
    'categories.0.questions': 'problem.none',
  });
});

test('unfinished work passes for saving, and comes back as it was typed', () => {
  const pool = {...categoryValues({title: {en: '', ml: 'കുളം'}}), questions: [questionValues()]};
  pool.spots.rule = 'any';
  pool.questions[0].measure.unit = 'mm';
  const categories = [pool, categoryValues({})];
  const {input} = check(SAVE_RULES, {categories});
  expect(input?.categories.map(categoryValues)).toEqual(categories);
});

test('switching off what version 1 implies is written down, so that it does not come back', () => {
  const {input} = edited(({categories}) => (categories[0].questions[0].always = false));
  expect(guidanceOf(input.categories[0].questions[0]).always).toBe(false);
});

test('a question given a new key keeps the guidance that the form showed', () => {
  const {input} = edited(({categories}) => (categories[0].questions[0].key = 'way_in'));
  expect(input.categories[0].questions[0]).toMatchObject({
    always: true,
    effort: 'works',
    barrier: {en: 'No step-free way in'},
  });
});

test.each([
  ['Prayer room', [], '', 'prayer_room'],
  ['Prayer room', ['prayer_room'], '', 'prayer_room_2'],
  [
    'Is the café’s doorway wide enough for all?',
    [],
    'canteen',
    'canteen.cafes_doorway_wide_enough',
  ],
  ['Is there a ramp?', [], 'entrances', 'entrances.ramp_2'],
  ['Constructor', [], '', 'constructor_2'],
  ['കുളം', [], '', 'item'],
])('"%s" beside %j gets a readable key', (english, taken, category, key) => {
  expect(keyFor(english, taken, category)).toBe(key);
});

test('the differences between two sets name each category and question once', () => {
  const [entrances, parking, pathways] = builtInQuestionSet.categories;
  const [first, second, ...rest] = entrances.questions;
  const after = [{...entrances, weight: 9, questions: [{...second, weight: 1}, ...rest]}, pathways];
  expect(differencesBetween([entrances, parking], after)).toEqual([
    {how: 'edited', category: entrances.title},
    {how: 'edited', category: entrances.title, question: second.text},
    {how: 'removed', category: entrances.title, question: first.text},
    {how: 'added', category: pathways.title},
    {how: 'removed', category: parking.title},
  ]);
});
