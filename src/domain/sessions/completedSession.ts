import * as v from 'valibot';

import { ExerciseIdSchema } from '../exercises/exercise';
import { createIntegerSchema, TimestampSchema, UuidSchema } from '../scalars';
import { MuscleGroupSchema } from '../tags';
import { WORKOUT_LIMITS, WorkoutNameSchema } from '../workouts/workout';

export const MAX_LOGGED_REPS = 999;
const MAX_SET_COUNT = WORKOUT_LIMITS.maxItems * WORKOUT_LIMITS.maxSets;
const DATE_MESSAGE = 'Expected a calendar date as YYYY-MM-DD between 1970 and 2199';

export function isCalendarDate(date: string): boolean {
  // An impossible day such as 02-30 is either invalid or rolls over, and fails the round trip.
  const isoTimestamp = `${date}T00:00:00.000Z`;
  return date >= '1970' && date < '2200' && new Date(isoTimestamp).toJSON() === isoTimestamp;
}

const LoggedSetSchema = v.object({
  exerciseId: ExerciseIdSchema,
  /** Counts from 0 across all rows of the same exercise. */
  setIndex: createIntegerSchema(0, MAX_SET_COUNT, `Expected an integer from 0 to ${MAX_SET_COUNT}`),
  reps: createIntegerSchema(0, MAX_LOGGED_REPS, `Expected an integer from 0 to ${MAX_LOGGED_REPS}`),
  done: v.boolean('Expected true or false'),
});

const sessionEntries = {
  id: UuidSchema,
  /** Not a foreign key: the workout may be deleted, or generated and never saved. */
  workoutId: UuidSchema,
  workoutName: WorkoutNameSchema,
  /** The local day on which the session started. */
  date: v.pipe(v.string(DATE_MESSAGE), v.check(isCalendarDate, DATE_MESSAGE)),
  startedAt: TimestampSchema,
  finishedAt: TimestampSchema,
  sets: v.pipe(
    v.array(LoggedSetSchema),
    v.minLength(1, 'Expected at least 1 set'),
    v.maxLength(MAX_SET_COUNT, `Expected at most ${MAX_SET_COUNT} sets`),
  ),
  muscleGroups: v.pipe(
    v.array(MuscleGroupSchema),
    v.transform((groups) => [...new Set(groups)]),
  ),
};

export const SessionCreateSchema = v.pipe(
  v.object(sessionEntries),
  v.forward(
    v.check(
      (session) => session.finishedAt >= session.startedAt,
      'Expected finishedAt to be at or after startedAt',
    ),
    ['finishedAt'],
  ),
);

export const CompletedSessionSchema = v.object({
  ...sessionEntries,
  workoutName: v.string(),
  uid: UuidSchema,
  isWorkoutDeleted: v.boolean(),
});

export type LoggedSet = v.InferOutput<typeof LoggedSetSchema>;
export type SessionCreate = v.InferOutput<typeof SessionCreateSchema>;
export type CompletedSession = v.InferOutput<typeof CompletedSessionSchema>;
