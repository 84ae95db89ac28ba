import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Starts the Expo CLI, which needs no Expo account or service for this project. */
export function spawnExpo(args: string[], env: Record<string, string>): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

export async function runExpo(args: string[], env: Record<string, string>): Promise<void> {
  const [exitCode] = await once(spawnExpo(args, env), 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo ${args.join(' ')} exited with code ${exitCode}`);
  }
}
