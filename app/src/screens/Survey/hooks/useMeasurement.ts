import {readAmount, type AmountProblem, type Measure, type Measurement} from '@audit/core';
import {useState} from 'react';
import {useDraftValue} from '@/features/drafts/useDraftEditor';
import type {DraftEditor} from '@/sync';

export type MeasureField = 'amount' | 'rise' | 'run';
export type MeasureProblem = Exclude<AmountProblem, 'empty' | 'two_amounts'> | 'zeroRun';
type Typed = Record<MeasureField, string>;

interface TypedMeasurement {
  measurement: Measurement | undefined;
  typed: Typed;
  problemWith(field: MeasureField): MeasureProblem | undefined;
  type(field: MeasureField, text: string): void;
}

function read(
  typed: Typed,
  field: MeasureField,
  unit: Measure['unit'],
): {value?: number; problem?: MeasureProblem} {
  const amount = readAmount(typed[field], unit === 'slope' ? 'mm' : unit);
  if ('problem' in amount)
    return amount.problem === 'empty'
      ? {}
      : {problem: amount.problem === 'two_amounts' ? 'not_a_number' : amount.problem};
  return field === 'run' && amount.value === 0
    ? {problem: 'zeroRun'}
    : {value: amount.value / (unit === 'm' ? 1000 : 1)};
}

function measurementOf(typed: Typed, unit: Measure['unit']): Measurement | undefined {
  if (unit !== 'slope') return read(typed, 'amount', unit).value;
  const [rise, run] = [read(typed, 'rise', unit).value, read(typed, 'run', unit).value];
  return rise === undefined || run === undefined ? undefined : {rise, run};
}

/** The text in a card's measuring fields. The draft holds a measurement only while that text reads as one. */
export function useMeasurement(
  editor: DraftEditor,
  key: string,
  unit: Measure['unit'],
): TypedMeasurement {
  const measurement = useDraftValue(editor, () => editor.answer(key).measurement);
  const [typed, setTyped] = useState<Typed>(() =>
    typeof measurement === 'object'
      ? {amount: '', rise: String(measurement.rise), run: String(measurement.run)}
      : {amount: String(measurement ?? ''), rise: '', run: ''},
  );
  return {
    measurement,
    typed,
    problemWith: field => read(typed, field, unit).problem,
    type(field, text) {
      const now = {...typed, [field]: text};
      setTyped(now);
      editor.change(key, {measurement: measurementOf(now, unit)});
    },
  };
}
