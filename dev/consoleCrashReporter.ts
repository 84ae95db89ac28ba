import type { CrashReporter } from '@/services/types';

let currentUid: string | null = null;

export const consoleCrashReporter: CrashReporter = {
  setUid(uid) {
    currentUid = uid;
  },
  recordError(error) {
    console.error(`Non-fatal error (uid ${currentUid})`, error);
  },
};
