import * as v from 'valibot';

import { getLocalDate } from '../calendar/localDate';
import { ExerciseIdSchema } from '../exercises/exercise';
import { UuidSchema } from '../scalars';
import { MAX_LOGGED_REPS } from '../sessions/completedSession';
import { formatCount } from '../text';
import type { Workout } from '../workouts/workout';

const ActiveSetSchema = v.object({ reps: v.number(), done: v.boolean() });
const ActiveRowSchema = v.object({ exerciseId: ExerciseIdSchema, sets: v.array(ActiveSetSchema) });

/** A workout in progress. It holds a copy of the rows, so the workout may change or be deleted. */
export const ActiveSessionSchema = v.object({
  id: UuidSchema,
  workoutId: UuidSchema,
  workoutName: v.string(),
  /** The local day of `startedAt`, fixed at Start. */
  date: v.string(),
  startedAt: v.number(),
  rows: v.array(ActiveRowSchema),
  /** The row on screen. */
  rowIndex: v.number(),
  restStartedAt: v.nullable(v.number()),
});

type ActiveSet = v.InferOutput<typeof ActiveSetSchema>;
export type ActiveRow = v.InferOutput<typeof ActiveRowSchema>;
export type ActiveSession = v.InferOutput<typeof ActiveSessionSchema>;
export type StartableWorkout = Pick<Workout, 'id' | 'name' | 'items'>;

export function createActiveSession(
  workout: StartableWorkout,
  id: string,
  now: number,
): ActiveSession {
  return {
    id,
    workoutId: workout.id,
    workoutName: workout.name,
    date: getLocalDate(now),
    startedAt: now,
    rows: workout.items.map(({ exerciseId, sets, reps }) => ({
      exerciseId,
      sets: Array.from({ length: sets }, () => ({ reps, done: false })),
    })),
    rowIndex: 0,
    restStartedAt: null,
  };
}

export function countSets(rows: readonly ActiveRow[]): { doneCount: number; totalCount: number } {
  const sets = rows.flatMap((row) => row.sets);
  return { doneCount: sets.filter((set) => set.done).length, totalCount: sets.length };
}

/** Returns "3 of 12 sets". */
export function formatSetProgress(rows: readonly ActiveRow[]): string {
  const { doneCount, totalCount } = countSets(rows);
  return `${doneCount} of ${formatCount(totalCount, 'set')}`;
}

/** Returns the first row with a set left, from `rowIndex` on and then from the start, or null. */
export function findUnfinishedRowIndex({ rows, rowIndex }: ActiveSession): number | null {
  const indexes = rows.flatMap((row, index) => (row.sets.every((set) => set.done) ? [] : index));
  return indexes.find((index) => index >= rowIndex) ?? indexes[0] ?? null;
}

export function moveToRow(session: ActiveSession, rowIndex: number): ActiveSession {
  return session.rows[rowIndex] ? { ...session, rowIndex } : session;
}

function patchSet(session: ActiveSession, setIndex: number, patch: Partial<ActiveSet>) {
  const rows = session.rows.map((row, rowIndex) => {
    if (rowIndex !== session.rowIndex) {
      return row;
    }
    const sets = row.sets.map((set, index) => (index === setIndex ? { ...set, ...patch } : set));
    return { ...row, sets };
  });
  return { ...session, rows };
}

/** Ticks a set of the current row and starts the rest. A row's last tick moves on. */
export function tickSet(session: ActiveSession, setIndex: number, now: number): ActiveSession {
  const tickedSession = patchSet(session, setIndex, { done: true });
  const rowIndex = findUnfinishedRowIndex(tickedSession);
  return rowIndex === null
    ? endRest(tickedSession)
    : { ...tickedSession, rowIndex, restStartedAt: now };
}

export function untickSet(session: ActiveSession, setIndex: number): ActiveSession {
  return patchSet(session, setIndex, { done: false });
}

/** Changes the reps of a set of the current row. A cleared input (`reps` 0) changes nothing. */
export function changeSetReps(
  session: ActiveSession,
  setIndex: number,
  reps: number,
): ActiveSession {
  return reps < 1
    ? session
    : patchSet(session, setIndex, { reps: Math.min(reps, MAX_LOGGED_REPS) });
}

export function endRest(session: ActiveSession): ActiveSession {
  return { ...session, restStartedAt: null };
}
