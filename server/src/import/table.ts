import type {ListColumns} from '@audit/core';
import {CsvError, parse} from 'csv-parse/sync';
import {unzipSync} from 'fflate';
import readWorkbook from 'read-excel-file/node';
import {findHeading, TOP_ROWS, type Heading} from './heading';
import {ListError} from './ListError';

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_UNPACKED_BYTES = 400 * 2 ** 20;

/** A sheet or a CSV file. Rows are handed over one by one, since a list may have hundreds of columns. */
export interface Table {
  heading: Heading;
  /** `number` counts from 1, blank rows included. */
  eachRow(take: (cells: string[], number: number) => void): void;
}

function tidy(cell: unknown): string {
  return String(cell ?? '').trim();
}

function csvRows(text: Buffer, delimiter: string, take: (cells: string[]) => void, to = -1): void {
  try {
    parse(text, {
      delimiter,
      to,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      // A position such as 9°58'48"N holds a bare quotation mark.
      relax_quotes: true,
      ltrim: true,
      on_record: (cells: string[]) => void take(cells.map(tidy)),
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ListError('quotes', String(Number(error.records) + 1));
  }
}

function csvTable(bytes: Uint8Array, chosen: ListColumns): Table {
  let text: Buffer;
  try {
    text = Buffer.from(new TextDecoder('utf-8', {fatal: true}).decode(bytes));
  } catch {
    throw new ListError('encoding');
  }
  const faults: unknown[] = [];
  const [best] = DELIMITERS.flatMap(delimiter => {
    const top: string[][] = [];
    try {
      csvRows(text, delimiter, cells => top.push(cells), TOP_ROWS);
    } catch (error) {
      faults.push(error);
    }
    const heading = findHeading(top, chosen);
    return heading ? {delimiter, heading} : [];
  }).sort((a, b) => b.heading.fit - a.heading.fit);
  if (!best) throw faults[0] ?? new ListError('empty');
  return {
    heading: best.heading,
    eachRow(take) {
      let number = 0;
      csvRows(text, best.delimiter, cells => take(cells, ++number));
    },
  };
}

async function sheetsOf(bytes: Uint8Array): Promise<{sheet: string; data: unknown[][]}[]> {
  let unpacked = 0;
  try {
    unzipSync(bytes, {filter: ({originalSize}) => ((unpacked += originalSize), false)});
    if (unpacked <= MOST_UNPACKED_BYTES) return await readWorkbook(Buffer.from(bytes));
  } catch {
    throw new ListError('damaged');
  }
  throw new ListError('size');
}

async function workbookTable(bytes: Uint8Array, chosen: ListColumns): Promise<Table> {
  const sheets = (await sheetsOf(bytes)).flatMap(({sheet, data}) => {
    const top = data.slice(0, TOP_ROWS).map(row => row.map(tidy));
    const heading = findHeading(top, chosen);
    return heading ? {sheet, data, heading} : [];
  });
  const lists = sheets.filter(({heading}) => heading.columnOf.lat !== undefined);
  if (lists.length > 1) throw new ListError('sheets', lists.map(({sheet}) => sheet).join(', '));
  const [best] = sheets.sort((a, b) => b.heading.fit - a.heading.fit);
  if (!best) throw new ListError('empty');
  return {
    heading: best.heading,
    eachRow: take => best.data.forEach((row, index) => take(row.map(tidy), index + 1)),
  };
}

export async function openTable(bytes: Uint8Array, chosen: ListColumns): Promise<Table> {
  const isZip = Buffer.from(bytes.subarray(0, 4)).equals(Buffer.from('PK\x03\x04'));
  return isZip ? workbookTable(bytes, chosen) : csvTable(bytes, chosen);
}
