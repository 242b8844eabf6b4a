import {createContext, useEffect, useMemo} from 'react';
import {useLocationRecord} from '@/data/records/useLocationRecord';
import {earlierAnswers, spotsOf, type EarlierAnswers} from '@/features/drafts/earlier';
import {useDraftHead} from '@/features/drafts/useDraftEditor';
import type {DraftEditor} from '@/sync';

export const NONE_EARLIER: EarlierAnswers = new Map();

export const EarlierContext = createContext(NONE_EARLIER);

/** What stands at a re-audit's location, card by card. Spots that arrive after Start are taken in. */
export function useEarlier(editor: DraftEditor): EarlierAnswers {
  const {location, asked} = useDraftHead(editor);
  const standing = useLocationRecord(location.id).data?.standing;
  useEffect(() => {
    if (standing && editor.draft.awaitsSpots) editor.adoptSpots(spotsOf(standing));
  }, [editor, standing]);
  return useMemo(
    () => (standing ? earlierAnswers(standing, asked) : NONE_EARLIER),
    [standing, asked],
  );
}
