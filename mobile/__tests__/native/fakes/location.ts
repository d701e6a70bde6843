import { emit, emitterMethods, platform, strict } from './nativeModule';

const DENIED = 1;
const NO_PROVIDER = 2;
const TIMED_OUT = 3;
const METRES_PER_DEGREE = 111_000;

export const location = {
  /** 'unasked', 'granted', 'approximate' or 'denied'. */
  permission: 'unasked',
  /** What the user answers when prompted. */
  answer: 'granted',
  prompts: 0,
  coords: { latitude: 31.95, longitude: 35.91, accuracy: 12 },
  /** The options of the watch that is running. */
  watch: null,
  moveTo(coords) {
    const { latitude, longitude } = location.coords;
    const metres =
      METRES_PER_DEGREE *
      Math.hypot(coords.latitude - latitude, coords.longitude - longitude);
    location.coords = coords;
    if (location.watch && metres >= (location.watch.distanceFilter ?? 100)) {
      emit('geolocationDidChange', { coords });
    }
  },
};

/** The error's code, if the phone refuses. */
function refusalOf({ enableHighAccuracy }) {
  const isAndroid = platform() === 'android';
  const asksAgain = isAndroid && location.permission === 'denied';
  if (location.permission === 'unasked' || asksAgain) {
    location.prompts += 1;
    location.permission = location.answer;
  }
  if (location.permission === 'denied') {
    return DENIED;
  }
  // AndroidLocationManager.java chooses the GPS, finds it not permitted, and gives up.
  const lacksGps = isAndroid && location.permission === 'approximate';
  return lacksGps && enableHighAccuracy ? NO_PROVIDER : null;
}

export const RNCGeolocation = strict('RNCGeolocation', {
  ...emitterMethods,
  setConfiguration({ authorizationLevel, enableBackgroundLocationUpdates }) {
    // The app never asks for a position in the background.
    expect(authorizationLevel).toBe('whenInUse');
    expect(enableBackgroundLocationUpdates).toBe(false);
  },
  getCurrentPosition(options, success, failure) {
    expect(options.timeout).toBeGreaterThan(0);
    const code = refusalOf(options) ?? (location.coords ? null : TIMED_OUT);
    return code ? failure({ code }) : success({ coords: location.coords });
  },
  startObserving(options) {
    const code = refusalOf(options);
    if (code) {
      setImmediate(() => emit('geolocationError', { code }));
    } else {
      location.watch = options;
    }
  },
  stopObserving() {
    location.watch = null;
  },
});

export const PermissionsAndroid = strict('PermissionsAndroid', {
  checkPermission: async name =>
    location.permission === 'granted' ||
    (location.permission === 'approximate' && name.includes('COARSE')),
});
