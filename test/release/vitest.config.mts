import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['test/release/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 },
});
