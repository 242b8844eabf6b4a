import {atom} from 'jotai';
import type {Account} from '@/sync/Account';
import type {SessionState} from '@/sync/Engine';

export const sessionAtom = atom<SessionState | null>(null);

/** Outlives sign-out, so that a screen on its way out can render one last time. */
export const accountAtom = atom<Account | null>(null);

export const onlineAtom = atom(true);

/** The request to sign in again was dismissed. It comes back at the next launch. */
export const signInDeferredAtom = atom(false);

/** The email of the account that the server turned out not to have. */
export const lostAccountAtom = atom<string | null>(null);

/** Carried between Sign in, Sign up and the reset form. A route would put it in the address bar. */
export const entryEmailAtom = atom('');

/** The browser may clear this site's data by itself. */
export const storageAtRiskAtom = atom(false);
