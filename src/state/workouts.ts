import { createSelector } from '@reduxjs/toolkit';

import { toNameKey } from '@/domain/text';
import { isEffectivelyPublic } from '@/domain/workouts/permissions';
import type { Workout } from '@/domain/workouts/workout';

import { selectUser } from './auth';
import { createRecordsSelector, selectSyncedWorkout } from './cache/selectors';
import type { RootState } from './core/types';
import { applyWorkoutEntry } from './outbox/applyEntries';
import { createEntriesSelector, STABLE_LIST_OPTIONS } from './outbox/selectors';
import { selectSavesById } from './saves';
import { selectShares } from './shares';

const selectCreateEntries = createEntriesSelector('createWorkout');
const selectUploadEntries = createEntriesSelector('uploadPhoto');

/** The member's own workouts with pending writes applied, newest first. */
export const selectOwnWorkouts = createSelector(
  [
    createRecordsSelector('workouts'),
    createEntriesSelector('createWorkout', 'updateWorkout', 'deleteWorkout', 'deletePhoto'),
    selectUser,
  ],
  (syncedWorkouts, entries, user): Workout[] => {
    if (!user) {
      return [];
    }
    return entries
      .reduce((workouts, entry) => applyWorkoutEntry(workouts, entry, user), syncedWorkouts)
      .map((workout) => {
        const isPublic = isEffectivelyPublic(workout, user);
        return isPublic === workout.isPublic ? workout : { ...workout, isPublic };
      })
      .sort((left, right) => right.createdAt - left.createdAt);
  },
);

export const selectOwnWorkoutNames = createSelector([selectOwnWorkouts], (workouts) =>
  workouts.map(({ name }) => name),
);

/** Whether an own workout other than `exceptWorkoutId` has `name`. */
export function selectIsNameTaken(state: RootState, name: string, exceptWorkoutId?: string) {
  const nameKey = toNameKey(name);
  return selectOwnWorkouts(state).some(
    ({ id, nameLower }) => id !== exceptWorkoutId && nameLower === nameKey,
  );
}

const selectOwnWorkoutsById = createSelector(
  [selectOwnWorkouts],
  (workouts) => new Map(workouts.map((workout) => [workout.id, workout])),
);

/** The cached featured workouts, most saved first, for the generator. */
export const selectFeaturedWorkouts = createSelector(
  [createRecordsSelector('featured'), selectOwnWorkoutsById, selectUser],
  (featured, ownWorkouts, user) =>
    featured
      .flatMap((workout) =>
        workout.ownerUid === user?.uid ? (ownWorkouts.get(workout.id) ?? []) : workout,
      )
      .filter((workout) => workout.isPublic && workout.featured)
      .sort((left, right) => right.saveCount - left.saveCount),
  STABLE_LIST_OPTIONS,
);

/** A workout that is on the device: own, saved, shared with the member or featured. */
export function selectCachedWorkout(state: RootState, workoutId: string): Workout | undefined {
  return (
    selectOwnWorkoutsById(state).get(workoutId) ??
    selectSavesById(state).get(workoutId)?.workout ??
    selectShares(state).find((share) => share.workoutId === workoutId)?.workout ??
    selectFeaturedWorkouts(state).find(({ id }) => id === workoutId)
  );
}

/** False while the server lacks the workout, so that its link would be dead. */
export function selectIsWorkoutSynced(state: RootState, workoutId: string): boolean {
  const isCreatePending = selectCreateEntries(state).some(
    ({ write }) => write.recordId === workoutId,
  );
  return !isCreatePending || selectSyncedWorkout(state, workoutId) !== undefined;
}

/** The ids of workouts deleted on this device: pending, or acknowledged since the start. */
export const selectDeletedWorkoutIds = createSelector(
  [(state: RootState) => state.cache.deletedWorkoutIds, createEntriesSelector('deleteWorkout')],
  (acknowledgedIds, entries): ReadonlySet<string> =>
    new Set([...acknowledgedIds, ...entries.map(({ write }) => write.recordId)]),
);

/** The id in `photoStore` of a photo that awaits upload. Display it in place of `photoPath`. */
export function selectPendingPhotoId(state: RootState, workoutId: string): string | null {
  return (
    selectUploadEntries(state).findLast(({ write }) => write.recordId === workoutId)?.write
      .photoId ?? null
  );
}
