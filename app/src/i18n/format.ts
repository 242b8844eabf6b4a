import {localize, type AuditSummary, type Section, type Verdict} from '@audit/core';
import {i18n} from './i18n';
import {verdictWords, type Gaps, type VerdictWords} from './verdictWords';

type Spots = Pick<Section, 'category' | 'spots'>;

export interface Format {
  date(time: string | number): string;
  dateTime(time: string | number): string;
  /** "3 hours ago", from a duration in milliseconds. */
  ago(elapsed: number): string;
  /** A score as a screen reader says it. */
  score(score: number | null, partial?: boolean): string;
  verdict(verdict: Verdict, gaps?: Gaps): VerdictWords;
  /** The spot's own name, or else "Entrance 2". Empty for the one spot of a category that lists none. */
  spot(section: Spots, spotId: string | undefined): string;
  /** "Entrances · Casualty", or the category alone where it lists no spots. */
  place(section: Spots, spotId: string | undefined): string;
  auditor(audit: Pick<AuditSummary, 'auditorId' | 'auditorName'>): string;
}

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

function spotName(tag: string, {category, spots}: Spots, spotId: string | undefined): string {
  const index = spots.findIndex(spot => spot?.id === spotId);
  const spot = spots[index];
  if (!spot) return '';
  const noun = localize(category.spots?.noun ?? category.title, tag);
  return spot.name.trim() || `${noun.charAt(0).toUpperCase()}${noun.slice(1)} ${index + 1}`;
}

export function formatFor(tag: string): Format {
  const t = i18n.getFixedT(tag, 'common');
  const words = i18n.getFixedT(tag, 'verdict');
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
    score(score, partial) {
      if (score === null) return t('score.none');
      const outOf = t('score.outOf', {score});
      return partial ? words('partial.spoken', {score: outOf}) : outOf;
    },
    verdict: (verdict, gaps) => verdictWords(tag, verdict, gaps),
    spot: (section, spotId) => spotName(tag, section, spotId),
    place: (section, spotId) =>
      [localize(section.category.title, tag), spotName(tag, section, spotId)]
        .filter(Boolean)
        .join(' · '),
    auditor: ({auditorId, auditorName}) =>
      auditorId ? auditorName || words('nameless') : t('formerAuditor'),
    ago(elapsed) {
      if (elapsed < MINUTE) return t('ago.now');
      if (elapsed < HOUR) return t('ago.minutes', {count: Math.floor(elapsed / MINUTE)});
      if (elapsed < DAY) return t('ago.hours', {count: Math.floor(elapsed / HOUR)});
      return t('ago.days', {count: Math.floor(elapsed / DAY)});
    },
  };
}
