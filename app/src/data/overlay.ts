import type {AuditSummary, Location} from '@audit/core';

/** An audit submitted on this device. `receivedAt` is null while it is queued. */
export type OwnAudit = Omit<AuditSummary, 'points' | 'receivedAt'> & {receivedAt: string | null};

/** The time of the newest receipt. A reply to a request made after it counts all these audits. */
export function newestReceipt(audits: readonly OwnAudit[]): number {
  return audits.reduce(
    (newest, {receivedAt}) => Math.max(newest, receivedAt ? Date.parse(receivedAt) : 0),
    0,
  );
}

/** The audits that a server reply cannot have counted. For the others its word stands, since one may have been voided. */
export function uncounted<Audit extends OwnAudit>(
  audits: readonly Audit[],
  receiptsUpTo: number,
): Audit[] {
  return audits.filter(
    ({status, receivedAt}) =>
      status === 'submitted' && (!receivedAt || Date.parse(receivedAt) > receiptsUpTo),
  );
}

function withAudit(location: Location, audit: OwnAudit): Location {
  if (location.latestAuditId === audit.id) return location;
  const counted = {...location, auditCount: location.auditCount + 1};
  if (location.latestAuditAt && Date.parse(location.latestAuditAt) > Date.parse(audit.submittedAt))
    return counted;
  return {
    ...counted,
    latestAuditId: audit.id,
    latestAuditAt: audit.submittedAt,
    latestScore: audit.overallScore,
    latestCoverage: audit.coverage,
    latestCriticalBarriers: audit.criticalBarriers,
  };
}

/** The server's locations with this device's own work on top, most recently changed first. `audits` is newest first. */
export function overlay(
  held: ReadonlyMap<string, Location>,
  own: readonly Location[],
  audits: readonly OwnAudit[],
): Location[] {
  const touched = new Map(own.filter(({id}) => !held.has(id)).map(place => [place.id, place]));
  for (const audit of [...audits].reverse()) {
    const location = touched.get(audit.locationId) ?? held.get(audit.locationId);
    touched.delete(audit.locationId);
    if (location) touched.set(location.id, withAudit(location, audit));
  }
  const untouched = [...held.values()].filter(({id}) => !touched.has(id));
  return [...untouched, ...touched.values()].reverse();
}
