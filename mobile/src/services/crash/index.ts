import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import { silentReporter } from './silentReporter';
import type { CrashReporter } from './types';
import { withoutText } from './withoutText';

function startCrashlytics(): CrashReporter {
  const crashlytics = getCrashlytics();

  // The line above installs a handler that would upload uncaught errors verbatim.
  const upload = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    // Debug builds upload nothing, and their error screen needs the message.
    upload(__DEV__ ? error : withoutText(error), isFatal),
  );

  return {
    identify(userId) {
      void setUserId(crashlytics, userId ?? '');
    },
    record: error => recordError(crashlytics, withoutText(error)),
  };
}

/** Firebase has an app only in a build made with its configuration file. */
export const crashReporter: CrashReporter =
  getApps().length > 0 ? startCrashlytics() : silentReporter;
