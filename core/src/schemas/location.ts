import {z} from 'zod';
import {LIMITS} from '../limits';
import {auditSchema, auditSummarySchema, coverageSchema} from './audit';
import {
  idSchema,
  locationTypeSchema,
  nameSchema,
  pageSchema,
  scoreSchema,
  textSchema,
  timeSchema,
} from './fields';
import {verdictSchema} from './verdict';

export const newLocationSchema = z.object({
  id: idSchema,
  name: nameSchema,
  type: locationTypeSchema,
  address: textSchema(LIMITS.address),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type NewLocation = z.infer<typeof newLocationSchema>;

/** With a `revision`, the edit is refused if someone else has edited the location since. */
export const locationEditSchema = newLocationSchema
  .omit({id: true})
  .extend({revision: z.int32()})
  .partial();
export type LocationEdit = z.infer<typeof locationEditSchema>;

export const locationMergeSchema = z.object({intoId: idSchema});

export const locationSchema = newLocationSchema.extend({
  // What was stored under earlier rules for names must still be readable.
  name: z.string(),
  address: z.string(),
  /** Null once the account is deleted. */
  createdBy: idSchema.nullable(),
  latestAuditId: idSchema.nullable(),
  latestAuditAt: timeSchema.nullable(),
  latestScore: scoreSchema,
  latestCoverage: coverageSchema.nullable(),
  latestCriticalBarriers: z.int(),
  /** The latest audit left out a category that applies. */
  latestPartial: z.boolean(),
  /** What stands: each category comes from the newest audit that included it. Null with no audit. */
  verdict: verdictSchema.nullable(),
  auditCount: z.int(),
  /** Rises with each edit. */
  revision: z.int(),
  /** Rises whenever anything in the location's record changes. */
  changeNumber: z.int(),
  createdAt: timeSchema,
});
export type Location = z.infer<typeof locationSchema>;

/** The answer to a create always carries the id that was sent, whatever has become of it since. */
export const locationReceiptSchema = locationSchema.extend({
  /** The location that was kept, which the other fields then describe. */
  mergedInto: idSchema.optional(),
  deleted: z.literal(true).optional(),
});
export type LocationReceipt = z.infer<typeof locationReceiptSchema>;

/** All that a location's page and report need, read at one moment. Both lists are newest first. */
export const locationRecordSchema = z.object({
  location: locationSchema,
  /** Every audit that is not void. */
  history: z.array(auditSummarySchema),
  /** The audits that stand, and those that stood before the latest. */
  audits: z.array(auditSchema),
});
export type LocationRecord = z.infer<typeof locationRecordSchema>;

/** `audits` holds the newest ones; `auditsCursor` pages on through `GET /locations/{id}/audits`. */
export const locationDetailSchema = locationSchema.extend({
  audits: z.array(auditSummarySchema),
  auditsCursor: z.string().nullable(),
});
export type LocationDetail = z.infer<typeof locationDetailSchema>;

/** Send any page's `syncToken` as `?since=` to get only what changed after that page. */
export const locationPageSchema = pageSchema(locationSchema).extend({
  deletedIds: z.array(idSchema),
  /** Those of `deletedIds` that live on in another location. */
  merged: z.array(z.object({id: idSchema, intoId: idSchema})),
  /** The token was from before a restore. This page starts from the beginning: drop what you hold. */
  reset: z.literal(true).optional(),
  syncToken: z.string(),
});
export type LocationPage = z.infer<typeof locationPageSchema>;
