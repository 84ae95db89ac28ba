import type { ExercisesById } from '../exercises/exercise';
import type { LoggedSet, SessionCreate } from '../sessions/completedSession';
import { listTrainedMuscleGroups } from '../sessions/trainedMuscleGroups';
import type { ActiveRow, ActiveSession } from './activeSession';

function listLoggedSets(rows: readonly ActiveRow[]): LoggedSet[] {
  const setCountsByExercise = new Map<string, number>();
  return rows.flatMap(({ exerciseId, sets }) => {
    const firstSetIndex = setCountsByExercise.get(exerciseId) ?? 0;
    setCountsByExercise.set(exerciseId, firstSetIndex + sets.length);
    return sets.map((set, index) => ({ exerciseId, setIndex: firstSetIndex + index, ...set }));
  });
}

/** Returns the record that Finish writes. Its muscle groups come from the ticked sets only. */
export function buildSessionRecord(
  { id, workoutId, workoutName, date, startedAt, rows }: ActiveSession,
  exercisesById: ExercisesById,
  now: number,
): SessionCreate {
  const sets = listLoggedSets(rows);
  return {
    id,
    workoutId,
    workoutName,
    date,
    startedAt,
    // The device's clock may have been set back since Start.
    finishedAt: Math.max(now, startedAt),
    sets,
    muscleGroups: listTrainedMuscleGroups(sets, exercisesById),
  };
}
