import {useCallback, useEffect, useRef, useState} from 'react';
import {useKeepNear} from '@/data/records/useKeepNear';
import {currentPosition} from '@/device/position';
import type {PositionResult} from '@/device/types';

export type Fix = Extract<PositionResult, {outcome: 'fix'}>;
export type PositionProblem = Exclude<PositionResult['outcome'], 'fix'>;

export interface Position {
  searching: boolean;
  /** Why the last search found nothing. */
  problem: PositionProblem | null;
  /** Only the newest search reports back, and only while the screen is open. */
  find(onFix: (fix: Fix) => void): void;
  /** The user has chosen a position by hand, which a late fix must not replace. */
  cancel(): void;
}

const IDLE = {searching: false, problem: null};

export function usePosition(): Position {
  const [state, setState] = useState<Pick<Position, 'searching' | 'problem'>>(IDLE);
  const keepNear = useKeepNear();
  const newest = useRef<object | null>(null);

  const cancel = useCallback(() => {
    newest.current = null;
    setState(IDLE);
  }, []);
  useEffect(() => cancel, [cancel]);

  const find = useCallback(
    (onFix: (fix: Fix) => void) => {
      const search = (newest.current = {});
      setState({searching: true, problem: null});
      void currentPosition().then(result => {
        if (newest.current !== search) return;
        setState({searching: false, problem: result.outcome === 'fix' ? null : result.outcome});
        if (result.outcome !== 'fix') return;
        keepNear(result);
        onFix(result);
      });
    },
    [keepNear],
  );

  return {...state, find, cancel};
}
