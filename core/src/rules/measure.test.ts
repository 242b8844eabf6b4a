import {expect, test} from 'vitest';
import typedInputs from '../../test/typed-inputs.json';
import {proposeAnswer, readAmount, readMeasurement, readSlope, type Measure} from '..';

const door: Measure = {unit: 'mm', yes: {min: 900}, partial: {min: 815}};
const ramp: Measure = {unit: 'slope', yes: {min: 12}, partial: {min: 10}};
const distance: Measure = {unit: 'm', yes: {max: 30}};
const read = (measure: Measure, typed: object) =>
  readMeasurement(measure, {unit: 'mm', form: 'rise_run', ...typed});

test.each(['900', ' 900 mm ', '90cm', '90 CM', '0,9 m', '.9m', '९००', '൯൦ സെ.മീ.', '90 सेमी'])(
  '"%s" is 900 mm',
  typed => expect(readAmount(typed, 'mm').value).toBe(900),
);

test.each([
  ...Object.entries(typedInputs.lengthsInMillimetres),
  ['2′ 8″', 812.8],
  ["2'8", 812.8],
  [`2'-8"`, 812.8],
  ["32''", 812.8],
  ['1 m 20', 1200],
  ['½ metre', 500],
  ['३ फ़ुट', 914.4],
  ['1 മീറ്റർ', 1000],
])('the length "%s" is %s', (typed, millimetres) => {
  const amount = readAmount(typed, 'cm');
  expect('problem' in amount ? null : amount.value).toBe(millimetres);
});

test.each([
  ['', 'empty'],
  ['wide', 'not_a_number'],
  ['900-1000', 'two_amounts'],
  ['90 to 95', 'two_amounts'],
  ['90 cm 95 cm', 'two_amounts'],
  ['1,200', 'ambiguous_comma'],
  ['3 cubits', 'unknown_unit'],
  ['20 sec', 'unknown_unit'],
  ['-5', 'out_of_range'],
  ['2000 m', 'out_of_range'],
])('"%s" is refused as %s', (typed, problem) => {
  expect(readAmount(typed, 'mm')).toEqual({problem});
});

test('a bare number is in the chosen unit, and a typed unit wins', () => {
  expect(read(door, {amount: '90', unit: 'cm'})).toEqual({measurement: 900});
  expect(read(door, {amount: '1 metre', unit: 'cm'})).toEqual({measurement: 1000});
  expect(read(distance, {amount: '100', unit: 'ft'})).toEqual({measurement: 30.48});
});

test.each([
  ...Object.entries(typedInputs.slopesAsOneIn),
  ['150:1800', 12],
  ['8.34 percent', 11.99],
])('the slope "%s" is 1 in %s', (typed, oneIn) => {
  const slope = readSlope(typed, 'degrees');
  expect('problem' in slope ? null : slope.value).toBe(oneIn);
});

test.each([
  ['1:12', 12],
  ['8%', 12.5],
  ['5°', 11.43],
])('"%s" typed as the rise is the whole slope', (rise, measurement) => {
  expect(read(ramp, {rise})).toEqual({measurement});
});

test('half a slope is no measurement, and names what is missing or unreadable', () => {
  expect(read(ramp, {rise: '150'})).toEqual({problem: 'empty', field: 'run'});
  expect(read(ramp, {rise: 'x'})).toEqual({problem: 'not_a_number', field: 'rise'});
  expect(read(ramp, {rise: '150', run: '0'})).toEqual({problem: 'not_a_slope', field: 'run'});
});

test.each([
  [door, {amount: '90'}, {field: 'amount', value: 90, likelyUnit: 'cm'}],
  [door, {amount: '1'}, {field: 'amount', value: 1, likelyUnit: 'm'}],
  [door, {amount: '8500'}, {field: 'amount', value: 8500}],
  [door, {amount: '850', unit: 'cm'}, {field: 'amount', value: 8500, likelyUnit: 'mm'}],
  [door, {amount: '600'}, undefined],
  [distance, {amount: '25'}, {field: 'amount', value: 25, likelyUnit: 'm'}],
  [ramp, {rise: '15', run: '1200'}, {field: 'rise', value: 15, likelyUnit: 'cm'}],
  [ramp, {rise: '150', run: '1.8'}, {field: 'run', value: 1.8, likelyUnit: 'm'}],
  [ramp, {rise: '150', run: '600'}, undefined],
  [ramp, {amount: '12:1', form: 'ratio'}, {field: 'amount', value: 0.08}],
])('a value that no real site has is doubted: %#', (measure, typed, doubt) => {
  expect(read(measure, typed).doubt).toEqual(doubt);
});

test('a measurement on a limit meets it', () => {
  expect([900, 899.9, 815, 814].map(width => proposeAnswer(door, width))).toEqual([
    'yes',
    'partial',
    'partial',
    'no',
  ]);
  expect(proposeAnswer(ramp, 12)).toBe('yes');
  expect(proposeAnswer(ramp, {rise: 0.1, run: 1.2})).toBe('yes');
  expect(proposeAnswer(ramp, {rise: 51, run: 600})).toBe('partial');
  expect(proposeAnswer(ramp, {rise: 0, run: 600})).toBe('yes');
});
