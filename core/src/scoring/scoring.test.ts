import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import cases from '../../test/scoring-cases.json';
import {plain, sketches, survey, type Sketch} from '../../test/surveys';
import {appraise, bandOf, compareAudits, coverageOf, rankFixes, scoreAudit} from '..';

const holds = (property: (built: ReturnType<typeof survey>) => void) =>
  fc.assert(
    fc.property(sketches, drawn => property(survey(drawn))),
    {seed: 7, numRuns: 300},
  );

test.each(cases)('$name', ({categories: drawn, categoryScores, overallScore, band}) => {
  const {categories, valueOf} = survey(drawn as Sketch[]);
  const score = scoreAudit(plain(categories, valueOf));
  expect(Object.values(score.categoryScores)).toEqual(categoryScores);
  expect(score.overallScore).toBe(overallScore);
  expect(bandOf(score.overallScore)).toBe(band);
});

describe('for any survey', () => {
  test('scores are whole numbers from 0 to 100', () =>
    holds(({categories, valueOf}) => {
      const {categoryScores, overallScore} = scoreAudit(plain(categories, valueOf));
      for (const score of [...Object.values(categoryScores), overallScore]) {
        expect(score === null || (Number.isInteger(score) && score >= 0 && score <= 100)).toBe(
          true,
        );
      }
    }));

  test('improving an answer never lowers a score', () =>
    holds(({categories, values, valueOf}) => {
      const before = scoreAudit(plain(categories, valueOf));
      for (const [key, value] of values) {
        if (value === 'na' || value === 'yes') continue;
        const after = scoreAudit(
          plain(categories, k => (k === key ? (value === 'no' ? 'partial' : 'yes') : valueOf(k))),
        );
        expect(after.overallScore).toBeGreaterThanOrEqual(before.overallScore ?? 0);
        expect(
          after.categories.every(({score}, c) => (score ?? 0) >= (before.categories[c].score ?? 0)),
        ).toBe(true);
      }
    }));

  test('the order of categories and questions does not matter', () =>
    holds(({categories, valueOf}) => {
      const reversed = categories
        .map(c => ({...c, questions: [...c.questions].reverse()}))
        .reverse();
      const {categoryScores, overallScore} = scoreAudit(plain(categories, valueOf));
      expect(scoreAudit(plain(reversed, valueOf))).toMatchObject({categoryScores, overallScore});
    }));

  test('every No and Partial is a fix, and wins what it promises', () =>
    holds(({categories, values, valueOf}) => {
      const before = scoreAudit(plain(categories, valueOf)).overallScore ?? 0;
      const fixes = rankFixes(plain(categories, valueOf));
      expect(fixes).toHaveLength(
        [...values.values()].filter(v => v === 'no' || v === 'partial').length,
      );
      for (const {question, gain} of fixes) {
        expect(
          scoreAudit(plain(categories, k => (k === question.key ? 'yes' : valueOf(k))))
            .overallScore,
        ).toBe(before + gain);
      }
    }));
});

test('a critical No and a critical Partial are listed before a fix that wins more', () => {
  const {categories, valueOf} = survey([
    {
      weight: 1,
      answers: [
        [2, 'partial', true],
        [3, 'no'],
        [1, 'no', true],
        [2, 'yes'],
      ],
    },
  ]);
  expect(
    rankFixes(plain(categories, valueOf)).map(fix => [fix.question.key, fix.gain, fix.urgency]),
  ).toEqual([
    ['c0q2', 12, 'barrier'],
    ['c0q0', 12, 'critical_partial'],
    ['c0q1', 37, 'other'],
  ]);
  expect(appraise(categories, 'hospital', plain(categories, valueOf)).criticalBarriers).toBe(1);
});

test('coverage counts skipped and unscored categories as applying, and added ones too', () => {
  const {categories} = survey([1, 1, 1].map(weight => ({weight, answers: [[1, 'yes']]})));
  expect(coverageOf(categories, 'hospital', {c0: 0, c1: null})).toEqual({scored: 1, applicable: 3});
  expect(coverageOf(categories, 'park', {c2: 50})).toEqual({scored: 1, applicable: 1});
});

test('a re-audit is compared by key, each side scored on its own questions', () => {
  const earlier = survey([
    {
      weight: 1,
      answers: [
        [1, 'no'],
        [1, 'yes'],
        [1, 'na'],
        [1, 'partial'],
      ],
    },
  ]);
  const later = survey([
    {
      weight: 1,
      answers: [
        [3, 'yes'],
        [1, 'partial'],
        [1, 'no'],
        [1, 'partial'],
        [2, 'no'],
      ],
    },
    {weight: 1, answers: [[1, 'yes']]},
  ]);
  expect(compareAudits(earlier.sections, later.sections)).toMatchObject({
    improved: [{question: {key: 'c0q0'}, before: 'no', after: 'yes'}],
    worsened: [{question: {key: 'c0q1'}, before: 'yes', after: 'partial'}],
    newlyApplies: [{question: {key: 'c0q2'}, before: 'na', after: 'no'}],
    categories: [
      {category: {key: 'c0'}, before: 50, after: 50},
      {category: {key: 'c1'}, before: null, after: 100},
    ],
  });
});
