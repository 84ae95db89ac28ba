import type { ErrorCode, FieldMessages } from '@/domain/errors';

/** A failed request in serialisable form. `offline` and `timeout` mean that no reply arrived. */
export type RequestFailure = {
  code: ErrorCode | 'offline' | 'timeout';
  /** Suitable for display to the member. */
  message: string;
  fields?: FieldMessages;
};

export class RequestError extends Error {
  readonly failure: RequestFailure;

  constructor(failure: RequestFailure) {
    super(failure.message);
    this.name = 'RequestError';
    this.failure = failure;
  }
}
