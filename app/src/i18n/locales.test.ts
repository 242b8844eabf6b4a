import {ERRORS} from '@audit/core';
import {expect, test} from 'vitest';
import {ENGLISH, LANGUAGES} from './languages';

function flatten(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value] as [string, string]]
      : flatten(value, `${prefix}${key}.`),
  );
}

const placeholders = (text: string) => [...new Set(text.match(/{{.*?}}/g))].sort();
const english = new Map(flatten((await ENGLISH.load()).strings));
const LETTERS = {
  latin: /\p{Script=Latin}/u,
  devanagari: /\p{Script=Devanagari}/u,
  malayalam: /\p{Script=Malayalam}/u,
};

test.each(LANGUAGES.slice(1))(
  '$tag has every string, in its script, with the same placeholders',
  async language => {
    const translated = new Map(flatten((await language.load()).strings));
    expect([...translated.keys()].sort()).toEqual([...english.keys()].sort());
    for (const [key, source] of english) {
      const text = translated.get(key) ?? '';
      expect(placeholders(text), key).toEqual(placeholders(source));
      if (/[a-z]{3}/.test(source.replace(/{{.*?}}/g, '')))
        expect(text, key).toMatch(LETTERS[language.script]);
    }
  },
);

test('every error code has a message', () => {
  expect(Object.keys(ERRORS).filter(code => !english.has(`errors.${code}`))).toEqual([]);
});
