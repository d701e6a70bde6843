import type { CrashReporter } from './types';

export const silentReporter: CrashReporter = {
  identify() {},
  record() {},
};
