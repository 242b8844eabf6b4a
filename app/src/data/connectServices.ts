import {getDefaultStore} from 'jotai';
import {AppState} from 'react-native';
import {accountAtom, onlineAtom, sessionAtom, signInDeferredAtom} from '@/atoms/session';
import type {Unsubscribe} from '@/device/types';
import type {SessionState} from '@/sync/Engine';
import {readsOf} from './Reads';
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

/** Tells sync about the link and the foreground, and tells the account's reads when to ask again. */
export function connectServices(services: Services): Unsubscribe {
  const {engine, connectivity} = services;
  const refresh = throttled(() => {
    if (engine.session) void readsOf(services).refreshAll();
  }, REFRESH_EVERY_MS);
  const afterSending = throttled(() => {
    if (engine.session) void readsOf(services).refreshAfterSending();
  }, REFRESH_EVERY_MS);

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
    if (before) void readsOf(services, before.account).discard();
    stopReceipts = session?.account.received.subscribe(afterSending.run);
    // At once, so that someone who signs in and then leaves the signal behind has what they need.
    if (session) void readsOf(services).prepare();
  };
  follow(engine.session);

  const stopSession = engine.changed.subscribe(follow);
  const stopLink = connectivity.watch(online => {
    const wasOnline = getDefaultStore().get(onlineAtom);
    getDefaultStore().set(onlineAtom, online);
    if (!online) return;
    engine.reconnected();
    if (!wasOnline) refresh.run();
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
    afterSending.cancel();
  };
}
