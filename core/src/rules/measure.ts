import {MAX_MEASUREMENT, type AnswerValue, type Measurement} from '../schemas/audit';
import type {Measure, MeasureRange} from '../schemas/questionSet';
import {readNumber, type NumberProblem} from '../text/digits';

const MILLIMETRES = new Map([
  ['mm', 1],
  ['मिमी', 1],
  ['മിമീ', 1],
  ['cm', 10],
  ['सेमी', 10],
  ['സെമീ', 10],
  ['m', 1000],
  ['मी', 1000],
  ['मीटर', 1000],
  ['മീ', 1000],
  ['മീറ്റർ', 1000],
  ['in', 25.4],
  ['inch', 25.4],
  ['inches', 25.4],
  ['"', 25.4],
  ['ft', 304.8],
  ['feet', 304.8],
  ["'", 304.8],
]);
const SECONDS = new Map([
  ['s', 1],
  ['sec', 1],
  ['seconds', 1],
]);

/** Drops floating-point dust, so that 1.2 ÷ 0.1 meets a limit of 12. */
function tidy(value: number): number {
  return Number(value.toPrecision(12));
}

export type AmountProblem = NumberProblem | 'unknown_unit' | 'out_of_range';
export type TypedAmount = {value: number} | {problem: AmountProblem};

/** Reads `900`, `90 cm` or `0,9m` as an amount in `unit`. */
export function readAmount(typed: string, unit: Exclude<Measure['unit'], 'slope'>): TypedAmount {
  const [, digits = typed, suffix = ''] =
    /^(.*\p{Nd})\s*([\p{L}"'][\p{L}\p{M}.\s]*)$/u.exec(typed.trim()) ?? [];
  const number = readNumber(digits);
  if ('problem' in number) return number;

  const sizes = unit === 'seconds' ? SECONDS : MILLIMETRES;
  const typedSize = sizes.get(suffix.toLowerCase().replace(/[.\s]/g, '') || unit);
  if (typedSize === undefined) return {problem: 'unknown_unit'};
  const value = tidy((number.value * typedSize) / (sizes.get(unit) ?? 1));
  return value >= 0 && value <= MAX_MEASUREMENT ? {value} : {problem: 'out_of_range'};
}

/** The number that a question's ranges are about: the amount itself, or the n of a 1:n slope. */
export function measuredValue(measurement: Measurement): number {
  return typeof measurement === 'number' ? measurement : tidy(measurement.run / measurement.rise);
}

function within(value: number, {min = -Infinity, max = Infinity}: MeasureRange): boolean {
  return value >= min && value <= max;
}

export function proposeAnswer(
  measure: Measure,
  measurement: Measurement,
): Exclude<AnswerValue, 'na'> {
  const value = measuredValue(measurement);
  if (within(value, measure.yes)) return 'yes';
  return measure.partial && within(value, measure.partial) ? 'partial' : 'no';
}

/** True for a length so far under the minimum that it was probably read off the tape in centimetres. */
export function looksLikeCentimetres({unit, yes}: Measure, measurement: Measurement): boolean {
  const value = measuredValue(measurement);
  return unit === 'mm' && value > 0 && value * 4 < (yes.min ?? 0);
}
