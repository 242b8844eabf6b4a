import {
  analysisStatusSchema,
  ANSWER_VALUES,
  auditReceiptSchema,
  auditSubmissionSchema,
  auditSummarySchema,
  detectionSchema,
  locationSchema,
  measurementSchema,
  newLocationSchema,
} from '@audit/core';
import {z} from 'zod';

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

/** A reading of the device's clock, with what is needed to correct it later. */
const stampSchema = z.object({
  at: z.number(),
  /** The sum of all clock jumps seen until then. */
  drift: z.number(),
  /** The last server time seen until then. */
  notBefore: z.number().optional(),
});
export type Stamp = z.infer<typeof stampSchema>;

const refusalSchema = z.object({code: z.string(), message: z.string()});
export type Refusal = z.infer<typeof refusalSchema>;

export const locationRecordSchema = z.object({
  location: newLocationSchema,
  queued: stampSchema,
  receipt: locationSchema.optional(),
  refusal: refusalSchema.optional(),
});
export type LocationRecord = z.infer<typeof locationRecordSchema>;

/** Text is kept exactly as typed; it is trimmed at Submit. */
const draftAnswerSchema = z.object({
  value: z.enum(ANSWER_VALUES).nullable(),
  note: z.string().optional(),
  suggestion: z.string().optional(),
  photoIds: z.array(z.string()).optional(),
  measurement: measurementSchema.optional(),
});
export type DraftAnswer = z.infer<typeof draftAnswerSchema>;

const draftSchema = z.object({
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
