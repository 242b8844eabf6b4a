import type {AnswerValue, Measurement} from '../schemas/audit';
import type {Measure, MeasureRange} from '../schemas/questionSet';
import {
  LENGTH_UNITS,
  readAmount,
  tidy,
  UNIT_SIZES,
  type Amount,
  type AmountProblem,
  type AmountUnit,
  type LengthUnit,
} from '../text/amounts';
import {isWholeSlope, readSlope, type SlopeForm, type SlopeProblem} from '../text/slopes';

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

export type MeasureField = 'amount' | 'rise' | 'run';

/** What the auditor typed, with the choices beside the fields. */
export interface TypedMeasurement extends Partial<Record<MeasureField, string>> {
  unit: LengthUnit;
  /** For a slope: rise and run, or one number in `amount`. */
  form: 'rise_run' | SlopeForm;
}

/** A readable value that no real site has. It selects no answer. */
export interface Doubt {
  field: MeasureField;
  /** As it was read: millimetres, seconds, or the n of 1:n. */
  value: number;
  /** The unit in which the typed number would make sense, if there is one. */
  likelyUnit?: LengthUnit;
}

export type Reading =
  | {measurement: Measurement; doubt?: Doubt}
  | {problem: AmountProblem | SlopeProblem; field: MeasureField};

/** A range of real values, and the value in it that a slip of the unit is measured against. */
type Plausible = Required<MeasureRange> & {usual: number};

const RISE: Plausible = {min: 30, max: 6000, usual: 300};
const RUN: Plausible = {min: 200, max: 100_000, usual: 3000};
const ONE_IN = {min: 1, max: 100};

/** In millimetres or seconds. */
function plausibleFor({unit, yes, plausible}: Measure): Plausible {
  const size = unit === 'm' ? UNIT_SIZES.m : 1;
  const usual = yes.min || yes.max || 0;
  const widest = yes.min ? (yes.max ? yes.max * 3 : yes.min * 6) : usual * 30 || Infinity;
  const {min = (yes.min ?? 0) / 4, max = widest} = plausible ?? {};
  // A distance of a few centimetres is a number of metres, typed under the unit chosen for a door.
  const least = Math.max(min * size, unit === 'm' ? 500 : 0);
  return {min: least, max: max * size, usual: usual * size};
}

function doubtAbout(field: MeasureField, amount: Amount, real: Plausible): Doubt | undefined {
  const {value, number, unit} = amount;
  if (within(value, real)) return undefined;
  const off = (other: LengthUnit): number =>
    Math.abs(Math.log((number * UNIT_SIZES[other]) / real.usual));
  const fitting = LENGTH_UNITS.filter(other => within(number * UNIT_SIZES[other], real));
  // Tapes here are metric, so inches and feet are named only when nothing else fits.
  const metric = fitting.filter(other => other !== 'in' && other !== 'ft');
  const [likelyUnit] = (metric.length > 0 ? metric : fitting).sort((a, b) => off(a) - off(b));
  return {field, value, ...(unit !== 'seconds' && unit !== 'minutes' && {likelyUnit})};
}

function readOneSlope(field: MeasureField, text: string, form: SlopeForm): Reading {
  const slope = readSlope(text, form);
  if ('problem' in slope) return {...slope, field};
  const {value} = slope;
  return {measurement: value, ...(!within(value, ONE_IN) && {doubt: {field, value}})};
}

function readRiseAndRun({rise = '', run = '', unit}: TypedMeasurement): Reading {
  if (isWholeSlope(rise)) return readOneSlope('rise', rise, 'ratio');
  if (isWholeSlope(run)) return readOneSlope('run', run, 'ratio');
  const [up, along] = [readAmount(rise, unit), readAmount(run, unit)];
  if ('problem' in up && (up.problem !== 'empty' || !('problem' in along)))
    return {...up, field: 'rise'};
  if ('problem' in along) return {...along, field: 'run'};
  if ('problem' in up) return {...up, field: 'rise'};
  if (up.value === 0) return {problem: 'not_a_slope', field: 'rise'};
  if (along.value === 0) return {problem: 'not_a_slope', field: 'run'};

  const measurement = {rise: up.value, run: along.value};
  const value = measuredValue(measurement);
  const doubt =
    doubtAbout('rise', up, RISE) ??
    doubtAbout('run', along, RUN) ??
    (within(value, ONE_IN) ? undefined : {field: 'amount' as const, value});
  return {measurement, ...(doubt && {doubt})};
}

/** Turns what was typed into a measurement in the question's own unit. */
export function readMeasurement(measure: Measure, typed: TypedMeasurement): Reading {
  const text = typed.amount ?? '';
  if (measure.unit === 'slope')
    return typed.form === 'rise_run'
      ? readRiseAndRun(typed)
      : readOneSlope('amount', text, typed.form);

  const chosen: AmountUnit = measure.unit === 'seconds' ? 'seconds' : typed.unit;
  const amount = readAmount(text, chosen);
  if ('problem' in amount) return {...amount, field: 'amount'};
  // Zero is the same in every unit, and says that the thing is not there.
  const doubt = amount.value > 0 && doubtAbout('amount', amount, plausibleFor(measure));
  return {measurement: tidy(amount.value / UNIT_SIZES[measure.unit]), ...(doubt && {doubt})};
}
