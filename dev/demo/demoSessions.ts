import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import range from 'lodash/range';

import type { ExercisesById } from '../../src/domain/exercises/exercise';
import type { SessionCreate } from '../../src/domain/sessions/completedSession';
import { createActiveSession } from '../../src/domain/training/activeSession';
import { buildSessionRecord } from '../../src/domain/training/buildSessionRecord';
import { estimateMinutes } from '../../src/domain/workouts/duration';
import type { Workout } from '../../src/domain/workouts/workout';

const HISTORY_DAY_COUNT = 56;
const MISSED_DAY_INTERVAL = 11;

const WORKOUT_NAME_BY_WEEKDAY: Record<string, string> = {
  Monday: 'Monday Upper',
  Wednesday: 'Midweek Lower',
  Friday: 'Two Dumbbells, Whole Body',
  Sunday: 'Core in 15',
};

export function getSessionStart(now: Date, daysAgo: number): Date {
  return set(subDays(now, daysAgo), { hours: 7, minutes: (daysAgo * 13) % 45 });
}

/** The private member's weekly routine up to `now`, with an occasional missed day. */
export function listMemberHistory(now: Date): { workoutName: string; startTime: Date }[] {
  return range(HISTORY_DAY_COUNT).flatMap((daysAgo) => {
    const startTime = getSessionStart(now, daysAgo);
    const workoutName = WORKOUT_NAME_BY_WEEKDAY[format(startTime, 'EEEE')];
    const isMissed = (daysAgo + 1) % MISSED_DAY_INTERVAL === 0;
    return workoutName && !isMissed && startTime < now ? { workoutName, startTime } : [];
  });
}

/** A session in which every set of `workout` was done as written. */
export function buildDemoSession(
  workout: Workout,
  startTime: Date,
  exercisesById: ExercisesById,
): SessionCreate {
  const session = createActiveSession(workout, randomUUID(), startTime.getTime());
  const rows = session.rows.map((row) => ({
    ...row,
    sets: row.sets.map(({ reps }) => ({ reps, done: true })),
  }));
  const finishTime = addMinutes(startTime, estimateMinutes(workout.items));
  return buildSessionRecord({ ...session, rows }, exercisesById, finishTime.getTime());
}
