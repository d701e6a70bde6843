import { emitterMethods, platform, strict } from './nativeModule';

const DENIED = 1;
const TIMED_OUT = 3;

export const location = {
  permission: 'unasked',
  /** What the user answers when prompted. */
  answer: 'granted',
  prompts: 0,
  coords: { latitude: 31.95, longitude: 35.91, accuracy: 12 },
};

export const RNCGeolocation = strict('RNCGeolocation', {
  ...emitterMethods,
  setConfiguration({ authorizationLevel, enableBackgroundLocationUpdates }) {
    // The app declares neither of the alternatives.
    expect(authorizationLevel).toBe('whenInUse');
    expect(enableBackgroundLocationUpdates).toBe(false);
  },
  getCurrentPosition({ timeout }, success, failure) {
    expect(timeout).toBeGreaterThan(0);
    const asksAgain =
      platform() === 'android' && location.permission === 'denied';
    if (location.permission === 'unasked' || asksAgain) {
      location.prompts += 1;
      location.permission = location.answer;
    }
    if (location.permission === 'denied') {
      failure({ code: DENIED });
    } else if (location.coords) {
      success({ coords: location.coords });
    } else {
      failure({ code: TIMED_OUT });
    }
  },
});

export const PermissionsAndroid = strict('PermissionsAndroid', {
  checkPermission: async () => location.permission === 'granted',
});
