import type {LocationRecord, QuestionSet, Standing} from '@audit/core';
import {ApiError} from '../../api/ApiError';
import {auditOf, bestCopy} from '../audits';
import type {AuditView} from '../overlay';
import {readsOf, type Reads, type ReadServices} from '../Reads';
import {briefly} from '../Routine';
import {RECORDS} from './LocationRecords';
import {standingOrNull, stoodBefore, viewOf, type RecordView} from './view';

/** The server's record if it answers, else the device's. Rejects only if the location is unknown. */
export async function readLocationRecord(services: ReadServices, id: string): Promise<RecordView> {
  const reads = readsOf(services);
  const {index, list, records, queries, keeper} = reads;
  await Promise.all([index.opened, briefly(reads.refreshLocations())]);
  const keptId = index.keptId(id);
  const resource = records.resource(keptId);
  let copy = await queries.held(resource);
  let failure: unknown = new ApiError('refused', {code: 'not_found'});
  if (records.needsFetching(keptId)) {
    const fetched = queries.fetch(resource).catch((error: unknown) => (failure = error));
    await (copy ? briefly(fetched) : fetched);
    copy = await queries.held(resource);
    if (copy) keeper.keep(keptId).catch(() => undefined);
  }
  const parts = records.partsOf(keptId, copy, list.listed.get());
  if (!parts) throw failure;
  return viewOf(parts, await records.setsFor(parts.audits));
}

/** An audit of a record that is open, which is how one gets to other people's audits offline. */
export function inOpenRecord(
  {queries, records, list}: Reads,
  id: string,
  listed = list.listed.get(),
): AuditView | undefined {
  const [, copy] =
    queries
      .copies<LocationRecord>(RECORDS)
      .find(([, {data}]) => data.audits.some(audit => audit.id === id)) ?? [];
  const parts = copy && records.partsOf(copy.data.location.id, copy, listed);
  return parts?.audits.find(audit => audit.id === id);
}

async function auditView(reads: Reads, id: string): Promise<AuditView> {
  const {account, queries} = reads;
  const own = account.submitted.get().find(audit => audit.id === id);
  if (own && own.server !== 'has') return own;
  const resource = auditOf(id, account.userId);
  const onDevice = own ?? inOpenRecord(reads, id);
  if (!onDevice) return (await queries.read(resource)).data;
  await briefly(queries.fetch(resource));
  return bestCopy(own, (await queries.held(resource))?.data) ?? onDevice;
}

export async function readAudit(
  services: ReadServices,
  id: string,
): Promise<{audit: AuditView; set: QuestionSet}> {
  const reads = readsOf(services);
  const audit = await auditView(reads, id);
  return {audit, set: (await reads.records.setsFor([audit]))(audit)};
}

/** Null for a location's first audit, and undefined if the earlier audits are not on the device. */
export async function readStandingBefore(
  services: ReadServices,
  auditId: string,
): Promise<Standing<AuditView> | null | undefined> {
  const reads = readsOf(services);
  const audit = await auditView(reads, auditId);
  const record = await readLocationRecord(services, audit.locationId).catch(() => undefined);
  if (!record?.known) return audit.isReaudit ? undefined : null;
  try {
    const audits = await Promise.all(
      stoodBefore(record.history, audit).map(
        async ({id}) => record.audits.find(held => held.id === id) ?? auditView(reads, id),
      ),
    );
    return standingOrNull(audits, await reads.records.setsFor(audits), record.location);
  } catch {
    return undefined;
  }
}
