import {describe, expect, test} from 'vitest';
import {holdsForAll, spot} from '../../test/buildings';
import {builtInQuestionSet as set} from '../content';
import {
  answerKey,
  appraise,
  compareAudits,
  deriveFollowUps,
  guidanceOf,
  judge,
  needsWith,
  rankFixes,
  sectionOf,
  sectionsOf,
  standingOf,
  verdictOf,
} from '..';

const applicable = set.categories.filter(({appliesTo}) => appliesTo.includes('hospital'));
const questions = applicable.flatMap(category => category.questions);
const ACCESSIBLE = ['limited', 'good'];

/** A hospital on version 1, with Yes wherever nothing else is given or derived. */
function audit(given: Record<string, string> = {}, categories = applicable) {
  const answers = categories.flatMap(category => {
    const derived = deriveFollowUps(category, key => given[key] ?? 'yes');
    return category.questions.map(({key}) => ({
      questionKey: key,
      value: derived.get(key)?.value ?? given[key] ?? 'yes',
    }));
  });
  return {categoryKeys: categories.map(({key}) => key), answers};
}
const sections = given => sectionsOf(set, audit(given));
const appraised = given => appraise(set.categories, 'hospital', sections(given));
const all = (chosen, value) => Object.fromEntries(chosen.map(({key}) => [key, value]));

test('every question of version 1 has an effort, and every critical one its words', () => {
  for (const question of set.categories.flatMap(category => category.questions)) {
    const {effort, barrier} = guidanceOf(question);
    expect([!!effort, !!barrier], question.key).toEqual([true, !!question.critical]);
  }
});

test('a hospital with every Yes is good and step-free', () => {
  expect(appraised({})).toMatchObject({partial: false, verdict: {status: 'good', stepFree: true}});
});

test('steps and no ramp block a site that scores green', () => {
  const office = applicable.filter(({appliesTo}) => appliesTo.includes('government_office'));
  const steps = audit({'entrances.step_free': 'no', 'entrances.ramp': 'no'}, office);
  expect(appraise(set.categories, 'government_office', sectionsOf(set, steps))).toMatchObject({
    overallScore: 88,
    verdict: {
      status: 'blocked',
      barriers: [{questionKey: 'entrances.step_free'}],
      barrierWords: {en: 'No step-free way in'},
      stepFree: false,
    },
  });
});

test('a way in that is Not applicable was not checked', () => {
  expect(appraised({'entrances.step_free': 'na'})).toMatchObject({
    overallScore: 100,
    verdict: {status: 'unchecked', needs: {mobility: {status: 'unchecked'}}, stepFree: false},
  });
  expect(appraised({'lifts.provided': 'na'}).verdict.status).toBe('good');
});

test('failing every question for vision alone is named', () => {
  const visionOnly = questions.filter(({needs}) => needs.join() === 'vision');
  const {verdict} = appraised(all(visionOnly, 'no'));
  expect([verdict.status, needsWith(verdict, verdict.status)]).toEqual(['limited', ['vision']]);
});

test('a need is unchecked when over half of its weight was left out', () => {
  const without = keys => applicable.filter(({key}) => !keys.includes(key));
  const cognitive = keys =>
    appraise(set.categories, 'hospital', sectionsOf(set, audit({}, without(keys)))).verdict.needs
      .cognitive;
  expect(cognitive(['signage'])).toEqual({status: 'unchecked', score: 100});
  expect(cognitive(['emergency_exits'])).toEqual({status: 'good', score: 100});
});

test('a re-audit of the counter alone is partial, and clears no barrier at the door', () => {
  const first = audit({'entrances.step_free': 'no', 'service_counters.height': 'no'});
  const counter = audit(
    {},
    applicable.filter(({key}) => key === 'service_counters'),
  );
  expect(appraise(set.categories, 'hospital', sectionsOf(set, counter))).toMatchObject({
    overallScore: 100,
    partial: true,
    verdict: {status: 'unchecked'},
  });
  const standing = standingOf([counter, first], () => set, 'hospital');
  expect(verdictOf(standing.judgement).barrierWords.en).toBe('No step-free way in');
  expect(rankFixes(standing.sections).map(fix => fix.question.key)).toEqual([
    'entrances.step_free',
  ]);
  expect(standing.sections.map(section => section.audit === counter)).toEqual(
    applicable.map(({key}) => key === 'service_counters'),
  );
});

test.each([
  ['restrooms.provided', 8],
  ['lifts.provided', 5],
])('a No to %s is one fix, which wins everything back', (key, followUps) => {
  const [fix, ...others] = rankFixes(sections({[key]: 'no'}));
  expect([fix.question.key, fix.followUps.length, others]).toEqual([key, followUps, []]);
  expect(fix.gain).toBe(100 - appraised({[key]: 'no'}).overallScore);
});

test('critical Partials and hazards come next after barriers', () => {
  const ranked = rankFixes(
    sections({
      'hospital.examination_couch': 'no',
      'pathways.drains': 'no',
      'lifts.provided': 'partial',
      'entrances.door_width': 'no',
    }),
  );
  expect(ranked.map(({question, urgency}) => [question.key, urgency])).toEqual([
    ['entrances.door_width', 'barrier'],
    ['lifts.provided', 'critical_partial'],
    ['pathways.drains', 'hazard'],
    ['hospital.examination_couch', 'other'],
  ]);
});

test('Not applicable turning to No newly applies, and the category gains a score', () => {
  const change = compareAudits(
    sections({'lifts.provided': 'na'}),
    sections({'lifts.provided': 'no'}),
  );
  expect(change.newlyApplies).toHaveLength(4);
  expect(change.categories.find(({category}) => category.key === 'lifts')).toMatchObject({
    before: null,
    after: 0,
  });
});

describe('with two entrances', () => {
  const judged = (rule, given) => {
    const category = {...set.categories[0], spots: {noun: {en: 'entrance'}, rule}};
    category.questions = category.questions.map(question =>
      question.key === 'entrances.ramp_slope' ? {...question, critical: true} : question,
    );
    const spots = ['Main', 'Rear'].map(name => spot('entrances', name));
    const valueOf = (key, id) => given[answerKey(key.slice('entrances.'.length), id)] ?? 'yes';
    const section = sectionOf(category, valueOf, spots);
    const {status, barriers, stepFree} = verdictOf(judge([section], []));
    const named = barriers.map(({questionKey, spotId}) => `${spotId} ${questionKey}`);
    return {status, named, stepFree, urgency: rankFixes([section])[0]?.urgency};
  };

  test('one good entrance is enough under `any`, and not under `all`', () => {
    expect(judged('any', {'step_free@Main': 'no'})).toEqual({
      status: 'good',
      named: [],
      stepFree: true,
      urgency: 'critical_no',
    });
    expect(judged('all', {'step_free@Main': 'no'})).toMatchObject({
      status: 'blocked',
      named: ['Main entrances.step_free'],
      urgency: 'barrier',
    });
  });

  test('a step-free one with a narrow door and a wide one with steps leave the site blocked', () => {
    const given = {'step_free@Main': 'no', 'door_width@Rear': 'no'};
    expect(judged('any', given)).toMatchObject({
      status: 'blocked',
      named: ['Rear entrances.door_width'],
      stepFree: false,
    });
    expect(judged('all', given).named).toHaveLength(2);
  });

  test('a critical follow-up under a No that is not critical is the barrier', () => {
    expect(judged('all', {'ramp@Rear': 'no', 'ramp_slope@Rear': 'no'})).toMatchObject({
      named: ['Rear entrances.ramp_slope'],
      urgency: 'barrier',
    });
  });
});

test('a toilet that is Not applicable does not stand in for a missing one', () => {
  const restrooms = set.categories.find(({key}) => key === 'restrooms');
  const category = {...restrooms, spots: {noun: {en: 'toilet'}, rule: 'any'}};
  const spots = ['no', 'na'].map(value => spot('restrooms', value));
  const {barriers} = verdictOf(judge([sectionOf(category, (_, id) => id, spots)], []));
  expect(barriers).toEqual([{questionKey: 'restrooms.provided', spotId: 'no'}]);
});

describe('for any building', () => {
  test('it is blocked exactly when it has a critical barrier, and each is a critical No', () =>
    holdsForAll(built => {
      const {status, barriers} = judge(built, []);
      expect(status === 'blocked').toBe(barriers.length > 0);
      for (const {category, question, spot} of barriers) {
        const {valueOf} = built.find(section => section.category === category);
        expect([question.critical, valueOf(question.key, spot?.id)]).toEqual([true, 'no']);
      }
    }));

  test('a critical No at a spot that is needed never reads accessible', () =>
    holdsForAll(built => {
      const stopped = built.some(({category, spots, valueOf}) =>
        category.questions.some(({key, critical}) => {
          const isNo = at => critical && valueOf(key, at?.id) === 'no';
          return category.spots.rule === 'any' ? spots.every(isNo) : spots.some(isNo);
        }),
      );
      if (stopped) expect(judge(built, []).status).toBe('blocked');
    }));

  test('leaving out a category with a critical question never reads accessible', () =>
    holdsForAll(built => {
      for (const {category} of built) {
        if (!category.questions.some(({critical}) => critical)) continue;
        const rest = built.filter(section => section.category !== category);
        expect(ACCESSIBLE).not.toContain(judge(rest, [category]).status);
      }
    }));

  test('the order of spots and categories changes no status', () =>
    holdsForAll(built => {
      const turned = built.map(one => ({...one, spots: one.spots.toReversed()})).reverse();
      const [a, b] = [built, turned].map(one => verdictOf(judge(one, [])));
      expect([b.status, b.needs]).toEqual([a.status, a.needs]);
    }));
});
