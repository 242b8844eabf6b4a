import type {LocationType, ReportFilter} from '@audit/core';
import {Temporal} from 'temporal-polyfill';
import {Refusal} from '../http/errors';

/** A filter with its dates resolved to milliseconds, both included. */
export interface Selection {
  type?: LocationType;
  first?: number;
  last?: number;
  timeZone: string;
}

function isTime(bound: string): boolean {
  return bound.includes('T');
}

/** A day does not always start at midnight or last 24 hours. */
function startOfDay(date: string, daysLater: number, timeZone: string): number {
  const day = Temporal.PlainDate.from(date).add({days: daysLater});
  return day.toZonedDateTime(timeZone).epochMilliseconds;
}

export function selectionOf({type, from, to, timeZone = 'UTC'}: ReportFilter): Selection {
  const selection: Selection = {type, timeZone};
  if (from) selection.first = isTime(from) ? Date.parse(from) : startOfDay(from, 0, timeZone);
  if (to) selection.last = isTime(to) ? Date.parse(to) : startOfDay(to, 1, timeZone) - 1;
  if ((selection.first ?? -Infinity) > (selection.last ?? Infinity))
    throw new Refusal('invalid_request', {message: '"from" is later than "to".'});
  return selection;
}

/** Writes a time as 2027-01-31 in the zone. Spreadsheets in every locale read that as a date. */
export function dateWriter(timeZone: string): (time: number) => string {
  // Swedish is the locale whose dates are ISO 8601.
  return new Intl.DateTimeFormat('sv', {timeZone, dateStyle: 'short'}).format;
}
