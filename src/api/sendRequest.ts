import * as v from 'valibot';

import { type ErrorCode, HTTP_STATUS_BY_ERROR_CODE } from '@/domain/errors';

import {
  OFFLINE_FAILURE,
  RequestError,
  TIMEOUT_FAILURE,
  UNAVAILABLE_FAILURE,
} from './RequestError';

const DEFAULT_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

const ErrorBodySchema = v.object({
  code: v.picklist(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: v.string(),
  fields: v.optional(v.record(v.string(), v.string())),
});

export type RequestMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type HttpRequest = { method: RequestMethod; url: string; token: string | null; body?: object };
type HttpReply = { status: number; text: string };

async function fetchReply(
  { method, url, token, body }: HttpRequest,
  signal: AbortSignal,
): Promise<HttpReply> {
  const isUpload = body instanceof FormData;
  const response = await fetch(url, {
    method,
    headers: {
      Accept: 'application/json',
      ...(token !== null && { Authorization: `Bearer ${token}` }),
      ...(body && !isUpload && { 'Content-Type': 'application/json' }),
    },
    body: isUpload ? body : JSON.stringify(body),
    signal,
  });
  return { status: response.status, text: await response.text() };
}

function fetchReplyWithTimeout(request: HttpRequest): Promise<HttpReply> {
  const timeoutMs = request.body instanceof FormData ? UPLOAD_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    // The timer rejects by itself: on Android, Expo's `text()` never settles for a cut-off body.
    const timer = setTimeout(() => {
      reject(new RequestError(TIMEOUT_FAILURE));
      controller.abort();
    }, timeoutMs);
    void fetchReply(request, controller.signal)
      .then(resolve, () => reject(new RequestError(OFFLINE_FAILURE)))
      .finally(() => clearTimeout(timer));
  });
}

function parseJson<Output>(schema: v.GenericSchema<unknown, Output>, text: string) {
  return v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
}

/** A reply from a captive portal or a proxy becomes a transient failure, never a refusal. */
function createReplyError({ status, text }: HttpReply): RequestError {
  const body = parseJson(ErrorBodySchema, text);
  if (body.success && HTTP_STATUS_BY_ERROR_CODE[body.output.code] === status) {
    return new RequestError(body.output);
  }
  const isCaptivePortal = status < 400 || status === 511;
  return new RequestError(isCaptivePortal ? OFFLINE_FAILURE : UNAVAILABLE_FAILURE);
}

/** Succeeds only on a 2xx reply whose body matches `schema`. */
export async function requestJson<Output>(
  request: HttpRequest,
  schema: v.GenericSchema<unknown, Output>,
): Promise<Output> {
  const reply = await fetchReplyWithTimeout(request);
  const body = parseJson(schema, reply.text);
  if (reply.status >= 300 || !body.success) {
    throw createReplyError(reply);
  }
  return body.output;
}

/** Succeeds only on a 204 reply. */
export async function requestNoContent(request: HttpRequest): Promise<void> {
  const reply = await fetchReplyWithTimeout(request);
  if (reply.status !== 204) {
    throw createReplyError(reply);
  }
}
