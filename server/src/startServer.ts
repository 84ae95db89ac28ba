import path from 'node:path';

import { buildApp } from './app';
import type { App } from './context';
import { connectDatabase } from './db/database';
import { prepareDatabase } from './db/prepareDatabase';
import { type Environment, parseSettings, type Settings } from './settings';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');

async function listenOnPort(app: App, { HOST, PORT }: Settings): Promise<string> {
  try {
    return await app.listen({ host: HOST, port: PORT });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is already in use. Stop what is using it, or set PORT to a free port.`
        : `Cannot listen on ${HOST}:${PORT} (${code}). Set HOST and PORT to an address of this machine.`,
      { cause: error },
    );
  }
}

/**
 * Migrates the database and serves the API, and the web build in `webRoot` if given.
 * A start-up failure rejects with an Error whose message is the line to print.
 */
export async function startServer(env: Environment, { webRoot }: { webRoot?: string } = {}) {
  const settings = parseSettings(env);
  const catalogue = await prepareDatabase(settings.DATABASE_URL, MIGRATIONS_DIRECTORY);
  const database = connectDatabase(settings.DATABASE_URL, { max: settings.DATABASE_POOL_SIZE });
  const app = buildApp({ database, catalogue, settings }, webRoot);
  app.addHook('onClose', () => database.$client.end({ timeout: 5 }));

  try {
    await app.ready();
    const url = await listenOnPort(app, settings);
    return { url, database, log: app.log, close: (): Promise<void> => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
