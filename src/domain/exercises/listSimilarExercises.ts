import type { Exercise } from './exercise';

const MAX_SIMILAR_COUNT = 6;
/** Leaves room for other movements beside the variants of one. */
const MAX_COUNT_PER_FAMILY = 3;

function scoreSimilarity(exercise: Exercise, candidate: Exercise): number {
  return (
    4 * Number(candidate.pattern === exercise.pattern) +
    2 * Number(candidate.family === exercise.family) +
    2 * Number(candidate.muscleGroups[0] === exercise.muscleGroups[0]) +
    Number(candidate.mechanics === exercise.mechanics) +
    Number(candidate.isHold === exercise.isHold) +
    candidate.popularity
  );
}

/** Returns substitutes for `exercise` of its family or main muscle, closest first. */
export function listSimilarExercises(
  exercise: Exercise,
  catalogue: readonly Exercise[],
): Exercise[] {
  const countsByFamily = new Map<string, number>();
  return catalogue
    .filter(
      ({ id, family, muscleGroups }) =>
        id !== exercise.id &&
        (family === exercise.family || muscleGroups[0] === exercise.muscleGroups[0]),
    )
    .sort((left, right) => scoreSimilarity(exercise, right) - scoreSimilarity(exercise, left))
    .filter(({ family }) => {
      const count = (countsByFamily.get(family) ?? 0) + 1;
      countsByFamily.set(family, count);
      return count <= MAX_COUNT_PER_FAMILY;
    })
    .slice(0, MAX_SIMILAR_COUNT);
}
