import type { ExercisesById } from '../exercises/exercise';
import type { MuscleGroup } from '../tags';
import type { LoggedSet, SessionCreate } from './completedSession';

/** Returns the groups that the ticked `sets` train, skipping ids that `exercisesById` lacks. */
export function listTrainedMuscleGroups(
  sets: readonly LoggedSet[],
  exercisesById: ExercisesById,
): MuscleGroup[] {
  const muscleGroups = sets
    .filter((set) => set.done)
    .flatMap(({ exerciseId }) => exercisesById.get(exerciseId)?.muscleGroups ?? []);
  return [...new Set(muscleGroups)];
}

/** Fills in empty `muscleGroups`, which a device sends if it had not downloaded the catalogue. */
export function completeMuscleGroups(
  session: SessionCreate,
  exercisesById: ExercisesById,
): SessionCreate {
  return session.muscleGroups.length > 0
    ? session
    : { ...session, muscleGroups: listTrainedMuscleGroups(session.sets, exercisesById) };
}
