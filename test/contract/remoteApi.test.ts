import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { changeOwnPassword, selectAuthStatus, signOut } from '@/state/auth';
import { REMOTE_TAGS, remoteApi } from '@/state/remoteApi';
import { flattenPages } from '@/state/remotePages';
import { selectBlockedMembers } from '@/state/shares';
import { refreshAccount } from '@/state/sync';
import { selectFeaturedWorkouts } from '@/state/workouts';

import { fetchCollection, registerMember } from '../stand-ins/records';
import { setUpMemberDevice } from '../stand-ins/signedInDevice';
import { type RunningBackend, startRealBackend } from './realBackend';

// These endpoints have no stand-in, so the store runs against the real server.
const { endpoints } = remoteApi;
let server: RunningBackend;
beforeAll(async () => {
  server = await startRealBackend();
});
afterAll(() => server.close());

async function setUpViewer() {
  const author = await registerMember(server, { isPublic: true });
  const { device, member } = await setUpMemberDevice(server);
  return { author, workout: await author.addWorkout(), device, member, store: device.store };
}

it('lists a workout once when it moves to the next page of Discover', async () => {
  const { author, member, store } = await setUpViewer();
  const q = author.user.username;
  const moving = await author.addWorkout({ name: `${q} moving` });
  const others = await Promise.all(
    Array.from({ length: 24 }, (_, index) => author.addWorkout({ name: `${q} ${index}` })),
  );
  await Promise.all([moving, ...others].map(({ id }) => member.api.saveWorkout(id)));
  const secondSaver = await registerMember(server);
  await secondSaver.api.saveWorkout(moving.id);
  await store.dispatch(endpoints.discover.initiate({ q }));
  await Promise.all([member, secondSaver].map(({ api }) => api.unsaveWorkout(moving.id)));

  const { data } = await store.dispatch(
    endpoints.discover.initiate({ q }, { direction: 'forward' }),
  );

  expect(data?.pages.flatMap(({ items }) => items)).toHaveLength(26);
  expect(flattenPages(data)).toHaveLength(25);
});

it('excludes a Discover list from invalidation from its fourth page', async () => {
  const { author, store } = await setUpViewer();
  const q = author.user.username;
  await Promise.all(
    Array.from({ length: 61 }, (_, index) => author.addWorkout({ name: `${q} ${index}` })),
  );

  const invalidatedCounts: number[] = [];
  for (const direction of [undefined, 'forward', 'forward', 'forward'] as const) {
    await store.dispatch(endpoints.discover.initiate({ q }, { direction }));
    invalidatedCounts.push(
      remoteApi.util.selectInvalidatedBy(store.getState(), REMOTE_TAGS).length,
    );
  }

  expect(invalidatedCounts).toEqual([1, 1, 1, 0]);
});

it('refetches a failed query on reconnect', async () => {
  const { device, store, workout } = await setUpViewer();
  await device.setConnected(false);
  const { error } = await store.dispatch(endpoints.workout.initiate(workout.id));
  expect(error).toEqual({ code: 'offline', message: "You're offline" });
  await device.setConnected(true);
  await expect
    .poll(() => endpoints.workout.select(workout.id)(store.getState()).data)
    .toEqual(workout);
});

it('forgets fetched data at sign-out', async () => {
  const { author, device, store, workout } = await setUpViewer();
  const { data } = await store.dispatch(endpoints.profile.initiate(author.user.username));
  expect(flattenPages(data)).toEqual([workout]);
  await device.runThunk(signOut());
  expect(JSON.stringify(store.getState())).not.toContain(workout.id);
});

it('shows featuring in the store when the mutation resolves', async () => {
  const { device, member, store, workout } = await setUpViewer();
  await server.grantTrainer(member.user.username);
  await store
    .dispatch(endpoints.setFeatured.initiate({ workoutId: workout.id, featured: true }))
    .unwrap();
  expect(device.select(selectFeaturedWorkouts)).toMatchObject([{ id: workout.id }]);
  expect(
    flattenPages(await store.dispatch(endpoints.featured.initiate({})).unwrap()),
  ).toMatchObject([{ id: workout.id }]);
});

it("gives a member the server's refusal of a curator list", async () => {
  const { store } = await setUpViewer();
  expect((await store.dispatch(endpoints.candidates.initiate())).error).toMatchObject({
    code: 'forbidden',
  });
});

it('refetches the reported list after a trainer acts on it', async () => {
  const {
    member,
    store,
    workout: { id: workoutId },
  } = await setUpViewer();
  const listReported = () => flattenPages(endpoints.reported.select()(store.getState()).data);
  await server.grantTrainer(member.user.username);
  await store.dispatch(endpoints.reportWorkout.initiate({ workoutId, reason: 'spam' })).unwrap();
  await store.dispatch(endpoints.reported.initiate());
  expect(listReported()).toMatchObject([{ reasons: ['spam'] }]);
  await store.dispatch(endpoints.dismissReports.initiate(workoutId)).unwrap();
  await expect.poll(listReported).toEqual([]);
  await store.dispatch(endpoints.setHiddenReason.initiate({ workoutId, reason: 'spam' })).unwrap();
  await expect.poll(listReported).toMatchObject([{ workout: { hiddenReason: 'spam' } }]);
});

it('blocks and unblocks a member', async () => {
  const {
    author: {
      user: { username },
    },
    device,
    store,
  } = await setUpViewer();
  await store.dispatch(endpoints.setBlocked.initiate({ username, isBlocked: true })).unwrap();
  expect(device.select(selectBlockedMembers)).toMatchObject([{ username }]);
  await store.dispatch(endpoints.setBlocked.initiate({ username, isBlocked: false })).unwrap();
  expect(device.select(selectBlockedMembers)).toEqual([]);
});

it('sends a workout to a username', async () => {
  const { store, workout } = await setUpViewer();
  const friend = await registerMember(server);
  await store
    .dispatch(
      endpoints.sendWorkout.initiate({ workoutId: workout.id, username: friend.user.username }),
    )
    .unwrap();
  expect(await fetchCollection(friend.api, 'shares')).toMatchObject([{ workoutId: workout.id }]);
});

it('stays signed in through a wrong and a right password change', async () => {
  const { device, member, store } = await setUpViewer();
  const newPassword = 'another long password';
  expect(
    await store.dispatch(changeOwnPassword({ currentPassword: 'wrong', newPassword })),
  ).toMatchObject({ ok: false });
  await device.runThunk(changeOwnPassword({ currentPassword: member.login.password, newPassword }));
  expect(device.select(selectAuthStatus)).toBe('signedIn');
});

it('fetches Discover once at start, although stored workouts are loaded', async () => {
  const { device, member } = await setUpViewer();
  await member.addWorkout();
  await device.runThunk(refreshAccount());
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());

  await device.restartApp();
  await device.store.dispatch(endpoints.discover.initiate({}));
  await vi.advanceTimersByTimeAsync(1000);

  expect(device.network.calls.filter((name) => name === 'listDiscover')).toHaveLength(1);
});
