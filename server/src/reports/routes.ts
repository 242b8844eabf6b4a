import type {Readable} from 'node:stream';
import {
  PDF_ROW_LIMIT,
  reportCountSchema,
  reportFilterSchema,
  reportOverviewSchema,
  reportRequestSchema,
  type ReportFilter,
  type ReportFormat,
} from '@audit/core';
import type {FastifyReply} from 'fastify';
import pLimit from 'p-limit';
import {z} from 'zod';
import type {Context} from '../context';
import type {Api} from '../http/api';
import {Refusal} from '../http/errors';
import {ANSWER_COLUMNS, readAnswers} from './answers';
import {locationColumns} from './columns';
import {csvOf, streamOf} from './csv';
import {geoJsonOf} from './geoJson';
import {overviewOf} from './overview';
import {printedReport, typeset} from './pdf';
import {categoryTitles, countRows, readRows, withEarlierScores, type StandingRow} from './queries';
import {dateWriter, selectionOf} from './selection';

const WAITING_PDFS = 4;
const MEDIA_TYPES = {
  csv: 'text/csv; charset=utf-8',
  pdf: 'application/pdf',
  geojson: 'application/geo+json',
};
const file = {schema: z.unknown().meta({type: 'string', format: 'binary'})};

export function reportRoutes(api: Api, context: Context): void {
  const {db, now} = context;
  const oneAtATime = pLimit(1);

  async function pdfReport(filter: ReportFilter): Promise<Buffer> {
    const selection = selectionOf(filter);
    const count = await countRows(db, selection);
    if (count > PDF_ROW_LIMIT) {
      const message = `${count} locations match, and a PDF holds ${PDF_ROW_LIMIT}. Narrow the filters or export CSV.`;
      throw new Refusal('report_too_large', {message});
    }
    if (oneAtATime.pendingCount >= WAITING_PDFS)
      throw new Refusal('unavailable', {retryAfterSeconds: 10});
    return oneAtATime(async () => {
      const rows: StandingRow[] = [];
      for await (const page of readRows(db, selection))
        rows.push(...(await withEarlierScores(db, page)));
      return typeset(printedReport(rows, await categoryTitles(context), filter, now()));
    });
  }

  async function streamedReport(
    filter: ReportFilter,
    format: 'csv' | 'geojson',
  ): Promise<Readable> {
    const selection = selectionOf(filter);
    const keys = [...(await categoryTitles(context)).keys()];
    // Without the apostrophe a spreadsheet reads a number, and drops a leading zero.
    const writePhone = (phone: string): string => (format === 'csv' ? `'${phone}` : phone);
    const columns = locationColumns(keys, selection.timeZone, writePhone);
    return streamOf((format === 'csv' ? csvOf : geoJsonOf)(readRows(db, selection), columns));
  }

  function attach(
    reply: FastifyReply,
    subject: string,
    filter: ReportFilter,
    format: ReportFormat,
  ): void {
    const {type = 'all', timeZone = 'UTC'} = filter;
    const name = `${subject}-${type}-${dateWriter(timeZone)(now())}.${format}`;
    reply.type(MEDIA_TYPES[format]).headers({
      'content-disposition': `attachment; filename="${name}"`,
      'cache-control': 'no-store',
    });
  }

  api.get(
    '/admin/reports/overview',
    {schema: {querystring: reportFilterSchema, response: {200: reportOverviewSchema}}},
    ({query}) => overviewOf(context, selectionOf(query)),
  );

  api.get(
    '/admin/reports/answers',
    {schema: {querystring: reportFilterSchema, response: {200: {content: {'text/csv': file}}}}},
    ({query}, reply) => {
      const answers = readAnswers(context, selectionOf(query));
      attach(reply, 'answers', query, 'csv');
      return reply.send(streamOf(csvOf(answers, ANSWER_COLUMNS)));
    },
  );

  api.get(
    '/admin/reports/count',
    {schema: {querystring: reportFilterSchema, response: {200: reportCountSchema}}},
    async ({query}) => ({count: await countRows(db, selectionOf(query))}),
  );

  api.get(
    '/admin/reports',
    {
      schema: {
        querystring: reportRequestSchema,
        response: {
          200: {content: {'text/csv': file, 'application/pdf': file, 'application/geo+json': file}},
        },
      },
    },
    async ({query: {format = 'csv', ...filter}}, reply) => {
      const report = await (format === 'pdf' ? pdfReport(filter) : streamedReport(filter, format));
      attach(reply, 'locations', filter, format);
      return reply.send(report);
    },
  );
}
