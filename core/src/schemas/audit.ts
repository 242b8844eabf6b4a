import {z} from 'zod';
import {LIMITS} from '../limits';
import {
  idSchema,
  keySchema,
  locationTypeSchema,
  noteSchema,
  phoneSchema,
  scoreSchema,
  storedNameSchema,
  textSchema,
  timeSchema,
} from './fields';
import {versionSchema} from './questionSet';
import {verdictSchema} from './verdict';

export const ANSWER_VALUES = ['yes', 'partial', 'no', 'na'] as const;
export type AnswerValue = (typeof ANSWER_VALUES)[number];

export const MAX_MEASUREMENT = 1_000_000;
const lengthSchema = z.number().min(0).max(MAX_MEASUREMENT);

/** A number in the question's unit. A slope is the n of 1:n, or rise and run in millimetres. */
export const measurementSchema = z.union([
  lengthSchema,
  z.object({rise: lengthSchema, run: lengthSchema.positive()}),
]);
export type Measurement = z.infer<typeof measurementSchema>;

/** An answer's keys must match its question set, so checking their spelling too would only cost time. */
const answerKeySchema = z.string().max(80);

export const answerSchema = z.object({
  questionKey: answerKeySchema,
  categoryKey: answerKeySchema,
  value: z.enum(ANSWER_VALUES).nullable(),
  note: noteSchema.optional(),
  suggestion: noteSchema.optional(),
  photoIds: z.array(idSchema).max(LIMITS.photosPerQuestion).optional(),
  measurement: measurementSchema.optional(),
  spotId: idSchema.optional(),
});
export type Answer = z.infer<typeof answerSchema>;

/** A category asked once more, at one of several entrances or toilets. An empty name is shown as a number. */
export const spotSchema = z.object({
  id: idSchema,
  categoryKey: keySchema,
  name: textSchema(LIMITS.name),
});
export type Spot = z.infer<typeof spotSchema>;

/** A device's clock may say anything, including a year of six digits, and an audit is never refused for that. */
const deviceTimeSchema = z
  .string()
  .max(40)
  .refine(
    time =>
      /^[+-]?\d{4,6}-\d\d-\d\dT.+(Z|[+-]\d\d:\d\d)$/.test(time) && !Number.isNaN(Date.parse(time)),
    'Use an ISO 8601 time with its zone',
  );

export const auditSubmissionSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  questionSetVersion: versionSchema,
  categoryKeys: z.array(keySchema).min(1).max(LIMITS.categories),
  answers: z.array(answerSchema).max(LIMITS.answers),
  startedAt: deviceTimeSchema,
  submittedAt: deviceTimeSchema,
  notBefore: deviceTimeSchema.optional(),
  auditorName: storedNameSchema.optional(),
  /** Absent: the profile's number. Null: no number. */
  auditorPhone: phoneSchema.nullish(),
  spots: z.array(spotSchema).max(LIMITS.answers).optional(),
  /** Guards against a version number that was used again after a restore. */
  questionSetId: idSchema.optional(),
});
export type AuditSubmission = z.infer<typeof auditSubmissionSchema>;

/** For what is sent again after a restore: its earlier receipt's `submittedAt` or `createdAt`. */
export const CORRECTED_TIME_HEADER = 'x-corrected-time';

export const coverageSchema = z.object({scored: z.int(), applicable: z.int()});
export type Coverage = z.infer<typeof coverageSchema>;

export const FORMER_AUDITOR = 'Former auditor';

export const auditSummarySchema = z.object({
  id: idSchema,
  locationId: idSchema,
  locationName: z.string(),
  /** The type that the location had when the audit arrived. */
  locationType: locationTypeSchema,
  /** Present once the location is deleted. Then only the author and admins can open the audit. */
  locationDeleted: z.literal(true).optional(),
  questionSetVersion: versionSchema,
  questionSetId: idSchema,
  /** Null once the account is deleted. */
  auditorId: idSchema.nullable(),
  auditorName: z.string(),
  auditorPhone: z.string().nullish(),
  previousAuditId: idSchema.nullable(),
  isReaudit: z.boolean(),
  status: z.enum(['submitted', 'void']),
  categoryKeys: z.array(z.string()),
  categoryScores: z.record(z.string(), scoreSchema),
  overallScore: scoreSchema,
  coverage: coverageSchema,
  criticalBarriers: z.int(),
  /** A category that applies was left out. */
  partial: z.boolean(),
  verdict: verdictSchema,
  points: z.int(),
  startedAt: timeSchema,
  submittedAt: timeSchema,
  receivedAt: timeSchema,
});
export type AuditSummary = z.infer<typeof auditSummarySchema>;

export const auditSchema = auditSummarySchema.extend({
  answers: z.array(answerSchema),
  spots: z.array(spotSchema).optional(),
  /** For its author and admins: photos in `answers` that have not arrived. */
  missingPhotoIds: z.array(idSchema).optional(),
  voidReason: z.string().optional(),
});
export type Audit = z.infer<typeof auditSchema>;

export const auditReceiptSchema = auditSummarySchema.extend({
  missingPhotoIds: z.array(idSchema),
  /** Photos that were taken down, and must not be sent again. */
  removedPhotoIds: z.array(idSchema).optional(),
});
export type AuditReceipt = z.infer<typeof auditReceiptSchema>;

/** An audit with what helps an admin to spot a careless or false one. */
export const auditOverviewSchema = auditSummarySchema.omit({auditorPhone: true}).extend({
  /** Null once the account is deleted. `auditorName` is whatever the sender chose. */
  account: z.object({id: idSchema, displayName: z.string(), email: z.string()}).nullable(),
  durationSeconds: z.int(),
  photoCount: z.int(),
  notApplicableCount: z.int(),
});
export type AuditOverview = z.infer<typeof auditOverviewSchema>;

export const voidRequestSchema = z.object({reason: noteSchema.optional()});
