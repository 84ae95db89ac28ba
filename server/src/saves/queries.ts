import { and, eq, inArray, lt, ne, sql } from 'drizzle-orm';

import type { SavedWorkout } from '../../../src/domain/library/records';
import type { Page } from '../../../src/domain/responses';
import { formatCount } from '../../../src/domain/text';
import { type Database, defineQuery } from '../db/database';
import { saves, workouts } from '../db/schema';
import { HttpError, createWorkoutRemovedError } from '../http/HttpError';
import { defineKeyset, FIRST_CURSOR, PAGE_ROW_LIMIT, toPage } from '../http/pagination';
import { SERVER_LIMITS } from '../limits';
import { isListedForViewer, viewerUid } from '../workouts/visibility';
import { workoutFields } from '../workouts/workoutFields';

const SAVE_KEYSET = defineKeyset({ time: saves.savedAt, id: saves.workoutId });

const isViewersSave = eq(saves.uid, viewerUid);
const isTargetWorkout = eq(workouts.id, sql.placeholder('workoutId'));

// A save row and its count change in one statement, and so in one transaction. The statement
// locks the workout before the save row, in the same order as a workout's deletion.

const insertSave = defineQuery((database) => {
  const isUnderLimit = lt(database.$count(saves, isViewersSave), SERVER_LIMITS.maxSavesPerMember);
  const newSave = database
    .select({
      uid: sql`${viewerUid}::uuid`.as('uid'),
      workoutId: workouts.id,
      name: workouts.name,
      savedAt: sql`${sql.placeholder('savedAt')}::bigint`.as('saved_at'),
    })
    .from(workouts)
    .where(and(isTargetWorkout, workouts.isPublic, ne(workouts.ownerUid, viewerUid), isUnderLimit))
    .for('no key update');
  const inserted = database
    .$with('inserted')
    .as(database.insert(saves).select(newSave).onConflictDoNothing().returning());
  return database
    .with(inserted)
    .update(workouts)
    .set({ saveCount: sql`${workouts.saveCount} + 1` })
    .where(and(isTargetWorkout, sql`exists (select from ${inserted})`))
    .returning({ saveCount: workouts.saveCount })
    .prepare('insert_save');
});

const deleteSave = defineQuery((database) => {
  const lockedId = database
    .select({ id: workouts.id })
    .from(workouts)
    .where(isTargetWorkout)
    .for('no key update');
  const deleted = database.$with('deleted').as(
    database
      .delete(saves)
      .where(and(isViewersSave, inArray(saves.workoutId, lockedId)))
      .returning(),
  );
  return database
    .with(deleted)
    .update(workouts)
    .set({ saveCount: sql`${workouts.saveCount} - 1` })
    .where(and(isTargetWorkout, sql`exists (select from ${deleted})`))
    .returning({ saveCount: workouts.saveCount })
    .prepare('delete_save');
});

const selectSaveState = defineQuery((database) =>
  database
    .select({
      saveCount: workouts.saveCount,
      isPublic: workouts.isPublic,
      ownerUid: workouts.ownerUid,
      savedAt: saves.savedAt,
    })
    .from(workouts)
    .leftJoin(saves, and(eq(saves.workoutId, workouts.id), isViewersSave))
    .where(isTargetWorkout)
    .prepare('select_save_state'),
);

export async function addSave(
  database: Database,
  uid: string,
  workoutId: string,
): Promise<{ saveCount: number }> {
  const values = { viewerUid: uid, workoutId, savedAt: Date.now() };
  const [updated] = await insertSave(database).execute(values);
  if (updated) {
    return updated;
  }
  const [state] = await selectSaveState(database).execute(values);
  if (!state) {
    throw createWorkoutRemovedError();
  }
  const isInLibrary = state.savedAt !== null || state.ownerUid === uid;
  if (!isInLibrary && !state.isPublic) {
    throw new HttpError('notPublic', "This workout isn't public, so it can't be saved");
  }
  const { maxSavesPerMember } = SERVER_LIMITS;
  if (!isInLibrary && (await database.$count(saves, eq(saves.uid, uid))) >= maxSavesPerMember) {
    throw new HttpError(
      'limitReached',
      `You have ${formatCount(maxSavesPerMember, 'saved workout')}. Remove one to make room.`,
    );
  }
  return { saveCount: state.saveCount };
}

export async function removeSave(
  database: Database,
  uid: string,
  workoutId: string,
): Promise<{ saveCount: number }> {
  const values = { viewerUid: uid, workoutId };
  const [updated] = await deleteSave(database).execute(values);
  if (updated) {
    return updated;
  }
  const [state] = await selectSaveState(database).execute(values);
  return { saveCount: state?.saveCount ?? 0 };
}

export const saveFields = {
  workoutId: saves.workoutId,
  savedAt: saves.savedAt,
  name: saves.name,
  isAvailable: isListedForViewer,
  workout: workoutFields,
};

export function toSavedWorkout({
  isAvailable,
  ...save
}: SavedWorkout & { isAvailable: boolean }): SavedWorkout {
  return isAvailable ? save : { ...save, workout: null };
}

const selectSavePage = defineQuery((database) =>
  database
    .select(saveFields)
    .from(saves)
    .innerJoin(workouts, eq(workouts.id, saves.workoutId))
    .where(and(isViewersSave, SAVE_KEYSET.isAfterCursor))
    .orderBy(...SAVE_KEYSET.order)
    .limit(PAGE_ROW_LIMIT)
    .prepare('select_save_page'),
);

export async function listSaves(
  database: Database,
  uid: string,
  cursor = FIRST_CURSOR,
): Promise<Page<SavedWorkout>> {
  const rows = await selectSavePage(database).execute({ viewerUid: uid, ...cursor });
  return toPage(rows.map(toSavedWorkout), (save) => ({ time: save.savedAt, id: save.workoutId }));
}
