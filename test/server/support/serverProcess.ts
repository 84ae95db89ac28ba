import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';

import type { Environment } from '../../../server/src/settings';
import { TEST_SETTINGS } from '../../support/server';

const START_TIMEOUT_MS = 40_000;

/** Runs the production entry point in a process of its own, which ends with the test. */
export function spawnServer(env: Environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: { ...process.env, ...TEST_SETTINGS, HOST: '127.0.0.1', LOG_LEVEL: 'trace', ...env },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }

  return {
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),
    waitForUrl: () =>
      vi.waitUntil(() => /http:\/\/127\.0\.0\.1:\d+/.exec(output)?.[0], START_TIMEOUT_MS),
    waitForExit: async () => {
      const [exitCode] = await closed;
      return { exitCode, output };
    },
  };
}
