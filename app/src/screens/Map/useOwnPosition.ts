import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {usePosition, type Fix, type Position} from '@/features/locations/usePosition';

/** Long enough to have left the street. */
const STALE_MS = 60_000;

interface OwnPosition extends Pick<Position, 'searching' | 'problem'> {
  fix: Fix | null;
  find(onFix?: (fix: Fix) => void): void;
  /** Looks again, unless there never was a fix: a refusal is not asked about twice. */
  refresh(): void;
}

/** Where the user is. It is taken again at each visit, and an old fix gives no distances meanwhile. */
export function useOwnPosition(): OwnPosition {
  const {find: search, problem, searching} = usePosition();
  const [fix, setFix] = useState<Fix | null>(null);
  const hadFix = useRef(false);

  const find = useCallback<OwnPosition['find']>(
    onFix => {
      setFix(last => (last && Date.now() - last.takenAt < STALE_MS ? last : null));
      search(here => {
        hadFix.current = true;
        setFix(here);
        onFix?.(here);
      });
    },
    [search],
  );
  const refresh = useCallback(() => {
    if (hadFix.current) find();
  }, [find]);

  useFocusEffect(
    useCallback(() => {
      refresh();
      const returns = AppState.addEventListener('change', state => state === 'active' && refresh());
      return () => returns.remove();
    }, [refresh]),
  );
  return {fix: problem ? null : fix, problem, searching, find, refresh};
}
