import type {AuditSubmission} from '@audit/core';
import type {AuditRow} from '../db/tables';

type DeviceTimes = Pick<AuditSubmission, 'startedAt' | 'submittedAt' | 'notBefore'>;

interface Arrival {
  receivedAt: number;
  /** What the device's clock read when it sent; NaN if it did not say. */
  deviceTime: number;
  accountCreatedAt: number;
}

function clamp(time: number, earliest: number, latest: number): number {
  return Math.min(Math.max(time, earliest, 0), latest);
}

/** Shifts a device's times by its clock's error, then keeps them within what the server knows is possible. */
export function correctTimes(
  {startedAt, submittedAt, notBefore}: DeviceTimes,
  {receivedAt, deviceTime, accountCreatedAt}: Arrival,
): Pick<AuditRow, 'startedAt' | 'submittedAt' | 'stampedAt' | 'receivedAt'> {
  const stampedAt = Date.parse(submittedAt);
  const shift = Number.isNaN(deviceTime) ? 0 : receivedAt - deviceTime;
  const earliest = notBefore === undefined ? accountCreatedAt : Date.parse(notBefore);
  const corrected = clamp(stampedAt + shift, earliest, receivedAt);
  const duration = stampedAt - Date.parse(startedAt);
  return {
    startedAt: clamp(corrected - duration, Math.min(earliest, accountCreatedAt), corrected),
    submittedAt: corrected,
    stampedAt,
    receivedAt,
  };
}
