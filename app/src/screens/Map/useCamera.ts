import type {Location, Point} from '@audit/core';
import {useIsFocused} from '@react-navigation/native';
import {useAtom} from 'jotai';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useKeepNear} from '@/data/records/useKeepNear';
import type {Region} from '@/device/mapTypes';
import {useLastRegion} from '@/features/locations/useLastRegion';
import {newPinAtom} from '@/features/locations/newPin';
import type {Fix, PositionProblem} from '@/features/locations/usePosition';
import {DEFAULT_REGION, regionAround, STREET_ZOOM} from '@/features/locations/regions';
import {isOpen, type Filter} from './filter';
import {useOwnPosition} from './useOwnPosition';

interface Camera {
  region: Region;
  fix: Fix | null;
  /** Only after the user has asked for their position, so that a refusal isn't nagged about. */
  problem: PositionProblem | null;
  locating: boolean;
  locate(): void;
  moveTo(region: Region): void;
  /** Records what is on screen. */
  saw(region: Region): void;
  /** Returns to that, for a map that is mounted again, and takes the position afresh for the list. */
  restore(): void;
}

const NEIGHBOURHOOD_ZOOM = STREET_ZOOM - 2;

/** The map opens on the last viewed region, or else around every location, and moves to the user if GPS allows. */
export function useCamera(
  found: readonly Location[],
  filter: Filter,
  clearFilter: () => void,
): Camera {
  const last = useLastRegion();
  const keepNear = useKeepNear();
  const window = useWindowDimensions();
  const [region, setRegion] = useState(() => last.read() ?? DEFAULT_REGION);
  const [asked, setAsked] = useState(false);
  const {fix, find, refresh, problem, searching} = useOwnPosition();
  /** The user has chosen what to look at, so a late fix must not move the map. */
  const steered = useRef(false);
  /** Nothing better is known to look at, so the map follows the locations as they arrive. */
  const overview = useRef(region === DEFAULT_REGION);
  const shown = useRef(region);
  const reported = useRef(region);

  const show = (next: Region): void => {
    shown.current = next;
    setRegion(next);
  };
  const moveTo = (next: Region): void => {
    steered.current = true;
    show(next);
  };
  const findUser = (): void =>
    find(here => {
      overview.current = false;
      if (!steered.current) show({lat: here.lat, lng: here.lng, zoom: NEIGHBOURHOOD_ZOOM});
    });

  const onOpen = useEffectEvent(findUser);
  useEffect(() => onOpen(), []);

  const [newPin, setNewPin] = useAtom(newPinAtom);
  const focused = useIsFocused();
  const showNewPin = useEffectEvent(({lat, lng}: Point) => {
    clearFilter();
    moveTo({lat, lng, zoom: STREET_ZOOM});
    setNewPin(null);
  });
  useEffect(() => {
    if (newPin && focused) showNewPin(newPin);
  }, [newPin, focused]);

  const any = found.length > 0;
  const frameResults = useEffectEvent(() => moveTo(regionAround(found, window)));
  useEffect(() => {
    if (any && !isOpen(filter)) frameResults();
  }, [filter, any]);
  const frameAll = useEffectEvent(() => {
    if (overview.current && !steered.current) show(regionAround(found, window));
  });
  useEffect(() => {
    if (found.length > 0) frameAll();
  }, [found.length]);

  return {
    region,
    fix,
    problem: asked ? problem : null,
    locating: asked && searching,
    locate() {
      setAsked(true);
      steered.current = false;
      if (!searching) findUser();
    },
    moveTo,
    saw(now) {
      const moved = !sameView(reported.current, now);
      reported.current = now;
      if (!sameView(shown.current, now)) {
        // A resize reports the old view while the map has yet to go where it was sent.
        if (!moved) return;
        steered.current = true;
      }
      shown.current = now;
      if (!steered.current && region === DEFAULT_REGION) return;
      last.write(now);
      if (!fix) keepNear(now);
    },
    restore() {
      show({...shown.current});
      refresh();
    },
  };
}

/** Within a few dp, which is what a resize or rounding can shift it by. */
function sameView(a: Region, b: Region): boolean {
  const slack = 8 / 2 ** a.zoom;
  return (
    Math.abs(a.zoom - b.zoom) < 0.5 &&
    Math.abs(a.lat - b.lat) < slack &&
    Math.abs(a.lng - b.lng) < slack
  );
}
