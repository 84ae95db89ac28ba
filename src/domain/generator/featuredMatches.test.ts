import { describe, expect, test } from 'vitest';

import { buildFeatured, buildRequest, CATALOGUE } from '../../../test/support/generator';
import type { Workout } from '../workouts/workout';
import { listFeaturedMatches, listNearMisses } from './featuredMatches';
import { generateWorkout } from './generateWorkout';

const REQUEST = buildRequest();

function buildItems(...exerciseIds: string[]) {
  return exerciseIds.map((exerciseId) => ({ exerciseId, sets: 3, reps: 10 }));
}

function buildSource(...featured: Workout[]) {
  return { catalogue: CATALOGUE, featured: Object.freeze(featured), seed: 1 };
}

describe('a featured workout', () => {
  test.each<[string, Partial<Workout>]>([
    ['the same tags', {}],
    ['no need for equipment', { equipment: ['none'] }],
    ['the same groups, whatever its rows', { items: buildItems('diamond-push-up') }],
    [
      'a further group and over half its rows for the chosen one',
      { muscleGroups: ['chest', 'core'], items: buildItems('push-up', 'wide-push-up', 'plank') },
    ],
  ])('matches with %s', (_description, overrides) => {
    const workout = buildFeatured(overrides);

    expect(generateWorkout(REQUEST, buildSource(workout))).toEqual({ kind: 'featured', workout });
  });

  test.each<[string, Partial<Workout>]>([
    ['another goal', { goal: 'strength' }],
    ['another difficulty', { difficulty: 'beginner' }],
    ['another duration', { durationMin: 30 }],
    ['unavailable equipment', { equipment: ['dumbbells', 'bench'] }],
    ['another group', { muscleGroups: ['back'] }],
    [
      'a further group and half its rows for the chosen one',
      { muscleGroups: ['chest', 'triceps'], items: buildItems('push-up', 'diamond-push-up') },
    ],
  ])('does not match with %s', (_description, overrides) => {
    expect(generateWorkout(REQUEST, buildSource(buildFeatured(overrides))).kind).toBe('built');
  });

  test('does not match if it covers only some of the chosen groups', () => {
    const request = buildRequest({ muscleGroups: ['chest', 'back'] });

    expect(listFeaturedMatches(request, buildSource(buildFeatured()))).toEqual([]);
  });

  test('matches even when too few exercises qualify to build one', () => {
    const source = { ...buildSource(buildFeatured()), catalogue: [] };

    expect(generateWorkout(REQUEST, source).kind).toBe('featured');
  });
});

test('matches come most saved first', () => {
  const featured = [3, 40, 12].map((saveCount) => buildFeatured({ saveCount }));

  const matches = listFeaturedMatches(REQUEST, buildSource(...featured));

  expect(matches.map(({ saveCount }) => saveCount)).toEqual([40, 12, 3]);
});

describe('near misses', () => {
  test('come closest first', () => {
    const twoTagsOff = buildFeatured({ goal: 'strength', durationMin: 30, saveCount: 50 });
    const oneTagOff = buildFeatured({ durationMin: 30 });

    expect(listNearMisses(REQUEST, buildSource(twoTagsOff, oneTagOff))).toEqual([
      oneTagOff,
      twoTagsOff,
    ]);
  });

  test.each<[string, Partial<Workout>]>([
    ['a match', {}],
    ['a workout that needs unavailable equipment', { equipment: ['barbell'] }],
    ['a workout for other muscles', { muscleGroups: ['back'] }],
    [
      'a workout that differs in three tags',
      { goal: 'strength', durationMin: 30, difficulty: 'advanced' },
    ],
  ])('omit %s', (_description, overrides) => {
    expect(listNearMisses(REQUEST, buildSource(buildFeatured(overrides)))).toEqual([]);
  });
});
