import type {Category, CategoryResult} from '@audit/core';
import {useQuery} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import type {DraftEditor, DraftHead} from '@/sync';
import {useAccount} from '@/data/services';

interface OpenDraft {
  /** Undefined, without loading or an error, when there is no such draft. */
  editor: DraftEditor | undefined;
  loading: boolean;
  error: Error | null;
  refetch(): void;
}

/** A screen keeps its editor after Submit or Delete; `useDraftHead` then reports `gone`. */
export function useDraftEditor(id: string): OpenDraft {
  const {drafts, userId} = useAccount();
  const {data, isPending, error, refetch} = useQuery({
    queryKey: ['draft', userId, id],
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
    initialData: () => drafts.peek(id),
    queryFn: async () => (await drafts.open(id)) ?? null,
  });
  return {editor: data ?? undefined, loading: isPending, error, refetch: () => void refetch()};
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
