import type {AuditSubmission} from '@audit/core';
import type {AuditRow} from '../db/tables';

type DeviceTimes = Pick<AuditSubmission, 'startedAt' | 'submittedAt' | 'notBefore'>;

/** What a request's headers say about time. */
export interface TimeHints {
  /** What the device's clock read when it sent. */
  deviceTime?: number;
  /** The time that this server gave the audit before it was restored from a backup. */
  correctedTime?: number;
}

interface Arrival {
  receivedAt: number;
  accountCreatedAt: number;
}

/** Only an ISO time counts: `Date.parse` alone would read a bare "1" as the year 2001. */
export function readTimeHeader(header: unknown): number | undefined {
  if (typeof header !== 'string' || !/-\d\dT.+(Z|[+-]\d\d:\d\d)$/.test(header)) return undefined;
  const time = Date.parse(header);
  return Number.isNaN(time) ? undefined : time;
}

export function clamp(time: number, earliest: number, latest: number): number {
  return Math.min(Math.max(time, earliest), latest);
}

/** Shifts a device's times by its clock's error, then keeps them within what the server knows is possible. */
export function correctTimes(
  {startedAt, submittedAt, notBefore}: DeviceTimes,
  {deviceTime, correctedTime}: TimeHints,
  {receivedAt, accountCreatedAt}: Arrival,
): Pick<AuditRow, 'startedAt' | 'submittedAt' | 'stampedAt'> {
  const stampedAt = Date.parse(submittedAt);
  const earliest = Math.max(accountCreatedAt, notBefore ? Date.parse(notBefore) : 0);
  const corrected = clamp(
    correctedTime ?? stampedAt + receivedAt - (deviceTime ?? receivedAt),
    earliest,
    receivedAt,
  );
  const duration = stampedAt - Date.parse(startedAt);
  return {
    startedAt: clamp(corrected - duration, accountCreatedAt, corrected),
    submittedAt: corrected,
    stampedAt,
  };
}
