import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');
const MAX_WORKER_COUNT = 8;

/** Starts the Expo CLI, which needs no Expo account or service for this project. */
export function spawnExpo(args: string[], env: Record<string, string>): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

export async function runExpoExport(
  args: string[],
  env: Record<string, string> = {},
): Promise<void> {
  // By default Metro compiles on one of two cores.
  const exportArgs = [
    'export',
    `--max-workers=${Math.min(availableParallelism(), MAX_WORKER_COUNT)}`,
    ...args,
  ];
  const [exitCode] = await once(spawnExpo(exportArgs, env), 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo ${exportArgs.join(' ')} exited with code ${exitCode}`);
  }
}
