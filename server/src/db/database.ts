import type { PgDatabase } from 'drizzle-orm/pg-core';
import { drizzle, type PostgresJsQueryResultHKT } from 'drizzle-orm/postgres-js';
import postgres from 'postgres';

/** The connection pool, or a transaction on it. */
export type Database = PgDatabase<PostgresJsQueryResultHKT>;

/** Returns a pool that connects on first use. `database.$client.end()` closes it. */
export function connectDatabase(
  url: string,
  options: postgres.Options<Record<string, never>> = {},
) {
  const client = postgres(url, {
    // In seconds. Both are under the app's 15 s timeout, so that an outage reaches it as a 503.
    connect_timeout: 3,
    query_timeout: 8,
    idle_timeout: 60,
    backoff: () => 0.25,
    onnotice: () => {},
    ...options,
  });
  return drizzle({ client, casing: 'snake_case' });
}

/** Memoises `prepareQuery` for each pool or transaction, so that a request builds no SQL. */
export function defineQuery<Query>(prepareQuery: (database: Database) => Query) {
  const queries = new WeakMap<Database, Query>();
  return (database: Database): Query => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}

/** Returns the row of a statement that always yields one. */
export function getOnlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) {
    throw new Error('Expected the statement to return 1 row, but it returned 0');
  }
  return row;
}
