import * as v from 'valibot';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalidInput: 400,
  unauthenticated: 401,
  wrongCredentials: 401,
  forbidden: 403,
  notFound: 404,
  emailTaken: 409,
  usernameTaken: 409,
  nameTaken: 409,
  versionConflict: 409,
  notPublic: 409,
  limitReached: 409,
  tooLarge: 413,
  unsupportedMediaType: 415,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** Maps a field's dot path, such as `items.2.reps`, to its first error message. */
export type FieldMessages = Record<string, string>;

export type ErrorBody = { code: ErrorCode; message: string; fields?: FieldMessages };

export const OFFLINE_MESSAGE = "You're offline";
export const SIGNED_OUT_MESSAGE = 'Sign in to continue';
export const NAME_TAKEN_MESSAGE = 'You already have a workout with this name';
export const WORKOUT_REMOVED_MESSAGE = 'This workout was removed';

export function collectFieldMessages(issues: readonly v.BaseIssue<unknown>[]): FieldMessages {
  const fields: FieldMessages = {};
  for (const issue of issues) {
    fields[v.getDotPath(issue) ?? 'body'] ??= issue.message;
  }
  return fields;
}
