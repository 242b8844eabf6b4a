import {z} from 'zod';
import {LIMITS} from '../limits';
import {keySchema, languageSchema, textSchema, type LocalizedText} from './fields';
import {categorySchema, measureSchema, questionSchema, SPOT_RULES} from './questionSet';
import {checkKeys} from './questionSetChecks';

// A set that is still being written: texts, keys, ranges and lists may be empty, and links loose.

function wordsSchema(max: number): z.ZodType<LocalizedText, LocalizedText> {
  return z
    .object({en: textSchema(max)})
    .catchall(textSchema(max))
    .refine(
      text => Object.keys(text).every(tag => languageSchema.safeParse(tag).success),
      'Every key must be a language tag such as ml',
    );
}

const [name, sentence] = [wordsSchema(LIMITS.name), wordsSchema(LIMITS.sentence)];
const key = z.union(
  [z.literal(''), keySchema],
  'Use up to 80 letters, digits, dots, dashes or underscores',
);
const bound = z.number().nonnegative().optional();
const range = z.object({min: bound, max: bound});

const draftQuestionSchema = questionSchema.extend({
  key,
  text: sentence,
  criteria: z
    .object({yes: sentence, partial: sentence, no: sentence.optional(), na: sentence.optional()})
    .optional(),
  fix: sentence.optional(),
  barrier: name.optional(),
  measure: measureSchema
    .extend({yes: range, partial: range.optional(), plausible: range.optional()})
    .optional(),
});

export const draftCategoriesSchema = z
  .array(
    categorySchema.extend({
      key,
      title: name,
      spots: z.object({noun: name, rule: z.enum(SPOT_RULES)}).optional(),
      questions: z.array(draftQuestionSchema).max(LIMITS.questions),
    }),
  )
  .max(LIMITS.categories)
  .superRefine(checkKeys);
