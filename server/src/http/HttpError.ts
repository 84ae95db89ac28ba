import {
  SIGNED_OUT_MESSAGE,
  WORKOUT_REMOVED_MESSAGE,
  type ErrorCode,
  type FieldMessages,
} from '../../../src/domain/errors';

/** A refusal. The app shows `message` and `fields` to the member. */
export class HttpError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: { fields?: FieldMessages; retryAfterSeconds?: number } = {},
  ) {
    super(message);
    this.name = 'HttpError';
  }
}

export function createFieldError(code: ErrorCode, field: string, message: string): HttpError {
  return new HttpError(code, message, { fields: { [field]: message } });
}

export function createWorkoutRemovedError(): HttpError {
  return new HttpError('notFound', WORKOUT_REMOVED_MESSAGE);
}

export function createSignedOutError(): HttpError {
  return new HttpError('unauthenticated', SIGNED_OUT_MESSAGE);
}

export function createUnknownPathError(): HttpError {
  return new HttpError('notFound', "There's nothing at this address");
}
