import filter from 'lodash/filter';

import type { Exercise } from '../exercises/exercise';
import { isEquipmentAvailable } from '../filters';
import type { Workout } from '../workouts/workout';
import type { GeneratorRequest } from './request';

const EXACT_TAG_KEYS = ['goal', 'difficulty', 'durationMin'] as const;
const MAX_NEAR_MISS_DIFFERENCES = 2;
const MAX_NEAR_MISS_COUNT = 3;

export type FeaturedSource = { catalogue: readonly Exercise[]; featured: readonly Workout[] };

/** `focusedExerciseIds` holds the exercises whose main group is a chosen one. */
function matchesMuscleGroups(
  workout: Workout,
  { muscleGroups }: GeneratorRequest,
  focusedExerciseIds: ReadonlySet<string>,
): boolean {
  if (!muscleGroups.every((group) => workout.muscleGroups.includes(group))) {
    return false;
  }
  const isSameSet = workout.muscleGroups.every((group) => muscleGroups.includes(group));
  const focusedItems = filter(workout.items, (item) => focusedExerciseIds.has(item.exerciseId));
  return isSameSet || focusedItems.length > workout.items.length / 2;
}

/**
 * Returns the featured workouts that need only available equipment and train a chosen group, with
 * the number of tags in which each differs from `request`: closest first, then most saved.
 */
function rankFeatured(request: GeneratorRequest, { catalogue, featured }: FeaturedSource) {
  const relevant = filter(
    featured,
    (workout) =>
      isEquipmentAvailable(workout.equipment, request.equipment) &&
      workout.muscleGroups.some((group) => request.muscleGroups.includes(group)),
  );
  if (relevant.length === 0) {
    return [];
  }
  const focused = filter(catalogue, ({ muscleGroups }) =>
    request.muscleGroups.includes(muscleGroups[0]),
  );
  const focusedExerciseIds = new Set(focused.map(({ id }) => id));
  return relevant
    .map((workout) => ({
      workout,
      differenceCount:
        EXACT_TAG_KEYS.filter((key) => workout[key] !== request[key]).length +
        (matchesMuscleGroups(workout, request, focusedExerciseIds) ? 0 : 1),
    }))
    .sort(
      (left, right) =>
        left.differenceCount - right.differenceCount ||
        right.workout.saveCount - left.workout.saveCount,
    );
}

/** Returns the featured workouts whose tags match `request`, most saved first. */
export function listFeaturedMatches(request: GeneratorRequest, source: FeaturedSource): Workout[] {
  const featured = filter(source.featured, (workout) =>
    EXACT_TAG_KEYS.every((key) => workout[key] === request[key]),
  );
  return rankFeatured(request, { catalogue: source.catalogue, featured })
    .filter(({ differenceCount }) => differenceCount === 0)
    .map(({ workout }) => workout);
}

/** Returns the closest featured workouts that the member can do but that do not match. */
export function listNearMisses(request: GeneratorRequest, source: FeaturedSource): Workout[] {
  return rankFeatured(request, source)
    .filter(
      ({ differenceCount }) => differenceCount > 0 && differenceCount <= MAX_NEAR_MISS_DIFFERENCES,
    )
    .slice(0, MAX_NEAR_MISS_COUNT)
    .map(({ workout }) => workout);
}
