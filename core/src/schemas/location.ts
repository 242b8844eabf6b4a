import {z} from 'zod';
import {LIMITS} from '../limits';
import {auditSummarySchema, coverageSchema} from './audit';
import {
  idSchema,
  locationTypeSchema,
  nameSchema,
  pageSchema,
  scoreSchema,
  textSchema,
  timeSchema,
} from './fields';

export const newLocationSchema = z.object({
  id: idSchema,
  name: nameSchema,
  type: locationTypeSchema,
  address: textSchema(LIMITS.address),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type NewLocation = z.infer<typeof newLocationSchema>;

export const locationSchema = newLocationSchema.extend({
  /** Null once the account is deleted. */
  createdBy: idSchema.nullable(),
  latestAuditId: idSchema.nullable(),
  latestAuditAt: timeSchema.nullable(),
  latestScore: scoreSchema,
  latestCoverage: coverageSchema.nullable(),
  latestCriticalBarriers: z.int(),
  auditCount: z.int(),
  createdAt: timeSchema,
});
export type Location = z.infer<typeof locationSchema>;

/** `audits` holds the newest ones; `auditsCursor` pages on through `GET /locations/{id}/audits`. */
export const locationDetailSchema = locationSchema.extend({
  audits: z.array(auditSummarySchema),
  auditsCursor: z.string().nullable(),
});
export type LocationDetail = z.infer<typeof locationDetailSchema>;

/** Send any page's `syncToken` as `?since=` to get only what changed after that page. */
export const locationPageSchema = pageSchema(locationSchema).extend({
  deletedIds: z.array(idSchema),
  syncToken: z.string(),
});
export type LocationPage = z.infer<typeof locationPageSchema>;
