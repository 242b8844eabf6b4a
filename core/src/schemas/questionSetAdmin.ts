import {z} from 'zod';
import {idSchema, timeSchema} from './fields';
import {categoriesSchema, versionSchema} from './questionSet';

/** An `earlier` or `retired` set starts no new audit, yet audits begun on it are still accepted. */
export const QUESTION_SET_STATUSES = ['unpublished', 'active', 'earlier', 'retired'] as const;
export type QuestionSetStatus = (typeof QUESTION_SET_STATUSES)[number];

export const questionSetSummarySchema = z.object({
  id: idSchema,
  /** Null until the set is published. */
  version: versionSchema.nullable(),
  /** The version it was copied from; null for the built-in set. */
  basedOn: versionSchema.nullable(),
  status: z.enum(QUESTION_SET_STATUSES),
  categoryCount: z.int(),
  questionCount: z.int(),
  updatedAt: timeSchema,
});
export type QuestionSetSummary = z.infer<typeof questionSetSummarySchema>;

export const questionSetInputSchema = z.object({categories: categoriesSchema});
export type QuestionSetInput = z.infer<typeof questionSetInputSchema>;

export const managedQuestionSetSchema = questionSetSummarySchema.extend(
  questionSetInputSchema.shape,
);
export type ManagedQuestionSet = z.infer<typeof managedQuestionSetSchema>;
