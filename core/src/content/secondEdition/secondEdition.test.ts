import {describe, expect, test} from 'vitest';
import {deriveFollowUps} from '../../rules/followUps';
import {guidanceOf} from '../../rules/guidance';
import {proposeAnswer, readMeasurement} from '../../rules/measure';
import {sectionOf} from '../../rules/spots';
import {appraise} from '../../scoring/appraisal';
import {rankFixes} from '../../scoring/fixes';
import {scoreCategory} from '../../scoring/score';
import {secondEdition} from './index';

const {categories} = secondEdition;
const questions = categories.flatMap(category => category.questions);
const named = key => [...categories, ...questions].find(item => item.key === key);
const keysOf = items => items.map(item => item.key);
const measuring = (key, value) => proposeAnswer(named(key).measure, value);

/** A category as the app would submit it: all Yes but for `entered`, at one spot for each. */
function section(category, ...entries) {
  const spots = entries.map((_, index) => ({id: `${index}`, categoryKey: category.key, name: ''}));
  const valueOf = (key, spotId) => {
    const entered = other => entries[spotId][other] ?? 'yes';
    return deriveFollowUps(category, entered).get(key)?.value ?? entered(key);
  };
  return sectionOf(category, valueOf, spots);
}

function site(entered, type = 'hospital') {
  const sections = categories
    .filter(({appliesTo}) => appliesTo.includes(type))
    .map(category => section(category, entered));
  const valueOf = key => sections.find(one => key.startsWith(one.category.key)).valueOf(key, '0');
  return {...appraise(categories, type, sections), sections, valueOf};
}

const barriersOf = ({verdict}) => verdict.barriers.map(({questionKey}) => questionKey);
const all = (keys, value) => Object.fromEntries(keys.map(key => [key, value]));
const below = key =>
  questions.flatMap(one =>
    one.dependsOn?.questionKey === key ? [one.key, ...below(one.key)] : [],
  );

describe('what version 1 got wrong', () => {
  test('a 690 mm counter is low enough, and so is a top lift button at 850 mm', () => {
    expect(measuring('service_counters.height', 690)).toBe('yes');
    expect(measuring('lifts.button_height', 850)).toBe('yes');
  });

  test('a narrow toilet door is a barrier, and leaves the fittings to be looked at', () => {
    const audit = site({'restrooms.door_width': measuring('restrooms.door_width', 700)});
    expect(barriersOf(audit)).toEqual(['restrooms.door_width']);
    expect(
      keysOf(named('restrooms').questions).filter(key => audit.valueOf(key) !== 'yes'),
    ).toEqual(['restrooms.door_width']);
  });

  test('a missing ramp costs two questions, and is one barrier and one fix', () => {
    const audit = site({'entrances.step_free': 'no'});
    expect(keysOf(named('entrances').questions).filter(key => audit.valueOf(key) === 'no')).toEqual(
      ['entrances.step_free', 'entrances.ramp'],
    );
    expect(audit.verdict.barrierWords.en).toBe('No step-free way in');
    expect(barriersOf(audit)).toHaveLength(1);
    expect(rankFixes(audit.sections)).toHaveLength(1);
  });

  test('an office with no toilet scores nothing for it, and Not applicable does not pass', () => {
    expect(named('restrooms.provided').criteria.no.en).toContain('no toilet for visitors at all');
    expect(named('restrooms.provided').criteria.na).toBeUndefined();
    const office = value => site({'restrooms.provided': value}, 'government_office');
    expect(office('no').categoryScores.restrooms).toBe(0);
    expect(office('na').verdict.status).toBe('unchecked');
  });

  test.each([
    ['restrooms.provided', []],
    ['restrooms.unlocked', []],
    ['lifts.provided', []],
    ['parking.reserved_bay', []],
    ['service_counters.height', []],
    ['entrances.step_free', ['entrances.ramp']],
  ])('a No to %s never outscores having the thing at its worst', (key, present) => {
    const score = entered => scoreCategory(section(named(key.split('.')[0]), entered)).score;
    const details = below(key).filter(other => !present.includes(other));
    expect(score({[key]: 'no'})).toBeLessThanOrEqual(score(all(details, 'no')));
  });

  test('step-free Yes with its only ramp at 1:4 is a critical barrier', () => {
    const slope = measuring('entrances.ramp_slope', {rise: 300, run: 1200});
    const {verdict} = site({'entrances.ramp_slope': slope});
    expect(verdict).toMatchObject({
      status: 'blocked',
      stepFree: false,
      barrierWords: {en: 'Entrance ramp too steep for a wheelchair'},
    });
  });

  test('the rules for No and Not applicable stand under their own labels', () => {
    const hiding = questions.filter(({criteria: {yes, partial}}) =>
      /choose no|not applicable/i.test(yes.en + partial.en),
    );
    expect(keysOf(hiding)).toEqual([]);
  });

  test.each([
    ['lifts.floor_voice', 'lifts.floor_display'],
    ['hospital.calls_spoken', 'hospital.calls_shown'],
    ['transport_hub.departures_spoken', 'transport_hub.departures_shown'],
    ['emergency_exits.alarm_sound', 'emergency_exits.alarm_light'],
  ])('%s and %s each say who loses', (heard, seen) => {
    expect(named(heard).needs).toContain('vision');
    expect(named(heard).needs).not.toContain('hearing');
    expect(named(seen).needs).toEqual(['hearing']);
  });
});

test.each([
  ['transport_hub.platform_edge', 'vision'],
  ['internal_routes.stair_warnings', 'vision'],
  ['internal_routes.head_clearance', 'vision'],
  ['emergency_exits.alarm_light', 'hearing'],
  ['service_counters.deaf_visitors', 'hearing'],
  ['pathways.width', 'mobility'],
  ['pathways.slope', 'mobility'],
  ['entrances.ramp_width', 'mobility'],
  ['internal_routes.corridor_width', 'mobility'],
  ['internal_routes.door_width', 'mobility'],
  ['internal_routes.ramp_slope', 'mobility'],
  ['restrooms.unlocked', 'mobility'],
  ['lifts.door_width', 'mobility'],
])('a No to %s blocks %s, and no other need', (key, need) => {
  const {needs} = site({[key]: 'no'}, 'transport_hub').verdict;
  expect(Object.keys(needs).filter(one => needs[one].status === 'blocked')).toEqual([need]);
});

test.each(keysOf(questions.filter(({critical}) => critical)))(
  'a No to %s is one barrier, in words',
  key => {
    const category = named(key.split('.')[0]);
    const {verdict} = appraise([category], 'other', [section(category, {[key]: 'no'})]);
    expect(barriersOf({verdict})).toEqual([key]);
    expect(verdict.barrierWords.en.length).toBeLessThanOrEqual(55);
  },
);

test('where one bad spot of several blocks the site, its words do not speak for the others', () => {
  const sweeping = categories
    .filter(({spots}) => spots?.rule === 'all')
    .flatMap(category => category.questions)
    .filter(({barrier}) => /^No |\bthe\b/.test(barrier?.en));
  expect(keysOf(sweeping)).toEqual([]);
});

test('a locked toilet counts, yet blocks nobody while another can be used', () => {
  const restrooms = named('restrooms');
  const audit = appraise([restrooms], 'other', [
    section(restrooms, {'restrooms.unlocked': 'no'}, {}),
  ]);
  // The locked one earns 5 of 27, and the other all 27.
  expect(audit).toMatchObject({criticalBarriers: 0, categoryScores: {restrooms: 59}});
});

test('a level, one-room office scores 100 with every Not applicable that the criteria offer', () => {
  const offered = keysOf(questions.filter(({criteria}) => criteria.na));
  expect(site(all(offered, 'na'), 'government_office')).toMatchObject({
    overallScore: 100,
    verdict: {status: 'good', stepFree: true},
  });
});

test('a critical question either always applies, or can be Not applicable by its criteria', () => {
  const canBeSkipped = ({criteria, dependsOn}) =>
    !!criteria.na || (!!dependsOn && canBeSkipped(named(dependsOn.questionKey)));
  const unclear = questions.filter(one => one.critical && one.always === canBeSkipped(one));
  expect(keysOf(unclear)).toEqual([]);
});

test('every question states its own guidance, and takes none from version 1', () => {
  for (const question of questions) {
    const {always, hazard, effort, barrier} = question;
    expect([always, hazard, effort]).not.toContain(undefined);
    expect(guidanceOf(question)).toEqual({always, hazard, effort, barrier});
  }
});

test('each category that repeats has its noun and rule', () => {
  const rules = categories.flatMap(({spots}) => (spots ? `${spots.noun.en}: ${spots.rule}` : []));
  expect(rules).toEqual([
    'entrance: any',
    'car park: any',
    'path: all',
    'toilet: any',
    'floor: all',
    'lift: all',
    'counter: any',
    'exit: all',
    'platform: all',
  ]);
});

test.each([
  ['service_counters.height', '1100'],
  ['lifts.button_height', '1650'],
  ['restrooms.basin_height', '600'],
  ['restrooms.transfer_space', '200'],
])('%s takes a real %s mm without doubting it', (key, amount) => {
  expect(readMeasurement(named(key).measure, {amount, unit: 'mm'})).toEqual({
    measurement: Number(amount),
  });
});
