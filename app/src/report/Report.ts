import type {AuditSummary, Location, Standing} from '@audit/core';
import type {Findings, FoundBy} from './facts/findings';

export type HistoryRow = Pick<
  AuditSummary,
  | 'id'
  | 'status'
  | 'submittedAt'
  | 'auditorId'
  | 'auditorName'
  | 'auditorPhone'
  | 'isReaudit'
  | 'overallScore'
  | 'coverage'
  | 'partial'
  | 'verdict'
> & {receivedAt: string | null};

/** A JPEG in base64, or why the report does not have it. */
export type PrintedPhoto = {jpeg: string} | {missing: 'absent' | 'noRoom'};

/** Everything that one PDF says, as it was at one moment. */
export interface Report {
  location: Location;
  /** The audit whose number heads the report. Undefined if there is none on the device. */
  audit: HistoryRow | undefined;
  /** What stands at the location, or what one audit found. */
  findings: Findings | undefined;
  /** What stood before `audit`: null if nothing did, and undefined if it is not on the device. */
  before: Standing<FoundBy> | null | undefined;
  history: readonly HistoryRow[];
  /** False if the location is known to have changed since `asOf`. */
  current: boolean;
  asOf: number;
  photos: ReadonlyMap<string, PrintedPhoto>;
}
