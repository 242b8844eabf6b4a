import {standingOf, type Standing} from '@audit/core';
import {readAudit, readLocationRecord, readStandingBefore} from '../data/records/read';
import type {Services} from '../data/services';
import type {Account} from '../sync/Account';
import {findingsOf, type FoundBy} from './facts/findings';
import {loadPhotos, photoIdsIn} from './photos';
import type {Report} from './Report';

export interface ReportSubject {
  locationId: string;
  /** Without it, the report is of what stands at the location. */
  auditId?: string;
}

async function readOneAudit(
  services: Services,
  auditId: string,
): Promise<Pick<Report, 'audit' | 'before'> & {standing: Standing<FoundBy>}> {
  const [{audit, set}, before] = await Promise.all([
    readAudit(services, auditId),
    readStandingBefore(services, auditId),
  ]);
  return {audit, before, standing: standingOf([audit], () => set, audit.locationType)};
}

export async function readReport(
  services: Services,
  account: Account,
  {locationId, auditId}: ReportSubject,
): Promise<Report> {
  const [record, one] = await Promise.all([
    readLocationRecord(services, locationId),
    auditId ? readOneAudit(services, auditId) : undefined,
  ]);
  const {location, history, ready, asOf = Date.now()} = record;
  const {audit, standing, before} = one ?? {...record, audit: history[0]};
  const findings = standing ? findingsOf(standing, id => account.holdsPhoto(id)) : undefined;
  const photos = await loadPhotos(account, findings ? photoIdsIn(findings) : []);
  return {location, audit, findings, before, history, current: ready, asOf, photos};
}
