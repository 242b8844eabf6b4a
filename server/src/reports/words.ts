import {needsWith, type Need, type Verdict, type VerdictStatus} from '@audit/core';

export const STATUS_WORDS: Record<VerdictStatus, string> = {
  blocked: 'Has a critical barrier',
  poor: 'Needs major work',
  unchecked: 'Partly checked',
  limited: 'Partly accessible',
  good: 'Mostly accessible',
};

const WHO: Record<Need, string> = {
  mobility: 'wheelchair users',
  vision: 'blind visitors',
  hearing: 'deaf visitors',
  cognitive: 'visitors with cognitive disabilities',
};

const list = new Intl.ListFormat('en-GB');

/** The words beside a score, in the exports' English. */
export function verdictText(verdict: Verdict): string {
  const {status, barrierWords, barriers} = verdict;
  if (status === 'blocked') {
    const more = barriers.length > 1 ? `, and ${barriers.length - 1} more` : '';
    return barrierWords ? barrierWords.en + more : STATUS_WORDS.blocked;
  }
  const needs = status === 'good' ? [] : needsWith(verdict, status);
  const all = needs.length === Object.keys(verdict.needs).length && needs.length > 1;
  if (needs.length === 0 || all) return STATUS_WORDS[status];
  return `${STATUS_WORDS[status]} for ${list.format(needs.map(need => WHO[need]))}`;
}
