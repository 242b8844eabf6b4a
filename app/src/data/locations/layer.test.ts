import {
  ANSWER_VALUES,
  appraise,
  NEEDS,
  sectionsOf,
  VERDICT_STATUSES,
  type Location,
  type VerdictStatus,
} from '@audit/core';
import {builtInQuestionSet as set} from '@audit/core/content';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {auditBody} from '../../../../server/test/samples';
import type {AuditView} from '../overlay';
import {locationLayer} from './layer';

const NEW = {type: 'hospital', auditCount: 0, latestAuditAt: null, verdict: null} as Location;
const rank = (status: VerdictStatus = 'good') => VERDICT_STATUSES.indexOf(status);

const auditAt = (at: number) =>
  fc
    .tuple(
      fc.subarray(set.categories, {minLength: 1}),
      fc.func(
        fc.oneof(
          {arbitrary: fc.constant('yes' as const), weight: 12},
          fc.constantFrom(...ANSWER_VALUES),
        ),
      ),
    )
    .map(([categories, value]) => {
      const body = auditBody('', {categories, value, at});
      return {...body, ...appraise(set.categories, NEW.type, sectionsOf(set, body))} as AuditView;
    });

test('without the record, a partial unsent audit improves nothing that a location says', () => {
  fc.assert(
    fc.property(auditAt(1), auditAt(2), (first, second) => {
      fc.pre(second.partial);
      const {verdict, latestScore} = locationLayer.add(NEW, [second, first]);
      expect(latestScore).toBe(second.overallScore);
      for (const {verdict: one} of [first, second]) {
        expect(rank(verdict?.status)).toBeLessThanOrEqual(rank(one.status));
        expect(Number(verdict?.stepFree)).toBeLessThanOrEqual(Number(one.stepFree));
        for (const need of NEEDS)
          expect(rank(verdict?.needs[need]?.status)).toBeLessThanOrEqual(
            rank(one.needs[need]?.status),
          );
      }
    }),
    {seed: 1, numRuns: 150},
  );
});

test('an unsent audit that is older than the latest only adds to the count', () => {
  const [[older], [latest]] = [1, 2].map(at => fc.sample(auditAt(at), {seed: at, numRuns: 1}));
  const audited = locationLayer.add(NEW, [latest]);
  expect(locationLayer.add(audited, [older])).toEqual({...audited, auditCount: 2});
});
