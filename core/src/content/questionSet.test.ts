import {createHash} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {readMeasurement} from '../rules/measure';
import {sectionOf} from '../rules/spots';
import {LOCATION_TYPES} from '../schemas/fields';
import {MEASURE_GUIDES, NEEDS} from '../schemas/questionSet';
import {publishableSetSchema} from '../schemas/questionSetAdmin';
import {appraise} from '../scoring/appraisal';
import {builtInQuestionSet} from './index';
import {secondEdition} from './secondEdition';

const keysOf = items => items.map(item => item.key);
const numbersIn = text => text.match(/\d+/g).map(Number);

function partsOf({categories}) {
  return {
    categories,
    questions: categories.flatMap(category => category.questions),
    categoriesFor: type => categories.filter(category => category.appliesTo.includes(type)),
  };
}

function hashOf(set) {
  const canonical = JSON.stringify(set, (_, value) =>
    value?.constructor === Object
      ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
      : value,
  );
  return createHash('sha256').update(canonical).digest('hex');
}

describe.each([
  {name: 'version 1', set: builtInQuestionSet, mostCards: 60},
  {name: 'the second edition', set: secondEdition, mostCards: 80},
])('$name', ({set, mostCards}) => {
  const {categories, questions, categoriesFor} = partsOf(set);
  const measured = questions.filter(question => question.measure);

  test('it passes the checks for publishing unchanged', () => {
    expect(publishableSetSchema.parse(set)).toEqual({categories});
  });

  test('it has at least 65 questions, and starts with the nine general categories', () => {
    expect(questions.length).toBeGreaterThanOrEqual(65);
    expect(keysOf(categories).slice(0, 9)).toEqual([
      'entrances',
      'parking',
      'pathways',
      'restrooms',
      'internal_routes',
      'lifts',
      'signage',
      'service_counters',
      'emergency_exits',
    ]);
  });

  test.each(LOCATION_TYPES)(
    `%s gets at most ${mostCards} questions, which serve every need`,
    type => {
      const asked = categoriesFor(type).flatMap(category => category.questions);
      expect(asked.length).toBeLessThanOrEqual(mostCards);
      expect(new Set(asked.flatMap(question => question.needs))).toEqual(new Set(NEEDS));
    },
  );

  test('a park is not asked about the inside of a building', () => {
    expect(keysOf(categoriesFor('park'))).toEqual([
      'entrances',
      'parking',
      'pathways',
      'restrooms',
      'signage',
      'park',
    ]);
  });

  test('every question is keyed under its category, and has criteria, a fix and a need', () => {
    const incomplete = categories.flatMap(category =>
      category.questions.filter(
        ({key, criteria, fix, needs}) =>
          !key.startsWith(`${category.key}.`) || !criteria || !fix || !needs?.length,
      ),
    );
    expect(keysOf(incomplete)).toEqual([]);
  });

  test.each(measured)(
    'the criteria of $key state the bounds that it measures',
    ({measure, criteria}) => {
      for (const answer of ['yes', 'partial']) {
        expect(numbersIn(criteria[answer].en)).toEqual(
          expect.arrayContaining(Object.values(measure[answer])),
        );
      }
    },
  );

  test('no measurement falls between a Partial range and its Yes range', () => {
    const gapped = measured.filter(
      ({measure: {yes, partial}}) =>
        (partial.min ?? 0) > (yes.min ?? 0) || (partial.max ?? Infinity) < (yes.max ?? Infinity),
    );
    expect(keysOf(gapped)).toEqual([]);
  });

  test('a good length typed in centimetres is noticed on every question in millimetres', () => {
    const unguarded = measured.filter(
      ({measure}) =>
        measure.unit === 'mm' &&
        readMeasurement(measure, {
          amount: `${(measure.yes.max ?? measure.yes.min) / 10}`,
          unit: 'mm',
        }).doubt?.likelyUnit !== 'cm',
    );
    expect(keysOf(unguarded)).toEqual([]);
  });

  test('every measuring guide is used', () => {
    expect(measured.map(question => question.measure.guide)).toEqual(
      expect.arrayContaining([...MEASURE_GUIDES]),
    );
  });

  test('a photo of a ramp can answer the ramp question', () => {
    expect(questions.find(({key}) => key === 'entrances.ramp').featureTags).toEqual(['ramp']);
  });
});

describe('version 1', () => {
  const {categories, questions, categoriesFor} = partsOf(builtInQuestionSet);

  test('no follow-up is critical, so one missing thing is not counted as several barriers', () => {
    expect(keysOf(questions.filter(({critical, dependsOn}) => critical && dependsOn))).toEqual([]);
  });

  test('a level, one-storey office scores 100 with no ramp and no lift', () => {
    const unneeded = ['entrances.ramp', 'lifts.provided'];
    const skipped = questions.filter(
      ({key, dependsOn}) => unneeded.includes(key) || unneeded.includes(dependsOn?.questionKey),
    );
    for (const key of unneeded) {
      expect(skipped.find(question => question.key === key).criteria.partial.en).toContain(
        'Not applicable',
      );
    }
    expect(keysOf(questions).filter(key => /ramp|^lifts/.test(key))).toEqual(keysOf(skipped));

    const valueOf = key => (keysOf(skipped).includes(key) ? 'na' : 'yes');
    const sections = categoriesFor('government_office').map(one => sectionOf(one, valueOf, []));
    const score = appraise(categories, 'government_office', sections);
    expect(score).toMatchObject({
      overallScore: 100,
      criticalBarriers: 0,
      categoryScores: {entrances: 100, lifts: null},
    });
  });
});

// Stored audits are scored against these texts. To change a question, publish another edition.
test('version 1 never changes', () => {
  expect(hashOf(builtInQuestionSet)).toBe(
    '3f64e291d2048a31ed0a0f63671b475042acc1fafbd532b678d6ecae388d3ae0',
  );
});

test('the second edition never changes', () => {
  expect(hashOf(secondEdition)).toBe(
    '54f473eb8cd7a62c899661c444caf34f5857c707294186e10447402024f35f11',
  );
});
