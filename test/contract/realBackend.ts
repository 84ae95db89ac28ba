import sharp from 'sharp';

import { createHttpApi } from '@/api/createHttpApi';

import { runAdminCommand } from '../../server/src/accounts/adminCommands';
import type { TestBackend } from '../stand-ins/createMemoryServer';
import { startTestServer } from '../support/server';

export type RunningBackend = TestBackend & { close(): Promise<void> };

/** Starts the real server on a new database, behind the app's own HTTP client. */
export async function startRealBackend(): Promise<RunningBackend> {
  const { url, databaseUrl, close } = await startTestServer();
  const connectApi = createHttpApi(url);
  return {
    connectApi,
    async grantTrainer(username) {
      await runAdminCommand(['trainer', 'grant', username], { DATABASE_URL: databaseUrl });
    },
    deliverShare: (senderToken, workoutId, username) =>
      connectApi(senderToken).sendWorkout(workoutId, username),
    close,
  };
}

export async function createJpegBlob(): Promise<Blob> {
  const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  return new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' });
}
