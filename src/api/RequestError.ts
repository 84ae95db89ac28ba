import { type ErrorCode, type FieldMessages, OFFLINE_MESSAGE } from '@/domain/errors';

/** A failed request in serialisable form. `offline` and `timeout` mean that no reply arrived. */
export type RequestFailure = {
  code: ErrorCode | 'offline' | 'timeout';
  /** Suitable for display to the member. */
  message: string;
  fields?: FieldMessages;
};

export const OFFLINE_FAILURE: RequestFailure = { code: 'offline', message: OFFLINE_MESSAGE };

export const TIMEOUT_FAILURE: RequestFailure = {
  code: 'timeout',
  message: 'This is taking too long. Check your connection and try again.',
};

export const UNAVAILABLE_FAILURE: RequestFailure = {
  code: 'unavailable',
  message: "Setfolk isn't answering right now. Try again in a moment.",
};

export class RequestError extends Error {
  readonly failure: RequestFailure;

  constructor(failure: RequestFailure) {
    super(failure.message);
    this.name = 'RequestError';
    this.failure = failure;
  }
}

export function hasFailureCode(error: unknown, ...codes: RequestFailure['code'][]): boolean {
  return error instanceof RequestError && codes.includes(error.failure.code);
}
