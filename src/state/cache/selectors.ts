import { createSelector } from '@reduxjs/toolkit';

import {
  type CollectionName,
  type CollectionRecord,
  getWorkoutBucket,
} from '@/domain/sync/partition';
import type { Workout } from '@/domain/workouts/workout';

import type { RootState } from '../core/types';

/** Returns a selector of the server's last copy of `collection`, without pending writes. */
export function createRecordsSelector<Name extends CollectionName>(
  collection: Name,
): (state: RootState) => CollectionRecord<Name>[] {
  type Buckets = Record<string, { records: CollectionRecord<Name>[] }>;
  return createSelector(
    [(state: RootState): Buckets => state.cache.partitions[collection]],
    (buckets) => Object.values(buckets).flatMap(({ records }) => records),
  );
}

/** Returns the server's last copy of one of the member's own workouts. */
export function selectSyncedWorkout(state: RootState, workoutId: string): Workout | undefined {
  return state.cache.partitions.workouts[getWorkoutBucket(workoutId)]?.records.find(
    ({ id }) => id === workoutId,
  );
}
