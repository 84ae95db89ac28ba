import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  buildRequest,
  CATALOGUE,
  FULL_GYM,
  listBrokenRules,
  listExpectedPool,
} from '../../../test/support/generator';
import type { Exercise } from '../exercises/exercise';
import { MUSCLE_GROUP_PRESETS } from '../presets';
import {
  DIFFICULTY_VALUES,
  DURATION_VALUES,
  type Equipment,
  GOAL_VALUES,
  MUSCLE_GROUP_VALUES,
} from '../tags';
import { generateWorkout } from './generateWorkout';

describe('every request on the shipped catalogue', () => {
  const equipmentSets = Array.from({ length: 2 ** FULL_GYM.length }, (_, mask): Equipment[] =>
    mask === 0 ? ['none'] : FULL_GYM.filter((_value, bit) => mask & (1 << bit)),
  );
  const groupSets = [
    ...MUSCLE_GROUP_VALUES.map((group) => [group]),
    ...MUSCLE_GROUP_PRESETS.map(({ values }) => values).filter((values) => values.length > 1),
  ];
  const tagCombinations = GOAL_VALUES.flatMap((goal) =>
    DIFFICULTY_VALUES.flatMap((difficulty) =>
      DURATION_VALUES.map((durationMin) => ({ goal, difficulty, durationMin })),
    ),
  );

  test.each(groupSets.map((muscleGroups) => ({ muscleGroups })))(
    'keeps the hard rules for $muscleGroups',
    ({ muscleGroups }) => {
      const violations = equipmentSets.flatMap((equipment, equipmentIndex) => {
        const pool = listExpectedPool(buildRequest({ equipment, muscleGroups }), CATALOGUE);
        return tagCombinations.flatMap((tags, tagIndex) => {
          const request = { ...tags, equipment, muscleGroups };
          const seed = equipmentIndex * tagCombinations.length + tagIndex;
          const source = { catalogue: CATALOGUE, featured: [], seed };
          return listBrokenRules(request, source, pool).map((rule) => ({ rule, request, seed }));
        });
      });

      expect(violations.slice(0, 3)).toEqual([]);
    },
  );
});

describe('any request on any catalogue', () => {
  const equipmentArbitrary = fc
    .shuffledSubarray(FULL_GYM)
    .map((values): Equipment[] => (values.length > 0 ? values : ['none']));
  const requestArbitrary = fc.record({
    goal: fc.constantFrom(...GOAL_VALUES),
    difficulty: fc.constantFrom(...DIFFICULTY_VALUES),
    durationMin: fc.constantFrom(...DURATION_VALUES),
    equipment: equipmentArbitrary,
    muscleGroups: fc.array(fc.constantFrom(...MUSCLE_GROUP_VALUES), { minLength: 1 }),
  });
  const exerciseArbitrary = fc
    .record({
      base: fc.constantFrom(...CATALOGUE),
      mainGroup: fc.constantFrom(...MUSCLE_GROUP_VALUES),
      otherGroups: fc.subarray([...MUSCLE_GROUP_VALUES], { maxLength: 2 }),
      equipment: equipmentArbitrary.map((values) => values.slice(0, 2)),
      difficulty: fc.constantFrom(1, 2, 3),
    })
    .map(({ base, mainGroup, otherGroups, ...labels }): Exercise => ({
      ...base,
      ...labels,
      muscleGroups: [mainGroup, ...otherGroups.filter((group) => group !== mainGroup)],
    }));
  const sourceArbitrary = fc.record({
    catalogue: fc
      .array(exerciseArbitrary, { maxLength: 60, size: 'max' })
      .map((exercises) =>
        exercises.map((exercise, index) => ({ ...exercise, id: `exercise-${index}` })),
      ),
    featured: fc.constant([]),
    seed: fc.integer(),
  });
  const parameters = { seed: 1, numRuns: 300 };

  test('keeps the hard rules', () => {
    fc.assert(
      fc.property(requestArbitrary, sourceArbitrary, (request, source) => {
        const pool = listExpectedPool(request, source.catalogue);
        expect(listBrokenRules(request, source, pool)).toEqual([]);
      }),
      parameters,
    );
  });

  test('keeps the hard rules when it regenerates with a kept row', () => {
    fc.assert(
      fc.property(requestArbitrary, sourceArbitrary, (tags, source) => {
        // At a lower level the kept row could rightly be harder than an unpicked exercise.
        const request = buildRequest({ ...tags, difficulty: 'advanced' });
        const first = generateWorkout(request, source);
        fc.pre(first.kind === 'built');
        const keptExerciseIds = first.turns.slice(0, 1).map(({ exerciseId }) => exerciseId);
        const nextSource = { ...source, previous: { ...first, keptExerciseIds } };

        const pool = listExpectedPool(request, source.catalogue);
        expect(listBrokenRules(request, nextSource, pool)).toEqual([]);
      }),
      parameters,
    );
  });

  test('gives the same result for the same seed', () => {
    fc.assert(
      fc.property(requestArbitrary, sourceArbitrary, (request, source) => {
        expect(generateWorkout(request, structuredClone(source))).toEqual(
          generateWorkout(request, source),
        );
      }),
      parameters,
    );
  });

  test('does not mutate its inputs', () => {
    fc.assert(
      fc.property(requestArbitrary, sourceArbitrary, (request, source) => {
        const inputsBefore = JSON.stringify([request, source]);
        generateWorkout(request, source);
        expect(JSON.stringify([request, source])).toBe(inputsBefore);
      }),
      parameters,
    );
  });
});
