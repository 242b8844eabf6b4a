import {
  auditSchema,
  auditSummarySchema,
  pageSchema,
  type Answer,
  type AuditSummary,
} from '@audit/core';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import type {Account} from '@/sync/Account';
import type {QueuedAudit, SentAudit} from '@/sync/format';
import {auditKey, keepCopy, storedKey, type Copy} from './serverCopies';
import {useAccount, useDerived, useServices} from './services';
import {useCachedGet, useCachedQuery, type Cached} from './useCachedQuery';

/** One shape for an audit on the server and one that is still queued, which is scored on the device. */
export interface AuditRow extends Omit<AuditSummary, 'points' | 'receivedAt'> {
  /** Null while the audit is queued. */
  points: number | null;
  receivedAt: string | null;
}

export interface AuditView extends AuditRow {
  answers: Answer[];
}

function rowOf(audit: QueuedAudit | SentAudit, {userId, clock}: Account): AuditRow {
  if (audit.stage === 'sent') return audit.receipt;
  if (audit.receipt) return audit.receipt;
  const {id, location, previousAuditId, submission, score, queued} = audit;
  return {
    id,
    locationId: location.id,
    locationName: location.name,
    locationType: location.type,
    questionSetVersion: submission.questionSetVersion,
    auditorId: userId,
    auditorName: submission.auditorName ?? '',
    auditorPhone: submission.auditorPhone,
    previousAuditId,
    isReaudit: previousAuditId !== null,
    status: 'submitted',
    categoryKeys: submission.categoryKeys,
    ...score,
    points: null,
    startedAt: submission.startedAt,
    submittedAt: new Date(clock.timeOf(queued)).toISOString(),
    receivedAt: null,
  };
}

export function useAudit(id: string | null | undefined): Cached<AuditView> {
  const account = useAccount();
  const local = useDerived(account.submitted).find(audit => audit.id === id);
  const unreceived = local?.stage === 'queued' && !local.receipt;
  const server = useCachedGet(auditKey(id ?? ''), auditSchema, {enabled: !!id && !unreceived});
  const own = useMemo(
    () =>
      local?.stage === 'queued' && {...rowOf(local, account), answers: local.submission.answers},
    [local, account],
  );
  return own && (unreceived || !server.data)
    ? {...server, data: own, loading: false, error: null}
    : server;
}

/** Audits that this device has submitted, newest first, whether or not the server has them yet. */
export function useDeviceAudits(): AuditRow[] {
  const account = useAccount();
  const submitted = useDerived(account.submitted);
  return useMemo(
    () => submitted.map(audit => rowOf(audit, account)).sort(newestFirst),
    [submitted, account],
  );
}

function newestFirst(a: AuditRow, b: AuditRow): number {
  return Date.parse(b.submittedAt) - Date.parse(a.submittedAt);
}

const auditPageSchema = pageSchema(auditSummarySchema);

/** Shared, since every screen that shows the list refreshes the same copy. */
const pagesOpened = new WeakMap<Account, number>();

interface MyAudits extends Cached<AuditRow[]> {
  /** Null on the last page. */
  loadMore: (() => void) | null;
}

/** The account's audits, newest first, with those that the server has not listed yet. */
export function useMyAudits(): MyAudits {
  const onDevice = useDeviceAudits();
  const account = useAccount();
  const pageCount = (): number => pagesOpened.get(account) ?? 1;
  const server = useCachedQuery({
    key: '/me/audits',
    schema: auditPageSchema,
    load: api => api.pages({path: '/me/audits', schema: auditPageSchema}, pageCount()),
  });
  const page = server.data;
  const data = useMemo(() => {
    if (!page) return onDevice.length > 0 ? onDevice : undefined;
    const listed = new Set(page.items.map(({id}) => id));
    const oldest = page.nextCursor ? page.items[page.items.length - 1] : undefined;
    const unlisted = onDevice.filter(
      row => !listed.has(row.id) && (!row.receivedAt || !oldest || newestFirst(row, oldest) < 0),
    );
    return [...unlisted, ...page.items].sort(newestFirst);
  }, [page, onDevice]);

  const loadMore = (): void => {
    pagesOpened.set(account, pageCount() + 1);
    void server.refetch();
  };
  return {
    ...server,
    data,
    loading: server.loading && !data,
    loadMore: page?.nextCursor ? loadMore : null,
  };
}

/** Needs the server. Rejects with an `ApiError`. */
export function useVoidAudit(): (id: string, reason?: string) => Promise<void> {
  const account = useAccount();
  const {cache} = useServices();
  const client = useQueryClient();
  return useCallback(
    async (id, reason) => {
      const summary = await account.voidAudit(id, reason);
      const copy = client.getQueryData<Copy<AuditView>>(storedKey(account.userId, auditKey(id)));
      if (!copy) return;
      const voided = {data: {...copy.data, ...summary}, fetchedAt: Date.now()};
      keepCopy({client, cache}, account.userId, auditKey(id), voided);
    },
    [account, cache, client],
  );
}
