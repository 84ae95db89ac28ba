import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './types';

// Creating the instance installs the handlers for uncaught errors and unhandled rejections.
const crashlytics = getCrashlytics();

export const crashReporter: CrashReporter = {
  setUid(uid) {
    void setUserId(crashlytics, uid ?? '');
  },
  recordError(error) {
    recordError(crashlytics, error instanceof Error ? error : new Error(String(error)));
  },
};
