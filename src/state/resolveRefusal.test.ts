import { describe, expect, it } from 'vitest';

import { failRequest } from '../../test/stand-ins/createTestNetwork';
import { buildContent, buildSessionInput, fetchCollection } from '../../test/stand-ins/records';
import { editDisplayedWorkout, setUpMemberDevice } from '../../test/stand-ins/signedInDevice';
import type { TestDevice } from '../../test/stand-ins/startTestDevice';
import { signIn, signOut } from './auth';
import { storeDraftPhoto } from './draftPhotos';
import { selectPendingCount, selectRefusedWrites } from './pendingWrites';
import { type Resolution, resolveRefusal } from './resolveRefusal';
import { createSession, selectRecentSessions } from './sessions';
import { selectCachedWorkout, selectOwnWorkouts } from './workouts';
import { createWorkout, deleteWorkout } from './workoutWrites';

function resolveFirstRefusal(device: TestDevice, resolution: Resolution) {
  return device.runThunk(
    resolveRefusal(device.select(selectRefusedWrites)[0]?.entryId ?? '', resolution),
  );
}

describe('a name taken on another device', () => {
  async function setUpNameClash() {
    const { device, member } = await setUpMemberDevice();
    await device.setConnected(false);
    const existing = await member.addWorkout({ name: 'Legs' });
    const photoId = await device.runThunk(storeDraftPhoto('file:///photo.jpg'));
    const workoutId = await device.runThunk(
      createWorkout({ content: buildContent({ name: 'Legs' }), photoId }),
    );
    await editDisplayedWorkout(device, workoutId, { description: 'Edited' });
    await device.setConnected(true);
    return { device, member, existing, workoutId };
  }

  it('asks for a new name across restarts, and keeps the workout on screen', async () => {
    const { device, workoutId } = await setUpNameClash();
    await device.restartApp();
    expect(device.select(selectRefusedWrites)).toMatchObject([
      { name: 'Legs', refusal: { code: 'nameTaken', resolutions: ['rename', 'discard'] } },
    ]);
    expect(device.select(selectCachedWorkout, workoutId)).toMatchObject({ description: 'Edited' });
  });

  it('sends the dependent edit and photo after a rename', async () => {
    const { device, member, workoutId } = await setUpNameClash();
    await resolveFirstRefusal(device, { kind: 'rename', name: ' Legs  B ' });
    expect(await member.api.getWorkout(workoutId)).toMatchObject({
      name: 'Legs B',
      description: 'Edited',
      photoPath: expect.any(String),
    });
  });

  it.each([
    ['LEGS', 'nameTaken'],
    ['x', 'invalidInput'],
  ])('refuses a rename to "%s" as %s', async (name, code) => {
    const { device } = await setUpNameClash();
    await expect(resolveFirstRefusal(device, { kind: 'rename', name })).rejects.toThrow(code);
    expect(device.select(selectRefusedWrites)).toHaveLength(1);
  });

  it('is settled by a rename in the builder', async () => {
    const { device, workoutId } = await setUpNameClash();
    await editDisplayedWorkout(device, workoutId, { name: 'Legs B' });
    expect(device.select(selectPendingCount)).toBe(0);
  });

  it('is settled by deleting the workout that has the name', async () => {
    const { device, member, existing, workoutId } = await setUpNameClash();
    await device.runThunk(deleteWorkout(existing.id));
    expect(await fetchCollection(member.api, 'workouts')).toMatchObject([{ id: workoutId }]);
  });

  it('drops the workout and its photo on discard', async () => {
    const { device, existing } = await setUpNameClash();
    await resolveFirstRefusal(device, { kind: 'discard' });
    expect(device.select(selectOwnWorkouts)).toEqual([existing]);
    expect([device.select(selectPendingCount), device.photoUris.size]).toEqual([0, 0]);
  });
});

describe('an edit that conflicts with another', () => {
  async function setUpConflictingEdit(otherWrite: 'edit' | 'delete' = 'edit') {
    const { device, member, addDevice } = await setUpMemberDevice();
    const workoutId = await device.runThunk(
      createWorkout({ content: buildContent({ name: 'Legs' }) }),
    );
    const otherDevice = await addDevice();
    await (otherWrite === 'edit'
      ? editDisplayedWorkout(otherDevice, workoutId, { description: 'Theirs' })
      : otherDevice.runThunk(deleteWorkout(workoutId)));
    const photoId = await device.runThunk(storeDraftPhoto('file:///photo.jpg'));
    await editDisplayedWorkout(
      device,
      workoutId,
      { description: 'Ours' },
      { kind: 'replaced', photoId },
    );
    const fetchWorkouts = async () =>
      (await fetchCollection(member.api, 'workouts')).sort((left, right) =>
        left.name.localeCompare(right.name),
      );
    return { device, otherDevice, member, workoutId, fetchWorkouts };
  }

  it('changes nothing on the server until the member decides', async () => {
    const { device, fetchWorkouts } = await setUpConflictingEdit();
    expect(device.select(selectRefusedWrites)).toMatchObject([
      { refusal: { resolutions: ['keepCopy', 'overwrite', 'discard'] } },
    ]);
    expect(await fetchWorkouts()).toMatchObject([{ description: 'Theirs', photoPath: null }]);
  });

  it('overwrites, also after a sign-out', async () => {
    const { device, member, fetchWorkouts } = await setUpConflictingEdit();
    await device.runThunk(signOut());
    await device.runThunk(signIn(member.login));
    await resolveFirstRefusal(device, { kind: 'overwrite' });
    expect(await fetchWorkouts()).toMatchObject([
      { description: 'Ours', photoPath: expect.any(String) },
    ]);
  });

  it('asks again before overwriting a still newer edit', async () => {
    const { device, otherDevice, workoutId, fetchWorkouts } = await setUpConflictingEdit();
    await editDisplayedWorkout(otherDevice, workoutId, { description: 'Newer' });
    await resolveFirstRefusal(device, { kind: 'overwrite' });
    expect(await fetchWorkouts()).toMatchObject([{ description: 'Newer' }]);
    expect(device.select(selectRefusedWrites)).toHaveLength(1);
  });

  it('keeps a copy under a free name, with the new photo', async () => {
    const { device, fetchWorkouts } = await setUpConflictingEdit();
    await resolveFirstRefusal(device, { kind: 'keepCopy' });
    expect(await fetchWorkouts()).toMatchObject([
      { name: 'Legs', description: 'Theirs', photoPath: null },
      { name: 'Legs 2', description: 'Ours', photoPath: expect.any(String) },
    ]);
  });

  it("shows the other device's version after a discard", async () => {
    const { device } = await setUpConflictingEdit();
    await resolveFirstRefusal(device, { kind: 'discard' });
    expect(device.select(selectOwnWorkouts)).toMatchObject([{ description: 'Theirs' }]);
  });

  it('offers a copy when the other device deleted the workout', async () => {
    const { device, fetchWorkouts } = await setUpConflictingEdit('delete');
    expect(device.select(selectRefusedWrites)).toMatchObject([
      { refusal: { resolutions: ['keepCopy', 'discard'] } },
    ]);
    await resolveFirstRefusal(device, { kind: 'keepCopy' });
    expect(await fetchWorkouts()).toMatchObject([
      { name: 'Legs', description: 'Ours', photoPath: expect.any(String) },
    ]);
  });
});

it('keeps a refused session in the calendar, and sends it on retry', async () => {
  const { device, member } = await setUpMemberDevice();
  device.network.setFault(failRequest('forbidden'), 'createSession');
  await device.runThunk(createSession(buildSessionInput()));
  expect(device.select(selectRecentSessions)).toHaveLength(1);
  device.network.setFault(null, 'createSession');
  await resolveFirstRefusal(device, { kind: 'retry' });
  expect(await fetchCollection(member.api, 'sessions')).toHaveLength(1);
});
