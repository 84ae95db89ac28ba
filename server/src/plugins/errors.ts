import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import {
  type ErrorBody,
  HTTP_STATUS_BY_ERROR_CODE,
  NAME_TAKEN_MESSAGE,
} from '../../../src/domain/errors';
import { isDatabaseUnavailable, unwrapQueryError } from '../db/errors';
import { ApiError, createFieldError } from '../http/ApiError';

const FOREIGN_KEY_VIOLATION = '23503';

function translateConstraintViolation(error: FastifyError): ApiError | undefined {
  const { code, constraint_name } = unwrapQueryError(error);
  switch (constraint_name) {
    case 'users_email_unique':
      return createFieldError('emailTaken', 'email', 'This e-mail address already has an account');
    case 'users_username_unique':
      return createFieldError('usernameTaken', 'username', 'This username is taken');
    case 'workouts_name_unique':
      return createFieldError('nameTaken', 'name', NAME_TAKEN_MESSAGE);
    default:
      // The workout or member was deleted between the request's read and its write.
      return code === FOREIGN_KEY_VIOLATION
        ? new ApiError('notFound', 'This was just removed')
        : undefined;
  }
}

function translateFastifyRefusal({ statusCode = 500 }: FastifyError): ApiError | undefined {
  switch (statusCode) {
    case 413:
      return new ApiError('tooLarge', 'This is too large to send');
    case 415:
      return new ApiError('unsupportedMediaType', 'Send JSON, or a photo as multipart form data');
    default:
      return statusCode < 500
        ? new ApiError('invalidInput', "This request's address or JSON can't be read")
        : undefined;
  }
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const refusal = translateFastifyRefusal(error) ?? translateConstraintViolation(error);
  if (refusal) {
    return refusal;
  }
  return isDatabaseUnavailable(error)
    ? new ApiError('unavailable', "Setfolk isn't available right now. Try again in a moment.", {
        retryAfterSeconds: 5,
      })
    : new ApiError('internal', 'Something went wrong on our side. Try again.');
}

/** Sends any failure in the API's one error shape. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = toApiError(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  if (status >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  if (details.retryAfterSeconds) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  reply.code(status).send({ code, message, fields: details.fields } satisfies ErrorBody);
}
