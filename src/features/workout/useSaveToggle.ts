import { useRunAction } from '@/components/ui/useRunAction';
import type { Workout } from '@/domain/workouts/workout';
import { useAppSelector } from '@/state/hooks';
import { saveWorkout, selectIsWorkoutSaved, selectSaveCount, unsaveWorkout } from '@/state/saves';

export function useSaveToggle(workout: Workout) {
  const runAction = useRunAction();
  const isSaved = useAppSelector((state) => selectIsWorkoutSaved(state, workout.id));
  const saveCount = useAppSelector((state) => selectSaveCount(state, workout));

  function toggleSave() {
    void runAction(isSaved ? unsaveWorkout(workout.id) : saveWorkout(workout));
  }

  return { isSaved, saveCount, toggleSave };
}
