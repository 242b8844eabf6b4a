import {
  proposeAnswer,
  readAmount,
  readMeasurement,
  type LengthUnit,
  type Measure,
  type MeasureField,
  type Reading,
} from '@audit/core';
import type {DraftAnswer, Typed} from './shape';

/** What an answer's measuring fields show. One that was copied is shown in its question's own unit. */
export function typedOf({unit}: Measure, answer: DraftAnswer): Typed | undefined {
  const {typed, measurement} = answer;
  if (typed || measurement === undefined) return typed;
  if (typeof measurement === 'number')
    return {unit: unit === 'm' ? 'm' : 'mm', form: 'ratio', amount: String(measurement)};
  const {rise, run} = measurement;
  return {unit: 'mm', form: 'rise_run', rise: String(rise), run: String(run)};
}

export function takesLength({unit}: Measure, {form}: Pick<Typed, 'form'>): boolean {
  return unit === 'slope' ? form === 'rise_run' : unit !== 'seconds';
}

export function fieldsOf({unit}: Measure, {form}: Pick<Typed, 'form'>): MeasureField[] {
  return unit === 'slope' && form === 'rise_run' ? ['rise', 'run'] : ['amount'];
}

function textOf(measure: Measure, typed: Typed, field: MeasureField): string {
  const text = typed[field]?.trim() ?? '';
  const inches =
    typed.unit === 'ft' && takesLength(measure, typed) && typed.inches?.[field]?.trim();
  if (!inches) return text;
  const withUnit = (part: string, unit: string): string =>
    /\p{N}$/u.test(part) ? `${part} ${unit}` : part;
  return `${withUnit(text, 'ft')} ${withUnit(inches, 'in')}`;
}

export function isBlank(measure: Measure, typed: Typed): boolean {
  return fieldsOf(measure, typed).every(field => textOf(measure, typed, field) === '');
}

export function readTyped(measure: Measure, typed: Typed): Reading {
  const texts = fieldsOf(measure, typed).map(field => [field, textOf(measure, typed, field)]);
  return readMeasurement(measure, {...typed, ...Object.fromEntries(texts)});
}

/**
 * Reads a field's number in another unit. A bare number in a field of its own needs only the
 * choice changed; otherwise the unit is written after it.
 */
export function inUnit(
  typed: Typed,
  field: MeasureField,
  unit: LengthUnit,
): {number: number; change: Partial<Typed>} | undefined {
  const text = typed[field] ?? '';
  const amount = readAmount(text, unit);
  if ('problem' in amount) return undefined;
  const {number} = amount;
  const bare = field === 'amount' && amount.unit === unit;
  return {number, change: bare ? {unit} : {[field]: `${number} ${unit}`}};
}

/** Something is typed that will not be submitted, being unreadable or in doubt. */
export function isUnread(measure: Measure, {typed, measurement}: DraftAnswer): boolean {
  return !!typed && measurement === undefined && !isBlank(measure, typed);
}

/** The answer that the auditor gave, as against one that a measurement selected. */
function ownAnswer(measure: Measure, answer: DraftAnswer): DraftAnswer['value'] {
  const {value, measurement, byHand} = answer;
  const selected = measurement !== undefined && value === proposeAnswer(measure, measurement);
  return selected ? (byHand ?? null) : value;
}

/** A readable measurement selects its answer. Any other text takes that selection back. */
export function afterTyping(
  measure: Measure,
  answer: DraftAnswer,
  typed: Typed,
): Partial<DraftAnswer> {
  const reading = readTyped(measure, typed);
  const byHand = ownAnswer(measure, answer);
  if ('problem' in reading || (reading.doubt && !typed.confirmed))
    return {typed, measurement: undefined, value: byHand, byHand};
  const {measurement} = reading;
  return {typed, measurement, value: proposeAnswer(measure, measurement), byHand};
}
