import Geolocation from '@react-native-community/geolocation';
import type {
  GeolocationError,
  GeolocationOptions,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import type { LocationOutcome, Unsubscribe } from './types';

const PERMISSION_DENIED = 1;
/** Below this speed, the heading that a phone reports is noise. */
const WALKING_METRES_PER_SECOND = 0.6;

const usualOptions = { enableHighAccuracy: true, maximumAge: 10_000 };

function found({ coords }: GeolocationResponse): LocationOutcome {
  const heading = coords.heading ?? -1;
  const isMoving = (coords.speed ?? 0) >= WALKING_METRES_PER_SECOND;
  return {
    status: 'found',
    point: { lat: coords.latitude, lng: coords.longitude },
    accuracyMetres: coords.accuracy,
    course: isMoving && heading >= 0 ? heading : undefined,
  };
}

function failed({ code }: GeolocationError): LocationOutcome {
  return { status: code === PERMISSION_DENIED ? 'denied' : 'unavailable' };
}

/** Asks for permission first, if the user has not been asked yet. */
export function readPosition(
  options?: GeolocationOptions,
): Promise<LocationOutcome> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      position => resolve(found(position)),
      error => resolve(failed(error)),
      { ...usualOptions, timeout: 20_000, ...options },
    );
  });
}

export function watchPosition(
  listener: (outcome: LocationOutcome) => void,
  options?: GeolocationOptions,
): Unsubscribe {
  const watch = Geolocation.watchPosition(
    position => listener(found(position)),
    error => listener(failed(error)),
    // By default a phone reports only every 100 metres.
    { ...usualOptions, distanceFilter: 0, ...options },
  );
  return () => Geolocation.clearWatch(watch);
}
