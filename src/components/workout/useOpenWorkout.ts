import { router } from 'expo-router';

import type { Workout } from '@/domain/workouts/workout';
import { useAppDispatch } from '@/state/hooks';
import { remoteApi } from '@/state/remoteApi';

/** Returns a function that opens a workout's screen, which shows the given copy while it refetches. */
export function useOpenWorkout() {
  const dispatch = useAppDispatch();

  return function openWorkout(workout: Workout) {
    dispatch(
      remoteApi.util.upsertQueryEntries([
        { endpointName: 'workout', arg: workout.id, value: workout },
      ]),
    );
    router.navigate(`/w/${workout.id}`);
  };
}
