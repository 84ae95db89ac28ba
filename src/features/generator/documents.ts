import * as v from 'valibot';

import { BuiltWorkoutSchema } from '@/domain/generator/builtWorkout';
import { GeneratorRequestSchema } from '@/domain/generator/request';
import { defineLocalDocument } from '@/state/localDocument';

const FeaturedResultSchema = v.object({
  kind: v.literal('featured'),
  request: GeneratorRequestSchema,
  workoutId: v.string(),
  /** The featured matches shown for this request so far, the current one included. */
  shownWorkoutIds: v.array(v.string()),
});

const BuiltResultSchema = v.object({
  kind: v.literal('built'),
  request: GeneratorRequestSchema,
  /** Assigned before Save, so that a session started earlier refers to the saved workout. */
  workoutId: v.string(),
  ...BuiltWorkoutSchema.entries,
  keptExerciseIds: v.array(v.string()),
  /** Stays true if the saved workout is deleted, since its id can never be used again. */
  wasSaved: v.boolean(),
});

export type FeaturedResult = v.InferOutput<typeof FeaturedResultSchema>;
export type BuiltResult = v.InferOutput<typeof BuiltResultSchema>;
export type GeneratorResult = FeaturedResult | BuiltResult;

export const requestDocument = defineLocalDocument('generatorRequest', GeneratorRequestSchema, {
  goal: 'muscle',
  difficulty: 'intermediate',
  durationMin: 30,
  equipment: ['none'],
  muscleGroups: ['fullBody'],
});

export const resultDocument = defineLocalDocument(
  'generatorResult',
  v.nullable(v.variant('kind', [FeaturedResultSchema, BuiltResultSchema])),
  null,
);

export const excludedIdsDocument = defineLocalDocument(
  'excludedExerciseIds',
  v.array(v.string()),
  [],
);
