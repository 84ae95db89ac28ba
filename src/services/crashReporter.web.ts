import type { CrashReporter } from './types';

/** Crashlytics has no web version. Errors stay in the browser, so they need no uid. */
export const crashReporter: CrashReporter = {
  setUid() {},
  recordError: (error) => reportError(error),
};
