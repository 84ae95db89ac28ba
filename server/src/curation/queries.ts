import { and, count, eq, isNotNull, sql } from 'drizzle-orm';

import type { User } from '../../../src/domain/accounts/account';
import type { Page, ReportedWorkout } from '../../../src/domain/responses';
import { getWorkoutPermissions } from '../../../src/domain/workouts/permissions';
import type { ReportReason } from '../../../src/domain/workouts/report';
import type { Workout } from '../../../src/domain/workouts/workout';
import { type Database, defineQuery } from '../db/database';
import { reports, workouts } from '../db/schema';
import { HttpError, createWorkoutRemovedError } from '../http/HttpError';
import { defineKeyset, FIRST_CURSOR, PAGE_ROW_LIMIT, toPage } from '../http/pagination';
import { findWorkout, getExistingWorkout } from '../workouts/queries';
import { workoutFields } from '../workouts/workoutFields';

const selectReportedPage = defineQuery((database) => {
  // A hidden workout enters the queue as a row without a reason.
  const entries = database
    .select({ workoutId: workouts.id, reason: sql<string | null>`null`.as('reason') })
    .from(workouts)
    .where(isNotNull(workouts.hiddenReason))
    .unionAll(
      database.select({ workoutId: reports.workoutId, reason: reports.reason }).from(reports),
    )
    .as('entries');
  const queue = database
    .select({
      workoutId: entries.workoutId,
      reasons: sql<ReportReason[]>`array_remove(array_agg(distinct ${entries.reason}), null)`.as(
        'reasons',
      ),
      reportCount: count(entries.reason).as('report_count'),
    })
    .from(entries)
    .groupBy(entries.workoutId)
    .as('queue');
  const keyset = defineKeyset({
    count: queue.reportCount,
    time: workouts.createdAt,
    id: workouts.id,
  });
  return database
    .select({ workout: workoutFields, reasons: queue.reasons, reportCount: queue.reportCount })
    .from(queue)
    .innerJoin(workouts, eq(workouts.id, queue.workoutId))
    .where(keyset.isAfterCursor)
    .orderBy(...keyset.order)
    .limit(PAGE_ROW_LIMIT)
    .prepare('select_reported_page');
});

export async function listReportedWorkouts(
  database: Database,
  cursor = FIRST_CURSOR,
): Promise<Page<ReportedWorkout>> {
  const rows = await selectReportedPage(database).execute(cursor);
  return toPage(rows, ({ reportCount, workout }) => ({
    count: reportCount,
    time: workout.createdAt,
    id: workout.id,
  }));
}

/** A member has one open report of a workout; another replaces its reason. */
export async function addReport(
  database: Database,
  reporter: User,
  workoutId: string,
  reason: ReportReason,
): Promise<void> {
  const workout = await getExistingWorkout(database, workoutId);
  if (!getWorkoutPermissions(workout, reporter).canReport) {
    throw new HttpError('forbidden', "You can't report your own workout");
  }
  await database
    .insert(reports)
    .values({ workoutId, reporterUid: reporter.uid, reason })
    .onConflictDoUpdate({ target: [reports.workoutId, reports.reporterUid], set: { reason } });
}

export async function closeReports(database: Database, workoutId: string): Promise<void> {
  await database.delete(reports).where(eq(reports.workoutId, workoutId));
}

/** Hides the workout, or restores it for a null `hiddenReason`. Either closes its reports. */
export function updateHiddenReason(
  database: Database,
  id: string,
  hiddenReason: ReportReason | null,
): Promise<Workout> {
  return database.transaction(async (transaction) => {
    const [workout] = await transaction
      .update(workouts)
      .set({ hiddenReason })
      .where(eq(workouts.id, id))
      .returning(workoutFields);
    if (!workout) {
      throw createWorkoutRemovedError();
    }
    await closeReports(transaction, id);
    return workout;
  });
}

/** Featuring needs a public workout; unfeaturing does not. */
export async function updateFeatured(
  database: Database,
  id: string,
  featured: boolean,
): Promise<Workout> {
  const [workout] = await database
    .update(workouts)
    .set({ featured })
    .where(and(eq(workouts.id, id), featured ? workouts.isPublic : undefined))
    .returning(workoutFields);
  if (workout) {
    return workout;
  }
  throw (await findWorkout(database, id))
    ? new HttpError('notPublic', 'Only a public workout can be featured')
    : createWorkoutRemovedError();
}
