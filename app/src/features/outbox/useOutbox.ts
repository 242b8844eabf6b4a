import {useMemo} from 'react';
import {getQuestionSet} from '@/api/calls';
import type {OutboxState} from '@/sync';
import {useAccount, useDerived} from '@/data/services';

export function useOutbox(): OutboxState {
  return useDerived(useAccount().outboxState);
}

/** Those that write throw a `WorkError` when they cannot. */
interface OutboxActions {
  sendNow(): void;
  /** Sends a refused item again, unchanged. */
  tryAgain(id: string): void;
  /** Replaces a refused audit with a draft, and gives the draft's id. */
  editableCopy(auditId: string): Promise<string>;
  /** The same, on the questions that the server has now. Needs the server. */
  copyOnCurrentQuestions(auditId: string): Promise<string>;
  /** Deletes a refused item from the device. */
  discard(id: string): Promise<void>;
  /** For an audit whose location was deleted. */
  sendToNewLocation(auditId: string): void;
  sendWithout(photoId: string): Promise<void>;
  discardUnreadable(key: string): void;
}

export function useOutboxActions(): OutboxActions {
  const account = useAccount();
  return useMemo(
    () => ({
      sendNow: () => void account.startAfresh(),
      tryAgain: id => account.tryAgain(id),
      editableCopy: id => account.editableCopy(id),
      copyOnCurrentQuestions: async id =>
        account.editableCopy(id, await account.api.request(getQuestionSet('active'))),
      discard: id => account.discard(id),
      sendToNewLocation: id => account.sendToNewLocation(id),
      sendWithout: photoId => account.sendWithout(photoId),
      discardUnreadable: key => account.store.discardUnreadable(key),
    }),
    [account],
  );
}
