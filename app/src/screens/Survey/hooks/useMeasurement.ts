import type {Measure, Reading} from '@audit/core';
import {useDraftValue, useHabits} from '@/features/drafts/useDraftEditor';
import {afterTyping, isBlank, readTyped, typedOf} from '@/sync/drafts/measuring';
import type {Typed} from '@/sync/drafts/shape';
import type {CardProps} from '../components/card';

export interface Measuring {
  typed: Typed;
  /** Undefined while the fields are empty. */
  reading: Reading | undefined;
  type(change: Partial<Typed>): void;
  /** The choice is remembered for the cards that are still empty. */
  choose(choice: Partial<Pick<Typed, 'unit' | 'form'>>): void;
}

export function useMeasurement({editor, answerKey}: CardProps, measure: Measure): Measuring {
  const [habits, remember] = useHabits();
  // Followed apart, so that a tap on an option leaves the fields alone.
  useDraftValue(editor, () => editor.answer(answerKey).typed);
  useDraftValue(editor, () => editor.answer(answerKey).measurement);
  const habit = measure.unit === 'm' ? 'distanceUnit' : 'sizeUnit';
  const stored = typedOf(measure, editor.answer(answerKey));
  const blank = !stored || isBlank(measure, stored);
  const typed = blank ? {...stored, unit: habits[habit], form: habits.slopeForm} : stored;

  const type = (change: Partial<Typed>): void => {
    const now = {...typed, confirmed: undefined, ...change};
    editor.change(answerKey, afterTyping(measure, editor.answer(answerKey), now));
  };
  return {
    typed,
    reading: isBlank(measure, typed) ? undefined : readTyped(measure, typed),
    type,
    choose({unit, form}) {
      remember({...(unit && {[habit]: unit}), ...(form && {slopeForm: form})});
      if (stored) type({...(unit && {unit}), ...(form && {form})});
    },
  };
}
