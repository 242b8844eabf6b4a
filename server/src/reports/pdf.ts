import {type LocationType, type ReportFilter} from '@audit/core';
import {forkWorker} from '../startWorker';
import type {ReportRow} from './queries';
import {dateWriter} from './selection';
import type {PrintedReport} from './template';

const TYPE_NAMES: Record<LocationType, string> = {
  government_office: 'Government office',
  hospital: 'Hospital',
  school: 'School',
  transport_hub: 'Transport hub',
  park: 'Park',
  retail: 'Retail',
  other: 'Other',
};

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

export function printedReport(
  rows: ReportRow[],
  titles: Map<string, string>,
  filter: ReportFilter,
  now: number,
): PrintedReport {
  const writeDate = dateWriter(filter.timeZone ?? 'UTC');
  const {compare} = new Intl.Collator('en', {numeric: true});
  const print = ({auditedAt, reaudit, ...row}: ReportRow): PrintedReport['rows'][number] => ({
    name: fitting(row.name),
    address: fitting(row.address),
    type: TYPE_NAMES[row.type],
    date: auditedAt === null ? 'No audit' : writeDate(auditedAt),
    score: auditedAt === null ? '' : scoreText(row.score),
    coverage: auditedAt === null ? '' : `${row.scoredCategories} of ${row.applicableCategories}`,
    barriers: String(row.criticalBarriers ?? ''),
    categories: Object.entries(row.categoryScores)
      .map(([key, score]) => `${fitting(titles.get(key) ?? key)}\u00a0${score ?? 'not scored'}`)
      .join(', '),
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
    rows: rows.toSorted((a, b) => compare(a.name, b.name)).map(print),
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
