import type { RequestFailure } from '@/api/RequestError';

/** A RequestFailure, or a full disk. `message` and `fields` are suitable for display. */
export type ActionFailure = Omit<RequestFailure, 'code'> & {
  code: RequestFailure['code'] | 'storageFull';
};

/** What every thunk resolves to. Thunks never reject. */
export type Outcome<Value = void> =
  { ok: true; value: Value } | { ok: false; failure: ActionFailure };

export const STORAGE_FULL_MESSAGE =
  "Your device is out of storage, so this wasn't saved. Free up some space and try again.";
