import Geolocation from '@react-native-community/geolocation';
import type { LocationOutcome } from './types';

const PERMISSION_DENIED = 1;

/** Asks for permission first, if the user has not been asked yet. */
export function readPosition(timeout = 20_000): Promise<LocationOutcome> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'found',
          point: { lat: coords.latitude, lng: coords.longitude },
          accuracyMetres: coords.accuracy,
        }),
      ({ code }) =>
        resolve({
          status: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      { enableHighAccuracy: true, timeout, maximumAge: 10_000 },
    );
  });
}
