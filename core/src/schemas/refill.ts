import {z} from 'zod';
import {idSchema, timeSchema} from './fields';

/** How long a device keeps what it sent, in case the server loses it. */
export const SENT_COPY_DAYS = 30;
/** The longest list that any JSON body may hold. */
export const MAX_ASKED_IDS = 2000;

const askedSchema = z.array(idSchema).max(MAX_ASKED_IDS).default([]);

export const holdingsQuestionSchema = z.object({
  /** From the previous reply. */
  seal: z.string().max(200).optional(),
  locationIds: askedSchema,
  auditIds: askedSchema,
});
export type HoldingsQuestion = z.infer<typeof holdingsQuestionSchema>;

/** The lists name only what was asked about, and the photos of those audits. */
export const holdingsSchema = z.object({
  /** Nothing that the server held for this account when it gave that seal has changed or gone. */
  sealHolds: z.boolean(),
  seal: z.string(),
  checkedAt: timeSchema,
  missingIds: z.array(idSchema),
  /** Void audits, deleted locations and photos that were taken down. */
  withdrawnIds: z.array(idSchema),
  unanalysedIds: z.array(idSchema),
});
export type Holdings = z.infer<typeof holdingsSchema>;

export const totalsQuestionSchema = z.object({auditIds: askedSchema});

export const totalsSchema = z.object({
  auditCount: z.int(),
  points: z.int(),
  /** Those of the audits asked about that the server holds, void or not. */
  heldIds: z.array(idSchema),
});
export type Totals = z.infer<typeof totalsSchema>;
