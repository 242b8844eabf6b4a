import {useAccount, useDerived} from '@/data/services';
import type {DraftSummary} from '@/sync';
import type {Drafts} from '@/sync/drafts/Drafts';

/** The most recently edited first. */
export function useDrafts(): DraftSummary[] {
  return useDerived(useAccount().drafts.list);
}

/** Each rejects with a `WorkError` if it could not be stored. */
export function useDraftActions(): Pick<Drafts, 'start' | 'move' | 'remove' | 'save' | 'submit'> {
  return useAccount().drafts;
}

export function useDraftAt(locationId: string): DraftSummary | undefined {
  return useDrafts().find(({location}) => location.id === locationId);
}
