import { emitterMethods } from './nativeModule';

export const firebase = {
  /** Whether the build had Firebase's configuration file. Set it before loading the library. */
  isConfigured: false,
  /** Everything that would reach Google. */
  uploads: [],
};

const defaultApp = { appConfig: { name: '[DEFAULT]' }, options: {} };

function upload(kind) {
  return async (...content) => {
    expect(firebase.isConfigured).toBe(true);
    firebase.uploads.push({ kind, content });
  };
}

// The library copies these modules member by member, so they cannot be strict proxies.
export const NativeRNFBTurboApp = {
  ...emitterMethods,
  getConstants: () => ({
    NATIVE_FIREBASE_APPS: firebase.isConfigured ? [defaultApp] : [],
    FIREBASE_RAW_JSON: '{}',
  }),
};

export const NativeRNFBTurboCrashlytics = {
  getConstants: () => ({
    isCrashlyticsCollectionEnabled: true,
    isErrorGenerationOnJSCrashEnabled: true,
    isCrashlyticsJavascriptExceptionHandlerChainingEnabled:
      require('../../../firebase.json')['react-native']
        .crashlytics_javascript_exception_handler_chaining_enabled,
  }),
  setUserId: upload('user'),
  setAttribute: upload('attribute'),
  logPromise: upload('log'),
  recordErrorPromise: upload('handled'),
  crashWithStackPromise: upload('fatal'),
};
