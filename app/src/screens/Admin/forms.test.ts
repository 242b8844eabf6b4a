import {builtInQuestionSet} from '@audit/core/content';
import {expect, test} from 'vitest';
import {challengeRules, challengeValues, NEWS_RULES, postValues} from './content/forms';
import {check} from './form/check';
import {categoryValues, SET_RULES, type SetValues} from './questionSet/setForm';
import {FILTER_RULES} from './reports/filter';

function edited(edit: (values: SetValues) => unknown) {
  const values = structuredClone({categories: builtInQuestionSet.categories.map(categoryValues)});
  edit(values);
  return check(SET_RULES, values);
}

test('a question set that passes through the form unedited loses and gains nothing', () => {
  expect(edited(() => {}).input).toEqual({categories: builtInQuestionSet.categories});
});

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
  guide: '',
});

test.each([
  [{text: {en: ' ', ml: 'റാമ്പ്'}}, 'text.en', 'problem.english'],
  [{fix: {en: '', hi: 'रैंप'}}, 'fix.en', 'problem.english'],
  [{criteria: {yes: {en: 'Firm'}, partial: {en: ''}}}, 'criteria.partial.en', 'problem.english'],
  [{key: 'a ramp'}, 'key', 'problem.key'],
  [{key: builtInQuestionSet.categories[0].questions[0].key}, 'key', 'problem.keyTaken'],
  [{dependsOn: {questionKey: 'gone', whenNo: 'na'}}, 'dependsOn.questionKey', 'problem.dependsOn'],
  [{measure: range('', '')}, 'measure.yes.min', 'problem.range'],
  [{measure: range('900', '800')}, 'measure.yes.min', 'problem.range'],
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
    'categories.0.title.en': 'problem.english',
    'categories.0.weight': 'problem.weight',
    'categories.0.questions': 'problem.none',
  });
});

test('blank translations are left out, and a language that the app lacks is kept', () => {
  const values = postValues({title: {en: 'Open', ta: 'திற'}, body: {en: 'Now', hi: '  '}});
  expect(check(NEWS_RULES, values).input).toEqual({
    title: {en: 'Open', ta: 'திற'},
    body: {en: 'Now'},
  });
});

test('a challenge of one day covers that whole day, and editing its title moves no time', () => {
  const typed = {
    title: {en: 'Parks'},
    startsAt: '5 March 2027',
    endsAt: '2027-03-05',
    goalCount: '३',
    locationType: 'any',
  };
  expect(check(challengeRules(), typed).input).toEqual({
    title: {en: 'Parks'},
    startsAt: new Date(2027, 2, 5).toISOString(),
    endsAt: new Date(2027, 2, 5, 23, 59, 59, 999).toISOString(),
    goalCount: 3,
    locationType: null,
  });

  const stored = {
    title: {en: 'Parks'},
    startsAt: '2027-03-05T10:15:00Z',
    endsAt: '2027-03-09T04:00:00Z',
    goalCount: 3,
  };
  expect(
    check(challengeRules(stored), {...challengeValues(stored), title: {en: 'Lawns'}}).input,
  ).toMatchObject({...stored, title: {en: 'Lawns'}});
});

test('dates in the wrong order, or unreadable, stop a report rather than widen it', () => {
  const problemsOf = (from: string, to: string) => check(FILTER_RULES, {type: 'any', from, to});
  expect(problemsOf('2/3/2027', '1/3/2027')).toEqual({
    input: undefined,
    problems: new Map([['to', 'problem.order']]),
  });
  expect(problemsOf('March', '')).toEqual({
    input: undefined,
    problems: new Map([['from', 'problem.not_a_date']]),
  });
});
