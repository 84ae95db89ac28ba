import { describe, expect, it, vi } from 'vitest';

import {
  delayReply,
  delayRequest,
  failRequest,
  loseReply,
} from '../../test/stand-ins/createTestNetwork';
import {
  buildContent,
  buildSessionInput,
  fetchCollection,
  PUSH_UP_ID,
  registerMember,
} from '../../test/stand-ins/records';
import { editDisplayedWorkout, setUpMemberDevice } from '../../test/stand-ins/signedInDevice';
import { startTestDevice, startTestProcess } from '../../test/stand-ins/startTestDevice';
import { selectUser, signIn } from './auth';
import { ensureCatalogue, selectExercisesById } from './catalogue';
import { selectServerInfo } from './device';
import { selectPendingCount, selectRefusedWrites } from './pendingWrites';
import { selectSaves } from './saves';
import {
  createSession,
  deleteSession,
  selectMonthSessions,
  selectMonthStatus,
  selectRecentSessions,
} from './sessions';
import { dismissShare, selectShares } from './shares';
import { selectStarredExerciseIds, setExerciseStarred } from './stars';
import { refreshAccount, selectIsOffline, selectRefreshFailure } from './sync';
import {
  selectCachedWorkout,
  selectFeaturedWorkouts,
  selectIsWorkoutSynced,
  selectOwnWorkouts,
} from './workouts';
import { createWorkout, deleteWorkout } from './workoutWrites';

vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

describe('with no network', () => {
  it('starts signed in with everything that was synced, and makes no request', async () => {
    const { server, device, member } = await setUpMemberDevice();
    const author = await registerMember(server, { isPublic: true });
    const saved = await author.addWorkout();
    const own = await member.addWorkout();
    await member.api.saveWorkout(saved.id);
    await member.api.starExercise(PUSH_UP_ID);
    const session = await member.api.createSession(buildSessionInput());
    await device.enterForeground();
    await device.setConnected(false);
    device.network.calls.length = 0;
    await device.restartApp();

    expect(device.select(selectUser)).toEqual(member.user);
    expect(device.select(selectOwnWorkouts)).toEqual([own]);
    expect(device.select(selectCachedWorkout, saved.id)).toEqual({ ...saved, saveCount: 1 });
    expect(device.select(selectRecentSessions)).toEqual([session]);
    expect(device.select(selectStarredExerciseIds)).toEqual(new Set([PUSH_UP_ID]));
    expect(device.select(selectExercisesById).has(PUSH_UP_ID)).toBe(true);
    expect(device.select(selectServerInfo)).not.toBeNull();
    expect(device.network.calls).toEqual([]);
  });

  it('keeps deletions across a restart and a reconnect', async () => {
    const { server, device, member } = await setUpMemberDevice();
    const friend = await registerMember(server);
    const shared = await friend.addWorkout();
    await server.deliverShare(friend.token, shared.id, member.user.username);
    const workout = await member.addWorkout();
    const session = await member.api.createSession(buildSessionInput());
    const listRecords = () =>
      [
        device.select(selectOwnWorkouts),
        device.select(selectRecentSessions),
        device.select(selectShares),
      ].flat();
    await device.enterForeground();
    expect(listRecords()).toHaveLength(3);

    await device.setConnected(false);
    await device.runThunk(deleteWorkout(workout.id));
    await device.runThunk(deleteSession(session));
    await device.runThunk(dismissShare(shared.id));
    await device.restartApp();
    expect(listRecords()).toEqual([]);
    await device.setConnected(true);
    expect([listRecords(), device.select(selectPendingCount)]).toEqual([[], 0]);
  });

  it('marks the session of a workout whose deletion is pending', async () => {
    const { device } = await setUpMemberDevice();
    await device.setConnected(false);
    const workoutId = await device.runThunk(createWorkout({ content: buildContent() }));
    await device.runThunk(createSession(buildSessionInput({ workoutId })));
    await device.runThunk(deleteWorkout(workoutId));
    expect(device.select(selectRecentSessions)).toMatchObject([{ isWorkoutDeleted: true }]);
  });

  it('reports a workout as synced only once the server has it', async () => {
    const { device } = await setUpMemberDevice();
    await device.setConnected(false);
    const workoutId = await device.runThunk(createWorkout({ content: buildContent() }));
    expect(device.select(selectIsWorkoutSynced, workoutId)).toBe(false);
    await device.setConnected(true);
    expect(device.select(selectIsWorkoutSynced, workoutId)).toBe(true);
  });
});

describe('sending', () => {
  it.each(['reconnect', 'foreground', 'start'] as const)('starts on %s', async (trigger) => {
    const { device, member } = await setUpMemberDevice();
    device.network.setFault(failRequest('offline'));
    await device.runThunk(createSession(buildSessionInput()));
    device.network.setFault(null);
    await {
      reconnect: () => device.setConnected(true),
      foreground: device.enterForeground,
      start: device.restartApp,
    }[trigger]();
    expect(await fetchCollection(member.api, 'sessions')).toHaveLength(1);
  });

  it.each(['offline', 'timeout', 'rateLimited', 'internal', 'unavailable'] as const)(
    'backs off and keeps retrying on %s',
    async (code) => {
      const { device, member } = await setUpMemberDevice();
      device.network.setFault(failRequest(code), 'createSession');
      await device.runThunk(createSession(buildSessionInput()));
      await vi.advanceTimersByTimeAsync(10 * 60_000);
      const attemptCount = device.network.calls.filter((name) => name === 'createSession').length;
      expect(attemptCount).toBeGreaterThan(20);
      expect(attemptCount).toBeLessThan(35);

      device.network.setFault(null, 'createSession');
      await vi.advanceTimersByTimeAsync(30_000);
      expect(await fetchCollection(member.api, 'sessions')).toHaveLength(1);
      expect(device.crashReports.errors).toEqual([]);
    },
  );

  it.each(['internal', 'timeout', 'forbidden'] as const)(
    'continues past an entry that fails with %s',
    async (code) => {
      const { device, member } = await setUpMemberDevice();
      device.network.setFault(failRequest(code), 'createWorkout');
      await device.runThunk(createWorkout({ content: buildContent() }));
      await device.runThunk(createSession(buildSessionInput()));
      expect(await fetchCollection(member.api, 'sessions')).toHaveLength(1);
      expect(device.select(selectOwnWorkouts)).toHaveLength(1);
    },
  );

  it('counts a hung connection as offline, and recovers with no system event', async () => {
    const { device } = await setUpMemberDevice();
    device.network.setFault(failRequest('timeout'));
    await device.enterForeground();
    expect(device.select(selectIsOffline)).toBe(true);
    device.network.setFault(null);
    await vi.advanceTimersByTimeAsync(1000);
    expect(device.select(selectIsOffline)).toBe(false);
  });

  it('treats a repeated create of a record deleted since as done', async () => {
    const { device, member } = await setUpMemberDevice();
    const session = buildSessionInput();
    device.network.setFault(loseReply);
    await device.runThunk(createSession(session));
    await member.api.deleteWorkout(
      await device.runThunk(createWorkout({ content: buildContent() })),
    );
    await member.api.deleteSession(session.id);
    device.network.setFault(null);
    await device.enterForeground();
    expect([
      device.select(selectOwnWorkouts),
      device.select(selectRecentSessions),
      device.select(selectPendingCount),
    ]).toEqual([[], [], 0]);
  });

  it('sends an unstar only after the star in flight has arrived', async () => {
    const { device, member } = await setUpMemberDevice();
    device.network.setFault(delayRequest(5000), 'starExercise');
    await device.runThunk(setExerciseStarred(PUSH_UP_ID, true));
    await device.runThunk(setExerciseStarred(PUSH_UP_ID, false));
    await vi.advanceTimersByTimeAsync(5000);
    expect(await fetchCollection(member.api, 'stars')).toEqual([]);
  });
});

describe('refreshing', () => {
  it("brings another device's creations, edits and deletions", async () => {
    const { device, addDevice } = await setUpMemberDevice();
    const editedId = await device.runThunk(
      createWorkout({ content: buildContent({ name: 'Before' }) }),
    );
    const deletedId = await device.runThunk(
      createWorkout({ content: buildContent({ name: 'Deleted' }) }),
    );
    const secondDevice = await addDevice();
    await device.runThunk(createWorkout({ content: buildContent({ name: 'Created' }) }));
    await editDisplayedWorkout(device, editedId, { name: 'Edited' });
    await device.runThunk(deleteWorkout(deletedId));
    await secondDevice.enterForeground();
    expect(
      secondDevice
        .select(selectOwnWorkouts)
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['Created', 'Edited']);
  });

  it('does not undo a write that was acknowledged while the refresh was in flight', async () => {
    const { device, member } = await setUpMemberDevice();
    await member.api.createSession(buildSessionInput());
    device.network.setFault(delayReply(5000), 'fetchChanges');
    await device.enterForeground();
    const session = buildSessionInput();
    await device.runThunk(createSession(session));
    await vi.advanceTimersByTimeAsync(5000);
    expect(device.select(selectRecentSessions)).toMatchObject([session]);
    await vi.advanceTimersByTimeAsync(5000);
    expect(device.select(selectRecentSessions)).toHaveLength(2);
  });

  it('shows a record once when it arrives while its create is still pending', async () => {
    const { device } = await setUpMemberDevice();
    device.network.setFault(loseReply, 'createWorkout');
    device.network.setFault(loseReply, 'createSession');
    await device.runThunk(createWorkout({ content: buildContent() }));
    await device.runThunk(createSession(buildSessionInput()));
    await device.runThunk(refreshAccount());
    expect(device.select(selectPendingCount)).toBe(2);
    expect(device.select(selectOwnWorkouts)).toHaveLength(1);
    expect(device.select(selectRecentSessions)).toHaveLength(1);
  });

  it("keeps other selectors' references through a write and its refresh", async () => {
    const { device } = await setUpMemberDevice();
    await device.runThunk(createWorkout({ content: buildContent() }));
    await device.runThunk(createSession(buildSessionInput()));
    const selectors = [
      selectUser,
      selectOwnWorkouts,
      selectSaves,
      selectShares,
      selectFeaturedWorkouts,
      selectRecentSessions,
      selectExercisesById,
      selectRefusedWrites,
    ];
    const results = selectors.map((selector) => selector(device.store.getState()));
    await device.runThunk(setExerciseStarred(PUSH_UP_ID, true));
    selectors.forEach((selector, index) =>
      expect(selector(device.store.getState())).toBe(results[index]),
    );
  });

  it('reports a month as unavailable only while the server fails', async () => {
    const device = await startTestDevice();
    device.network.setFault(failRequest('unavailable'), 'fetchChanges');
    await device.runThunk(signIn((await registerMember(device.server)).login));
    await device.store.dispatch(refreshAccount());
    expect(device.select(selectRefreshFailure)).toMatchObject({ code: 'unavailable' });
    expect(device.select(selectMonthStatus, '2026-06')).toBe('unavailable');

    device.network.setFault(null, 'fetchChanges');
    await device.runThunk(refreshAccount());

    expect(device.select(selectRefreshFailure)).toBeNull();
    expect(device.select(selectMonthStatus, '2026-06')).toBe('ready');
  });

  it('fails ensureCatalogue within ten seconds on a slow network, and keeps the late download', async () => {
    const device = await startTestDevice();
    device.network.setFault(delayReply(14_000), 'listExercises');
    await device.runThunk(signIn((await registerMember(device.server)).login));
    const outcome = device.store.dispatch(ensureCatalogue());
    await vi.advanceTimersByTimeAsync(9000);
    expect(await outcome).toMatchObject({ failure: { code: 'timeout' } });
    await vi.advanceTimersByTimeAsync(5000);
    expect(await device.runThunk(ensureCatalogue())).not.toEqual([]);
    expect(device.network.calls.filter((name) => name === 'listExercises')).toHaveLength(1);
  });
});

describe('two tabs on one storage', () => {
  it("lose none of each other's writes", async () => {
    const { device, member } = await setUpMemberDevice();
    const secondTab = await startTestProcess(device.services);
    await device.setConnected(false);
    await Promise.all(
      [device, secondTab, device, secondTab].map((tab) =>
        tab.runThunk(createSession(buildSessionInput())),
      ),
    );
    secondTab.killProcess();
    await device.setConnected(true);
    expect(await fetchCollection(member.api, 'sessions')).toHaveLength(4);
  });

  it('do not repeat a write that the other tab has reverted', async () => {
    const { device, member } = await setUpMemberDevice();
    await device.setConnected(false);
    await device.runThunk(setExerciseStarred(PUSH_UP_ID, true));
    const secondTab = await startTestProcess(device.services);
    await device.runThunk(setExerciseStarred(PUSH_UP_ID, false));
    await device.setConnected(true);
    expect(await fetchCollection(member.api, 'stars')).toEqual([]);
    expect(secondTab.select(selectStarredExerciseIds).size).toBe(0);
  });

  it('hide a session of an old month once the other tab has sent its deletion', async () => {
    const { device, member } = await setUpMemberDevice();
    const oldSession = await member.api.createSession(buildSessionInput({ date: '2026-04-15' }));
    await member.api.createSession(buildSessionInput({ date: '2026-04-16' }));
    await member.api.createSession(buildSessionInput({ date: '2026-05-15' }));
    await member.api.createSession(buildSessionInput({ date: '2026-06-15' }));
    await device.runThunk(refreshAccount());
    await device.setConnected(false);
    await device.runThunk(deleteSession(oldSession));
    const secondTab = await startTestProcess(device.services);
    device.network.isConnected = true;
    await secondTab.runThunk(refreshAccount());

    await device.runThunk(setExerciseStarred(PUSH_UP_ID, true));
    await device.runThunk(refreshAccount());

    expect(device.select(selectMonthSessions, '2026-04')).toMatchObject([{ date: '2026-04-16' }]);
  });

  it('report one refusal when both send the same entry', async () => {
    const { device, member } = await setUpMemberDevice();
    await device.setConnected(false);
    await member.addWorkout();
    await device.runThunk(createWorkout({ content: buildContent() }));
    await startTestProcess(device.services);
    await device.setConnected(true);
    await device.enterForeground();
    expect(device.select(selectRefusedWrites)).toHaveLength(1);
  });
});
