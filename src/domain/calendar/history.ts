import type { ExercisesById } from '../exercises/exercise';
import type { CompletedSession, LoggedSet } from '../sessions/completedSession';
import { MUSCLE_GROUP_VALUES, type MuscleGroup } from '../tags';
import type { SetScheme } from '../workouts/setScheme';
import type { Week } from './localDate';

export type MuscleSetCount = { muscleGroup: MuscleGroup; setCount: number };
type WeekSummary = { sessionCount: number; setCount: number; muscleSetCounts: MuscleSetCount[] };
type PerformedExercise = { exerciseId: string; schemes: SetScheme[] };

/** Counts each ticked set of `week` once for every group that its exercise lists, highest first. */
export function summarizeWeek(
  week: Week,
  sessions: readonly Pick<CompletedSession, 'date' | 'sets'>[],
  exercisesById: ExercisesById,
): WeekSummary {
  const weekSessions = sessions.filter(
    ({ date }) => date >= week.firstDate && date <= week.lastDate,
  );
  const doneSets = weekSessions.flatMap(({ sets }) => sets).filter((set) => set.done);
  const muscleSetCounts = MUSCLE_GROUP_VALUES.map((muscleGroup) => ({
    muscleGroup,
    setCount: doneSets.filter(({ exerciseId }) =>
      exercisesById.get(exerciseId)?.muscleGroups.includes(muscleGroup),
    ).length,
  }))
    .filter(({ setCount }) => setCount > 0)
    .sort((left, right) => right.setCount - left.setCount);
  return { sessionCount: weekSessions.length, setCount: doneSets.length, muscleSetCounts };
}

/** Groups consecutive ticked sets by exercise, then by reps: 10, 10, 8 gives 2 × 10 and 1 × 8. */
export function listPerformedExercises(sets: readonly LoggedSet[]): PerformedExercise[] {
  const exercises: PerformedExercise[] = [];
  for (const { exerciseId, reps } of sets.filter((set) => set.done)) {
    const lastExercise = exercises.at(-1);
    const lastScheme = lastExercise?.schemes.at(-1);
    if (lastExercise?.exerciseId !== exerciseId) {
      exercises.push({ exerciseId, schemes: [{ sets: 1, reps }] });
    } else if (lastScheme?.reps === reps) {
      lastScheme.sets += 1;
    } else {
      lastExercise.schemes.push({ sets: 1, reps });
    }
  }
  return exercises;
}

/** Maps each muscle group in `sessions` to the latest date on which it was trained. */
export function findLastTrainedDates(
  sessions: readonly Pick<CompletedSession, 'date' | 'muscleGroups'>[],
): Map<MuscleGroup, string> {
  const lastDates = new Map<MuscleGroup, string>();
  for (const { date, muscleGroups } of sessions) {
    for (const muscleGroup of muscleGroups) {
      if (date > (lastDates.get(muscleGroup) ?? '')) {
        lastDates.set(muscleGroup, date);
      }
    }
  }
  return lastDates;
}
