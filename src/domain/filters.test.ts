import { expect, test } from 'vitest';

import { matchesWorkoutFilters, type TagFilters } from './filters';
import type { WorkoutTags } from './tags';

const TAGS: WorkoutTags = {
  difficulty: 'beginner',
  goal: 'muscle',
  muscleGroups: ['chest', 'triceps'],
  durationMin: 30,
  equipment: ['dumbbells', 'bench'],
};

test.each<[string, Partial<TagFilters>, boolean]>([
  ['empty lists do not filter', { goal: [], equipment: [] }, true],
  ['values of one tag combine with OR', { muscleGroups: ['back', 'triceps'] }, true],
  ['tags combine with AND', { goal: ['muscle'], durationMin: [45] }, false],
  ['spare equipment passes', { equipment: ['dumbbells', 'bench', 'bands'] }, true],
  ['missing equipment fails', { equipment: ['dumbbells'] }, false],
])('%s', (_description, filters, expected) => {
  expect(matchesWorkoutFilters(TAGS, filters)).toBe(expected);
});

test('a workout without equipment passes any equipment filter', () => {
  expect(matchesWorkoutFilters({ ...TAGS, equipment: ['none'] }, { equipment: ['bands'] })).toBe(
    true,
  );
});
