import {useAtom} from 'jotai';
import type {ReactElement} from 'react';
import {signInDeferredAtom} from '@/atoms/session';
import {ClaimWorkSheet} from './ClaimWorkSheet';
import {useSession} from './useSession';
import {SignInAgainSheet} from './SignInAgainSheet';
import {useSyncAnnouncements} from '@/features/outbox/useSyncAnnouncements';

/** Mounted once while signed in: speaks changes in sending, and asks for the password when the session ends. */
export function SyncPrompts(): ReactElement | null {
  const {user, needsSignIn} = useSession();
  const [deferred, setDeferred] = useAtom(signInDeferredAtom);
  useSyncAnnouncements();
  if (!needsSignIn) return <ClaimWorkSheet />;
  if (!user || deferred) return null;
  return <SignInAgainSheet email={user.email} onClose={() => setDeferred(true)} />;
}
