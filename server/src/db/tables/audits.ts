import type {AuditSummary, LocationType} from '@audit/core';
import type {Generated} from 'kysely';
import type {Flag, Json, Time} from './columns';

/** One row, shared by every process on this database. */
export interface InstallationRow {
  id: 1;
  signingSecret: string;
  lastChange: number;
  /** What `lastChange` was before, since SQLite can return only a row's new values. */
  previousChange: Generated<number>;
}

/** A run of writes by one process. It holds the changes above `after`, up to the next epoch's. */
export interface EpochRow {
  after: number;
  id: string;
}

/** What an account has added in the day that ends at `resetsAt`. */
export interface AllowanceRow {
  userId: string;
  resetsAt: Time;
  audits: number;
  locations: number;
  bytes: number;
}

export interface LocationRow {
  id: string;
  name: string;
  type: LocationType;
  address: string;
  lat: number;
  lng: number;
  createdBy: string | null;
  createdAt: Time;
  /** Of the fields as they were first sent, so that a retry is known after an edit. */
  creationHash: string;
  revision: number;
  /** Deleted or merged. */
  hidden: Flag;
  /** Never a location that is itself merged. */
  mergedInto: string | null;
  /** Non-void audits. Above 1, the latest audit is a re-audit. */
  auditCount: number;
  latestAuditId: string | null;
  latestPartial: Flag;
  /** The audits that are the newest of some category, newest first. */
  standingIds: Json;
  verdict: Json | null;
  /** The number of the write that last changed anything in the location's record. */
  change: number;
}

export interface AuditRow {
  id: string;
  locationId: string;
  auditorId: string | null;
  auditorName: string;
  auditorPhone: string | null;
  questionSetVersion: number;
  status: AuditSummary['status'];
  overallScore: number | null;
  scoredCategories: number;
  applicableCategories: number;
  criticalBarriers: number;
  points: number;
  startedAt: Time;
  submittedAt: Time;
  /** `submittedAt` as the device sent it. It orders audits whose corrected times are equal. */
  stampedAt: Time;
  receivedAt: Time;
  voidedAt: Time | null;
  voidReason: string | null;
  contentHash: string;
  categoryKeys: Json;
  categoryScores: Json;
  photoIds: Json;
  answers: Json;
  spots: Json;
  questionSetId: string;
  /** As it was when the audit arrived. */
  locationType: LocationType;
  /** Only then may others see the phone. */
  arrivedAsReaudit: Flag;
  notApplicableCount: number;
  partial: Flag;
  verdict: Json;
}

export interface AuditTables {
  installation: InstallationRow;
  epochs: EpochRow;
  allowances: AllowanceRow;
  locations: LocationRow;
  audits: AuditRow;
}
