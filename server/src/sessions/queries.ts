import { and, eq, ne, type SQL, sql } from 'drizzle-orm';

import type { Page } from '../../../src/domain/responses';
import type {
  CompletedSession,
  SessionCreate,
} from '../../../src/domain/sessions/completedSession';
import { getMonthBucket } from '../../../src/domain/sync/partition';
import { runWithMemberLock } from '../accounts/memberLock';
import { type Database, defineQuery, getOnlyRow } from '../db/database';
import { deletedSessions, deletedWorkouts, sessions, workouts } from '../db/schema';
import { HttpError } from '../http/HttpError';
import { defineKeyset, FIRST_CURSOR, PAGE_ROW_LIMIT, toPage } from '../http/pagination';
import { viewerUid } from '../workouts/visibility';

const SESSION_KEYSET = defineKeyset({ time: sessions.startedAt, id: sessions.id });

export const sessionFields = {
  id: sessions.id,
  uid: sessions.uid,
  workoutId: sessions.workoutId,
  workoutName: sessions.workoutName,
  date: sessions.date,
  startedAt: sessions.startedAt,
  finishedAt: sessions.finishedAt,
  sets: sessions.sets,
  muscleGroups: sessions.muscleGroups,
  isWorkoutDeleted: sql<boolean>`${deletedWorkouts.id} is not null`,
};

function selectSessions(database: Database, condition: SQL | undefined) {
  return database
    .select(sessionFields)
    .from(sessions)
    .leftJoin(deletedWorkouts, eq(deletedWorkouts.id, sessions.workoutId))
    .where(condition)
    .orderBy(...SESSION_KEYSET.order);
}

const selectSession = defineQuery((database) =>
  selectSessions(database, eq(sessions.id, sql.placeholder('id'))).prepare('select_session'),
);

const selectSessionPage = defineQuery((database) =>
  selectSessions(database, and(eq(sessions.uid, viewerUid), SESSION_KEYSET.isAfterCursor))
    .limit(PAGE_ROW_LIMIT)
    .prepare('select_session_page'),
);

export async function listSessions(
  database: Database,
  uid: string,
  cursor = FIRST_CURSOR,
): Promise<Page<CompletedSession>> {
  const rows = await selectSessionPage(database).execute({ viewerUid: uid, ...cursor });
  return toPage(rows, ({ startedAt, id }) => ({ time: startedAt, id }));
}

/** Throws if `id` belongs to another member. */
async function findOwnSession(
  database: Database,
  uid: string,
  id: string,
): Promise<CompletedSession | undefined> {
  const [session] = await selectSession(database).execute({ id });
  if (session && session.uid !== uid) {
    throw new HttpError('forbidden', 'This session belongs to another member');
  }
  return session;
}

/** A repeat returns the stored session, and counts no second completion. */
export function recordSession(
  database: Database,
  uid: string,
  input: SessionCreate,
): Promise<CompletedSession> {
  const { id, workoutId, date } = input;
  return runWithMemberLock(database, uid, async (transaction) => {
    const existing = await findOwnSession(transaction, uid, id);
    if (existing) {
      return existing;
    }
    const isTombstone = and(eq(deletedSessions.uid, uid), eq(deletedSessions.id, id));
    if ((await transaction.$count(deletedSessions, isTombstone)) > 0) {
      throw new HttpError('notFound', 'This session was deleted');
    }
    await transaction.insert(sessions).values({ ...input, uid, month: getMonthBucket(date) });
    await transaction
      .update(workouts)
      .set({ completeCount: sql`${workouts.completeCount} + 1` })
      .where(and(eq(workouts.id, workoutId), workouts.isPublic, ne(workouts.ownerUid, uid)));
    return getOnlyRow(await selectSession(transaction).execute({ id }));
  });
}

/** Records an unknown `id` as deleted too, since its create may still be on the way. */
export function deleteOwnSession(database: Database, uid: string, id: string): Promise<void> {
  return runWithMemberLock(database, uid, async (transaction) => {
    if (await findOwnSession(transaction, uid, id)) {
      await transaction.delete(sessions).where(eq(sessions.id, id));
    }
    await transaction.insert(deletedSessions).values({ uid, id }).onConflictDoNothing();
  });
}
