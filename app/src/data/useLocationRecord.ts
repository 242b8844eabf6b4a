import {auditSummarySchema, pageSchema, type Location} from '@audit/core';
import {useMemo, useRef} from 'react';
import {z} from 'zod';
import type {Read} from '@/components/Loaded';
import {mergeHistory} from './history';
import {useCachedQuery} from './useCachedQuery';
import {useUnsentLocations} from './useUnsentLocations';
import type {AuditRow} from './useAudits';
import {useAccount} from './services';
import {useAuditFindings, type Findings} from '@/features/findings/useAuditFindings';
import {receiptsUpTo, useStandingAudits} from './useLocations';

const auditPageSchema = pageSchema(auditSummarySchema);
const storedSchema = auditPageSchema.extend({receiptsUpTo: z.number()});
const PAGE_SIZE = 50;

export interface History {
  /** Newest first, with queued audits. */
  audits: AuditRow[];
  /** How many more the location has, which are not on this device. */
  missing: number;
  fetching: boolean;
  /** When the server's list was fetched, if it ever was. */
  fetchedAt: number | undefined;
  error: Error | null;
  /** Fetches the next page, or tries again after a failure. */
  loadMore(): void;
}

function useHistory(location: Location): History {
  const account = useAccount();
  const own = useStandingAudits();
  const unsent = useUnsentLocations().some(({id, sent}) => id === location.id && !sent);
  const pageCount = useRef(1);
  const path = `/locations/${location.id}/audits`;
  const server = useCachedQuery({
    key: path,
    schema: storedSchema,
    enabled: !unsent,
    staleMs: 0,
    load: async api => ({
      receiptsUpTo: receiptsUpTo(account),
      ...(await api.pages(
        {path, query: {limit: PAGE_SIZE}, schema: auditPageSchema},
        pageCount.current,
      )),
    }),
  });
  const listed = server.data;
  const audits = useMemo(
    () => mergeHistory<AuditRow>(location, listed, own),
    [location, listed, own],
  );
  return {
    audits,
    missing: Math.max(0, location.auditCount - audits.length),
    fetching: server.loading || server.refreshing,
    fetchedAt: server.fetchedAt,
    error: server.error,
    loadMore() {
      pageCount.current = Math.floor((listed?.items.length ?? 0) / PAGE_SIZE) + 1;
      void server.refetch();
    },
  };
}

export interface LocationRecord {
  location: Location;
  /** Null for a location that nobody has audited. */
  findings: Read<Findings> | null;
  history: History;
}

/** A location with one audit, by default its latest, and its history. Whatever it fetches is kept for offline use. */
export function useLocationRecord(
  location: Location,
  auditId = location.latestAuditId,
): LocationRecord {
  const findings = useAuditFindings(auditId);
  return {location, findings: auditId ? findings : null, history: useHistory(location)};
}
