import {expect, test} from 'vitest';
import {
  emailSchema,
  localize,
  nameSchema,
  noteSchema,
  phoneSchema,
  readNumber,
  searchKey,
} from '..';

test.each([
  ['1,5', 1.5],
  ['१२', 12],
  ['൧൨', 12],
  [' 1 200 ', 1200],
  ['−8.5', -8.5],
  ['0,125', 0.125],
  ['76,27111', 76.27111],
])('"%s" reads as %d', (typed, value) => {
  expect(readNumber(typed)).toEqual({value});
});

test('emails and phone numbers are cleaned as people type them', () => {
  expect(emailSchema.parse(' Asha@Example.ORG ')).toBe('asha@example.org');
  expect(phoneSchema.parse('+91 98765-43210')).toBe('+919876543210');
  expect(phoneSchema.parse('\u202a(०४८४) २३४‑५६७८\u202c')).toBe('04842345678');
  expect(phoneSchema.safeParse('call me').error?.issues[0].message).toMatch(/6 to 15 digits/);
});

test('both spellings of a chillu match, and stored text keeps its joiners', () => {
  const joined = 'സ്റ്റേഷ\u0d28\u0d4d\u200d';
  expect(searchKey(joined)).toBe(searchKey('സ്റ്റേഷ\u0d7b'));
  expect(nameSchema.parse(joined)).toBe(joined);
  expect(searchKey('  Café  WARD ൧')).toBe('cafe ward 1');
});

test('text loses only what no database can store', () => {
  expect(noteSchema.parse('a\0b\ude00\ud83d 😀')).toBe('ab 😀');
});

test('a missing or empty translation falls back to English', () => {
  const text = {en: 'Ramp', ml: 'റാമ്പ്', hi: ''};
  expect(['ml-IN', 'hi', 'ta'].map(language => localize(text, language))).toEqual([
    'റാമ്പ്',
    'Ramp',
    'Ramp',
  ]);
});
