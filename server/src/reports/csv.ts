import {pipeline, type Readable} from 'node:stream';
import {stringify} from 'csv-stringify';
import type {ReportRow} from './queries';
import {dateWriter} from './selection';

type Column = [header: string, cell: (row: ReportRow) => string | number | null | undefined];

function columnsOf(categoryKeys: string[], timeZone: string): Column[] {
  const writeDate = dateWriter(timeZone);
  return [
    ['id', row => row.id],
    ['name', row => row.name],
    ['type', row => row.type],
    ['address', row => row.address],
    ['lat', row => row.lat],
    ['lng', row => row.lng],
    ['audit_count', row => row.auditCount],
    ['latest_audit_date', row => row.auditedAt && writeDate(row.auditedAt)],
    ['question_set_version', row => row.questionSetVersion],
    ['latest_score', row => row.score],
    ['categories_scored', row => row.scoredCategories],
    ['categories_applicable', row => row.applicableCategories],
    ['critical_barriers', row => row.criticalBarriers],
    ['reauditor_name', row => row.reaudit?.name],
    // Without the apostrophe a spreadsheet reads a number, and drops a leading zero.
    ['reauditor_phone', ({reaudit}) => reaudit?.phone && `'${reaudit.phone}`],
    ['previous_audit_date', ({reaudit}) => reaudit && writeDate(reaudit.previousAt)],
    ['previous_score', row => row.reaudit?.previousScore],
    ...categoryKeys.map((key): Column => [`score_${key}`, row => row.categoryScores[key]]),
  ];
}

export function csvReport(
  rows: AsyncIterable<ReportRow>,
  categoryKeys: string[],
  timeZone: string,
): Readable {
  const columns = columnsOf(categoryKeys, timeZone);
  async function* records(): AsyncGenerator<unknown[]> {
    yield columns.map(([header]) => header);
    for await (const row of rows) yield columns.map(([, cell]) => cell(row));
  }
  const csv = stringify({
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    // Only CRLF is quoted otherwise. Where Excel splits on semicolons, one could start a formula.
    quoted_match: /[\r\n;\t]/,
  });
  // A failure destroys `csv`, which ends the reply as cut short.
  return pipeline(records, csv, () => undefined);
}
