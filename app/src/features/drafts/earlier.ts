import {
  answerKey,
  matchSpot,
  rankFixes,
  type Answer,
  type Measure,
  type Section,
  type Spot,
  type Standing,
} from '@audit/core';
import type {AuditView} from '@/data/useAudits';
import type {DraftAnswer, DraftEditor} from '@/sync';
import {carriedAnswer} from '@/sync/drafts/carry';
import {derivedKeys} from '@/sync/drafts/draftFrom';

type Stood = Pick<Standing<Pick<AuditView, 'answers' | 'submittedAt'>>, 'sections'>;

/** What stands at the location for one card of a re-audit. */
export interface EarlierAnswer {
  answer: Answer;
  unit: Measure['unit'] | undefined;
  submittedAt: string;
  /** What "Same as before" enters. Undefined for a follow-up that nobody looked at. */
  same: Pick<DraftAnswer, 'value' | 'measurement'> | undefined;
  /** It was a critical No, or belongs with one. */
  barrier: 'itself' | 'followUp' | undefined;
}

/** By the draft's own answer keys. */
export type EarlierAnswers = ReadonlyMap<string, EarlierAnswer>;

export function spotsOf({sections}: Stood): Spot[] {
  return sections.flatMap(({spots}) => spots.filter(spot => !!spot));
}

function barriersIn(section: Section): Map<string, EarlierAnswer['barrier']> {
  const barriers = new Map<string, EarlierAnswer['barrier']>();
  for (const {urgency, question, followUps, spot} of rankFixes([section])) {
    if (urgency !== 'barrier' && urgency !== 'critical_no') continue;
    barriers.set(answerKey(question.key, spot?.id), 'itself');
    for (const {key} of followUps) barriers.set(answerKey(key, spot?.id), 'followUp');
  }
  return barriers;
}

/** Matches questions by key and spots by id, as the comparison after Submit will. */
export function earlierAnswers(stood: Stood, asked: readonly Section[]): EarlierAnswers {
  const found = new Map<string, EarlierAnswer>();
  for (const {category, spots} of asked) {
    const old = stood.sections.find(section => section.category.key === category.key);
    if (!old) continue;
    const {answers, submittedAt} = old.audit;
    const given = new Map(answers.map(one => [answerKey(one.questionKey, one.spotId), one]));
    const oldQuestions = new Map(old.category.questions.map(one => [one.key, one]));
    const [derived, barriers] = [derivedKeys([old]), barriersIn(old)];

    spots.forEach((spot, index) => {
      const match = matchSpot(spots, index, old.spots);
      for (const question of match < 0 ? [] : category.questions) {
        const oldKey = answerKey(question.key, old.spots[match]?.id);
        const [answer, oldQuestion] = [given.get(oldKey), oldQuestions.get(question.key)];
        if (!answer?.value || !oldQuestion) continue;
        const {value, measurement} = carriedAnswer(answer, oldQuestion, question);
        found.set(answerKey(question.key, spot?.id), {
          answer,
          unit: oldQuestion.measure?.unit,
          submittedAt,
          same: derived.has(oldKey) ? undefined : {value, measurement},
          barrier: barriers.get(oldKey),
        });
      }
    });
  }
  return found;
}

/** The auditor's own note and suggestion win. Photos are of their day, and are not copied. */
export function sameAsBefore(
  own: DraftAnswer,
  {answer, same}: EarlierAnswer,
): Partial<DraftAnswer> {
  return {
    ...same,
    typed: undefined,
    byHand: undefined,
    note: own.note || answer.note,
    suggestion: own.suggestion || answer.suggestion,
  };
}

/** The keys of a category's open questions, at all its spots, that could be answered as before. */
export function unconfirmed(
  editor: DraftEditor,
  {category, spots}: Section,
  earlier: EarlierAnswers,
): string[] {
  return spots.flatMap(spot => {
    const {values, unanswered} = editor.at(category, spot?.id);
    return (unanswered > 0 ? category.questions : [])
      .filter(({key}) => !values.get(key))
      .map(({key}) => answerKey(key, spot?.id))
      .filter(key => earlier.get(key)?.same && !isBegun(editor.answer(key)));
  });
}

function isBegun({typed}: DraftAnswer): boolean {
  return !!(typed?.amount || typed?.rise || typed?.run);
}

export function confirmAsBefore(
  editor: DraftEditor,
  keys: readonly string[],
  earlier: EarlierAnswers,
): void {
  editor.changeMany(
    keys.flatMap(key => {
      const before = earlier.get(key);
      return before ? [[key, sameAsBefore(editor.answer(key), before)]] : [];
    }),
  );
}
