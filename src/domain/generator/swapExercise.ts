import filter from 'lodash/filter';

import type { Exercise } from '../exercises/exercise';
import { createBalanceRater } from './balance';
import { assembleWorkout, type BuiltWorkout, lookUpPicks } from './builtWorkout';
import { getBodyRegion } from './muscleGroups';
import { PENALTIES } from './penalties';
import type { ExercisePick } from './pickExercises';
import { listQualifyingExercises, type PoolSource } from './pool';
import type { GeneratorRequest } from './request';
import { getSuitabilityPenalty } from './suitability';

/** The row of `built` that holds `exerciseId`. */
type SwapTarget = { request: GeneratorRequest; built: BuiltWorkout; exerciseId: string };

function fitsTurn(exercise: Exercise, pick: ExercisePick): boolean {
  return pick.turnGroup === 'fullBody'
    ? getBodyRegion(exercise) === getBodyRegion(pick.exercise)
    : exercise.muscleGroups.includes(pick.turnGroup);
}

/** Returns the exercises that could take the row's turn and are not in the workout, best first. */
export function listAlternatives(
  { request, built, exerciseId }: SwapTarget,
  source: PoolSource,
): Exercise[] {
  const picks = lookUpPicks(built, source.catalogue);
  const replaced = picks.find((pick) => pick.exercise.id === exerciseId);
  if (!replaced) {
    return [];
  }
  const picked = picks.map((pick) => pick.exercise);
  const others = picked.filter((exercise) => exercise !== replaced.exercise);
  const rateBalance = createBalanceRater(others, replaced.turnGroup, request.goal);
  const pool = listQualifyingExercises(request, source);

  return filter(pool, (exercise) => fitsTurn(exercise, replaced) && !picked.includes(exercise))
    .map((exercise) => ({
      exercise,
      penalty:
        getSuitabilityPenalty(exercise, request) +
        rateBalance(exercise) +
        (exercise.pattern === replaced.exercise.pattern ? 0 : PENALTIES.swapChangesPattern),
    }))
    .sort((left, right) => left.penalty - right.penalty)
    .map(({ exercise }) => exercise);
}

/** Puts `replacement` at the row's index, or removes the row if there is no replacement. */
export function swapExercise(
  { request, built, exerciseId }: SwapTarget,
  replacement: Exercise | undefined,
  catalogue: readonly Exercise[],
): BuiltWorkout {
  const picks = lookUpPicks(built, catalogue).flatMap((pick) => {
    if (pick.exercise.id !== exerciseId) {
      return pick;
    }
    return replacement ? { ...pick, exercise: replacement } : [];
  });
  return assembleWorkout(request, picks);
}
