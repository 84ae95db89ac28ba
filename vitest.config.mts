import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    include: ['{src,server,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/{native,release}/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
