import { createSelector } from '@reduxjs/toolkit';

import { type Workout, WorkoutSchema } from '@/domain/workouts/workout';

import { createRecordsSelector } from './cache/selectors';
import { enqueueWrites } from './core/scheduler';
import { createAccountThunk, parseInput } from './core/tasks';
import type { RootState } from './core/types';
import { applySaveEntry } from './outbox/applyEntries';
import { createEntriesSelector } from './outbox/selectors';

const selectSaveEntries = createEntriesSelector('saveWorkout', 'unsaveWorkout');

/** Saved workouts, latest first. A null `workout` is "No longer available". */
export const selectSaves = createSelector(
  [createRecordsSelector('saves'), selectSaveEntries],
  (saves, entries) =>
    entries.reduce(applySaveEntry, [...saves]).sort((left, right) => right.savedAt - left.savedAt),
);

/** `selectSaves` as a map by workout id. */
export const selectSavesById = createSelector(
  [selectSaves],
  (saves) => new Map(saves.map((save) => [save.workoutId, save])),
);

/** Whether the workout is in the member's saved list. */
export function selectIsWorkoutSaved(state: RootState, workoutId: string): boolean {
  return selectSavesById(state).has(workoutId);
}

/** The count to display for any copy of a workout, given the member's own save or unsave. */
export function selectSaveCount(
  state: RootState,
  workout: Pick<Workout, 'id' | 'saveCount'>,
): number {
  const entry = selectSaveEntries(state).findLast(({ write }) => write.recordId === workout.id);
  return entry?.write.saveCount ?? state.cache.saveCounts[workout.id] ?? workout.saveCount;
}

/** Queued. Caches `workout` whole. Does nothing for an own or already saved workout. */
export function saveWorkout(workout: Workout) {
  return createAccountThunk(async (scope) => {
    const state = scope.getState();
    if (workout.ownerUid !== scope.uid && !selectIsWorkoutSaved(state, workout.id)) {
      await enqueueWrites(scope, {
        kind: 'saveWorkout',
        recordId: workout.id,
        workout: parseInput(WorkoutSchema, workout),
        saveCount: selectSaveCount(state, workout) + 1,
      });
    }
  });
}

/** Queued. Also removes a "No longer available" row. */
export function unsaveWorkout(workoutId: string) {
  return createAccountThunk((scope) => {
    const state = scope.getState();
    const workout = selectSavesById(state).get(workoutId)?.workout;
    const saveCount = workout ? Math.max(0, selectSaveCount(state, workout) - 1) : null;
    return enqueueWrites(scope, { kind: 'unsaveWorkout', recordId: workoutId, saveCount });
  });
}
