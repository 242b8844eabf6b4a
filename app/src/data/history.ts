import type {Location} from '@audit/core';
import {uncounted, type OwnAudit} from './overlay';

export interface ListedHistory<Audit> {
  items: Audit[];
  /** See `newestReceipt`. */
  receiptsUpTo: number;
}

/** A location's audits, newest first: the server's list, and this device's audits that it can't hold yet. */
export function mergeHistory<Audit extends OwnAudit>(
  {id, latestAuditAt}: Location,
  listed: ListedHistory<Audit> | undefined,
  own: readonly Audit[],
): Audit[] {
  const all = new Map<string, Audit>();
  for (const audit of [...uncounted(own, listed?.receiptsUpTo ?? 0), ...(listed?.items ?? [])])
    if (audit.locationId === id) all.set(audit.id, audit);
  const timeOf = (audit: Audit): number => Date.parse(audit.submittedAt);
  // With no list to go by, an audit newer than the location's latest must have been voided.
  const latest = listed ? Infinity : Date.parse(latestAuditAt ?? '');
  return [...all.values()]
    .filter(audit => timeOf(audit) <= latest)
    .sort((a, b) => timeOf(b) - timeOf(a));
}
