import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import {
  type ErrorBody,
  HTTP_STATUS_BY_ERROR_CODE,
  NAME_TAKEN_MESSAGE,
} from '../../../src/domain/errors';
import { isDatabaseUnavailable, unwrapQueryError } from '../db/errors';
import { HttpError, createFieldError } from '../http/HttpError';

const FOREIGN_KEY_VIOLATION = '23503';

function translateConstraintViolation(error: FastifyError): HttpError | undefined {
  const { code, constraint_name } = unwrapQueryError(error);
  switch (constraint_name) {
    case 'users_email_unique':
      return createFieldError('emailTaken', 'email', 'This e-mail address already has an account');
    case 'users_username_unique':
      return createFieldError('usernameTaken', 'username', 'This username is taken');
    case 'workouts_name_unique':
      return createFieldError('nameTaken', 'name', NAME_TAKEN_MESSAGE);
    // Another member's create took the id between this request's read and its write.
    case 'workouts_pkey':
    case 'sessions_pkey':
      return new HttpError('forbidden', 'This belongs to another member');
    default:
      // The workout or member was deleted between the request's read and its write.
      return code === FOREIGN_KEY_VIOLATION
        ? new HttpError('notFound', 'This was just removed')
        : undefined;
  }
}

function translateFastifyRefusal({ statusCode = 500 }: FastifyError): HttpError | undefined {
  switch (statusCode) {
    case 413:
      return new HttpError('tooLarge', 'This is too large to send');
    case 415:
      return new HttpError('unsupportedMediaType', 'Send JSON, or a photo as multipart form data');
    default:
      return statusCode < 500
        ? new HttpError('invalidInput', "This request's address or JSON can't be read")
        : undefined;
  }
}

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  const refusal = translateFastifyRefusal(error) ?? translateConstraintViolation(error);
  if (refusal) {
    return refusal;
  }
  return isDatabaseUnavailable(error)
    ? new HttpError('unavailable', "Setfolk isn't available right now. Try again in a moment.", {
        retryAfterSeconds: 5,
      })
    : new HttpError('internal', 'Something went wrong on our side. Try again.');
}

/** Sends any failure in the API's one error shape. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = toHttpError(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  if (status >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  if (details.retryAfterSeconds) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  reply.code(status).send({ code, message, fields: details.fields } satisfies ErrorBody);
}
