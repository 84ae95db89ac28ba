import {
  type ErrorCode,
  type FieldMessages,
  WORKOUT_REMOVED_MESSAGE,
} from '../../../src/domain/errors';

/** A refusal. The app shows `message` and `fields` to the member. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: { fields?: FieldMessages; retryAfterSeconds?: number } = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function createFieldError(code: ErrorCode, field: string, message: string): ApiError {
  return new ApiError(code, message, { fields: { [field]: message } });
}

export function createWorkoutRemovedError(): ApiError {
  return new ApiError('notFound', WORKOUT_REMOVED_MESSAGE);
}

export function createSignedOutError(): ApiError {
  return new ApiError('unauthenticated', 'Sign in to continue');
}

export function createUnknownPathError(): ApiError {
  return new ApiError('notFound', "There's nothing at this address");
}
