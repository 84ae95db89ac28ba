import { expect, it } from 'vitest';

import { registerMember } from '../../test/stand-ins/records';
import { setUpMemberDevice } from '../../test/stand-ins/signedInDevice';
import { selectPendingCount, selectRefusedWrites } from './pendingWrites';
import { remoteApi } from './remoteApi';
import {
  saveWorkout,
  selectIsWorkoutSaved,
  selectSaveCount,
  selectSaves,
  unsaveWorkout,
} from './saves';
import { selectCachedWorkout } from './workouts';

async function setUpOfflineSave() {
  const context = await setUpMemberDevice();
  const author = await registerMember(context.server, { isPublic: true });
  const workout = await author.addWorkout();
  await context.device.setConnected(false);
  await context.device.runThunk(saveWorkout(workout));
  return { ...context, author, workout };
}

it('caches a workout whole as soon as it is saved', async () => {
  const { device, workout } = await setUpOfflineSave();
  await device.restartApp();
  expect(device.select(selectCachedWorkout, workout.id)).toEqual({ ...workout, saveCount: 1 });
});

it("counts the member's save once in a stale copy and in a fresh one", async () => {
  const { device, member, workout } = await setUpOfflineSave();
  expect(device.select(selectSaveCount, workout)).toBe(1);
  await device.setConnected(true);
  const freshCopy = await member.api.getWorkout(workout.id);
  expect([workout, freshCopy].map((copy) => device.select(selectSaveCount, copy))).toEqual([1, 1]);
  await device.setConnected(false);
  await device.runThunk(unsaveWorkout(workout.id));
  expect([workout, freshCopy].map((copy) => device.select(selectSaveCount, copy))).toEqual([0, 0]);
});

it("follows other members' saves after a later fetch", async () => {
  const { server, device, workout } = await setUpOfflineSave();
  await device.setConnected(true);
  await (await registerMember(server)).api.saveWorkout(workout.id);
  await device.store.dispatch(remoteApi.endpoints.discover.initiate({}));
  expect(device.select(selectSaveCount, workout)).toBe(2);
});

it.each(['notPublic', 'notFound'])(
  'undoes a save that is refused as %s, and says why',
  async (code) => {
    const { author, device, workout } = await setUpOfflineSave();
    await (code === 'notPublic'
      ? author.api.updateMe({ isPublic: false })
      : author.api.deleteWorkout(workout.id));
    await device.setConnected(true);
    expect(device.select(selectIsWorkoutSaved, workout.id)).toBe(false);
    expect(device.select(selectRefusedWrites)).toMatchObject([
      { name: workout.name, refusal: { code } },
    ]);
  },
);

it('keeps only the name of a saved workout that went private', async () => {
  const { author, device, workout } = await setUpOfflineSave();
  await device.setConnected(true);
  await author.api.updateMe({ isPublic: false });
  await device.enterForeground();
  expect(device.select(selectSaves)).toMatchObject([{ name: workout.name, workout: null }]);
  expect(device.select(selectCachedWorkout, workout.id)).toBeUndefined();
});

it('queues no save of an own workout', async () => {
  const { device, member } = await setUpMemberDevice();
  await device.setConnected(false);
  await device.runThunk(saveWorkout(await member.addWorkout()));
  expect(device.select(selectPendingCount)).toBe(0);
});
