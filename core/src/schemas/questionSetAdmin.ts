import {z} from 'zod';
import {revisionSchema} from './content';
import {idSchema, timeSchema} from './fields';
import {versionSchema} from './questionSet';
import {draftCategoriesSchema} from './questionSetDraft';

export {publishableSetSchema, type IdleSetting} from './questionSetPublishing';

/**
 * Only the `active` set starts new audits, yet audits on any published set are accepted. A built-in
 * edition that arrives after an admin's own set is `offered`: it is there to be copied.
 */
export const QUESTION_SET_STATUSES = [
  'unpublished',
  'active',
  'offered',
  'earlier',
  'retired',
] as const;
export type QuestionSetStatus = (typeof QUESTION_SET_STATUSES)[number];

export const questionSetSummarySchema = z.object({
  /** Publishing gives the set a new id. The admin routes still take the old one. */
  id: idSchema,
  /** Null until the set is published. */
  version: versionSchema.nullable(),
  /** The version it was copied from; null for a built-in set. */
  basedOn: versionSchema.nullable(),
  status: z.enum(QUESTION_SET_STATUSES),
  categoryCount: z.int(),
  questionCount: z.int(),
  updatedAt: timeSchema,
  revision: revisionSchema,
});
export type QuestionSetSummary = z.infer<typeof questionSetSummarySchema>;

export const managedQuestionSetSchema = questionSetSummarySchema.extend({
  categories: draftCategoriesSchema,
});
export type ManagedQuestionSet = z.infer<typeof managedQuestionSetSchema>;

/** With an `id`, a repeat makes no second copy. Without a `version`, the active set is copied. */
export const questionSetCopySchema = z.object({id: idSchema, version: versionSchema}).partial();
export type QuestionSetCopy = z.infer<typeof questionSetCopySchema>;

export const questionSetInputSchema = z.object({
  categories: draftCategoriesSchema,
  revision: revisionSchema.optional(),
});
export type QuestionSetInput = z.infer<typeof questionSetInputSchema>;

/** A copy of a set that is not active is published only if `replaces` names the active version. */
export const questionSetPublishingSchema = z
  .object({revision: revisionSchema, replaces: versionSchema})
  .partial();
export type QuestionSetPublishing = z.infer<typeof questionSetPublishingSchema>;
