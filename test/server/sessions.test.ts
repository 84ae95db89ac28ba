import { expect, it } from 'vitest';

import type { CompletedSession } from '@/domain/sessions/completedSession';

import { buildSessionInput } from '../stand-ins/records';
import {
  createMember,
  fetchWorkout,
  postWorkout,
  runConcurrently,
  startSharedServer,
} from './support/fixtures';

const server = await startSharedServer();

it('stores a session of a workout that was never saved', async () => {
  const member = await createMember(server);
  const input = buildSessionInput();
  await member.fetchBody('POST /sessions', input);

  expect(await member.fetchAllItems('/sessions')).toEqual([
    { ...input, uid: member.uid, isWorkoutDeleted: false },
  ]);
});

it('keeps a local date that differs from the UTC day', async () => {
  const member = await createMember(server);
  const startedAt = Date.parse('2025-12-18T00:55+05:30');

  expect(
    await member.fetchBody('POST /sessions', buildSessionInput({ date: '2025-12-18', startedAt })),
  ).toMatchObject({ date: '2025-12-18' });
});

it('stores and counts simultaneous repeats once', async () => {
  const member = await createMember(server);
  const workout = await postWorkout(await createMember(server));
  const input = buildSessionInput({ workoutId: workout.id });
  await runConcurrently(5, () => member.fetchBody('POST /sessions', input));

  expect(await member.fetchAllItems('/sessions')).toHaveLength(1);
  expect((await fetchWorkout(member, workout.id)).completeCount).toBe(1);
});

it('accepts a session of a workout that was deleted meanwhile', async () => {
  const member = await createMember(server);
  const { id } = await postWorkout(member);
  await member.fetchBody(`DELETE /workouts/${id}`);

  expect(
    await member.fetchBody('POST /sessions', buildSessionInput({ workoutId: id })),
  ).toMatchObject({ isWorkoutDeleted: true });
});

it('gives an id to one of two members who post it at once', async () => {
  const members = await runConcurrently(2, () => createMember(server));
  const outcomes = await runConcurrently(10, async () => {
    const input = buildSessionInput();
    const replies = await Promise.all(
      members.map((member) => member.sendRequest('POST /sessions', input)),
    );
    return replies.map((reply) => reply.status).sort();
  });

  expect(outcomes).toEqual(Array(10).fill([201, 403]));
});

it('does not restore a deleted session on a repeated create', async () => {
  const member = await createMember(server);
  const input = buildSessionInput();
  await member.fetchBody('POST /sessions', input);
  await runConcurrently(2, () => member.fetchBody(`DELETE /sessions/${input.id}`));

  expect((await member.sendRequest('POST /sessions', input)).status).toBe(404);
  expect(await member.fetchAllItems('/sessions')).toEqual([]);
});

it('keeps a session deleted when the delete arrives before the create', async () => {
  const member = await createMember(server);
  const input = buildSessionInput();
  await member.fetchBody(`DELETE /sessions/${input.id}`);

  expect((await member.sendRequest('POST /sessions', input)).status).toBe(404);
});

it('keeps a session deleted when the delete races the create', async () => {
  const member = await createMember(server);
  await runConcurrently(20, () => {
    const input = buildSessionInput();
    return Promise.all([
      member.sendRequest('POST /sessions', input),
      member.fetchBody(`DELETE /sessions/${input.id}`),
    ]);
  });

  expect(await member.fetchAllItems('/sessions')).toEqual([]);
});

it('pages newest first', async () => {
  const member = await createMember(server);
  await runConcurrently(25, (index) =>
    member.fetchBody('POST /sessions', buildSessionInput({ startedAt: index })),
  );
  const sessions = await member.fetchAllItems<CompletedSession>('/sessions');

  expect(sessions.map((session) => session.startedAt)).toEqual([...Array(25).keys()].reverse());
});
