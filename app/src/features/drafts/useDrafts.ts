import type {NewLocation, QuestionSet} from '@audit/core';
import {useMemo} from 'react';
import type {DraftSummary, Signature} from '@/sync';
import {useAccount, useDerived} from '@/data/services';

interface DraftActions {
  /** Returns the draft's id. Throws a `WorkError` if it could not be stored. */
  start(
    location: NewLocation,
    set: QuestionSet,
    categoryKeys: readonly string[],
    previousAuditId?: string | null,
  ): string;
  remove(id: string): Promise<void>;
  /** Resolves once the audit is queued on the device, under the draft's id. Rejects with a `WorkError`. */
  submit(id: string, signature: Signature): Promise<void>;
}

/** The most recently edited first. */
export function useDrafts(): DraftSummary[] {
  return useDerived(useAccount().drafts.list);
}

export function useDraftActions(): DraftActions {
  const {drafts} = useAccount();
  return useMemo(
    () => ({
      start: (...details) => drafts.start(...details),
      remove: id => drafts.remove(id),
      submit: (id, signature) => drafts.submit(id, signature),
    }),
    [drafts],
  );
}
