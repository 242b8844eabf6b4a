import {proposeAnswer, type Measure} from '@audit/core';
import type {TFunction} from 'i18next';
import {measurementText} from '@/i18n/measurementText';
import type {DraftAnswer} from '@/sync';

export interface Remark {
  words: string;
  overruled: boolean;
}

/** What an answer's measurement counts as, and the auditor's own answer if that differs. */
export function measurementRemark(
  t: TFunction<'survey'>,
  common: TFunction,
  measure: Measure,
  {value, measurement}: DraftAnswer,
): Remark | undefined {
  if (measurement === undefined) return undefined;
  const proposed = proposeAnswer(measure, measurement);
  const counts = t('measure.proposal', {
    measured: measurementText(t, measure.unit, measurement),
    answer: common(`answer.${proposed}`),
  });
  if (!value || value === proposed) return {words: counts, overruled: false};
  const own = t('measure.overruled', {answer: common(`answer.${value}`)});
  return {words: `${counts} ${own}`, overruled: true};
}
