import {expect, test} from 'vitest';
import {survey} from '../../test/surveys';
import {
  followUpAnswers,
  looksLikeCentimetres,
  pointsFor,
  proposeAnswer,
  readAmount,
  submittedAnswer,
  supportingDetection,
  voidRefusal,
  type Measure,
} from '..';

const door: Measure = {unit: 'mm', yes: {min: 900}, partial: {min: 815}};
const ramp: Measure = {unit: 'slope', yes: {min: 12}, partial: {min: 10}};

test.each(['900', ' 900 mm ', '90cm', '90 CM', '0,9 m', '.9m', '९००', '൯൦ സെ.മീ.', '90 सेमी'])(
  '"%s" is 900 mm',
  typed => {
    expect(readAmount(typed, 'mm')).toEqual({value: 900});
  },
);

test.each([
  ['', 'empty'],
  ['wide', 'not_a_number'],
  ['900-1000', 'not_a_number'],
  ['1,200', 'ambiguous_comma'],
  ['3 cubits', 'unknown_unit'],
  ['-5', 'out_of_range'],
  ['2000 m', 'out_of_range'],
])('"%s" is refused as %s', (typed, problem) => {
  expect(readAmount(typed, 'mm')).toEqual({problem});
});

test('a measurement on a limit meets it', () => {
  expect([900, 899.9, 815, 814].map(width => proposeAnswer(door, width))).toEqual([
    'yes',
    'partial',
    'partial',
    'no',
  ]);
  expect(proposeAnswer(ramp, {rise: 0.1, run: 1.2})).toBe('yes');
  expect(proposeAnswer(ramp, {rise: 51, run: 600})).toBe('partial');
  expect(proposeAnswer(ramp, {rise: 0, run: 600})).toBe('yes');
});

test('a door of 90 is questioned, and a narrow door is not', () => {
  expect([90, 600].map(width => looksLikeCentimetres(door, width))).toEqual([true, false]);
});

test('follow-ups are offered down the chain, and only after No or Not applicable', () => {
  const [category] = survey([{weight: 1, answers: Array(5).fill([1, 'yes'])}]).categories;
  category.questions[1].dependsOn = {questionKey: 'c0q0', whenNo: 'no'};
  category.questions[2].dependsOn = {questionKey: 'c0q0', whenNo: 'na'};
  category.questions[3].dependsOn = {questionKey: 'c0q2', whenNo: 'no'};
  const offered = (value: 'no' | 'na' | 'partial') =>
    Object.fromEntries(followUpAnswers(category, 'c0q0', value));
  expect(offered('no')).toEqual({c0q1: 'no', c0q2: 'na', c0q3: 'na'});
  expect(offered('na')).toEqual({c0q1: 'na', c0q2: 'na', c0q3: 'na'});
  expect(offered('partial')).toEqual({});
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
  expect(supportingDetection({...question, measure: ramp}, seen('ramp', 0.9))).toBeUndefined();
});
