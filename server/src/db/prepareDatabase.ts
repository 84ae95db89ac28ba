import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/postgres-js/migrator';

import { loadCatalogue } from '../../catalogue/loadCatalogue';
import { type Catalogue, storeCatalogue } from '../exercises/catalogue';
import { connectDatabase } from './database';
import { describeDatabaseFailure } from './errors';

/** Migrates and stores the catalogue. Servers that start together take turns. */
export async function prepareDatabase(
  url: string,
  migrationsDirectory: string,
): Promise<Catalogue> {
  const shippedExercises = loadCatalogue();
  // The advisory lock belongs to the single connection, and ends with it.
  const database = connectDatabase(url, { max: 1, query_timeout: 0, max_lifetime: null });
  try {
    await database.execute(sql`select pg_advisory_lock(hashtext('setfolk migrations'))`);
    await migrate(database, { migrationsFolder: migrationsDirectory });
    return await storeCatalogue(database, shippedExercises);
  } catch (error) {
    throw new Error(describeDatabaseFailure(error), { cause: error });
  } finally {
    await database.$client.end();
  }
}
