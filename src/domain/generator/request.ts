import * as v from 'valibot';

import {
  DifficultySchema,
  DurationSchema,
  EquipmentSchema,
  GoalSchema,
  MuscleGroupSchema,
} from '../tags';
import { WORKOUT_LIMITS } from '../workouts/workout';

/** The member's choices. `equipment` is what they have, not what the workout must use. */
export const GeneratorRequestSchema = v.object({
  goal: GoalSchema,
  difficulty: DifficultySchema,
  durationMin: DurationSchema,
  equipment: v.array(EquipmentSchema),
  muscleGroups: v.array(MuscleGroupSchema),
});

export type GeneratorRequest = v.InferOutput<typeof GeneratorRequestSchema>;

export const GENERATION_FAILED_MESSAGE = "Couldn't build a workout, try fewer limits";

const MINUTES_PER_EXERCISE = 6;

export function getExerciseCount({ durationMin }: GeneratorRequest): number {
  return Math.min(Math.floor(durationMin / MINUTES_PER_EXERCISE), WORKOUT_LIMITS.maxItems);
}

/**
 * Returns `next` for a choice in which `catchAll` (no equipment, full body) stands alone: choosing
 * it clears the other values, choosing another clears it, and an empty choice falls back to it.
 * The last value of `next` is the one chosen most recently.
 */
export function resolveCatchAll<Value>(next: readonly Value[], catchAll: Value): Value[] {
  const others = next.filter((value) => value !== catchAll);
  return others.length === 0 || next.at(-1) === catchAll ? [catchAll] : others;
}
