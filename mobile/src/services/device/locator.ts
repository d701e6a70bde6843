import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { readPosition } from './position';
import { settings } from './settings';
import type { Locator } from './types';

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
  return (await readPosition(PROBE_MS)).status === 'denied';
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
    const outcome = await readPosition();
    await settings.write(REFUSED, outcome.status === 'denied');
    return outcome;
  },
};
