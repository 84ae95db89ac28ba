import * as v from 'valibot';

import { ExerciseIdSchema } from '../exercises/exercise';
import { TimestampSchema, UuidSchema } from '../scalars';
import { WorkoutSchema } from '../workouts/workout';

export const SavedWorkoutSchema = v.object({
  workoutId: UuidSchema,
  savedAt: TimestampSchema,
  /** The workout's name at the time of the save. */
  name: v.string(),
  /** Null while the workout is not public. */
  workout: v.nullable(WorkoutSchema),
});

export const SavedExerciseSchema = v.object({
  exerciseId: ExerciseIdSchema,
  savedAt: TimestampSchema,
});

export const ReceivedShareSchema = v.object({
  workoutId: UuidSchema,
  fromUsername: v.string(),
  sentAt: TimestampSchema,
  workout: WorkoutSchema,
});

export const BlockedMemberSchema = v.object({ username: v.string(), blockedAt: TimestampSchema });

export type SavedWorkout = v.InferOutput<typeof SavedWorkoutSchema>;
export type SavedExercise = v.InferOutput<typeof SavedExerciseSchema>;
export type ReceivedShare = v.InferOutput<typeof ReceivedShareSchema>;
