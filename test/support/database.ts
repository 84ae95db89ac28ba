import { randomBytes } from 'node:crypto';

import { dropDatabase, ensureDatabase, findDatabaseServer } from '../../dev/localDatabase';

type TestDatabase = { url: string; drop: () => Promise<void> };

/** Creates an empty database on DATABASE_URL's server, or else on the local one. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = await findDatabaseServer();
  const name = `setfolk_test_${randomBytes(6).toString('hex')}`;
  return { url: await ensureDatabase(serverUrl, name), drop: () => dropDatabase(serverUrl, name) };
}
