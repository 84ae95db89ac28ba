import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

import { unwrapQueryError } from '../db/errors';

/**
 * Logs one line a request: at info level for a failure, at debug level for a success.
 * The line names the route, since the real path can hold a link's secret id.
 */
class RouteLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const entry = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      err: error ?? undefined,
    };
    request.log[error || reply.statusCode >= 400 ? 'info' : 'debug'](entry, 'request');
  }
}

/** Omits a query's parameters and PostgreSQL's detail, which can hold an e-mail address or hash. */
function serializeError(error: unknown) {
  const { name, code, message, stack = '' } = unwrapQueryError(error);
  return { type: name, code, message, stack };
}

export function createLoggingOptions(level: string) {
  const serializers = {
    err: serializeError,
    req: ({ method }: { method: string }) => ({ method }),
  };
  return { logger: { level, serializers }, logController: new RouteLogController() };
}
