import {z} from 'zod';
import {LIMITS} from '../limits';
import {
  FEATURES,
  idSchema,
  keySchema,
  localizedSchema,
  locationTypeSchema,
  textSchema,
} from './fields';
import {checkFollowUps, checkKeys} from './questionSetChecks';

export const NEEDS = ['mobility', 'vision', 'hearing', 'cognitive'] as const;
export type Need = (typeof NEEDS)[number];

export const MEASURE_UNITS = ['mm', 'm', 'seconds', 'slope'] as const;
export const MEASURE_GUIDES = ['ramp_slope', 'door_width', 'turning_space', 'grab_bars'] as const;
export type MeasureGuideName = (typeof MEASURE_GUIDES)[number];

/** No cost, a small repair, or building work. */
export const EFFORTS = ['free', 'repair', 'works'] as const;
export type Effort = (typeof EFFORTS)[number];

/** `any`: one usable spot serves the visitor. `all`: every spot must be usable. */
export const SPOT_RULES = ['any', 'all'] as const;

/** Both ends are included. */
const rangeSchema = z
  .object({min: z.number().nonnegative().optional(), max: z.number().nonnegative().optional()})
  .refine(
    ({min, max}) => min !== undefined || max !== undefined,
    'Give a minimum, a maximum or both',
  )
  .refine(({min = 0, max = Infinity}) => min <= max, 'The minimum is above the maximum');
export type MeasureRange = z.infer<typeof rangeSchema>;

/** A slope is measured as rise and run, and its ranges are the n of 1:n. */
export const measureSchema = z.object({
  unit: z.enum(MEASURE_UNITS),
  yes: rangeSchema,
  partial: rangeSchema.optional(),
  /** What a real site could measure, where the default that follows from `yes` does not fit. */
  plausible: rangeSchema.optional(),
  guide: z.enum(MEASURE_GUIDES).optional(),
});
export type Measure = z.infer<typeof measureSchema>;

const sentenceSchema = localizedSchema(LIMITS.sentence);

export const questionSchema = z.object({
  key: keySchema,
  text: sentenceSchema,
  weight: z.int().min(1).max(3),
  featureTags: z.array(z.enum(FEATURES)).max(FEATURES.length),
  articleId: idSchema.nullish(),
  /** When to choose each answer. Without `no`, anything that is not Yes or Partial is No. */
  criteria: z
    .object({
      yes: sentenceSchema,
      partial: sentenceSchema,
      no: sentenceSchema.optional(),
      na: sentenceSchema.optional(),
    })
    .optional(),
  fix: sentenceSchema.optional(),
  critical: z.boolean().optional(),
  /** It applies to every site, so Not applicable means that it was not checked. */
  always: z.boolean().optional(),
  hazard: z.boolean().optional(),
  effort: z.enum(EFFORTS).optional(),
  /** A few words for its No, such as "No step-free way in". */
  barrier: localizedSchema(LIMITS.name).optional(),
  needs: z.array(z.enum(NEEDS)).max(NEEDS.length).optional(),
  source: textSchema(LIMITS.address).optional(),
  measure: measureSchema.optional(),
  /** An earlier question of the same category, and the answer this one counts as when that is No. */
  dependsOn: z.object({questionKey: keySchema, whenNo: z.enum(['no', 'na'])}).optional(),
});
export type Question = z.infer<typeof questionSchema>;

export const categorySchema = z.object({
  key: keySchema,
  title: localizedSchema(LIMITS.name),
  appliesTo: z.array(locationTypeSchema).max(locationTypeSchema.options.length),
  weight: z
    .number()
    .positive()
    .max(1000)
    .refine(weight => Number(weight.toFixed(2)) === weight, 'A weight has at most two decimals'),
  /** Present if the category can be asked at several spots. */
  spots: z.object({noun: localizedSchema(LIMITS.name), rule: z.enum(SPOT_RULES)}).optional(),
  questions: z.array(questionSchema).min(1).max(LIMITS.questions),
});
export type Category = z.infer<typeof categorySchema>;

export const categoriesSchema = z
  .array(categorySchema)
  .min(1)
  .max(LIMITS.categories)
  .superRefine(checkKeys)
  .superRefine(checkFollowUps);

export const versionSchema = z.int32().positive();

export const questionSetSchema = z.object({
  id: idSchema,
  version: versionSchema,
  active: z.boolean(),
  categories: categoriesSchema,
});
export type QuestionSet = z.infer<typeof questionSetSchema>;
