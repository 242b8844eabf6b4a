import {searchKey} from './searchKey';

export type DateProblem = 'empty' | 'not_a_date' | 'short_year' | 'no_such_day';

/** `value` is an ISO date, such as 2027-01-31. */
export type TypedDate = {value: string} | {problem: DateProblem};

/** The month whose name starts with `word` in one of the languages, or 0 unless exactly one does. */
function monthNamed(word: string, languages: readonly string[]): number {
  const formats = languages.map(
    language => new Intl.DateTimeFormat(language, {month: 'long', timeZone: 'UTC'}),
  );
  const months = Array.from({length: 12}, (_, n) => n + 1).filter(month =>
    formats.some(format => searchKey(format.format(Date.UTC(2001, month - 1))).startsWith(word)),
  );
  return months.length === 1 ? (months[0] ?? 0) : 0;
}

/** Reads a date as people type it. Numbers alone are day, month, year, unless the year comes first. */
export function readDate(typed: string, languages: readonly string[] = ['en']): TypedDate {
  const text = searchKey(typed).replace(/(\d)(st|nd|rd|th)\b/g, '$1');
  if (text === '') return {problem: 'empty'};
  const parts: string[] = text.match(/\d+|[^\d\s,./\p{Pd}]+/gu) ?? [];
  if (parts.length !== 3) return {problem: 'not_a_date'};

  const [first = '', second = '', third = ''] = parts;
  const isNumber = (part: string): boolean => /^\d+$/.test(part);
  let [day, month, year] = [first, second, third];
  if (/^\d{4}$/.test(first)) [year, day] = [first, third];
  else if (!isNumber(first)) [month, day] = [first, second];

  const monthNumber = isNumber(month) ? Number(month) : monthNamed(month, languages);
  if (!isNumber(day) || !isNumber(year) || monthNumber === 0) return {problem: 'not_a_date'};
  if (!/^[1-9]\d{3}$/.test(year)) return {problem: 'short_year'};
  const date = new Date(Date.UTC(Number(year), monthNumber - 1, Number(day)));
  if (date.getUTCMonth() !== monthNumber - 1 || date.getUTCDate() !== Number(day))
    return {problem: 'no_such_day'};
  return {value: date.toISOString().slice(0, 10)};
}
