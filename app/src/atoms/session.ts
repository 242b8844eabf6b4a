import {atom} from 'jotai';
import type {Account} from '@/sync/Account';
import type {SessionState} from '@/sync/Engine';

export const sessionAtom = atom<SessionState | null>(null);

/** Outlives sign-out, so that a screen on its way out can render one last time. */
export const accountAtom = atom<Account | null>(null);

export const onlineAtom = atom(true);

/** The request to sign in again was dismissed. It comes back at the next launch. */
export const signInDeferredAtom = atom(false);
