import compress from '@fastify/compress';
import Fastify from 'fastify';

import { registerApi } from './api';
import type { App, ServerContext } from './context';
import { createUnknownPathError } from './http/HttpError';
import { SERVER_LIMITS } from './limits';
import { sendError } from './plugins/errors';
import { createLoggingOptions } from './plugins/logging';
import { registerSecurityHeaders } from './plugins/securityHeaders';
import { registerConnectionDrain } from './plugins/shutdown';
import { registerWebApp } from './web/routes';

// Long enough for a 5 MB photo on a weak signal.
const REQUEST_TIMEOUT_MS = 300_000;

export function buildApp(context: ServerContext, webRoot?: string): App {
  const { LOG_LEVEL, TRUST_PROXY } = context.settings;
  const app: App = Fastify({
    ...createLoggingOptions(LOG_LEVEL),
    trustProxy: TRUST_PROXY.length > 0 && TRUST_PROXY,
    bodyLimit: SERVER_LIMITS.maxJsonBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Requests that arrive during a shutdown are served, and their connections then closed.
    return503OnClosing: false,
    frameworkErrors: sendError,
  }).withTypeProvider();

  app.setErrorHandler(sendError);
  registerConnectionDrain(app);
  registerSecurityHeaders(app);
  app.register(async (apiScope: App) => {
    await apiScope.register(compress, { encodings: ['gzip'], globalDecompression: false });
    await registerApi(apiScope, context);
  });

  if (webRoot) {
    registerWebApp(app, context, webRoot);
  } else {
    app.setNotFoundHandler(() => {
      throw createUnknownPathError();
    });
  }
  return app;
}
