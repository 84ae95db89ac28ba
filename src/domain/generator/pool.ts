import filter from 'lodash/filter';

import type { Exercise } from '../exercises/exercise';
import { isEquipmentAvailable } from '../filters';
import type { GeneratorRequest } from './request';

export const MIN_POOL_SIZE = 3;

export type PoolSource = {
  catalogue: readonly Exercise[];
  /** Exercises that the member does not want suggested. */
  excludedExerciseIds?: readonly string[];
};

/** Returns the pool: the exercises that qualify for `request`. Level plays no part in it. */
export function listQualifyingExercises(
  { equipment, muscleGroups }: GeneratorRequest,
  { catalogue, excludedExerciseIds }: PoolSource,
): Exercise[] {
  const excludedIds = new Set(excludedExerciseIds);
  const isFullBody = muscleGroups.includes('fullBody');
  return filter(
    catalogue,
    (exercise) =>
      (isFullBody || exercise.muscleGroups.some((group) => muscleGroups.includes(group))) &&
      isEquipmentAvailable(exercise.equipment, equipment) &&
      !excludedIds.has(exercise.id),
  );
}
