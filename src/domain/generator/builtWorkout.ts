import * as v from 'valibot';

import type { Exercise } from '../exercises/exercise';
import { MuscleGroupSchema, type WorkoutTags } from '../tags';
import { resolveEquipmentTag } from '../workouts/deriveTags';
import { estimateMinutes, roundToDurationTag } from '../workouts/duration';
import { getSetScheme } from '../workouts/setScheme';
import { WorkoutContentSchema } from '../workouts/workout';
import { describeWorkout } from './describeWorkout';
import { TURN_ORDER } from './muscleGroups';
import type { ExercisePick } from './pickExercises';
import { type GeneratorRequest, getExerciseCount } from './request';

export const BuiltWorkoutSchema = v.object({
  workout: WorkoutContentSchema,
  /** The group in whose turn each row was picked, in the order of the rows. */
  turns: v.array(v.object({ exerciseId: v.string(), turnGroup: MuscleGroupSchema })),
});

export type BuiltWorkout = v.InferOutput<typeof BuiltWorkoutSchema>;

const PHASES = [
  'olympicLift',
  'barbellCompound',
  'heavyCompound',
  'lightCompound',
  'conditioning',
  'isolation',
  'core',
] as const;

function getPhase(exercise: Exercise): (typeof PHASES)[number] {
  if (exercise.muscleGroups[0] === 'core') {
    return 'core';
  }
  if (exercise.mechanics === 'isolation') {
    return 'isolation';
  }
  if (exercise.pattern === 'olympicLift') {
    return 'olympicLift';
  }
  if (exercise.isHold || exercise.pattern === 'conditioning') {
    return 'conditioning';
  }
  if (exercise.repRange === 'high' || exercise.equipment.includes('none')) {
    return 'lightCompound';
  }
  const isMainLift = exercise.equipment.includes('barbell') && !exercise.isPerSide;
  return isMainLift ? 'barbellCompound' : 'heavyCompound';
}

function comparePhases(left: ExercisePick, right: ExercisePick): number {
  return PHASES.indexOf(getPhase(left.exercise)) - PHASES.indexOf(getPhase(right.exercise));
}

/** Returns `picks` in training order: compounds first and core work last. */
export function sortPicks(picks: readonly ExercisePick[]): ExercisePick[] {
  return [...picks].sort(comparePhases);
}

/** Returns the picks of `built`, without those whose exercise is not in `exercises`. */
export function lookUpPicks(built: BuiltWorkout, exercises: readonly Exercise[]): ExercisePick[] {
  return built.turns.flatMap(({ exerciseId, turnGroup }) => {
    const exercise = exercises.find(({ id }) => id === exerciseId);
    return exercise ? { exercise, turnGroup } : [];
  });
}

/** Gives `picks` their sets and reps, tags, name and description. */
export function assembleWorkout(
  request: GeneratorRequest,
  picks: readonly ExercisePick[],
): BuiltWorkout {
  const { goal, difficulty } = request;
  const exercises = picks.map((pick) => pick.exercise);
  const items = exercises.map(({ id }) => ({ exerciseId: id, ...getSetScheme(goal, difficulty) }));
  const isShort = picks.length < getExerciseCount(request);
  const tags: WorkoutTags = {
    goal,
    difficulty,
    durationMin: isShort ? roundToDurationTag(estimateMinutes(items)) : request.durationMin,
    muscleGroups: TURN_ORDER.filter((group) => picks.some((pick) => pick.turnGroup === group)),
    equipment: resolveEquipmentTag([], exercises),
  };
  return {
    workout: { ...describeWorkout(tags), ...tags, items, visibility: 'private' },
    turns: picks.map(({ exercise, turnGroup }) => ({ exerciseId: exercise.id, turnGroup })),
  };
}
