import {MAX_MEASUREMENT} from '../schemas/audit';
import {readNumber, toAsciiDigits, type NumberProblem} from './digits';
import {searchKey} from './searchKey';

export const LENGTH_UNITS = ['mm', 'cm', 'm', 'in', 'ft'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];
export type AmountUnit = LengthUnit | 'seconds' | 'minutes';

/** Millimetres, or seconds, in one of each unit. */
export const UNIT_SIZES = {mm: 1, cm: 10, m: 1000, in: 25.4, ft: 304.8, seconds: 1, minutes: 60};

/** Matched against a `searchKey` with no dots or spaces, which has no nukta and spells out a chillu. */
const NAMES: [AmountUnit, RegExp][] = [
  ['mm', /^(mms?|mill?imet(er|re)s?|मिमी|मिलीमीटर|എംഎം|മിമീ|മില്ലി?മീറ്റര്|മില്ലീമീറ്റര്)$/],
  ['cm', /^(cms?|centimet(er|re)s?|सेमी|सें(टी|टि)?मी(टर)?|सेन्टीमीटर|സെമീ|സെന്റ[ിീ]മീറ്റര്)$/],
  ['m', /^(m|mtrs?|met(er|re)s?|मी(टर)?|മീ(റ്റര്)?)$/],
  ['in', /^(ins?|inch(es)?|"|इंच|इन्च|ഇഞ്ച്)$/],
  ['ft', /^(ft|foot|feet|'|फ[ुूी]ट|അടി)$/],
  ['seconds', /^(s|secs?|seconds?|से(कंड|कण्ड|केंड)?|സെക്കന്?[ഡറ]്|സെ)$/],
  ['minutes', /^(mins?|minutes?|मिनट|മിനി?റ്റ്|മിനുട്ട്)$/],
];

/** A bare number after an amount in one of these is in the next: `2'8` and `1 m 20`. */
const NEXT_SMALLER: Partial<Record<AmountUnit, AmountUnit>> = {
  ft: 'in',
  m: 'cm',
  minutes: 'seconds',
};

export type AmountProblem = NumberProblem | 'unknown_unit' | 'two_amounts' | 'out_of_range';

export interface Amount {
  /** In millimetres or seconds. */
  value: number;
  /** The first number as it was typed, and the unit that it was taken in. */
  number: number;
  unit: AmountUnit;
}
export type TypedAmount = Amount | {problem: AmountProblem};

/** Drops floating-point dust, so that 1.2 ÷ 0.1 meets a limit of 12. */
export function tidy(value: number): number {
  return Number(value.toPrecision(12));
}

function isTime(unit: AmountUnit): boolean {
  return unit === 'seconds' || unit === 'minutes';
}

/** A number, with or without a fraction such as `31 1/2`. */
function readMixed(text: string): {value: number} | {problem: AmountProblem} {
  const [, whole = '0', top, bottom] = /^(?:(\d+)[\s-]+)?(\d+)\/([1-9]\d*)$/.exec(text) ?? [];
  if (top) return {value: Number(whole) + Number(top) / Number(bottom)};
  return /\d\s*\p{Pd}\s*\d/u.test(text) ? {problem: 'two_amounts'} : readNumber(text);
}

/** Reads `900`, `0,9m`, `2'8"` or `31½ in`. A typed unit wins over the chosen one. */
export function readAmount(typed: string, chosen: AmountUnit): TypedAmount {
  const text = toAsciiDigits(typed)
    .replace(/[¼-¾⅐-⅞]/g, fraction => ` ${fraction.normalize('NFKD').replace('\u2044', '/')}`)
    .replace(/[‘’′`´]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (text === '') return {problem: 'empty'};
  if (/\d\s*(to|or|x|×|से|മുതൽ)\s*\d/i.test(text)) return {problem: 'two_amounts'};

  let amount: Amount | undefined;
  let last: AmountUnit | undefined;
  const parts = [...text.matchAll(/([^\p{L}"']*)([\p{L}"'][\p{L}\p{M}.\s-]*|$)/gu)];
  for (const [whole, digits = '', word = ''] of parts) {
    if (whole === '') continue;
    const number = readMixed(digits.trim());
    if ('problem' in number) return number.problem === 'empty' ? {problem: 'not_a_number'} : number;
    const name = searchKey(word.replace(/["']/, '')).replace(/[.\s-]/g, '') || word.charAt(0);
    const unit: AmountUnit | undefined = name
      ? NAMES.find(([, names]) => names.test(name))?.[0]
      : last
        ? NEXT_SMALLER[last]
        : chosen;
    if (!unit || isTime(unit) !== isTime(chosen))
      return {problem: name ? 'unknown_unit' : 'two_amounts'};
    if (last && UNIT_SIZES[unit] >= UNIT_SIZES[last]) return {problem: 'two_amounts'};
    amount ??= {value: 0, number: number.value, unit};
    amount.value = tidy(amount.value + number.value * UNIT_SIZES[unit]);
    last = unit;
  }
  if (!amount) return {problem: 'not_a_number'};
  return amount.value >= 0 && amount.value <= MAX_MEASUREMENT ? amount : {problem: 'out_of_range'};
}
