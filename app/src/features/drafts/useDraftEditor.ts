import type {Category, CategoryResult} from '@audit/core';
import {useQuery} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {useAccount} from '@/data/services';
import type {DraftEditor, DraftHead} from '@/sync';
import type {Choices} from '@/sync/drafts/Habits';

interface OpenDraft {
  /** Undefined, without loading or an error, when there is no such draft. */
  editor: DraftEditor | undefined;
  loading: boolean;
  error: Error | null;
  refetch(): void;
}

/** A draft that moves to another question set gets another editor. */
export function useDraftEditor(id: string): OpenDraft {
  const {drafts, store, userId} = useAccount();
  const setId = useSyncExternalStore(store.audits.changed.subscribe, () => {
    const audit = store.audits.peek(id);
    return audit?.stage === 'draft' ? (audit.questionSetId ?? '') : undefined;
  });
  const editor = drafts.peek(id);
  const {isFetching, error, refetch} = useQuery({
    queryKey: ['draft', userId, id, setId],
    enabled: !editor && setId !== undefined,
    staleTime: Infinity,
    gcTime: 0,
    queryFn: () => drafts.open(id).then(() => null),
  });
  return {editor, loading: isFetching, error, refetch: () => void refetch()};
}

export function useDraftHead(editor: DraftEditor): DraftHead {
  return useSyncExternalStore(editor.subscribe, editor.head);
}

export function useDraftProgress(editor: DraftEditor): {answered: number; total: number} {
  return useSyncExternalStore(editor.subscribe, editor.progress);
}

export function useCategoryResult(editor: DraftEditor, category: Category): CategoryResult {
  return useSyncExternalStore(editor.subscribe, () => editor.categoryResult(category));
}

/** Renders again when the selected value changes, so `select` must return a primitive or a kept object. */
export function useDraftValue<Value>(
  editor: DraftEditor,
  select: (editor: DraftEditor) => Value,
): Value {
  return useSyncExternalStore(editor.subscribe, () => select(editor));
}

export function useHabits(): [Choices, (change: Partial<Choices>) => void] {
  const {habits} = useAccount().drafts;
  return [useSyncExternalStore(habits.subscribe, habits.get), change => habits.choose(change)];
}
