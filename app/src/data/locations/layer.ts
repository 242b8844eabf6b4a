import {NEEDS, worse, type Location, type Verdict} from '@audit/core';
import type {AuditView, Layer} from '../overlay';

/** Whether the audit asked again about everything that the location's verdict rests on. */
function replaces(audit: AuditView, held: Verdict): boolean {
  const asked = (key: string): boolean => audit.answers.some(one => one.questionKey === key);
  return !audit.partial && held.barriers.every(({questionKey}) => asked(questionKey));
}

/** Without the earlier answers there is no telling which barriers an audit cleared, so it clears none. */
function worseOf(held: Verdict, audit: Verdict): Verdict {
  const lower = <Judged extends Pick<Verdict, 'status'>>(a: Judged, b: Judged): Judged =>
    worse(a.status, b.status) === a.status ? a : b;
  const needs: Verdict['needs'] = {};
  for (const need of NEEDS) {
    const [before, now] = [held.needs[need], audit.needs[need]];
    const judged = before && now ? lower(before, now) : (before ?? now);
    if (judged) needs[need] = judged;
  }
  return {...lower(held, audit), needs, stepFree: held.stepFree && audit.stepFree};
}

function withAudit(location: Location, audit: AuditView): Location {
  const {verdict: held, latestAuditAt} = location;
  const latest = !latestAuditAt || Date.parse(latestAuditAt) <= Date.parse(audit.submittedAt);
  const auditCount = location.auditCount + 1;
  if (!latest) return {...location, auditCount};
  return {
    ...location,
    auditCount,
    verdict: !held || replaces(audit, held) ? audit.verdict : worseOf(held, audit.verdict),
    latestAuditId: audit.id,
    latestAuditAt: audit.submittedAt,
    latestScore: audit.overallScore,
    latestPartial: audit.partial,
    latestCoverage: audit.coverage,
    latestCriticalBarriers: audit.criticalBarriers,
  };
}

/** A location's row with its unsent audits. The verdict errs on the worse side; the record gives the exact one. */
export const locationLayer: Layer<Location, Location> = {
  lists: (location, audit) => location.latestAuditId === audit.id,
  add: (location, audits) => audits.reduceRight(withAudit, location),
};
