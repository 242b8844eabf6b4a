import {secondEdition} from '@audit/core/second-edition';
import {expect, test} from 'vitest';
import {foundAfter} from '../../../test/foundAfter';
import type {Walk} from '../../../../core/test/surveyed';
import {describeChanges} from './changes';
import {describeFix} from './fixes';
import {wordingFor} from './wording';

const {categories} = secondEdition;
const wording = wordingFor('en');

function fixesOf(walk: Walk) {
  const findings = foundAfter(categories, walk);
  return findings.fixes.map(fix => describeFix(wording, findings, fix));
}

function changesOf(first: Walk, second: Walk) {
  const after = foundAfter(categories, first, second);
  return describeChanges(wording, foundAfter(categories, first), after);
}

test.each([
  ['entrances.door_width', 700, '700 mm', 'at least 900 mm'],
  ['entrances.ramp_slope', 4, '1:4', '1:12 or gentler'],
  ['restrooms.seat_height', 300, '300 mm', '450 mm to 500 mm'],
  ['parking.distance', 200, '200 m', 'at most 30 m'],
])('%s says what was measured and what is required', (key, measurement, measured, required) => {
  expect(fixesOf({answers: {[key]: {value: 'no', measurement}}})).toMatchObject([
    {evidence: {measured, overruled: false}, required},
  ]);
});

test('a measurement under a missing thing is not called overruled', () => {
  const answers = {'lifts.provided': 'no', 'lifts.door_width': {measurement: 950}} as const;
  const [{buildTo}] = fixesOf({answers});
  expect(buildTo[0].evidence).toMatchObject({measured: '950 mm', overruled: false});
});

test('a spot with no name is called by its noun and number', () => {
  const walk: Walk = {spots: {lifts: ['A', '']}, answers: {'lifts.car_size@': 'no'}};
  expect(fixesOf(walk)).toMatchObject([{place: 'Lifts · Lift 2'}]);
});

test('a comparison follows spots by id, and lists those that came and went', () => {
  const changes = changesOf(
    {spots: {lifts: ['A', 'B']}, answers: {'lifts.car_size@B': 'no'}},
    {spots: {lifts: ['B', 'C']}},
  );
  expect(changes?.lists).toMatchObject([
    {title: 'Fixed or improved (1)', lines: [{place: 'Lifts · B', change: 'No to Yes'}]},
    {title: 'Checked for the first time (1)', lines: [{place: 'Lifts · C'}]},
    {title: 'No longer listed (1)', lines: [{place: 'Lifts · A'}]},
  ]);
});

test('a partial re-audit is not shown as a rise, nor as unchanged elsewhere', () => {
  const changes = changesOf({otherwise: 'partial'}, {only: ['signage']});
  expect(changes?.scores).toMatchObject([
    {title: 'Overall score', tone: 'grey'},
    {title: 'Signs and information', text: '50 to 100 (+50)', tone: 'green'},
  ]);
  expect(changes?.notes).toEqual([expect.stringContaining('cover different categories')]);
});
