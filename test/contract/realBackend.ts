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
