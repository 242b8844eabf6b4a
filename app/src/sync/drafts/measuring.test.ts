import type {Measure} from '@audit/core';
import {expect, test} from 'vitest';
import {afterTyping, inUnit, isUnread, typedOf} from './measuring';
import type {DraftAnswer, Typed} from './shape';

const DOOR: Measure = {unit: 'mm', yes: {min: 900}, partial: {min: 750}};
const SLOPE: Measure = {unit: 'slope', yes: {min: 12}, partial: {min: 8}};

function type(measure: Measure, fields: Partial<Typed>, answer: DraftAnswer = {value: null}) {
  const typed: Typed = {unit: 'mm', form: 'rise_run', ...fields};
  return {...answer, ...afterTyping(measure, answer, typed)};
}

test.each<[Measure, Partial<Typed>, DraftAnswer['value'], DraftAnswer['measurement']]>([
  [DOOR, {amount: '90', unit: 'cm'}, 'yes', 900],
  [DOOR, {amount: '1 metre', unit: 'cm'}, 'yes', 1000],
  [DOOR, {amount: `2'8"`}, 'partial', 812.8],
  [DOOR, {amount: '२', unit: 'ft', inches: {amount: '8'}}, 'partial', 812.8],
  [DOOR, {unit: 'ft', inches: {amount: '31½'}}, 'partial', 800.1],
  [DOOR, {amount: '90', unit: 'cm', inches: {amount: '8'}}, 'yes', 900],
  [DOOR, {amount: '8500'}, null, undefined],
  [DOOR, {amount: '8500', confirmed: true}, 'yes', 8500],
  [DOOR, {amount: '90 to 95'}, null, undefined],
  [SLOPE, {rise: '1:12'}, 'yes', 12],
  [SLOPE, {run: '8%'}, 'yes', 12.5],
  [SLOPE, {amount: '5', form: 'degrees'}, 'partial', 11.43],
  [SLOPE, {rise: '150'}, null, undefined],
  [SLOPE, {rise: '15', run: '1200'}, null, undefined],
  [SLOPE, {rise: '150', run: '1.8'}, null, undefined],
])('%j typed as %j selects %s', (measure, fields, value, measurement) => {
  const answer = type(measure, fields);
  expect(answer).toMatchObject({value, measurement, typed: fields});
  expect(isUnread(measure, answer)).toBe(measurement === undefined);
});

test('a corrected measurement selects again, also over the auditor’s own answer', () => {
  const wide = type(DOOR, {amount: '90 cm'});
  expect(type(DOOR, {amount: '70 cm'}, wide).value).toBe('no');
  expect(type(DOOR, {amount: '70 cm'}, {...wide, value: 'partial'}).value).toBe('no');
});

test('text that stops being readable takes back only what it selected', () => {
  expect(type(DOOR, {amount: '9000'}, type(DOOR, {amount: '900'})).value).toBeNull();
  const measured = type(DOOR, {amount: '900'}, {value: 'partial'});
  expect(type(DOOR, {amount: ''}, measured).value).toBe('partial');
});

test('a measurement stored without its text reads back as itself', () => {
  for (const [measure, measurement] of [
    [DOOR, 812.8],
    [{unit: 'm', yes: {max: 30}}, 12.5],
    [SLOPE, 11.43],
    [SLOPE, {rise: 150, run: 900}],
  ] as const)
    expect(type(measure, typedOf(measure, {value: null, measurement})).measurement).toEqual(
      measurement,
    );
});

test('the likely unit changes the choice for a lone number, and only its own field otherwise', () => {
  const typed: Typed = {unit: 'mm', form: 'rise_run', amount: '90', rise: '150', run: '1.8'};
  expect(inUnit(typed, 'amount', 'cm')?.change).toEqual({unit: 'cm'});
  expect(inUnit(typed, 'run', 'm')?.change).toEqual({run: '1.8 m'});
  expect(inUnit({...typed, amount: '90 mm'}, 'amount', 'cm')?.change).toEqual({amount: '90 cm'});
});
