import {ANSWER_VALUES, stepFreeEntrances, type Category} from '@audit/core';
import {builtInQuestionSet} from '@audit/core/content';
import {secondEdition} from '@audit/core/second-edition';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {foundAfter} from '../../../test/foundAfter';
import type {Walk} from '../../../../core/test/surveyed';
import {wordingFor} from '../../report/facts/wording';
import {describeVisit} from './visit';

const wording = wordingFor('en');

function linesOf(categories: Category[], ...walks: Walk[]) {
  const {places, needs} = describeVisit(wording, foundAfter(categories, ...walks));
  return Object.fromEntries(
    [...places, ...needs].map(({title, text, date}) => [title, date ? `${text} | ${date}` : text]),
  );
}

describe.each([
  ['version 1', builtInQuestionSet.categories],
  ['the second edition', secondEdition.categories],
])('in %s', (_name, categories) => {
  test('what was left out or Not applicable is never promised', () => {
    const answers = {'entrances.step_free': 'na', 'lifts.provided': 'na'} as const;
    expect(linesOf(categories, {only: ['entrances', 'lifts'], answers})).toMatchObject({
      'Way in': 'Not fully checked',
      Toilet: 'Not checked',
      Lift: 'The auditor marked this Not applicable.',
      'Wheelchair users': 'Not fully checked',
    });
  });

  test('a re-audit of the counter leaves the other lines standing, dated', () => {
    const first: Walk = {answers: {'restrooms.provided': 'no', 'pathways.step_free': 'no'}};
    expect(linesOf(categories, first, {only: ['service_counters']})).toMatchObject({
      'Way in': 'There is a step-free way in. | Checked on 15 Jan 2026',
      Toilet: 'No accessible toilet | Checked on 15 Jan 2026',
      'Also in the way': expect.stringMatching(/^Steps block .* path · 15 Jan 2026$/),
    });
  });

  test('a bay that is too narrow is not plain "reserved parking"', () => {
    expect(linesOf(categories, {answers: {'parking.bay_width': 'no'}}).Parking).toBe(
      'There is reserved parking.\n1 detail there falls short for wheelchair users.',
    );
  });
});

const {categories} = secondEdition;
const spots = {entrances: ['Main', 'Casualty'], restrooms: ['OP', 'Ward'], lifts: ['A', 'B']};

test('it names the entrance and toilet to use, and the lift that fails', () => {
  const answers = {
    'entrances.step_free@Main': 'no',
    'restrooms.unlocked@OP': 'no',
    'lifts.provided@B': 'no',
  } as const;
  expect(linesOf(categories, {spots, answers})).toMatchObject({
    'Way in': 'There is a step-free way in.\nUse: Casualty',
    Toilet: 'There is an accessible toilet.\nUse: Ward',
    Lift: 'A lift is missing or out of order (B)',
  });
});

test('a door that was measured narrow and answered Yes is not passed over', () => {
  const answers = {'entrances.door_width': {measurement: 700}};
  expect(linesOf(categories, {answers})['Way in']).toContain('1 detail there falls short');
});

test('a level entrance with a narrow door and a wide one with steps are no way in', () => {
  const answers = {
    'entrances.step_free@Main': 'no',
    'entrances.door_width@Casualty': 'no',
  } as const;
  expect(linesOf(categories, {spots, answers})['Way in']).toBe(
    'Entrance too narrow for a wheelchair (Casualty)',
  );
});

test('a step-free way in is promised only where the rules find one', () => {
  const keys = categories[0].questions.flatMap(({key}) => [`${key}@Main`, `${key}@Casualty`]);
  const value = fc.constantFrom('yes', 'yes', 'yes', ...ANSWER_VALUES);
  const answers = fc.record(Object.fromEntries(keys.map(key => [key, value])));
  const property = fc.property(answers, drawn => {
    const findings = foundAfter(categories, {only: ['entrances'], spots, answers: drawn});
    const [{text}] = describeVisit(wording, findings).places;
    const named = /^There is a step-free way in.\nUse: (.*)/.exec(text)?.[1].split(', ') ?? [];
    expect(stepFreeEntrances(findings.sections).map(spot => spot?.name)).toEqual(
      expect.arrayContaining(named),
    );
  });
  fc.assert(property, {seed: 12, numRuns: 200});
});

test("an admin's own set has no line for what it does not ask", () => {
  const question = {key: 'gate', text: {en: 'Is the gate open?'}, weight: 1, featureTags: []};
  const own: Category = {
    key: 'gates',
    title: {en: 'Gates'},
    appliesTo: ['hospital'],
    weight: 1,
    questions: [{...question, critical: true, needs: ['vision']}],
  };
  expect(linesOf([own], {otherwise: 'no'})).toEqual({
    'Critical barriers': 'Is the gate open? No',
    'Wheelchair users': 'The questions did not cover this.',
    'Blind visitors': 'Critical barrier',
    'Deaf visitors': 'The questions did not cover this.',
    'Visitors with cognitive disabilities': 'The questions did not cover this.',
  });
});
