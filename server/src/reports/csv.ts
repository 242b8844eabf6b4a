import {Readable} from 'node:stream';
import {stringify, type Options} from 'csv-stringify/sync';

export type Column<Row> = [header: string, cell: (row: Row) => string | number | null | undefined];

const OPTIONS: Options = {
  escape_formulas: true,
  record_delimiter: 'windows',
  // Only CRLF is quoted otherwise. Where Excel splits on semicolons, one could start a formula.
  quoted_match: /[\r\n;\t]/,
};

/** A failure destroys the stream, which ends the reply as cut short. */
export function streamOf(chunks: AsyncIterable<string>): Readable {
  return Readable.from(chunks, {objectMode: false});
}

export async function* csvOf<Row>(
  pages: AsyncIterable<Row[]>,
  columns: Column<Row>[],
): AsyncGenerator<string> {
  yield stringify([columns.map(([header]) => header)], {...OPTIONS, bom: true});
  for await (const rows of pages)
    yield stringify(
      rows.map(row => columns.map(([, cell]) => cell(row))),
      OPTIONS,
    );
}
