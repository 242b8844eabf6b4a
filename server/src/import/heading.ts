import {LIST_FIELDS, type ListColumns, type ListField} from '@audit/core';
import {HEADINGS, wordsOf} from './words';

/** Headings are looked for among this many rows, under any title. */
export const TOP_ROWS = 50;

export interface Heading {
  /** Its place among the rows, from 0. */
  index: number;
  /** A heading that repeats is numbered, so that each names one column. */
  cells: string[];
  columnOf: Partial<Record<ListField, number>>;
  /** How much the row looks like headings. */
  fit: number;
}

function numbered(cells: string[]): string[] {
  const seen = new Map<string, number>();
  return cells.map(cell => {
    const count = (seen.get(cell) ?? 0) + 1;
    seen.set(cell, count);
    return cell && count > 1 ? `${cell} (${count})` : cell;
  });
}

function readHeading(row: string[], index: number, chosen: ListColumns): Heading {
  const cells = numbered(row);
  const words = cells.map(wordsOf);
  const columnOf: Heading['columnOf'] = {};
  for (const field of LIST_FIELDS) {
    const given = chosen[field];
    const found =
      given === undefined
        ? HEADINGS[field].map(names => words.findIndex(cell => names.test(cell)))
        : given
          ? [cells.indexOf(given), words.indexOf(wordsOf(given) || given)]
          : [];
    const column = found.find(at => at >= 0);
    if (column !== undefined) columnOf[field] = column;
  }
  // Known headings count most. Among rows with none, the one with most words wins.
  const labels = row.filter(cell => /\p{L}/u.test(cell)).length;
  const known = labels > 1 ? new Set(Object.values(columnOf)).size : 0;
  return {index, cells, columnOf, fit: known + labels / (labels + 1)};
}

/** The row that looks most like headings, and of equals the first. */
export function findHeading(rows: string[][], chosen: ListColumns): Heading | undefined {
  let best: Heading | undefined;
  rows.slice(0, TOP_ROWS).forEach((row, index) => {
    const heading = readHeading(row, index, chosen);
    if (heading.fit > (best?.fit ?? 0)) best = heading;
  });
  return best;
}
