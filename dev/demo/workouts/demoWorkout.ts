import { randomUUID } from 'node:crypto';

import * as v from 'valibot';

import type { ExercisesById } from '../../../src/domain/exercises/exercise';
import type { Difficulty, Goal } from '../../../src/domain/tags';
import {
  listMainMuscleGroups,
  lookUpExercises,
  resolveEquipmentTag,
} from '../../../src/domain/workouts/deriveTags';
import { estimateMinutes, roundToDurationTag } from '../../../src/domain/workouts/duration';
import { type WorkoutCreate, WorkoutCreateSchema } from '../../../src/domain/workouts/workout';
import type { DemoAuthor } from '../demoAccounts';
import { TEST_LOGINS } from '../testLogins';

export type DemoWorkout = {
  name: string;
  author: DemoAuthor;
  description: string;
  difficulty: Difficulty;
  goal: Goal;
  isFullBody?: true;
  /** How many audience accounts save it. */
  saveCount: number;
  rows: [exerciseId: string, sets: number, reps: number][];
};

/** Derives the muscle, duration and equipment tags from the rows, as the builder does. */
export function toWorkoutCreate(workout: DemoWorkout, exercisesById: ExercisesById): WorkoutCreate {
  const items = workout.rows.map(([exerciseId, sets, reps]) => ({ exerciseId, sets, reps }));
  const exercises = lookUpExercises(items, exercisesById);
  return v.parse(WorkoutCreateSchema, {
    ...workout,
    id: randomUUID(),
    items,
    muscleGroups: workout.isFullBody ? ['fullBody'] : listMainMuscleGroups(exercises),
    durationMin: roundToDurationTag(estimateMinutes(items)),
    equipment: resolveEquipmentTag([], exercises),
    visibility: workout.author === TEST_LOGINS.member.username ? 'private' : 'public',
  });
}
