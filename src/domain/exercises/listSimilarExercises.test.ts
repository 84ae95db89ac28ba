import { expect, it } from 'vitest';

import { loadCatalogue } from '../../../server/catalogue/loadCatalogue';
import { listSimilarExercises } from './listSimilarExercises';

const catalogue = loadCatalogue();
const similarIdsById = new Map(
  catalogue.map((exercise) => [
    exercise.id,
    listSimilarExercises(exercise, catalogue).map(({ id }) => id),
  ]),
);

it.each([
  ['barbell-bench-press', 'dumbbell-bench-press'],
  ['push-up', 'dumbbell-bench-press'],
  ['pull-up', 'lat-pulldown'],
  ['barbell-back-squat', 'leg-press'],
  ['barbell-romanian-deadlift', 'dumbbell-romanian-deadlift'],
])('%s has the substitute %s', (exerciseId, expectedId) => {
  expect(similarIdsById.get(exerciseId)).toContain(expectedId);
});

it('every exercise has six similar ones other than itself', () => {
  const counts = [...similarIdsById].map(([id, ids]) => ids.filter((other) => other !== id).length);
  expect(new Set(counts)).toEqual(new Set([6]));
});
