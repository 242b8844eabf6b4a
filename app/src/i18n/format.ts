import type {AuditSummary} from '@audit/core';
import {i18n} from './i18n';

export interface Format {
  date(time: string | number): string;
  dateTime(time: string | number): string;
  /** "3 hours ago", from a duration in milliseconds. */
  ago(elapsed: number): string;
  /** A score as a screen reader says it. */
  score(score: number | null): string;
  auditor(audit: Pick<AuditSummary, 'auditorId' | 'auditorName'>): string;
}

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

export function formatFor(tag: string): Format {
  const t = i18n.getFixedT(tag, 'common');
  // The month is a word, since 01/02 reads differently from one country to the next.
  const day = {day: 'numeric', month: 'short', year: 'numeric'} as const;
  const date = new Intl.DateTimeFormat(`${tag}-IN`, day);
  const dateTime = new Intl.DateTimeFormat(`${tag}-IN`, {
    ...day,
    hour: 'numeric',
    minute: '2-digit',
  });
  return {
    date: time => date.format(new Date(time)),
    dateTime: time => dateTime.format(new Date(time)),
    score: score => (score === null ? t('score.none') : t('score.outOf', {score})),
    auditor: ({auditorId, auditorName}) => (auditorId ? auditorName : t('formerAuditor')),
    ago(elapsed) {
      if (elapsed < MINUTE) return t('ago.now');
      if (elapsed < HOUR) return t('ago.minutes', {count: Math.floor(elapsed / MINUTE)});
      if (elapsed < DAY) return t('ago.hours', {count: Math.floor(elapsed / HOUR)});
      return t('ago.days', {count: Math.floor(elapsed / DAY)});
    },
  };
}
