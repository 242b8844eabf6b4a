import type {Point} from '@audit/core';
import {useCallback} from 'react';
import {useReads} from '../services';

/** Says where the auditor is, so that the records of the nearest locations are kept on the device. */
export function useKeepNear(): (point: Point) => void {
  const {keeper} = useReads();
  return useCallback(point => void keeper.keepNear(point), [keeper]);
}
