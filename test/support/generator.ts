import { randomUUID } from 'node:crypto';

import countBy from 'lodash/countBy';
import * as v from 'valibot';

import { type Exercise, indexExercisesById } from '@/domain/exercises/exercise';
import { generateWorkout, type GeneratorSource } from '@/domain/generator/generateWorkout';
import type { GeneratorRequest } from '@/domain/generator/request';
import { type Equipment, EQUIPMENT_VALUES, type MuscleGroup } from '@/domain/tags';
import { lookUpExercises } from '@/domain/workouts/deriveTags';
import { type Workout, WorkoutContentSchema } from '@/domain/workouts/workout';

import { loadCatalogue } from '../../server/catalogue/loadCatalogue';
import { buildContent } from '../stand-ins/records';

export const CATALOGUE = loadCatalogue();
export const FULL_GYM: Equipment[] = EQUIPMENT_VALUES.filter((value) => value !== 'none');

const EXERCISES_BY_ID = indexExercisesById(CATALOGUE);

export function buildRequest(overrides?: Partial<GeneratorRequest>): GeneratorRequest {
  return {
    goal: 'muscle',
    difficulty: 'intermediate',
    durationMin: 45,
    equipment: ['dumbbells'],
    muscleGroups: ['chest'],
    ...overrides,
  };
}

/** Returns a featured workout that matches `buildRequest()` unless `overrides` says otherwise. */
export function buildFeatured(overrides?: Partial<Workout>): Workout {
  return {
    ...buildContent(buildRequest()),
    id: randomUUID(),
    nameLower: 'push day',
    photoPath: null,
    ownerUid: randomUUID(),
    ownerUsername: 'coach',
    ownerIsTrainer: true,
    isPublic: true,
    hiddenReason: null,
    featured: true,
    saveCount: 0,
    completeCount: 0,
    createdAt: 0,
    updatedAt: 0,
    ...overrides,
  };
}

/** Builds a workout from the shipped catalogue, and throws if the generator builds none. */
export function generateBuilt(
  overrides?: Partial<GeneratorRequest>,
  source?: Partial<GeneratorSource>,
) {
  const request = buildRequest(overrides);
  const generation = generateWorkout(request, {
    catalogue: CATALOGUE,
    featured: [],
    seed: 1,
    ...source,
  });
  if (generation.kind !== 'built') {
    throw new Error(
      `Expected kind "built", got "${generation.kind}" for ${JSON.stringify(request)}`,
    );
  }
  const exercises = lookUpExercises(generation.workout.items, EXERCISES_BY_ID);
  return { ...generation, request, exercises, exerciseIds: exercises.map(({ id }) => id) };
}

function trainsGroup(exercise: Exercise, group: MuscleGroup): boolean {
  return group === 'fullBody' || exercise.muscleGroups.includes(group);
}

/** The reference for the pool, written without the generator's code. */
export function listExpectedPool(request: GeneratorRequest, catalogue: readonly Exercise[]) {
  return catalogue.filter(
    (exercise) =>
      exercise.equipment.every((value) => value === 'none' || request.equipment.includes(value)) &&
      request.muscleGroups.some((group) => trainsGroup(exercise, group)),
  );
}

/** Runs the generator and returns the name of each hard rule that its result breaks. */
export function listBrokenRules(
  request: GeneratorRequest,
  source: GeneratorSource,
  pool: readonly Exercise[],
): string[] {
  const generation = generateWorkout(request, source);
  if (generation.kind !== 'built' || pool.length < 3) {
    return generation.kind === 'none' && pool.length < 3 ? [] : ['errorOnlyUnderThree'];
  }
  const { workout, turns } = generation;
  const pickedIds = workout.items.map((item) => item.exerciseId);
  const picked = pickedIds.flatMap((pickedId) => pool.find(({ id }) => id === pickedId) ?? []);
  const unpicked = pool.filter((exercise) => !picked.includes(exercise));
  const fullCount = { 15: 2, 30: 5, 45: 7, 60: 10, 90: 10 }[request.durationMin];
  const scheme = {
    strength: { sets: 5, reps: 5 },
    muscle: { sets: 4, reps: 10 },
    fatLoss: { sets: 3, reps: 15 },
  }[request.goal];
  const level = { beginner: 1, intermediate: 2, advanced: 3 }[request.difficulty];
  const turnCounts = countBy(turns, (turn) => turn.turnGroup);
  const maxTurnCount = Math.max(...Object.values(turnCounts));

  function checkTurns(check: (exercise: Exercise, group: MuscleGroup) => boolean): boolean {
    return picked.every((exercise, index) => {
      const turn = turns[index];
      return turn?.exerciseId === exercise.id && check(exercise, turn.turnGroup);
    });
  }

  const rules = {
    onlyQualifying: picked.length === pickedIds.length,
    exerciseCount: pickedIds.length === Math.min(fullCount, pool.length),
    noRepeats: new Set(pickedIds).size === pickedIds.length,
    setScheme: workout.items.every(
      ({ sets, reps }) => sets === scheme.sets - (level === 1 ? 1 : 0) && reps === scheme.reps,
    ),
    turnTrainsGroup: checkTurns(
      (exercise, group) => request.muscleGroups.includes(group) && trainsGroup(exercise, group),
    ),
    roundRobin: request.muscleGroups.every(
      (group) =>
        (turnCounts[group] ?? 0) >= maxTurnCount - 1 ||
        !unpicked.some((exercise) => trainsGroup(exercise, group)),
    ),
    // A full-body turn chooses within one region of the body, which its own test covers.
    harderOnlyAsLastResort: checkTurns(
      (exercise, group) =>
        exercise.difficulty <= level ||
        group === 'fullBody' ||
        !unpicked.some((other) => other.difficulty <= level && trainsGroup(other, group)),
    ),
    durationTag: pickedIds.length < fullCount || workout.durationMin === request.durationMin,
    muscleTag: [...workout.muscleGroups].sort().join() === Object.keys(turnCounts).sort().join(),
    equipmentTag: FULL_GYM.every(
      (value) =>
        workout.equipment.includes(value) ===
        picked.some(({ equipment }) => equipment.includes(value)),
    ),
    validContent: v.is(WorkoutContentSchema, workout),
  };
  return Object.entries(rules).flatMap(([name, isKept]) => (isKept ? [] : name));
}
