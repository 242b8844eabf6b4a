import type {Point} from '@audit/core';
import {atom, useSetAtom} from 'jotai';
import {STREET_ZOOM} from './regions';
import {useLastRegion} from './useLastRegion';

/** A location that was just added or moved. The map shows it at its next visit, whatever it had on screen. */
export const newPinAtom = atom<Point | null>(null);

export function useShowOnMap(): (point: Point) => void {
  const setNewPin = useSetAtom(newPinAtom);
  const lastRegion = useLastRegion();
  return ({lat, lng}) => {
    setNewPin({lat, lng});
    lastRegion.write({lat, lng, zoom: STREET_ZOOM});
  };
}
