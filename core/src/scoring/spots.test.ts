import {expect, test} from 'vitest';
import {holdsForAll, spot} from '../../test/buildings';
import {survey} from '../../test/surveys';
import {compareAudits, rankFixes, scoreAudit, scoreCategory, sectionOf, type Section} from '..';

const [category] = survey([
  {weight: 1, answers: [2, 2, 1].map(weight => [weight, 'yes'])},
]).categories;

/** Each spot's answers in order. The name '' is the unnamed spot. */
function section(bySpot: Record<string, string[]>): Section {
  const spots = Object.keys(bySpot).flatMap(name => (name ? spot('c0', name) : []));
  return sectionOf(category, (key, id) => bySpot[id ?? ''][Number(key.at(-1))], spots);
}

test('a category pools the answers of its spots', () => {
  const pooled = section({Main: ['yes', 'partial', 'na'], Rear: ['no', 'no', 'yes']});
  expect(scoreCategory(pooled)).toMatchObject({earned: 4, possible: 9, score: 44});
});

test('pooling adds up the spots, in any order, and lies between the worst and the best', () =>
  holdsForAll(sections => {
    for (const whole of sections) {
      const pooled = scoreCategory(whole);
      const each = whole.spots.map(one => scoreCategory({...whole, spots: [one]}));
      expect(pooled.earned).toBe(each.reduce((sum, {earned}) => sum + earned, 0));
      expect(pooled.possible).toBe(each.reduce((sum, {possible}) => sum + possible, 0));
      expect(scoreCategory({...whole, spots: whole.spots.toReversed()})).toEqual(pooled);
      const scores = each.flatMap(({score}) => score ?? []);
      if (scores.length === 0) continue;
      expect(pooled.score).toBeGreaterThanOrEqual(Math.min(...scores));
      expect(pooled.score).toBeLessThanOrEqual(Math.max(...scores));
    }
  }));

test('each gain equals rescoring with the fix and its follow-ups Yes at that spot', () =>
  holdsForAll(sections => {
    const before = scoreAudit(sections).overallScore;
    for (const fix of rankFixes(sections)) {
      const keys = [fix.question, ...fix.followUps].map(({key}) => key);
      const fixed = sections.map(one => ({
        ...one,
        valueOf: (key, id) =>
          keys.includes(key) && id === fix.spot?.id ? 'yes' : one.valueOf(key, id),
      }));
      expect(scoreAudit(fixed).overallScore).toBe(before + fix.gain);
    }
  }));

test('every No and Partial is in exactly one fix', () =>
  holdsForAll(sections => {
    const fixes = rankFixes(sections);
    for (const {category, spots, valueOf} of sections)
      for (const at of spots)
        for (const question of category.questions) {
          if (!['no', 'partial'].includes(valueOf(question.key, at?.id))) continue;
          const holding = fixes.filter(
            fix => fix.spot === at && [fix.question, ...fix.followUps].includes(question),
          );
          expect(holding).toHaveLength(1);
        }
  }));

test('a re-audit compares spots by id, whatever their order', () => {
  const earlier = section({Main: ['no', 'yes', 'yes'], Old: ['no', 'no', 'no']});
  const later = section({New: ['no', 'no', 'no'], Main: ['yes', 'yes', 'na']});
  expect(compareAudits([earlier], [later])).toMatchObject({
    improved: [{spot: {name: 'Main'}, question: {key: 'c0q0'}}],
    worsened: [],
    noLongerApplies: [{spot: {name: 'Main'}, question: {key: 'c0q2'}, before: 'yes'}],
    addedSpots: [{spot: {name: 'New'}}],
    droppedSpots: [{spot: {name: 'Old'}}],
  });
});

test("an unnamed spot matches the other audit's first", () => {
  const one = section({'': ['no', 'yes', 'yes']});
  const two = section({Main: ['yes', 'yes', 'yes'], Rear: ['no', 'no', 'no']});
  expect(compareAudits([one], [two])).toMatchObject({
    improved: [{spot: {name: 'Main'}}],
    worsened: [],
    addedSpots: [{spot: {name: 'Rear'}}],
  });
  expect(compareAudits([two], [one])).toMatchObject({
    worsened: [{spot: undefined, before: 'yes', after: 'no'}],
    droppedSpots: [{spot: {name: 'Rear'}}],
  });
});
