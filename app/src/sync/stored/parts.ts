import {LOCATION_TYPES, NEEDS, VERDICT_STATUSES} from '@audit/core';
import {z} from 'zod';

// Parts that several stored shapes share. They repeat some wire fields on purpose: a stricter rule
// or a new field on the wire must never make a stored record unreadable.

export const storedRefusal = z.object({
  code: z.string(),
  message: z.string(),
  /** The size of what was too large. */
  bytes: z.number().optional(),
});
export type Refusal = z.infer<typeof storedRefusal>;

export const storedLocation = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(LOCATION_TYPES),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
});

export const storedSpot = z.object({id: z.string(), categoryKey: z.string(), name: z.string()});

export const storedMeasurement = z.union([
  z.number(),
  z.object({rise: z.number(), run: z.number()}),
]);

const score = z.number().nullable();
const status = z.enum(VERDICT_STATUSES);

export const storedScore = z.object({
  categoryScores: z.record(z.string(), score),
  overallScore: score,
  coverage: z.object({scored: z.number(), applicable: z.number()}),
  criticalBarriers: z.number(),
  /** Format 1 had neither of these: they are derived from the question set when the account opens. */
  partial: z.boolean().optional(),
  verdict: z
    .object({
      status,
      needs: z.partialRecord(z.enum(NEEDS), z.object({status, score})),
      barriers: z.array(z.object({questionKey: z.string(), spotId: z.string().optional()})),
      barrierWords: z.object({en: z.string()}).catchall(z.string()).optional(),
      stepFree: z.boolean(),
    })
    .optional(),
});
