import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {PERMISSIONS, request, requestMultiple, RESULTS} from 'react-native-permissions';
import {
  FIX_TIMEOUT_MS,
  freshFix,
  OLDEST_FIX_MS,
  PERMISSION_DENIED,
  POSITION_UNAVAILABLE,
} from './fix';
import {oneAtATime} from './oneAtATime';
import type {CurrentPosition, PositionResult} from './types';

/** Outdoors a phone has a fix by now. After it, a coarser one is better than none. */
const PATIENCE_MS = 8000;

/** With Precise Location off, iOS gives a fix of kilometres, and renews it only a few times an hour. */
const REDUCED = {metres: 1000, ageMs: 30 * 60_000};

type Access = 'precise' | 'approximate' | 'none';

async function askForAccess(): Promise<Access> {
  if (Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
    return status === RESULTS.GRANTED ? 'precise' : 'none';
  }
  // Android wants both asked at once, and lets the user grant only the coarse one.
  const {ACCESS_FINE_LOCATION: fine, ACCESS_COARSE_LOCATION: coarse} = PERMISSIONS.ANDROID;
  const statuses = await requestMultiple([fine, coarse]);
  if (statuses[fine] === RESULTS.GRANTED) return 'precise';
  return statuses[coarse] === RESULTS.GRANTED ? 'approximate' : 'none';
}

/** Android watches one provider at a time, but a single request has a listener of its own. */
function askTheNetwork(onFix: (fix: PositionResult) => void): void {
  Geolocation.getCurrentPosition(
    ({coords}) => onFix(freshFix(coords)),
    () => undefined,
    {
      enableHighAccuracy: false,
      timeout: FIX_TIMEOUT_MS - PATIENCE_MS,
      // Under a clock that is behind, an old fix has a negative age.
      maximumAge: Number.MIN_SAFE_INTEGER,
    },
  );
}

/**
 * Watches, because `getCurrentPosition` can answer with an old fix whatever its `maximumAge`:
 * on iOS it passes on the system's cached one, and on Android it trusts a clock that may be behind.
 */
function nextFix(enableHighAccuracy: boolean): Promise<PositionResult> {
  const isIos = Platform.OS === 'ios';
  return new Promise(resolve => {
    let reduced: PositionResult | undefined;
    let impatient = false;
    let finished = false;
    const finish = (result: PositionResult): void => {
      // The network may answer late, when the watch's id already belongs to the next call.
      if (finished) return;
      finished = true;
      timers.forEach(clearTimeout);
      Geolocation.clearWatch(watch);
      resolve(result);
    };
    const settleForLess = (): void => {
      impatient = true;
      if (reduced) finish(reduced);
      else if (!isIos && enableHighAccuracy) askTheNetwork(finish);
    };
    const timers = [
      setTimeout(settleForLess, PATIENCE_MS),
      setTimeout(() => finish({outcome: 'timeout'}), FIX_TIMEOUT_MS),
    ];
    const watch = Geolocation.watchPosition(
      ({coords, timestamp}) => {
        // iOS marks an invalid position with a negative accuracy.
        if (coords.accuracy < 0) return;
        const age = isIos ? Date.now() - timestamp : 0;
        if (age <= OLDEST_FIX_MS) return finish(freshFix(coords));
        if (coords.accuracy < REDUCED.metres || age > REDUCED.ageMs) return;
        reduced = freshFix(coords, age);
        if (impatient) finish(reduced);
      },
      ({code}) => {
        if (code === PERMISSION_DENIED) finish({outcome: 'denied'});
        // On iOS this code only means "no fix yet".
        else if (code === POSITION_UNAVAILABLE && !isIos) finish({outcome: 'switched_off'});
      },
      {enableHighAccuracy, distanceFilter: 0},
    );
  });
}

// One at a time, because the library numbers its watches by count and so reuses a live one's id.
export const currentPosition: CurrentPosition = () =>
  oneAtATime('device:position', async () => {
    const access = await askForAccess();
    if (access === 'none') return {outcome: 'denied'};
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
    return nextFix(access === 'precise');
  });
