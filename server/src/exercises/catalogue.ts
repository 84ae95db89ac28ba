import { hash } from 'node:crypto';

import { sql } from 'drizzle-orm';

import {
  type Exercise,
  type ExercisesById,
  indexExercisesById,
} from '../../../src/domain/exercises/exercise';
import type { Database } from '../db/database';
import { exercises } from '../db/schema';
import { createFieldError } from '../http/HttpError';

export const UNKNOWN_EXERCISE_MESSAGE = "This exercise isn't in the exercise list";

export type Catalogue = {
  exercisesById: ExercisesById;
  /** A digest of the exercises, as a quoted entity tag. */
  version: string;
};

async function upsertExercises(database: Database, shippedExercises: Exercise[]): Promise<void> {
  const rows = shippedExercises.map((exercise, position) => {
    const { id, name, muscleGroups, equipment, difficulty, instructions, ...traits } = exercise;
    return { id, name, muscleGroups, equipment, difficulty, instructions, traits, position };
  });
  await database
    .insert(exercises)
    .values(rows)
    .onConflictDoUpdate({
      target: exercises.id,
      set: {
        name: sql`excluded.name`,
        formerNames: sql`array_remove(${exercises.formerNames} || ${exercises.name}, excluded.name)`,
        muscleGroups: sql`excluded.muscle_groups`,
        equipment: sql`excluded.equipment`,
        difficulty: sql`excluded.difficulty`,
        instructions: sql`excluded.instructions`,
        traits: sql`excluded.traits`,
        position: sql`excluded.position`,
      },
    });
}

/**
 * Stores `shippedExercises` and returns the whole catalogue. An exercise of an earlier release is
 * kept, since workouts may use it, and a renamed one gains its former names as aliases.
 */
export async function storeCatalogue(
  database: Database,
  shippedExercises: Exercise[],
): Promise<Catalogue> {
  await upsertExercises(database, shippedExercises);
  const rows = await database.select().from(exercises).orderBy(exercises.position, exercises.id);
  const storedExercises = rows.map(({ traits, formerNames, position, ...columns }) => ({
    ...columns,
    ...traits,
    aliases: [...new Set([...traits.aliases, ...formerNames])],
  }));
  return {
    exercisesById: indexExercisesById(storedExercises),
    version: `"${hash('sha256', JSON.stringify(storedExercises)).slice(0, 16)}"`,
  };
}

/** Throws for the first of `rows`, the body's list `field`, whose exercise is unknown. */
export function assertKnownExercises(
  catalogue: Catalogue,
  field: string,
  rows: readonly { exerciseId: string }[],
): void {
  const index = rows.findIndex((row) => !catalogue.exercisesById.has(row.exerciseId));
  if (index !== -1) {
    throw createFieldError(
      'invalidInput',
      `${field}.${index}.exerciseId`,
      UNKNOWN_EXERCISE_MESSAGE,
    );
  }
}
