import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import { silentReporter } from './silentReporter';
import type { CrashReporter } from './types';
import { withoutText } from './withoutText';

interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
    onHandled(): void;
  }): void;
}

function startCrashlytics(): CrashReporter {
  const crashlytics = getCrashlytics();

  // The line above installs a handler that would upload uncaught errors verbatim.
  const upload = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    // Debug builds upload nothing, and their error screen needs the message.
    upload(__DEV__ ? error : withoutText(error), isFatal),
  );

  const record = (error: unknown): void =>
    recordError(crashlytics, withoutText(error));

  // Crashlytics watches only a polyfill's promises. In a debug build React Native watches these.
  if (!__DEV__) {
    (HermesInternal as Hermes).enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, reason) => record(reason),
      onHandled() {},
    });
  }

  return {
    identify(userId) {
      void setUserId(crashlytics, userId ?? '');
    },
    record,
  };
}

/** Firebase has an app only in a build made with its configuration file. */
export const crashReporter: CrashReporter =
  getApps().length > 0 ? startCrashlytics() : silentReporter;
