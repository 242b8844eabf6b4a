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

/**
 * Watches, because `getCurrentPosition` can answer with an old fix whatever its `maximumAge`:
 * on iOS it passes on the system's cached one, and on Android it trusts a clock that may be behind.
 */
function nextFix(enableHighAccuracy: boolean): Promise<PositionResult> {
  const isIos = Platform.OS === 'ios';
  return new Promise(resolve => {
    const finish = (result: PositionResult): void => {
      clearTimeout(timer);
      Geolocation.clearWatch(watch);
      resolve(result);
    };
    const timer = setTimeout(() => finish({outcome: 'timeout'}), FIX_TIMEOUT_MS);
    const watch = Geolocation.watchPosition(
      ({coords, timestamp}) => {
        const isCached = isIos && Date.now() - timestamp > OLDEST_FIX_MS;
        // iOS marks an invalid position with a negative accuracy.
        if (!isCached && coords.accuracy >= 0) finish(freshFix(coords));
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
