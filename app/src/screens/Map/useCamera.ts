import type {Location} from '@audit/core';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import type {Region} from '@/device/mapTypes';
import {useLastRegion} from '@/features/locations/useLastRegion';
import {usePosition, type Fix, type PositionProblem} from '@/features/locations/usePosition';
import {DEFAULT_REGION, regionAround, STREET_ZOOM} from '@/features/locations/regions';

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
  /** Returns to that, for a map that is mounted again. */
  restore(): void;
}

const NEIGHBOURHOOD_ZOOM = STREET_ZOOM - 2;

/** The map opens on the last viewed region, or else around every location, and moves to the user if GPS allows. */
export function useCamera(found: readonly Location[], search: string): Camera {
  const last = useLastRegion();
  const window = useWindowDimensions();
  const [region, setRegion] = useState(() => last.read() ?? DEFAULT_REGION);
  const [fix, setFix] = useState<Fix | null>(null);
  const [asked, setAsked] = useState(false);
  const {find, problem, searching} = usePosition();
  /** The user has chosen what to look at, so a late fix must not move the map. */
  const steered = useRef(false);
  const shown = useRef(region);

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
      setFix(here);
      if (!steered.current) show({lat: here.lat, lng: here.lng, zoom: NEIGHBOURHOOD_ZOOM});
    });

  const onOpen = useEffectEvent(findUser);
  useEffect(() => onOpen(), []);

  // Saving a location elsewhere in the app points the last region at it.
  useFocusEffect(
    useCallback(() => {
      const stored = last.read();
      if (stored && !sameView(stored, shown.current)) setRegion(stored);
    }, [last]),
  );

  const any = found.length > 0;
  const frameFound = useEffectEvent(() => {
    if (search) moveTo(regionAround(found, window));
    else if (region === DEFAULT_REGION && !steered.current) show(regionAround(found, window));
  });
  useEffect(() => {
    if (any) frameFound();
  }, [search, any]);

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
      if (!sameView(shown.current, now)) steered.current = true;
      shown.current = now;
      if (steered.current || region !== DEFAULT_REGION) last.write(now);
    },
    restore: () => show({...shown.current}),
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
