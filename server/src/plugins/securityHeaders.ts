import cors from '@fastify/cors';
import helmet from 'helmet';

import type { App } from '../context';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export function registerSecurityHeaders(app: App): void {
  // Any origin may call: credentials are bearer tokens, which a browser never attaches by itself.
  app.register(cors, {
    origin: '*',
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });

  // Fastify's helmet plugin would parse these options again on every request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      // The defaults upgrade requests to https, which breaks a server on a LAN.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web injects its styles.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A picked photo is a blob: or data: URL until it is uploaded.
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Link previews and the development app load photos from another origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // Browsers log an error for these two over plain http.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: { includeSubDomains: false },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
}
