import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './types';

declare const HermesInternal: {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, reason: unknown): void;
  }): void;
};

// Creating the instance installs the handler for uncaught errors.
const crashlytics = getCrashlytics();

export const crashReporter: CrashReporter = {
  setUid(uid) {
    void setUserId(crashlytics, uid ?? '');
  },
  recordError(error) {
    recordError(crashlytics, error instanceof Error ? error : new Error(String(error)));
  },
};

// The library tracks rejections only in the `promise` polyfill, which Hermes does not use.
HermesInternal.enablePromiseRejectionTracker?.({
  allRejections: true,
  onUnhandled: (_rejectionId, reason) => crashReporter.recordError(reason),
});
