import {z} from 'zod';
import {categoriesSchema, type MeasureRange, type Question} from './questionSet';

/** Settings that would be accepted and then never take effect. */
const IDLE = {
  partial_never: 'Every measurement in this range is already Yes',
  tag_on_measured: 'A photo cannot answer a measured question, so it takes no feature tags',
  plausible_excludes: 'The plausible range leaves out every measurement that is Yes',
} as const;
export type IdleSetting = keyof typeof IDLE;

function contains({min = 0, max = Infinity}: MeasureRange, inner: MeasureRange): boolean {
  return min <= (inner.min ?? 0) && max >= (inner.max ?? Infinity);
}

function overlap({min = 0, max = Infinity}: MeasureRange, other: MeasureRange): boolean {
  return min <= (other.max ?? Infinity) && max >= (other.min ?? 0);
}

function* idleSettings({measure, featureTags}: Question): Generator<[IdleSetting, ...string[]]> {
  if (!measure) return;
  const {yes, partial, plausible} = measure;
  if (featureTags.length > 0) yield ['tag_on_measured', 'featureTags'];
  if (partial && contains(yes, partial)) yield ['partial_never', 'measure', 'partial'];
  if (plausible && !overlap(yes, plausible)) yield ['plausible_excludes', 'measure', 'plausible'];
}

/** Stricter than `questionSetSchema`, which must go on reading every set that was ever published. */
export const publishableSetSchema = z.object({
  categories: categoriesSchema.superRefine((categories, context) =>
    categories.forEach(({questions}, c) =>
      questions.forEach((question, q) => {
        for (const [idle, ...field] of idleSettings(question))
          context.addIssue({
            code: 'custom',
            path: [c, 'questions', q, ...field],
            message: IDLE[idle],
            params: {idle},
          });
      }),
    ),
  ),
});
