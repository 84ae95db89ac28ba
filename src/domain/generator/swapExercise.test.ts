import { describe, expect, test } from 'vitest';

import {
  CATALOGUE,
  FULL_GYM,
  generateBuilt,
  listExpectedPool,
} from '../../../test/support/generator';
import { getBodyRegion } from './muscleGroups';
import type { GeneratorRequest } from './request';
import { listAlternatives, swapExercise } from './swapExercise';

const SOURCE = { catalogue: CATALOGUE };

function buildFirstRowTarget(overrides?: Partial<GeneratorRequest>) {
  const built = generateBuilt(overrides);
  return { request: built.request, built, exerciseId: built.exerciseIds[0] ?? '' };
}

describe('alternatives', () => {
  test("are the rest of the pool for the row's group", () => {
    const target = buildFirstRowTarget({ muscleGroups: ['chest', 'biceps'] });
    const chestPool = listExpectedPool({ ...target.request, muscleGroups: ['chest'] }, CATALOGUE);

    expect(new Set(listAlternatives(target, SOURCE))).toEqual(
      new Set(chestPool.filter(({ id }) => !target.built.exerciseIds.includes(id))),
    );
  });

  test('begin with the same movement pattern', () => {
    const target = buildFirstRowTarget({ equipment: FULL_GYM, muscleGroups: ['fullBody'] });

    expect(listAlternatives(target, SOURCE)[0]?.pattern).toBe(target.built.exercises[0]?.pattern);
  });

  test("stay in the row's region in a full-body workout", () => {
    const target = buildFirstRowTarget({ muscleGroups: ['fullBody'] });

    expect(new Set(listAlternatives(target, SOURCE).map(getBodyRegion))).toEqual(new Set(['legs']));
  });

  test('put harder exercises last', () => {
    const target = buildFirstRowTarget({ difficulty: 'beginner' });

    const levels = listAlternatives(target, SOURCE).map(({ difficulty }) => difficulty);

    expect(levels.join('')).toMatch(/^1+2+3+$/);
  });
});

describe('a swap', () => {
  const target = buildFirstRowTarget({ equipment: ['dumbbells', 'bands'], durationMin: 15 });
  const bandPress = CATALOGUE.find(({ id }) => id === 'band-chest-press');
  const otherItems = target.built.workout.items.slice(1);

  test('changes only its own row', () => {
    expect(swapExercise(target, bandPress, CATALOGUE).workout.items).toEqual([
      { exerciseId: 'band-chest-press', sets: 4, reps: 10 },
      ...otherItems,
    ]);
  });

  test('updates the equipment tag', () => {
    expect(swapExercise(target, bandPress, CATALOGUE).workout.equipment).toContain('bands');
  });

  test('without a replacement removes the row', () => {
    expect(swapExercise(target, undefined, CATALOGUE).workout.items).toEqual(otherItems);
  });
});
