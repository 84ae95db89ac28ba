import type { SerializedError } from '@reduxjs/toolkit';

import { UNAVAILABLE_FAILURE } from '@/api/RequestError';

import type { ActionFailure, Outcome } from './outcome';

export type RemoteError = ActionFailure | SerializedError;

/** RTK Query reports its own errors, such as an abort, with a `name`; a failure has none. */
export function toActionFailure(error: RemoteError): ActionFailure {
  return 'name' in error ? UNAVAILABLE_FAILURE : (error as ActionFailure);
}

/** Converts the result of a query or mutation to what a thunk resolves to. */
export function toOutcome({ error }: { error?: RemoteError }): Outcome {
  return error ? { ok: false, failure: toActionFailure(error) } : { ok: true, value: undefined };
}
