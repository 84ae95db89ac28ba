import { and, eq } from 'drizzle-orm';

import type { Database } from '../db/database';
import { stars } from '../db/schema';

export async function addStar(database: Database, uid: string, exerciseId: string): Promise<void> {
  await database
    .insert(stars)
    .values({ uid, exerciseId, savedAt: Date.now() })
    .onConflictDoNothing();
}

export async function removeStar(
  database: Database,
  uid: string,
  exerciseId: string,
): Promise<void> {
  await database.delete(stars).where(and(eq(stars.uid, uid), eq(stars.exerciseId, exerciseId)));
}
