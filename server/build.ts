import { cpSync } from 'node:fs';

import { buildSync } from 'esbuild';

buildSync({
  entryPoints: ['src/main.ts', 'src/admin.ts'],
  outdir: '../dist/server',
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
  sourcemap: true,
});

// The server reads ../migrations, relative to src/ and to dist/server/ alike.
cpSync('migrations', '../dist/migrations', { recursive: true });
