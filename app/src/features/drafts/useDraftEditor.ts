import {useQuery} from '@tanstack/react-query';
import {useCallback, useSyncExternalStore} from 'react';
import {useAccount} from '@/data/services';
import {afterPaint} from '@/hooks/afterPaint';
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

/** Renders again when the selected value changes, so `select` must return a primitive or a kept object. */
export function useDraftValue<Value>(
  editor: DraftEditor,
  select: (editor: DraftEditor) => Value,
): Value {
  return useSyncExternalStore(editor.subscribe, () => select(editor));
}

/** As `useDraftValue`, for counts and scores. They follow a frame later, so that the answer is drawn first. */
export function useDraftTally<Value>(editor: DraftEditor, select: () => Value): Value {
  const subscribe = useCallback(
    (follow: () => void) => editor.subscribe(() => afterPaint(follow)),
    [editor],
  );
  return useSyncExternalStore(subscribe, select);
}

export function useHabits(): [Choices, (change: Partial<Choices>) => void] {
  const {habits} = useAccount().drafts;
  return [useSyncExternalStore(habits.subscribe, habits.get), change => habits.choose(change)];
}
