import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { readPosition, watchPosition } from './position';
import { settings } from './settings';
import type { Locator, Unsubscribe } from './types';

// Neither platform tells "refused" from "never asked" without asking, so a refusal is remembered.
const REFUSED = 'locationRefused';
const PROBE_MS = 500;

Geolocation.setRNConfiguration({
  skipPermissionRequests: false,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // Works on phones without Google's services.
  locationProvider: 'android',
});

/** The user may since have allowed it in the phone's settings. */
async function isStillRefused(): Promise<boolean> {
  if (Platform.OS === 'android') {
    return !(await PermissionsAndroid.check(
      'android.permission.ACCESS_COARSE_LOCATION',
    ));
  }
  // iOS does not ask twice: while the refusal stands, this fails at once.
  return (await readPosition({ timeout: PROBE_MS })).status === 'denied';
}

/** On Android, a user who allows only an approximate position has refused the GPS. */
async function mayUseGps(): Promise<boolean> {
  return (
    Platform.OS !== 'android' ||
    PermissionsAndroid.check('android.permission.ACCESS_FINE_LOCATION')
  );
}

export const locator: Locator = {
  async isDenied() {
    if (!(await settings.read<boolean>(REFUSED))) {
      return false;
    }
    const isRefused = await isStillRefused();
    await settings.write(REFUSED, isRefused);
    return isRefused;
  },
  async locate() {
    let outcome = await readPosition();
    if (outcome.status === 'unavailable' && !(await mayUseGps())) {
      outcome = await readPosition({ enableHighAccuracy: false });
    }
    await settings.write(REFUSED, outcome.status === 'denied');
    return outcome;
  },
  follow(listener) {
    let isWanted = true;
    let stopWatching: Unsubscribe | undefined;
    void locator.locate().then(async first => {
      const enableHighAccuracy = await mayUseGps();
      if (isWanted) {
        listener(first);
        if (first.status !== 'denied') {
          stopWatching = watchPosition(listener, { enableHighAccuracy });
        }
      }
    });
    return () => {
      isWanted = false;
      stopWatching?.();
    };
  },
};
