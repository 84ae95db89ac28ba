import { existsSync } from 'node:fs';
import path from 'node:path';

import closeWithGrace from 'close-with-grace';

import { startServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const WEB_ROOT = path.join(__dirname, '../web');

// After `npm run build:server` alone there is no web build, and only the API is served.
const hasWebBuild = existsSync(path.join(WEB_ROOT, 'index.html'));

startServer(process.env, { webRoot: hasWebBuild ? WEB_ROOT : undefined }).then(
  (server) => {
    closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
      if (err) {
        server.log.fatal({ err }, 'uncaught error');
      }
      await server.close();
    });
  },
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
