import {expect, test} from 'vitest';
import {survey} from '../../test/surveys';
import {deriveFollowUps, pointsFor, submittedAnswer, supportingDetection, voidRefusal} from '..';

test('follow-ups are derived down the chain, and only after No or Not applicable', () => {
  const [category] = survey([{weight: 1, answers: Array(5).fill([1, 'yes'])}]).categories;
  category.questions[1].dependsOn = {questionKey: 'c0q0', whenNo: 'no'};
  category.questions[2].dependsOn = {questionKey: 'c0q0', whenNo: 'na'};
  category.questions[3].dependsOn = {questionKey: 'c0q2', whenNo: 'no'};
  const derivedFrom = (value: 'no' | 'na' | 'partial') =>
    Object.fromEntries(
      [...deriveFollowUps(category, key => (key === 'c0q0' ? value : 'yes'))].map(
        ([key, derived]) => [key, derived.value],
      ),
    );
  expect(derivedFrom('no')).toEqual({c0q1: 'no', c0q2: 'na', c0q3: 'na'});
  expect(derivedFrom('na')).toEqual({c0q1: 'na', c0q2: 'na', c0q3: 'na'});
  expect(derivedFrom('partial')).toEqual({});
});

test('a suggestion is submitted only under No or Partial', () => {
  const answer = {
    questionKey: 'q',
    categoryKey: 'c',
    note: ' ',
    suggestion: 'Add a ramp',
    photoIds: [],
  };
  expect(submittedAnswer({...answer, value: 'yes'})).toEqual({
    questionKey: 'q',
    categoryKey: 'c',
    value: 'yes',
  });
  expect(submittedAnswer({...answer, value: 'no'}).suggestion).toBe('Add a ramp');
});

test('an audit earns 10 points, and 2 for each of up to 10 analysed photos', () => {
  expect([0, 3, 10, 11].map(pointsFor)).toEqual([10, 16, 30, 30]);
});

test('the author may void for 24 hours from receipt, and an admin at any time', () => {
  const audit = {auditorId: 'a', receivedAt: '2027-01-01T00:00:00Z'};
  const day = Date.parse('2027-01-02T00:00:00Z');
  expect(voidRefusal(audit, {id: 'a', role: 'auditor'}, day)).toBeNull();
  expect(voidRefusal(audit, {id: 'a', role: 'auditor'}, day + 1)).toBe('void_window_closed');
  expect(voidRefusal(audit, {id: 'b', role: 'auditor'}, day)).toBe('forbidden');
  expect(voidRefusal(audit, {id: 'b', role: 'admin'}, day * 2)).toBeNull();
});

test('only a confident match on an unmeasured question supports Yes', () => {
  const question = {key: 'q', text: {en: 'Ramp?'}, weight: 1, featureTags: ['ramp' as const]};
  const seen = (feature: string, confidence: number) => [{feature, confidence, description: ''}];
  expect(supportingDetection(question, seen('ramp', 0.5))?.feature).toBe('ramp');
  expect(supportingDetection(question, seen('ramp', 0.49))).toBeUndefined();
  expect(supportingDetection(question, seen('stairs', 0.9))).toBeUndefined();
  expect(
    supportingDetection({...question, measure: {unit: 'slope', yes: {min: 12}}}, seen('ramp', 0.9)),
  ).toBeUndefined();
});
