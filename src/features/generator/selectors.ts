import { createSelector } from '@reduxjs/toolkit';

import { selectCatalogue } from '@/state/catalogue';
import type { RootState } from '@/state/store';
import { selectFeaturedWorkouts, selectOwnWorkouts } from '@/state/workouts';

import { excludedIdsDocument, resultDocument } from './documents';

export const selectGeneratorInputs = createSelector(
  [selectCatalogue, selectFeaturedWorkouts, excludedIdsDocument.selectValue],
  (catalogue, featured, excludedExerciseIds) => ({ catalogue, featured, excludedExerciseIds }),
);

/** The record behind the result: a workout that is still featured, or the member's saved one. */
export function selectStoredResultWorkout(state: RootState) {
  const result = resultDocument.selectValue(state);
  const workouts =
    result?.kind === 'featured' ? selectFeaturedWorkouts(state) : selectOwnWorkouts(state);
  return workouts.find(({ id }) => id === result?.workoutId);
}
