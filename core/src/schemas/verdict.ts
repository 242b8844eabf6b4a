import {z} from 'zod';
import {scoreSchema, type LocalizedText} from './fields';
import {NEEDS} from './questionSet';

/** Worst first. */
export const VERDICT_STATUSES = ['blocked', 'poor', 'unchecked', 'limited', 'good'] as const;
export type VerdictStatus = (typeof VERDICT_STATUSES)[number];

const statusSchema = z.enum(VERDICT_STATUSES);
const wordsSchema: z.ZodType<LocalizedText> = z.object({en: z.string()}).catchall(z.string());

export const verdictSchema = z.object({
  status: statusSchema,
  /** Only the needs that the applicable categories ask about. */
  needs: z.partialRecord(z.enum(NEEDS), z.object({status: statusSchema, score: scoreSchema})),
  barriers: z.array(z.object({questionKey: z.string(), spotId: z.string().optional()})),
  /** The first barrier in a few words, if its question has them, so that a list needs no question set. */
  barrierWords: wordsSchema.optional(),
  /** One entrance was found to have no steps, and nothing else that stops a wheelchair. */
  stepFree: z.boolean(),
});
export type Verdict = z.infer<typeof verdictSchema>;
