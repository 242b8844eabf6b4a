import fc from 'fast-check';
import {expect, test} from 'vitest';
import {readDate} from './dates';

const LANGUAGES = ['en', 'hi', 'ml'];

test.each([
  '2027-02-06',
  ' 2027/2/6 ',
  '6/2/2027',
  '06-02-2027',
  '6.2.2027',
  '6 2 2027',
  '6 Feb 2027',
  '6feb2027',
  '6th FEBRUARY, 2027',
  'Feb. 6, 2027',
  '६/२/२०२७',
  '൬–൨–൨൦൨൭',
  '6 फरवरी 2027',
  '2027, ഫെബ്രുവരി 6',
])('"%s" is 6 February 2027', typed => {
  expect(readDate(typed, LANGUAGES)).toEqual({value: '2027-02-06'});
});

test.each([
  ['  ', 'empty'],
  ['yesterday', 'not_a_date'],
  ['6/2', 'not_a_date'],
  ['6 Ju 2027', 'not_a_date'],
  ['6/2/27', 'short_year'],
  ['29/2/2027', 'no_such_day'],
  ['1/13/2027', 'no_such_day'],
  ['366/1/2027', 'no_such_day'],
])('"%s" is refused as %s', (typed, problem) => {
  expect(readDate(typed, LANGUAGES)).toEqual({problem});
});

test('any date that the app shows, in any of its languages, reads back as itself', () => {
  const days = fc.date({
    min: new Date('1990-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(days, fc.constantFrom(...LANGUAGES), (day, language) => {
      const shown = day.toLocaleDateString(language, {dateStyle: 'long', timeZone: 'UTC'});
      expect(readDate(shown, LANGUAGES)).toEqual({value: day.toISOString().slice(0, 10)});
    }),
    {seed: 1},
  );
});
