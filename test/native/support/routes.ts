import { readdirSync } from 'node:fs';
import path from 'node:path';

import { jest } from '@jest/globals';

const ROUTES_DIRECTORY = path.resolve(__dirname, '../../../src/app');

const routeKeys = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((fileName) => fileName.endsWith('.tsx'))
  .map((fileName) => `./${fileName.replaceAll(path.sep, '/')}`);

function resolveRoute(key: string): string {
  return path.join(ROUTES_DIRECTORY, key);
}

/**
 * What Metro's `require.context` gives src/Root.tsx. The router's testing library has an
 * equivalent, but importing it also disables incoming links and Reanimated.
 */
export const routes = Object.assign(
  <Module>(key: string) => jest.requireActual<Module>(resolveRoute(key)),
  { id: ROUTES_DIRECTORY, keys: () => routeKeys, resolve: resolveRoute },
);
