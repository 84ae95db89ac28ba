import difference from 'lodash/difference';
import range from 'lodash/range';
import { describe, expect, test } from 'vitest';

import { buildRequest, CATALOGUE, FULL_GYM, generateBuilt } from '../../../test/support/generator';
import { describeShortfall } from './describeShortfall';
import { generateWorkout } from './generateWorkout';
import { listRelaxations } from './listRelaxations';
import { type GeneratorRequest, resolveCatchAll } from './request';

const CALVES_AT_HOME = buildRequest({ equipment: ['none'], muscleGroups: ['calves'] });
const SOURCE = { catalogue: CATALOGUE, featured: [], seed: 1 };

function selectExercises(...exerciseIds: string[]) {
  return CATALOGUE.filter(({ id }) => exerciseIds.includes(id));
}

describe('a built workout', () => {
  test.each<[Partial<GeneratorRequest>, string]>([
    [{}, 'Dumbbell Chest Builder'],
    [{ muscleGroups: ['biceps', 'triceps'] }, 'Dumbbell Arm Builder'],
    [
      { muscleGroups: ['fullBody'], equipment: ['none'], goal: 'fatLoss' },
      'Bodyweight Full Body Burn',
    ],
    [
      { muscleGroups: ['glutes', 'quads', 'hamstrings'], equipment: FULL_GYM, goal: 'strength' },
      'Leg Strength',
    ],
  ])('for %j is named %s', (request, expectedName) => {
    expect(generateBuilt(request).workout.name).toBe(expectedName);
  });

  test('does not depend on the order in which the groups were chosen', () => {
    expect(generateBuilt({ muscleGroups: ['biceps', 'back'] }).workout).toEqual(
      generateBuilt({ muscleGroups: ['back', 'biceps'] }).workout,
    );
  });

  test('has no shortfall when it gives all that was asked for', () => {
    const { request, workout } = generateBuilt();

    expect(describeShortfall(request, workout)).toBeNull();
  });

  test('names the groups that did not fit', () => {
    const { request, workout } = generateBuilt({
      durationMin: 15,
      muscleGroups: ['biceps', 'triceps', 'chest', 'back'],
    });

    expect(describeShortfall(request, workout)).toBe(
      '15 minutes has room for 2 exercises. Left out: biceps, triceps.',
    );
  });

  test('omits an excluded exercise', () => {
    const excludedExerciseIds = generateBuilt().exerciseIds.slice(0, 1);

    expect(generateBuilt({}, { excludedExerciseIds }).exerciseIds).not.toContain(
      excludedExerciseIds[0],
    );
  });
});

describe('a pool of three for a 90-minute request', () => {
  const catalogue = selectExercises('push-up', 'dumbbell-floor-press', 'dumbbell-floor-fly');
  const { request, workout } = generateBuilt({ durationMin: 90 }, { catalogue });

  test('takes the estimated duration as its tag', () => {
    expect(workout.durationMin).toBe(30);
  });

  test('says that the workout is shorter', () => {
    expect(describeShortfall(request, workout)).toBe(
      'Your choices give only 3 exercises, so this workout is shorter.',
    );
  });
});

describe('Regenerate', () => {
  test.each<Partial<GeneratorRequest>>([
    {},
    { durationMin: 15 },
    { equipment: FULL_GYM, muscleGroups: ['fullBody'], goal: 'strength', durationMin: 60 },
    // Both calf exercises must be reused, so every quad exercise has to change.
    { equipment: ['none'], muscleGroups: ['quads', 'calves'], durationMin: 30 },
  ])('changes at least half of the exercises for %j', (request) => {
    for (const seed of range(30)) {
      const previous = generateBuilt(request, { seed });
      const { exerciseIds } = generateBuilt(request, { seed, previous });

      expect(difference(exerciseIds, previous.exerciseIds).length).toBeGreaterThanOrEqual(
        exerciseIds.length / 2,
      );
    }
  });

  test('keeps exactly the kept rows when they are half of the workout', () => {
    const request = { equipment: FULL_GYM, durationMin: 60 } as const;
    const first = generateBuilt(request);
    const keptExerciseIds = first.exerciseIds.slice(5);

    const next = generateBuilt(request, { previous: { ...first, keptExerciseIds } });

    expect(first.exerciseIds.filter((id) => next.exerciseIds.includes(id))).toEqual(
      keptExerciseIds,
    );
  });
});

describe('relaxations', () => {
  test('offer a group of the same region and common equipment for calves at home', () => {
    const labels = listRelaxations(CALVES_AT_HOME, SOURCE).map(({ label }) => label);

    expect(labels).toEqual(['Add quads', 'Add dumbbells', 'Add bands']);
  });

  test('each give a workout despite exclusions', () => {
    const source = { ...SOURCE, excludedExerciseIds: ['band-calf-press'] };

    const kinds = listRelaxations(CALVES_AT_HOME, source).map(
      ({ request }) => generateWorkout(request, source).kind,
    );

    expect(kinds).toEqual(['built', 'built', 'built']);
  });

  test('offer to allow the excluded exercises that caused the error', () => {
    const request = buildRequest({ equipment: ['bands'], muscleGroups: ['calves'] });

    const [first] = listRelaxations(request, {
      ...SOURCE,
      excludedExerciseIds: ['band-calf-press'],
    });

    expect(first?.allowedExerciseIds).toContain('band-calf-press');
  });
});

test.each([
  { next: ['none', 'bands'], expected: ['bands'] },
  { next: ['bands', 'bench', 'none'], expected: ['none'] },
  { next: [], expected: ['none'] },
])('the choice $next resolves to $expected', ({ next, expected }) => {
  expect(resolveCatchAll(next, 'none')).toEqual(expected);
});
