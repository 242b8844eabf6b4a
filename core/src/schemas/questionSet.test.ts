import {expect, test} from 'vitest';
import {survey} from '../../test/surveys';
import {categoriesSchema, LIMITS, type Category} from '..';

function problems(change: (categories: Category[]) => void, questions = 2) {
  const {categories} = survey(
    [1, 2].map(weight => ({weight, answers: Array(questions).fill([1, 'yes'])})),
  );
  change(categories);
  return (
    categoriesSchema.safeParse(categories).error?.issues.map(issue => issue.path.join('.')) ?? []
  );
}

test('problems are named by field', () => {
  expect(problems(([first]) => (first.weight = 1.15))).toEqual([]);
  expect(problems(([first]) => (first.weight = 0.125))).toEqual(['0.weight']);
  expect(problems(([, second]) => (second.key = 'c0'))).toEqual(['1.key']);
  expect(problems(([first]) => (first.key = 'constructor'))).toEqual(['0.key']);
  expect(problems(([, second]) => (second.questions[1].key = 'c0q0'))).toEqual([
    '1.questions.1.key',
  ]);
  expect(
    problems(([first]) => (first.questions[0].dependsOn = {questionKey: 'c0q1', whenNo: 'no'})),
  ).toEqual(['0.questions.0.dependsOn']);
});

test('the question limit counts across categories', () => {
  expect(problems(() => {}, LIMITS.questions / 2)).toEqual([]);
  expect(problems(() => {}, LIMITS.questions / 2 + 1)).toEqual(['']);
});
