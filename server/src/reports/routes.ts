import {
  PDF_ROW_LIMIT,
  reportCountSchema,
  reportFilterSchema,
  reportRequestSchema,
  type ReportFilter,
} from '@audit/core';
import pLimit from 'p-limit';
import {z} from 'zod';
import type {Context} from '../context';
import type {Api} from '../http/api';
import {Refusal} from '../http/errors';
import {csvReport} from './csv';
import {printedReport, typeset} from './pdf';
import {categoryTitles, countRows, readRows, type ReportRow} from './queries';
import {dateWriter, selectionOf} from './selection';

const WAITING_PDFS = 4;
const MEDIA_TYPES = {csv: 'text/csv; charset=utf-8', pdf: 'application/pdf'};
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
      const rows: ReportRow[] = [];
      for await (const row of readRows(db, selection)) rows.push(row);
      return typeset(printedReport(rows, await categoryTitles(context), filter, now()));
    });
  }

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
        response: {200: {content: {'text/csv': file, 'application/pdf': file}}},
      },
    },
    async ({query: {format = 'csv', ...filter}}, reply) => {
      const selection = selectionOf(filter);
      const {type = 'all', timeZone} = selection;
      const report =
        format === 'pdf'
          ? await pdfReport(filter)
          : csvReport(
              readRows(db, selection),
              [...(await categoryTitles(context)).keys()],
              timeZone,
            );
      const name = `locations-${type}-${dateWriter(timeZone)(now())}.${format}`;
      return reply
        .headers({
          'content-disposition': `attachment; filename="${name}"`,
          'cache-control': 'no-store',
        })
        .type(MEDIA_TYPES[format])
        .send(report);
    },
  );
}
