import type { Environment } from '../../server/src/settings';
import { startServer } from '../../server/src/startServer';
import { createTestDatabase } from './database';

/** A free loopback port, no log, few connections, and rate limits that no test reaches. */
export const TEST_SETTINGS = {
  PORT: '0',
  LOG_LEVEL: 'silent',
  DATABASE_POOL_SIZE: '5',
  RATE_LIMIT_PER_MINUTE: '100000000',
  AUTH_RATE_LIMIT_PER_MINUTE: '100000000',
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server on a new database. `close` stops it and drops the database. */
export async function startTestServer(env: Environment = {}, options?: { webRoot?: string }) {
  const { url: databaseUrl, drop } = await createTestDatabase();
  try {
    const server = await startServer(
      { ...TEST_SETTINGS, DATABASE_URL: databaseUrl, ...env },
      options,
    );
    return { ...server, databaseUrl, close: () => server.close().finally(drop) };
  } catch (error) {
    await drop();
    throw error;
  }
}
