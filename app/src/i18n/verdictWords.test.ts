import {judge, verdictOf} from '@audit/core';
import {builtInQuestionSet} from '@audit/core/content';
import {expect, test} from 'vitest';
import {holdsForAll} from '../../../core/test/buildings';
import {foundAfter} from '../../test/foundAfter';
import type {Walk} from '../../../core/test/surveyed';
import {verdictWords} from './verdictWords';

const {categories} = builtInQuestionSet;

function wordsFor(walk: Walk) {
  const {verdict, judgement} = foundAfter(categories, walk);
  return verdictWords('en', verdict, judgement);
}

function failing(...needs: string[]) {
  const questions = categories.flatMap(category => category.questions);
  const served = questions.filter(
    question => !question.critical && question.needs?.some(need => needs.includes(need)),
  );
  return {answers: Object.fromEntries(served.map(({key}) => [key, 'no' as const]))};
}

test('a limited verdict names who has the difficulty, in its one line too', () => {
  expect(wordsFor({answers: {'lifts.provided': 'partial'}}).line).toBe(
    'Partly accessible · Hard in places for wheelchair users',
  );
});

test('the one line lists nobody when no need is spared', () => {
  expect(wordsFor({otherwise: 'partial'}).line).toBe('Partly accessible');
});

test('one poor need is named in the headline, and several beside it', () => {
  expect(wordsFor(failing('vision')).headline).toMatch(/^Needs major work/);
  expect(
    wordsFor({answers: {...failing('hearing').answers, 'signage.directions': 'yes'}}).headline,
  ).toBe('Needs major work for deaf visitors');
  expect(wordsFor(failing('vision', 'hearing')).line).toMatch(
    /^Needs major work · Worst for blind visitors, deaf visitors/,
  );
});

test('what was not checked is named, also beside a barrier', () => {
  const {headline, details} = wordsFor({
    only: categories.map(({key}) => key).filter(key => key !== 'lifts'),
    answers: {'restrooms.provided': 'no', 'entrances.step_free': 'na'},
  });
  expect(headline).toBe('No accessible toilet');
  expect(details).toEqual([
    'Fails wheelchair users',
    'Not checked: “Is there a way in through the main entrance without steps?”',
    'Not checked: Lifts',
  ]);
});

test('only a limited or good verdict reads as accessible', () => {
  holdsForAll(sections => {
    const verdict = verdictOf(judge(sections, []));
    expect(/accessible/.test(verdictWords('en', verdict).line)).toBe(
      ['limited', 'good'].includes(verdict.status),
    );
  });
});
