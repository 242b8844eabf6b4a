import {expect, test} from 'vitest';
import {challengeRules, challengeValues, NEWS_RULES, postValues} from './content/forms';
import {check} from './form/check';
import {FILTER_RULES} from './reports/filter';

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
