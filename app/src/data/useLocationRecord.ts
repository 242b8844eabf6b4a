import type {Location} from '@audit/core';
import type {Read} from '@/components/Loaded';
import {useAuditFindings, type Findings} from '@/features/findings/useAuditFindings';
import {useLocationRecord as useRecord} from './records/useLocationRecord';
import type {AuditRow} from './useAudits';

export interface History {
  audits: AuditRow[];
  missing: number;
  fetching: boolean;
  fetchedAt: number | undefined;
  error: Error | null;
  loadMore(): void;
}

export interface LocationRecord {
  location: Location;
  findings: Read<Findings> | null;
  history: History;
}

export function useLocationRecord(
  location: Location,
  auditId = location.latestAuditId,
): LocationRecord {
  const findings = useAuditFindings(auditId);
  const {data, refreshing: fetching, fetchedAt, error, refetch} = useRecord(location.id);
  const audits = data?.history ?? [];
  const missing = Math.max(0, location.auditCount - audits.length);
  const history = {audits, missing, fetching, fetchedAt, error, loadMore: () => void refetch()};
  return {location, findings: auditId ? findings : null, history};
}
