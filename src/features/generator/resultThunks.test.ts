import { expect, test } from 'vitest';

import { selectOwnWorkouts } from '@/state/workouts';

import { setUpMemberDevice } from '../../../test/stand-ins/signedInDevice';
import { buildRequest, CATALOGUE } from '../../../test/support/generator';
import { resultDocument } from './documents';
import { generateResult } from './generationThunks';
import { excludeExercise, saveBuiltResult, swapRow } from './resultThunks';

const WALL_PUSH_UP = CATALOGUE.find(({ id }) => id === 'wall-push-up');

async function setUpBuiltResult() {
  const { device } = await setUpMemberDevice();
  const result = device.store.dispatch(generateResult(buildRequest()));
  if (result?.kind !== 'built') {
    throw new Error(`Expected a result of kind "built", got ${JSON.stringify(result)}`);
  }
  const listOwnNames = () =>
    device
      .select(selectOwnWorkouts)
      .map(({ name }) => name)
      .sort();
  return { device, result, exerciseId: result.turns[0]?.exerciseId ?? '', listOwnNames };
}

test('Save stores a private workout under the id that the result already had', async () => {
  const { device, result } = await setUpBuiltResult();

  await device.runThunk(saveBuiltResult());

  expect(device.select(selectOwnWorkouts)).toMatchObject([
    { id: result.workoutId, items: result.workout.items, visibility: 'private' },
  ]);
});

test('a double tap on Save stores one workout', async () => {
  const { device, listOwnNames } = await setUpBuiltResult();

  await Promise.all([device.runThunk(saveBuiltResult()), device.runThunk(saveBuiltResult())]);

  expect(listOwnNames()).toEqual(['Dumbbell Chest Builder']);
});

test('a regenerated result is saved under a free name', async () => {
  const { device, result, listOwnNames } = await setUpBuiltResult();
  await device.runThunk(saveBuiltResult());
  device.store.dispatch(generateResult(result.request, result));

  await device.runThunk(saveBuiltResult());

  expect(listOwnNames()).toEqual(['Dumbbell Chest Builder', 'Dumbbell Chest Builder 2']);
});

test('a swap after Save is saved as a second workout', async () => {
  const { device, exerciseId } = await setUpBuiltResult();
  await device.runThunk(saveBuiltResult());
  await device.runThunk(swapRow(exerciseId, WALL_PUSH_UP));

  await device.runThunk(saveBuiltResult());

  const firstRowIds = device.select(selectOwnWorkouts).map(({ items }) => items[0]?.exerciseId);
  expect(new Set(firstRowIds)).toEqual(new Set([exerciseId, 'wall-push-up']));
});

test('a Save that failed on a full disk can be repeated', async () => {
  const { device, listOwnNames } = await setUpBuiltResult();
  device.storage.quota = 0;
  expect(await device.store.dispatch(saveBuiltResult())).toMatchObject({ ok: false });
  device.storage.quota = Infinity;

  await device.runThunk(saveBuiltResult());

  expect(listOwnNames()).toEqual(['Dumbbell Chest Builder']);
});

test('undoing an exclusion restores the row', async () => {
  const { device, result, exerciseId } = await setUpBuiltResult();
  const undoExclusion = device.store.dispatch(excludeExercise(exerciseId));

  undoExclusion();

  expect(device.select(resultDocument.selectValue)).toEqual(result);
});

test('undoing an exclusion leaves a newer result alone', async () => {
  const { device, result, exerciseId } = await setUpBuiltResult();
  const undoExclusion = device.store.dispatch(excludeExercise(exerciseId));
  const newerResult = device.store.dispatch(generateResult(result.request));

  undoExclusion();

  expect(device.select(resultDocument.selectValue)).toEqual(newerResult);
});
