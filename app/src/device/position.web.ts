import {FIX_TIMEOUT_MS, freshFix, PERMISSION_DENIED, POSITION_UNAVAILABLE} from './fix';
import type {CurrentPosition} from './types';

export const currentPosition: CurrentPosition = () =>
  new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      ({coords}) => resolve(freshFix(coords)),
      ({code}) => {
        if (code === PERMISSION_DENIED) resolve({outcome: 'denied'});
        else resolve({outcome: code === POSITION_UNAVAILABLE ? 'switched_off' : 'timeout'});
      },
      {enableHighAccuracy: true, maximumAge: 0, timeout: FIX_TIMEOUT_MS},
    );
  });
