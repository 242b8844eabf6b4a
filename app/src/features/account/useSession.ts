import type {ProfileChange, SignIn, User} from '@audit/core';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';
import {sessionAtom} from '@/atoms/session';
import {useServices} from '@/data/services';

interface SessionHandle {
  user: User | null;
  /** The server ended the session. Surveying goes on; sending waits for `signIn`. */
  needsSignIn: boolean;
  signIn(body: SignIn): Promise<User>;
  /** Works offline, and keeps unsent work for this account's return. */
  signOut(): Promise<void>;
  /** Also wipes the account's work from this device. */
  deleteAccount(): Promise<void>;
  updateProfile(change: ProfileChange): Promise<void>;
}

export function useSession(): SessionHandle {
  const {engine} = useServices();
  const session = useAtomValue(sessionAtom);
  return useMemo(
    () => ({
      user: session?.user ?? null,
      needsSignIn: session?.needsSignIn ?? false,
      signIn: body => engine.signIn(body),
      signOut: () => engine.signOut(),
      deleteAccount: () => engine.deleteAccount(),
      updateProfile: change => engine.updateProfile(change),
    }),
    [engine, session],
  );
}
