import {auditSummarySchema, type Audit, type AuditSummary, type Page} from '@audit/core';
import {useCallback, useEffect, useMemo} from 'react';
import {isRefusal} from '@/api';
import {auditOf, AUDITS, bestCopy, MY_AUDITS} from './audits';
import {newestFirst, overlay, type AuditRow, type AuditView, type Layer} from './overlay';
import {inOpenRecord} from './records/read';
import {useAccount, useDerived, useReads} from './services';
import {totals, totalsLayer, type ShownTotals} from './totals';
import {usePagesCopy, type Pages} from './usePages';
import {useCopy, useResource, type Fetched} from './useResource';

export type {AuditRow, AuditView} from './overlay';

export function useAudit(id: string | null | undefined): Fetched<AuditView> {
  const reads = useReads();
  const {submitted, userId} = reads.account;
  const own = useDerived(submitted).find(audit => audit.id === id);
  const listed = useDerived(reads.list.listed);
  const enabled = !!id && (!own || own.server === 'has');
  const server = useResource(auditOf(id ?? '', userId), {enabled});
  const recorded = useMemo(() => inOpenRecord(reads, id ?? '', listed), [reads, id, listed]);
  const data = bestCopy(own, server.data) ?? (isRefusal(server.error) ? undefined : recorded);
  return data && data !== server.data ? {...server, data, loading: false, error: null} : server;
}

const NO_PAGE = {data: {items: [], nextCursor: null}, receiptsUpTo: 0};

const myAuditsLayer: Layer<Page<AuditSummary>, AuditRow[]> = {
  showsAll: true,
  lists: ({items}, audit) => items.some(({id}) => id === audit.id),
  add: ({items}, own) => newestFirst<AuditRow>([...own, ...items]),
};

/** The account's audits, newest first, with those that the server has not listed yet. */
export function useMyAudits(): Pages<AuditRow[]> {
  const account = useAccount();
  const own = useDerived(account.submitted);
  const {data: copy, ...pages} = usePagesCopy({path: MY_AUDITS, item: auditSummarySchema});
  const items = copy?.data.items;
  useEffect(() => items && account.learn.audits(items), [account, items]);
  const data = useMemo(
    () => (copy || own.length > 0 ? overlay(copy ?? NO_PAGE, myAuditsLayer, own) : undefined),
    [copy, own],
  );
  return {...pages, data, loading: pages.loading && !data};
}

/** The account's audits and points. Until the server has been asked, the profile's stand in. */
export function useTotals({auditCount, points}: Omit<ShownTotals, 'pending'>): ShownTotals {
  const own = useDerived(useAccount().submitted);
  const copy = useCopy(totals).data;
  const heldIds = own.flatMap(({id, server}) => (server === 'has' ? id : []));
  return overlay(copy ?? {data: {auditCount, points, heldIds}, receiptsUpTo: 0}, totalsLayer, own);
}

/** Needs the server. Rejects with an `ApiError`. */
export function useVoidAudit(): (id: string, reason?: string) => Promise<void> {
  const reads = useReads();
  return useCallback(
    async (id, reason) => {
      try {
        const voided = await reads.account.voidAudit(id, reason);
        reads.queries.amend<Audit>([...AUDITS, id], audit => ({...audit, ...voided}));
      } finally {
        await reads.refreshAfterSending();
      }
    },
    [reads],
  );
}
