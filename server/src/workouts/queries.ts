import { eq, sql } from 'drizzle-orm';

import type { User } from '../../../src/domain/accounts/account';
import { getWorkoutPermissions } from '../../../src/domain/workouts/permissions';
import type { Workout } from '../../../src/domain/workouts/workout';
import { type Database, defineQuery } from '../db/database';
import { workouts } from '../db/schema';
import { HttpError, createWorkoutRemovedError } from '../http/HttpError';
import { workoutFields } from './workoutFields';

const selectWorkout = defineQuery((database) =>
  database
    .select(workoutFields)
    .from(workouts)
    .where(eq(workouts.id, sql.placeholder('id')))
    .prepare('select_workout'),
);

export async function findWorkout(database: Database, id: string): Promise<Workout | undefined> {
  const [workout] = await selectWorkout(database).execute({ id });
  return workout;
}

export async function getExistingWorkout(database: Database, id: string): Promise<Workout> {
  const workout = await findWorkout(database, id);
  if (!workout) {
    throw createWorkoutRemovedError();
  }
  return workout;
}

export function assertCanEdit(workout: Workout, viewer: User): void {
  if (!getWorkoutPermissions(workout, viewer).canEdit) {
    throw new HttpError('forbidden', 'Only its owner can change this workout');
  }
}
