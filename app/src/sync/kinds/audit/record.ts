import {ANSWER_VALUES, LOCATION_TYPES} from '@audit/core';
import {z} from 'zod';
import {byStamp} from '../../Clock';
import {draftSchema} from '../../drafts/shape';
import {stampSchema} from '../../stamp';
import {
  storedLocation,
  storedMeasurement,
  storedRefusal,
  storedScore,
  storedSpot,
} from '../../stored/parts';
import {declareShape} from '../../stored/shape';

const readableSubmission = z.object({
  id: z.string(),
  locationId: z.string(),
  questionSetVersion: z.number(),
  questionSetId: z.string().optional(),
  categoryKeys: z.array(z.string()),
  spots: z.array(storedSpot).optional(),
  answers: z.array(
    z.object({
      questionKey: z.string(),
      categoryKey: z.string(),
      value: z.enum(ANSWER_VALUES).nullable(),
      note: z.string().optional(),
      suggestion: z.string().optional(),
      photoIds: z.array(z.string()).optional(),
      measurement: storedMeasurement.optional(),
      spotId: z.string().optional(),
    }),
  ),
  startedAt: z.string(),
  submittedAt: z.string(),
  notBefore: z.string().optional(),
  auditorName: z.string().optional(),
  auditorPhone: z.string().nullish(),
});
export type Submission = z.infer<typeof readableSubmission>;

/** What Submit freezes. */
const frozenSchema = z.object({
  location: storedLocation,
  previousAuditId: z.string().nullable(),
  /** Checked but never rebuilt, so that every attempt, in any release, sends the same content. */
  submission: z.custom<Submission>(value => readableSubmission.safeParse(value).success),
  score: storedScore,
});
export type Frozen = z.infer<typeof frozenSchema>;

export const receiptSchema = storedScore.extend({
  locationId: z.string(),
  locationName: z.string(),
  locationType: z.enum(LOCATION_TYPES),
  questionSetId: z.string().optional(),
  previousAuditId: z.string().nullable(),
  isReaudit: z.boolean(),
  status: z.enum(['submitted', 'void']),
  points: z.number(),
  startedAt: z.string(),
  submittedAt: z.string(),
  receivedAt: z.string(),
  missingPhotoIds: z.array(z.string()).default([]),
  /** Names this receipt. A photo's confirmation counts only for the receipt that it followed. */
  round: z.string().optional(),
});
export type Receipt = z.infer<typeof receiptSchema>;

const queuedSchema = frozenSchema.extend({
  stage: z.literal('queued'),
  id: z.string(),
  queued: stampSchema,
  receipt: receiptSchema.optional(),
  refusal: storedRefusal.optional(),
  /** The time that the server gave this audit before it lost it. */
  correctedTime: z.string().optional(),
});
export type QueuedAudit = z.infer<typeof queuedSchema>;

const sentSchema = z.object({
  stage: z.literal('sent'),
  id: z.string(),
  queued: stampSchema,
  receipt: receiptSchema,
  /** The photos that the server confirmed. */
  photoIds: z.array(z.string()),
  /** Kept, with the photos' files, in case the server loses them. Absent after 30 days, and in format 1. */
  copy: frozenSchema.optional(),
});
export type SentAudit = z.infer<typeof sentSchema>;

/** An audit keeps one key for life, so each step from draft to sent, or back, is a single write. */
const recordSchema = z.discriminatedUnion('stage', [draftSchema, queuedSchema, sentSchema]);
export type AuditRecord = z.infer<typeof recordSchema>;

/** Format 2 only adds optional fields at every stage. */
export const auditShape = declareShape(recordSchema, [older => older]);

export function frozenOf(audit: AuditRecord): Frozen | undefined {
  if (audit.stage === 'sent') return audit.copy;
  return audit.stage === 'queued' ? audit : undefined;
}

export function receiptOf(audit: AuditRecord | undefined): Receipt | undefined {
  return audit?.stage === 'draft' ? undefined : audit?.receipt;
}

/** Oldest first. */
export function queuedAudits(audits: readonly AuditRecord[]): QueuedAudit[] {
  return audits
    .filter(audit => audit.stage === 'queued')
    .sort((a, b) => byStamp(a.queued, b.queued));
}
