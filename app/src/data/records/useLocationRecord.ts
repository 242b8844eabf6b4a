import type {Standing} from '@audit/core';
import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {ApiError} from '@/api';
import {auditOf} from '../audits';
import {newestFirst, type AuditView} from '../overlay';
import {useDerived, useReads} from '../services';
import {useAudit} from '../useAudits';
import {useLocationIndex} from '../useLocations';
import {useSetsOf} from '../useQuestionSet';
import {useCopy, useEvery, type Fetched} from '../useResource';
import {standingOrNull, stoodBefore, viewOf, type RecordView} from './view';

const NONE: AuditView[] = [];

/** Stores the location's current record for offline use. `error` says why that failed. */
export function useKeeping(
  locationId: string | undefined,
): Omit<Fetched<never>, 'data' | 'fetchedAt'> {
  const {index, list, records, keeper} = useReads();
  const changeNumber = useDerived(list.listed).bare(locationId ?? '')?.changeNumber;
  const id = index.keptId(locationId ?? '');
  const {isFetching, error, refetch} = useQuery({
    queryKey: ['keeping', id, changeNumber],
    enabled: !!locationId && records.needsFetching(id),
    gcTime: 0,
    queryFn: () => keeper.keep(id).then(() => null),
  });
  return {
    loading: isFetching,
    refreshing: isFetching,
    error,
    refetch: async () => void (await refetch()),
  };
}

/**
 * A location, its history and what stands there, at one moment and with unsent work laid over.
 * While a first copy is on its way, the record is not `known` and `refreshing` is true.
 */
export function useLocationRecord(locationId: string | undefined): Fetched<RecordView> {
  const {index, list, records} = useReads();
  const {state, ...indexRead} = useLocationIndex();
  const listed = useDerived(list.listed);
  const id = index.keptId(locationId ?? '');
  const enabled = !!locationId && records.needsFetching(id);
  const {data: copy, ...server} = useCopy(records.resource(id), {enabled});
  useKeeping(locationId);

  const {opened, check} = state;
  const parts = useMemo(
    () => (opened || listed.bare(id) ? records.partsOf(id, copy, listed, check) : undefined),
    [records, id, copy, listed, opened, check],
  );
  const {data: setOf, ...sets} = useSetsOf(parts?.audits ?? NONE);
  const data = useMemo(() => parts && setOf && viewOf(parts, setOf), [parts, setOf]);

  if (parts && !data) return {...sets, data};
  const error = (enabled ? server.error : null) ?? indexRead.error;
  return {
    data,
    fetchedAt: data?.asOf,
    loading: !data && (!opened || server.loading || !locationId),
    refreshing: server.refreshing,
    error: data ? error : (error ?? new ApiError('refused', {code: 'not_found'})),
    refetch: async () => {
      await indexRead.refetch();
      if (enabled) await server.refetch();
    },
  };
}

/** What stood at the location before an audit, to compare it with. Null for a first audit. */
export function useStandingBefore(
  auditId: string | null | undefined,
): Fetched<Standing<AuditView> | null> {
  const {userId} = useReads().account;
  const audit = useAudit(auditId);
  const record = useLocationRecord(audit.data?.locationId);
  const [view, later] = [record.data, audit.data];
  const rows = useMemo(
    () => (view?.known && later ? stoodBefore(view.history, later) : undefined),
    [view, later],
  );
  const atHand = (id: string): AuditView | undefined => view?.audits.find(one => one.id === id);
  const older = useEvery(
    (rows ?? []).filter(({id}) => !atHand(id)).map(({id}) => auditOf(id, userId)),
  );
  const fetched = older.data;
  const audits = useMemo(() => {
    if (!rows || !view || !fetched) return undefined;
    const held = view.audits.filter(({id}) => rows.some(row => row.id === id));
    return newestFirst<AuditView>([...held, ...fetched]);
  }, [rows, view, fetched]);
  const sets = useSetsOf(audits ?? NONE);
  const setOf = sets.data;
  const data = useMemo(
    () => view && audits && setOf && standingOrNull(audits, setOf, view.location),
    [view, audits, setOf],
  );

  if (!later) return {...audit, data: undefined};
  if (rows) return {...(audits ? sets : older), data};
  const loading = record.loading || record.refreshing;
  return {...record, loading, data: later.isReaudit || loading ? undefined : null};
}
