import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { generateSW } from 'workbox-build';

import { PROJECT_ROOT, runExpoExport } from './runExpo';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist/web');

async function writeServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['index.html', 'favicon.ico', 'register-sw.js', '_expo/static/**/*.{js,css}'],
    swDest: path.join(OUTPUT_DIRECTORY, 'sw.js'),
    dontCacheBustURLsMatching: /^_expo\/static\//,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(photos|health|\.well-known)\b/],
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // A file that is left out of the precache would break the app offline.
  if (warnings.length > 0) {
    throw new Error(`generateSW reported: ${warnings.join('; ')}`);
  }
}

async function writeCompressedCopies(): Promise<void> {
  const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const fileName of fileNames.filter((name) => /\.(js|css)$/.test(name))) {
    const filePath = path.join(OUTPUT_DIRECTORY, fileName);
    const content = await readFile(filePath);
    const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
    await writeFile(`${filePath}.gz`, gzipSync(content, { level: 9 }));
    await writeFile(`${filePath}.br`, brotliCompressSync(content, brotliOptions));
  }
}

async function buildWeb(): Promise<void> {
  await runExpoExport(['--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {
    BUILD_TARGET: 'web',
  });
  await writeServiceWorker();
  await writeCompressedCopies();
}

void buildWeb();
