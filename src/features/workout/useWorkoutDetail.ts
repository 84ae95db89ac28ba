import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import * as v from 'valibot';

import { UuidSchema } from '@/domain/scalars';
import type { Workout } from '@/domain/workouts/workout';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import type { ActionFailure } from '@/state/outcome';
import { useWorkoutQuery } from '@/state/remoteApi';
import { toActionFailure } from '@/state/remoteErrors';
import { refreshAccount } from '@/state/sync';
import { selectCachedWorkout, selectDeletedWorkoutIds } from '@/state/workouts';

export type MissingWorkoutDetail =
  | { status: 'loading' }
  | { status: 'removed' }
  | { status: 'failed'; failure: ActionFailure; retryRequest: () => void };

type WorkoutDetail = { status: 'loaded'; workout: Workout } | MissingWorkoutDetail;

/** Returns the best copy of a workout that the device has, and refreshes it in the background. */
export function useWorkoutDetail(workoutId: string, viewerUid: string | undefined): WorkoutDetail {
  const dispatch = useAppDispatch();
  const cachedWorkout = useAppSelector((state) => selectCachedWorkout(state, workoutId));
  const isDeleted = useAppSelector((state) => selectDeletedWorkoutIds(state).has(workoutId));
  const canExist = !isDeleted && v.is(UuidSchema, workoutId);
  const isCached = cachedWorkout !== undefined;
  // Only the cached copy of an own workout has its pending edits.
  const isOwn = isCached && cachedWorkout.ownerUid === viewerUid;
  const { currentData, error, refetch } = useWorkoutQuery(
    canExist && !isOwn ? workoutId : skipToken,
  );

  useEffect(() => {
    if (isCached) {
      void dispatch(refreshAccount());
    }
  }, [dispatch, isCached]);

  const failure = error && toActionFailure(error);
  if (!canExist || failure?.code === 'notFound') {
    return { status: 'removed' };
  }
  const workout = currentData ?? cachedWorkout;
  if (workout) {
    return { status: 'loaded', workout };
  }
  return failure ? { status: 'failed', failure, retryRequest: refetch } : { status: 'loading' };
}
