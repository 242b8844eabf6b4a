import {divideRounded, VERDICT_STATUSES, type LocationType, type ReportFilter} from '@audit/core';
import {forkWorker} from '../startWorker';
import type {StandingRow} from './queries';
import {dateWriter} from './selection';
import type {PrintedReport} from './template';
import {STATUS_WORDS, verdictText} from './words';

const TYPE_NAMES: Record<LocationType, string> = {
  government_office: 'Government office',
  hospital: 'Hospital',
  school: 'School',
  transport_hub: 'Transport hub',
  park: 'Park',
  retail: 'Retail',
  other: 'Other',
};

const CATEGORIES_ACROSS = 13;
const LONGEST_TITLE = 32;

const graphemes = new Intl.Segmenter('en');

/** Lets a word too long for its column wrap, and keeps a row within a page however many lines were typed. */
function fitting(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/\S{26,}/g, word =>
      Array.from(graphemes.segment(word), part => part.segment).join('\u200b'),
    );
}

function scoreText(score: number | null): string {
  return score === null ? 'Not scored' : String(score);
}

function summaryOf(
  {type, from, to, timeZone = 'UTC'}: ReportFilter,
  count: number,
  now: number,
): string {
  return [
    type ? `Type: ${TYPE_NAMES[type]}` : 'All types',
    (from ?? to) && `Latest audit${from ? ` from ${from}` : ''}${to ? ` up to ${to}` : ''}`,
    count === 1 ? '1 location' : `${count} locations`,
    `Made on ${dateWriter(timeZone)(now)}`,
    `Dates in ${timeZone}`,
  ]
    .filter(Boolean)
    .join('  ·  ');
}

function totalsOf(rows: StandingRow[]): string {
  const audited = rows.filter(({verdict}) => verdict);
  const byStatus = VERDICT_STATUSES.flatMap(status => {
    const {length} = audited.filter(({verdict}) => verdict?.status === status);
    return length > 0 ? `${STATUS_WORDS[status]}: ${length}` : [];
  });
  return [`${audited.length} of ${rows.length} audited`, ...byStatus].join('  ·  ');
}

function meanOf(scores: number[]): string {
  return String(
    divideRounded(
      scores.reduce((sum, score) => sum + score, 0),
      scores.length,
    ) ?? '–',
  );
}

function shortened(title: string): string {
  const parts = Array.from(graphemes.segment(title), part => part.segment);
  return fitting(
    parts.length > LONGEST_TITLE ? `${parts.slice(0, LONGEST_TITLE).join('')}…` : title,
  );
}

function categoryGroups(rows: StandingRow[], titles: Map<string, string>): PrintedReport['groups'] {
  const standing = rows.map(row => ({...row.earlierScores, ...row.categoryScores}));
  const keys = [...titles.keys()].filter(key => standing.some(scores => key in scores));
  const length = Math.max(1, Math.ceil(keys.length / CATEGORIES_ACROSS));
  return Array.from({length}, (_, n) => {
    const across = keys.slice(n * CATEGORIES_ACROSS, (n + 1) * CATEGORIES_ACROSS);
    const scored = across.map(key => standing.flatMap(scores => scores[key] ?? []));
    return {
      titles: across.map(key => shortened(titles.get(key) ?? key)),
      scores: rows.map(({categoryScores, earlierScores}) =>
        across.map(key => {
          if (key in categoryScores) return String(categoryScores[key] ?? '–');
          return key in earlierScores ? `${earlierScores[key] ?? '–'}*` : '';
        }),
      ),
      means: scored.map(meanOf),
      counts: scored.map(scores => String(scores.length)),
    };
  });
}

export function printedReport(
  unsorted: StandingRow[],
  titles: Map<string, string>,
  filter: ReportFilter,
  now: number,
): PrintedReport {
  const writeDate = dateWriter(filter.timeZone ?? 'UTC');
  const {compare} = new Intl.Collator('en', {numeric: true});
  const rows = unsorted.toSorted((a, b) => compare(a.name, b.name));
  const print = ({
    auditedAt,
    reaudit,
    verdict,
    ...row
  }: StandingRow): PrintedReport['rows'][number] => ({
    name: fitting(row.name),
    about: [TYPE_NAMES[row.type], fitting(row.address)].filter(Boolean).join(' · '),
    audited:
      auditedAt === null
        ? 'No audit'
        : `${writeDate(auditedAt)}\n${row.scoredCategories} of ${row.applicableCategories} scored`,
    score: auditedAt === null ? '' : scoreText(row.score) + (row.latestPartial ? '\npartial' : ''),
    verdict: verdict ? fitting(verdictText(verdict)) : '',
    blocked: verdict?.status === 'blocked',
    reaudit: reaudit
      ? [
          fitting(reaudit.name),
          reaudit.phone,
          `Before: ${scoreText(reaudit.previousScore)}, on ${writeDate(reaudit.previousAt)}`,
        ]
          .filter(Boolean)
          .join('\n')
      : '',
  });
  return {
    summary: summaryOf(filter, rows.length, now),
    totals: totalsOf(rows),
    rows: rows.map(print),
    meanScore: meanOf(rows.flatMap(({score}) => score ?? [])),
    groups: categoryGroups(rows, titles),
  };
}

/** Typst blocks while it works and takes much memory, so each PDF gets a process of its own. */
export function typeset(report: PrintedReport): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const worker = forkWorker(new URL('./pdf.worker.ts', import.meta.url));
    worker.once('message', (pdf: Buffer) => resolve(pdf)).on('error', reject);
    worker.once('disconnect', () => reject(new Error('The PDF worker stopped without a result')));
    worker.send(report);
  });
}
