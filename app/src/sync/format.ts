import {
  analysisStatusSchema,
  auditReceiptSchema,
  auditSubmissionSchema,
  auditSummarySchema,
  detectionSchema,
  locationSchema,
  newLocationSchema,
} from '@audit/core';
import {z} from 'zod';
import {draftSchema} from './drafts/shape';
import {stampSchema} from './stamp';

/** What the device stores. Every later release must open these shapes whole. */
const FORMAT = 1;

export function encode(value: unknown): string {
  return JSON.stringify({format: FORMAT, value});
}

const envelopeSchema = z.object({format: z.literal(FORMAT), value: z.unknown()});

/** Undefined if the text is missing, damaged or in a format that this release does not know. */
export function decode<Value>(
  text: string | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  if (text === undefined) return undefined;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch {
    return undefined;
  }
}

const refusalSchema = z.object({code: z.string(), message: z.string()});
export type Refusal = z.infer<typeof refusalSchema>;

export const locationRecordSchema = z.object({
  location: newLocationSchema,
  queued: stampSchema,
  receipt: locationSchema.optional(),
  refusal: refusalSchema.optional(),
});
export type LocationRecord = z.infer<typeof locationRecordSchema>;

const queuedSchema = z.object({
  stage: z.literal('queued'),
  id: z.string(),
  location: newLocationSchema,
  previousAuditId: z.string().nullable(),
  queued: stampSchema,
  submission: auditSubmissionSchema,
  score: auditSummarySchema.pick({
    categoryScores: true,
    overallScore: true,
    coverage: true,
    criticalBarriers: true,
  }),
  receipt: auditReceiptSchema.optional(),
  refusal: refusalSchema.optional(),
});
export type QueuedAudit = z.infer<typeof queuedSchema>;

const sentSchema = z.object({
  stage: z.literal('sent'),
  id: z.string(),
  queued: stampSchema,
  receipt: auditSummarySchema,
  photoIds: z.array(z.string()),
});
export type SentAudit = z.infer<typeof sentSchema>;

/** An audit keeps one key for life, so each step from draft to sent is a single write. */
export const auditRecordSchema = z.discriminatedUnion('stage', [
  draftSchema,
  queuedSchema,
  sentSchema,
]);
export type AuditRecord = z.infer<typeof auditRecordSchema>;

/** How far a photo has come. The audit says which photos exist; one with no record has not started. */
export const photoRecordSchema = z.object({
  /** `early` may expire on the server, `listed` never does, and `dropped` is "send without it". */
  upload: z.enum(['none', 'early', 'listed', 'dropped']),
  refusal: refusalSchema.optional(),
  analysis: analysisStatusSchema,
  detections: z.array(detectionSchema),
});
export type PhotoRecord = z.infer<typeof photoRecordSchema>;

export const NEW_PHOTO: PhotoRecord = {upload: 'none', analysis: 'pending', detections: []};

/** The refusal that the device itself gives a photo whose file is gone. */
export const FILE_MISSING: Refusal = {code: 'file_missing', message: 'The photo file is missing.'};
