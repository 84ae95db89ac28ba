import type { Workout } from '../workouts/workout';
import { assembleWorkout, type BuiltWorkout, lookUpPicks, sortPicks } from './builtWorkout';
import { type FeaturedSource, listFeaturedMatches } from './featuredMatches';
import { pickExercises } from './pickExercises';
import { listQualifyingExercises, MIN_POOL_SIZE, type PoolSource } from './pool';
import type { GeneratorRequest } from './request';

export type GeneratorSource = PoolSource &
  FeaturedSource & {
    /** An integer. The same seed and inputs give the same workout. */
    seed: number;
    /** For Regenerate: the last workout built for this request, and the rows to keep from it. */
    previous?: BuiltWorkout & { keptExerciseIds?: readonly string[] };
  };

type Generation =
  { kind: 'featured'; workout: Workout } | ({ kind: 'built' } & BuiltWorkout) | { kind: 'none' };

/** Returns the most saved featured match, or else builds a workout from the catalogue. */
export function generateWorkout(request: GeneratorRequest, source: GeneratorSource): Generation {
  const [featuredMatch] = listFeaturedMatches(request, source);
  if (featuredMatch) {
    return { kind: 'featured', workout: featuredMatch };
  }

  const pool = listQualifyingExercises(request, source);
  if (pool.length < MIN_POOL_SIZE) {
    return { kind: 'none' };
  }

  const { seed, previous } = source;
  const previousPicks = previous ? lookUpPicks(previous, pool) : [];
  const picks = pickExercises(request, pool, {
    seed,
    keptPicks: previousPicks.filter((pick) =>
      previous?.keptExerciseIds?.includes(pick.exercise.id),
    ),
    previousExerciseIds: previousPicks.map((pick) => pick.exercise.id),
  });
  return { kind: 'built', ...assembleWorkout(request, sortPicks(picks)) };
}
