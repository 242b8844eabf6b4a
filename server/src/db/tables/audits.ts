import type {AuditSummary, LocationType} from '@audit/core';
import type {Flag, Json, Time} from './columns';

/** One row, shared by every process on this database. */
export interface InstallationRow {
  id: 1;
  signingSecret: string;
  lastChange: number;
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
  hidden: Flag;
  /** Non-void audits. Above 1, the latest audit is a re-audit. */
  auditCount: number;
  latestAuditId: string | null;
  /** The number of the write that last changed the row. */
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
}

export interface AuditTables {
  installation: InstallationRow;
  locations: LocationRow;
  audits: AuditRow;
}
