import {
  localize,
  needsWith,
  VERDICT_STATUSES,
  type Judgement,
  type Verdict,
  type VerdictStatus,
} from '@audit/core';
import {i18n} from './i18n';

export interface VerdictWords {
  headline: string;
  /** Who is failed and what was not checked, worst first. */
  details: string[];
  /** Those of the details that name categories and questions. */
  unchecked: string[];
  /** For a pin or a row: the headline, and whom it is about unless it says so itself. */
  line: string;
}

/** What a stored verdict lacks. With it, "Partly checked" names categories and questions. */
export type Gaps = Pick<Judgement, 'leftOut' | 'unchecked'>;

const NAMED_QUESTIONS = 2;

function gapLines(language: string, {leftOut, unchecked}: Gaps): string[] {
  const t = i18n.getFixedT(language, 'verdict');
  const questions = [...new Set(unchecked.map(({question}) => localize(question.text, language)))];
  const total = questions.length - NAMED_QUESTIONS;
  const named = questions.slice(0, NAMED_QUESTIONS).map(text => `“${text}”`);
  return [
    [...named, ...(total > 0 ? [t('andMore', {total})] : [])].join(' '),
    leftOut.map(({title}) => localize(title, language)).join(', '),
  ].flatMap(what => (what ? t('notChecked', {what}) : []));
}

/** The words beside a score, on every screen and in the report. */
export function verdictWords(language: string, verdict: Verdict, gaps?: Gaps): VerdictWords {
  const t = i18n.getFixedT(language, 'verdict');
  const {status, barrierWords} = verdict;
  const whoIs = (level: VerdictStatus): string =>
    needsWith(verdict, level)
      .map(need => t(`who.${need}`))
      .join(', ');
  const namesOneNeed = status === 'poor' && needsWith(verdict, 'poor').length === 1;
  const unchecked = gaps ? gapLines(language, gaps) : [];

  const linesFor = (level: VerdictStatus): string[] => {
    if (level === 'unchecked' && unchecked.length > 0) return unchecked;
    const who = whoIs(level);
    if (!who || level === 'good') return [];
    if (level === 'poor' && status === 'poor') return namesOneNeed ? [] : [t('worst', {who})];
    return [t(`for.${level}`, {who})];
  };

  let headline: string = t(`status.${status}`);
  if (status === 'blocked' && barrierWords) headline = localize(barrierWords, language);
  if (namesOneNeed) headline = t('for.poor', {who: whoIs('poor')});
  // A row has no room to list everybody, and needs to only if some are spared.
  const spared = Object.values(verdict.needs).some(need => need.status !== status);
  const complete = status === 'blocked' ? !!barrierWords : !spared && unchecked.length === 0;
  const about = complete ? [] : linesFor(status).slice(0, 1);
  return {
    headline,
    details: VERDICT_STATUSES.flatMap(linesFor),
    unchecked,
    line: [headline, ...about].join(' · '),
  };
}
