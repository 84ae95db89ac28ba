import { describe, expect, it, vi } from 'vitest';

import { NAME_TAKEN_MESSAGE } from '@/domain/errors';

import { delayRequest, loseReply } from '../../test/stand-ins/createTestNetwork';
import { buildContent, buildSessionInput, fetchCollection } from '../../test/stand-ins/records';
import { editDisplayedWorkout, setUpMemberDevice } from '../../test/stand-ins/signedInDevice';
import { signIn, signOut } from './auth';
import { releaseDraftPhoto, storeDraftPhoto } from './draftPhotos';
import { selectPendingCount, selectRefusedWrites } from './pendingWrites';
import { createSession } from './sessions';
import { selectCachedWorkout, selectOwnWorkouts, selectPendingPhotoId } from './workouts';
import { createWorkout, deleteWorkout, updateWorkout } from './workoutWrites';

vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

async function setUpSyncedWorkout() {
  const context = await setUpMemberDevice();
  return {
    ...context,
    workoutId: await context.device.runThunk(
      createWorkout({ content: buildContent({ name: 'Legs' }) }),
    ),
  };
}

describe('edits', () => {
  it('refuses a taken name on the device, also on a double tap', async () => {
    const { device } = await setUpMemberDevice();
    const outcomes = await Promise.all(
      ['Legs', 'LEGS '].map((name) =>
        device.store.dispatch(createWorkout({ content: buildContent({ name }) })),
      ),
    );
    expect(outcomes).toMatchObject([
      { ok: true },
      { failure: { fields: { name: NAME_TAKEN_MESSAGE } } },
    ]);
    expect(device.select(selectOwnWorkouts)).toHaveLength(1);
  });

  it('sends unsent edits of one workout as one request', async () => {
    const { device, member, workoutId } = await setUpSyncedWorkout();
    await device.setConnected(false);
    await editDisplayedWorkout(device, workoutId, { description: 'First' });
    await editDisplayedWorkout(device, workoutId, { goal: 'strength' });
    await device.setConnected(true);
    expect(device.network.calls.filter((name) => name === 'updateWorkout')).toHaveLength(1);
    expect(await member.api.getWorkout(workoutId)).toMatchObject({
      description: 'First',
      goal: 'strength',
    });
  });

  it('applies an edit that follows a lost reply, with no conflict', async () => {
    const { device, member, workoutId } = await setUpSyncedWorkout();
    device.network.setFault(loseReply);
    await editDisplayedWorkout(device, workoutId, { description: 'First' });
    await editDisplayedWorkout(device, workoutId, { description: 'Second' });
    device.network.setFault(null);
    await device.restartApp();
    expect(await member.api.getWorkout(workoutId)).toMatchObject({ description: 'Second' });
    expect(device.select(selectPendingCount)).toBe(0);
  });

  it('applies an edit that began before the create was acknowledged', async () => {
    const { device, member } = await setUpMemberDevice();
    await device.setConnected(false);
    // The server adds `dumbbells` to this content's equipment tag.
    const content = buildContent({ items: [{ exerciseId: 'dumbbell-curl', sets: 3, reps: 10 }] });
    const workoutId = await device.runThunk(createWorkout({ content }));
    const original = device.select(selectCachedWorkout, workoutId) ?? content;
    await device.setConnected(true);
    await device.runThunk(
      updateWorkout({ workoutId, original, content: { ...original, description: 'Edited' } }),
    );
    expect(await member.api.getWorkout(workoutId)).toMatchObject({ description: 'Edited' });
  });

  it('applies an edit that waited through a sign-out, which removed the cache', async () => {
    const { device, member, workoutId } = await setUpSyncedWorkout();
    await device.setConnected(false);
    await editDisplayedWorkout(device, workoutId, { description: 'Edited' });
    await device.runThunk(signOut());
    await device.setConnected(true);
    await device.runThunk(signIn(member.login));
    expect(await member.api.getWorkout(workoutId)).toMatchObject({ description: 'Edited' });
  });

  it('swaps two names offline', async () => {
    const { device, member, workoutId } = await setUpSyncedWorkout();
    const otherId = await device.runThunk(
      createWorkout({ content: buildContent({ name: 'Push' }) }),
    );
    await device.setConnected(false);
    await editDisplayedWorkout(device, workoutId, { name: 'Temporary' });
    await editDisplayedWorkout(device, otherId, { name: 'Legs' });
    await editDisplayedWorkout(device, workoutId, { name: 'Push' });
    await device.setConnected(true);
    expect([
      await member.api.getWorkout(workoutId),
      await member.api.getWorkout(otherId),
    ]).toMatchObject([{ name: 'Push' }, { name: 'Legs' }]);
  });

  it.each(['updateWorkout', 'deleteWorkout'] as const)(
    'holds a create until the %s that frees its name is acknowledged',
    async (endpoint) => {
      const { device, workoutId } = await setUpSyncedWorkout();
      device.network.setFault(loseReply, endpoint);
      await (endpoint === 'deleteWorkout'
        ? device.runThunk(deleteWorkout(workoutId))
        : editDisplayedWorkout(device, workoutId, { name: 'Old legs' }));
      await device.runThunk(createWorkout({ content: buildContent({ name: 'legs' }) }));
      expect(device.select(selectPendingCount)).toBe(2);
      device.network.setFault(null, endpoint);
      await device.enterForeground();
      expect(device.select(selectPendingCount)).toBe(0);
    },
  );
});

describe('photos', () => {
  async function setUpQueuedPhoto() {
    const context = await setUpMemberDevice();
    await context.device.setConnected(false);
    const photoId = await context.device.runThunk(storeDraftPhoto('file:///first.jpg'));
    return {
      ...context,
      photoId,
      workoutId: await context.device.runThunk(createWorkout({ content: buildContent(), photoId })),
    };
  }

  it('uploads a photo after a restart, and then removes its file', async () => {
    const { device, addDevice, photoId, workoutId } = await setUpQueuedPhoto();
    await device.restartApp();
    expect(device.select(selectPendingPhotoId, workoutId)).toBe(photoId);
    await device.setConnected(true);
    expect((await addDevice()).select(selectCachedWorkout, workoutId)?.photoPath).toMatch(
      /^\/photos\//,
    );
    expect([device.select(selectPendingPhotoId, workoutId), device.photoUris.size]).toEqual([
      null,
      0,
    ]);
  });

  it('sends a finished workout while a photo is still uploading', async () => {
    const { device, member } = await setUpQueuedPhoto();
    device.network.setFault(delayRequest(60_000), 'uploadPhoto');
    await device.setConnected(true);
    await device.runThunk(createSession(buildSessionInput()));
    expect(await fetchCollection(member.api, 'sessions')).toHaveLength(1);
    expect(device.select(selectPendingCount)).toBe(1);
  });

  it('keeps a queued photo that its draft releases', async () => {
    const { device, photoId } = await setUpQueuedPhoto();
    await device.runThunk(releaseDraftPhoto(photoId));
    await device.runThunk(
      releaseDraftPhoto(await device.runThunk(storeDraftPhoto('file:///unused.jpg'))),
    );
    expect([...device.photoUris.keys()]).toEqual([photoId]);
  });

  it('removes the file of a queued photo that is replaced', async () => {
    const { device, workoutId } = await setUpQueuedPhoto();
    const photoId = await device.runThunk(storeDraftPhoto('file:///second.jpg'));
    await editDisplayedWorkout(device, workoutId, {}, { kind: 'replaced', photoId });
    expect([...device.photoUris.keys()]).toEqual([photoId]);
  });

  it('cancels the upload of a deleted workout', async () => {
    const { device, workoutId } = await setUpQueuedPhoto();
    await device.runThunk(deleteWorkout(workoutId));
    await device.setConnected(true);
    expect(device.network.calls).not.toContain('uploadPhoto');
    expect(device.photoUris.size).toBe(0);
  });

  it('removes an uploaded photo', async () => {
    const { device, member, workoutId } = await setUpQueuedPhoto();
    await device.setConnected(true);
    await editDisplayedWorkout(device, workoutId, {}, { kind: 'removed' });
    expect(await member.api.getWorkout(workoutId)).toMatchObject({ photoPath: null });
  });

  it('tells the member when the file is gone', async () => {
    const { device } = await setUpQueuedPhoto();
    device.photoUris.clear();
    await device.setConnected(true);
    expect(device.select(selectRefusedWrites)).toMatchObject([
      { kind: 'uploadPhoto', name: 'Push day', refusal: { resolutions: ['discard'] } },
    ]);
  });
});
