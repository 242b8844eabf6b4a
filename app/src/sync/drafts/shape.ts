import {ANSWER_VALUES, measurementSchema, newLocationSchema} from '@audit/core';
import {z} from 'zod';
import {stampSchema} from '../stamp';

/** Text is kept exactly as typed; it is trimmed at Submit. */
const draftAnswerSchema = z.object({
  value: z.enum(ANSWER_VALUES).nullable(),
  note: z.string().optional(),
  suggestion: z.string().optional(),
  photoIds: z.array(z.string()).optional(),
  measurement: measurementSchema.optional(),
});
export type DraftAnswer = z.infer<typeof draftAnswerSchema>;

export const draftSchema = z.object({
  stage: z.literal('draft'),
  id: z.string(),
  location: newLocationSchema,
  questionSetVersion: z.int(),
  categoryKeys: z.array(z.string()),
  previousAuditId: z.string().nullable(),
  started: stampSchema,
  edited: stampSchema,
  progress: z.object({answered: z.int(), total: z.int()}),
  currentKey: z.string().nullable(),
  /** The question whose camera is open. Still set at launch, it means that the photo was lost. */
  cameraKey: z.string().nullable(),
  /** The refused audit that this draft replaces. */
  replaces: z.string().optional(),
  answers: z.record(z.string(), draftAnswerSchema),
});
export type Draft = z.infer<typeof draftSchema>;
