import postgres from 'postgres';

import { describeDatabaseFailure } from '../server/src/db/errors';
import { type Environment, parseSettings } from '../server/src/settings';

// The logins that default installs accept. The driver adds PGPORT, PGUSER and PGPASSWORD if set.
const LOCAL_SERVER_URLS = [
  // Homebrew and Postgres.app: the operating system's user, over TCP.
  'postgres://127.0.0.1/postgres',
  // Linux packages: the same user, by peer authentication.
  'postgres:///postgres?host=/var/run/postgresql',
  // Containers and CI: the superuser.
  'postgres://postgres@127.0.0.1/postgres',
];

function replaceDatabaseName(serverUrl: string, name: string): string {
  return serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function runOnServer(
  serverUrl: string,
  runStatements: (sql: postgres.Sql) => Promise<unknown>,
): Promise<void> {
  const sql = postgres(serverUrl, { max: 1, connect_timeout: 5, onnotice: () => {} });
  try {
    await runStatements(sql);
  } finally {
    await sql.end();
  }
}

function listCandidateUrls({ DATABASE_URL }: Environment): string[] {
  if (!DATABASE_URL) {
    return LOCAL_SERVER_URLS;
  }
  const url = parseSettings({ DATABASE_URL }).DATABASE_URL;
  // The database that DATABASE_URL names need not exist.
  return [replaceDatabaseName(url, 'postgres'), url];
}

/**
 * Returns a working address on DATABASE_URL's PostgreSQL server, or else on the local one.
 * Rejects with one line that says what to set.
 */
export async function findDatabaseServer(env: Environment = process.env): Promise<string> {
  const errors = [];
  for (const url of listCandidateUrls(env)) {
    try {
      await runOnServer(url, (sql) => sql`select 1`);
      return url;
    } catch (error) {
      errors.push(error);
    }
  }
  throw new Error(describeDatabaseFailure(errors[0]));
}

/** Creates the database `name` unless it exists, and returns its address. */
export async function ensureDatabase(serverUrl: string, name: string): Promise<string> {
  try {
    await runOnServer(serverUrl, async (sql) => {
      const existing = await sql`select from pg_database where datname = ${name}`;
      if (existing.length === 0) {
        await sql`create database ${sql(name)} template template0 encoding 'UTF8'`;
      }
    });
  } catch (error) {
    throw new Error(
      `Cannot create the database ${name} (${(error as Error).message}). Set DATABASE_URL to a login with CREATEDB.`,
    );
  }
  return replaceDatabaseName(serverUrl, name);
}

export function dropDatabase(serverUrl: string, name: string): Promise<void> {
  return runOnServer(serverUrl, (sql) => sql`drop database if exists ${sql(name)} with (force)`);
}
