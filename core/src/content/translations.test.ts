import {describe, expect, test} from 'vitest';
import {builtInArticles} from './articles';
import {builtInQuestionSet} from './index';
import {secondEdition} from './secondEdition';

/** Every translated text under `value`, wherever it sits. */
function textsIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  return 'en' in value ? [value] : Object.values(value).flatMap(textsIn);
}

const texts = textsIn([builtInQuestionSet, secondEdition, builtInArticles]);
const failing = check => texts.filter(text => !check(text)).map(text => text.en);

const numbersIn = text => (text.match(/\d+(:\d+)?/g) ?? []).sort().join();
const outlineOf = text =>
  text
    .split('\n')
    .map(line => /^(## |- |$)/.exec(line)?.[0] ?? 'text')
    .join();

test('the search for texts finds every title, question, criterion, fix and body', () => {
  const {categories} = builtInQuestionSet;
  const questions = categories.flatMap(category => category.questions);
  expect(textsIn([builtInQuestionSet, builtInArticles])).toHaveLength(
    categories.length + 4 * questions.length + 2 * builtInArticles.length,
  );
});

describe.each([
  {language: 'hi', script: 'Devanagari', notApplicable: '“लागू नहीं”'},
  {language: 'ml', script: 'Malayalam', notApplicable: '“ബാധകമല്ല”'},
])('$language', ({language, script, notApplicable}) => {
  test('every text is translated, in its own script', () => {
    const ownLetter = new RegExp(`\\p{Script=${script}}`, 'u');
    // A lone Latin capital is allowed, for a shape such as a D handle.
    const foreignLetter = new RegExp(`(?![A-Z]\\b)(?!\\p{Script=${script}})[\\p{L}\\p{M}]`, 'u');
    expect(
      failing(text => ownLetter.test(text[language] ?? '') && !foreignLetter.test(text[language])),
    ).toEqual([]);
  });

  test('every text has the same numbers as the English, in ASCII digits', () => {
    expect(
      failing(
        text =>
          numbersIn(text[language]) === numbersIn(text.en) && !/(?!\d)\p{Nd}/u.test(text[language]),
      ),
    ).toEqual([]);
  });

  test('every text has the same paragraphs, headings and bullets as the English', () => {
    expect(failing(text => outlineOf(text[language]) === outlineOf(text.en))).toEqual([]);
  });

  test('Not applicable is named wherever the English names it', () => {
    expect(
      failing(
        text => text[language].includes(notApplicable) === text.en.includes('Not applicable'),
      ),
    ).toEqual([]);
  });
});

test('Malayalam uses atomic chillu letters, not joiner sequences', () => {
  expect(failing(text => !text.ml.includes('\u200d'))).toEqual([]);
});
