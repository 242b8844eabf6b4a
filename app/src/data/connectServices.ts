import type {QueryClient} from '@tanstack/react-query';
import {getDefaultStore} from 'jotai';
import {AppState} from 'react-native';
import {getQuestionSet} from '@/api/calls';
import {accountAtom, onlineAtom, sessionAtom, signInDeferredAtom} from '@/atoms/session';
import type {Unsubscribe} from '@/device/types';
import type {SessionState} from '@/sync/Engine';
import {ACTIVE_SET_KEY, auditKey, cachePrefix, keepCopy} from './serverCopies';
import type {Services} from './services';

/** While a backlog drains, reads are refreshed this often rather than at every receipt. */
const REFRESH_EVERY_MS = 2000;

export function publishSession(session: SessionState | null): void {
  const atoms = getDefaultStore();
  if (session) atoms.set(accountAtom, session.account);
  if (!session?.needsSignIn) atoms.set(signInDeferredAtom, false);
  atoms.set(sessionAtom, session);
}

/** Runs the task at once, and then no more often than every `ms`. */
function throttled(task: () => void, ms: number): {run(): void; cancel(): void} {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wanted = false;
  const run = (): void => {
    wanted = timer !== undefined;
    if (wanted) return;
    timer = setTimeout(() => {
      timer = undefined;
      if (wanted) run();
    }, ms);
    task();
  };
  return {run, cancel: () => clearTimeout(timer)};
}

/** Tells sync about the link and the foreground, and tells the screens' queries about receipts. */
export function connectServices(services: Services, client: QueryClient): Unsubscribe {
  const {engine, cache, connectivity} = services;
  // Offline, the stored profile stands.
  const refreshUser = (): void => void engine.refreshUser().catch(() => undefined);
  // A receipt takes its audit out of Profile's pending totals, so the real ones can't wait their turn.
  const recount = throttled(refreshUser, REFRESH_EVERY_MS);
  const refresh = throttled(() => {
    if (!engine.session) return;
    refreshUser();
    void client.invalidateQueries({queryKey: ['server']});
  }, REFRESH_EVERY_MS);

  /** So that someone who signs in and then leaves the signal behind has the newest questions. */
  const storeActiveSet = (): void => {
    const account = engine.session?.account;
    account?.api.request(getQuestionSet('active')).then(
      data => {
        if (engine.session?.account === account)
          keepCopy({client, cache}, account.userId, ACTIVE_SET_KEY, {data, fetchedAt: Date.now()});
      },
      () => undefined,
    );
  };

  let shown: SessionState | null = null;
  let stopReceipts: Unsubscribe | undefined;
  const follow = (session: SessionState | null): void => {
    const before = shown;
    shown = session;
    publishSession(session);
    if (before?.account === session?.account) {
      if (before?.needsSignIn && !session?.needsSignIn) refresh.run();
      return;
    }
    stopReceipts?.();
    if (before) {
      client.clear();
      cache.removeByPrefix(cachePrefix(before.user.id)).catch(() => undefined);
    }
    storeActiveSet();
    stopReceipts = session?.account.outbox.sender.received.subscribe(audit => {
      const fetchedAt = Date.now();
      if (audit) {
        keepCopy({client, cache}, session.user.id, auditKey(audit.id), {data: audit, fetchedAt});
        recount.run();
      }
      refresh.run();
    });
  };
  follow(engine.session);

  const stopSession = engine.changed.subscribe(follow);
  const stopLink = connectivity.watch(online => {
    getDefaultStore().set(onlineAtom, online);
    if (!online) return;
    engine.reconnected();
    refresh.run();
  });
  engine.setForeground(AppState.currentState !== 'background');
  const appState = AppState.addEventListener('change', state => {
    engine.setForeground(state === 'active');
    if (state === 'active') refresh.run();
  });

  return () => {
    stopSession();
    stopLink();
    stopReceipts?.();
    appState.remove();
    refresh.cancel();
    recount.cancel();
  };
}
