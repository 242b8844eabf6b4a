import {
  LIMITS,
  LIST_FIELDS,
  LIST_LIMITS,
  ROW_FAULTS,
  type ImportResult,
  type ListColumns,
  type ListOutline,
  type LocationType,
} from '@audit/core';
import {ListError} from './ListError';
import {cellOf, readRow, type Place} from './row';
import {openTable, type Table} from './table';
import {isBlank} from './words';

export interface List {
  places: {row: number; place: Place}[];
  problems: ImportResult['problems'];
}

const NEEDED = ['name', 'lat', 'lng'] as const;
const SAMPLE_LENGTH = 60;

/** Skips the title, blank rows, and headings that are repeated on a later page. */
function eachEntry({heading, eachRow}: Table, take: Parameters<Table['eachRow']>[0]): void {
  const named = Object.values(heading.columnOf);
  let count = 0;
  eachRow((cells, number) => {
    if (number <= heading.index + 1 || cells.every(isBlank)) return;
    if (named.length > 0 && named.every(at => cells[at] === heading.cells[at])) return;
    if (++count > LIST_LIMITS.rows) throw new ListError('rows');
    take(cells, number);
  });
  if (count === 0) throw new ListError('empty');
}

export async function outlineList(file: Uint8Array): Promise<ListOutline> {
  const table = await openTable(file, {});
  const {cells, columnOf} = table.heading;
  let first: string[] | undefined;
  eachEntry(table, row => (first ??= row));
  return {
    headings: cells.flatMap((heading, at) =>
      heading ? {heading, sample: (first?.[at] ?? '').slice(0, SAMPLE_LENGTH)} : [],
    ),
    columns: Object.fromEntries(
      LIST_FIELDS.map(field => [field, cells[columnOf[field] ?? -1] ?? null]),
    ),
  };
}

export async function readList(
  file: Uint8Array,
  chosen: ListColumns,
  type?: LocationType,
): Promise<List> {
  const table = await openTable(file, chosen);
  const {heading} = table;
  const missing = LIST_FIELDS.filter(
    field =>
      heading.columnOf[field] === undefined && (chosen[field] || NEEDED.some(one => one === field)),
  );
  if (missing.length > 0) {
    const wanted = missing.map(field => (chosen[field] ? `"${chosen[field]}"` : field)).join(', ');
    const seen = heading.cells.filter(Boolean).join(', ').slice(0, LIMITS.address);
    throw new ListError('columns', `${wanted}. The headings are: ${seen}.`);
  }

  const list: List = {places: [], problems: []};
  eachEntry(table, (cells, row) => {
    const read = readRow(cells, heading, type);
    if (!('code' in read)) return void list.places.push({row, place: read});
    const value = read.value?.slice(0, SAMPLE_LENGTH);
    const message = ROW_FAULTS[read.code] + (value ? ` It reads "${value}".` : '');
    const name = cellOf(cells, heading, 'name').slice(0, LIMITS.name);
    list.problems.push({row, name, code: read.code, value, message});
  });
  return list;
}
