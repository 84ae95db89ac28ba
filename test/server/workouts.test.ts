import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import type { Workout } from '@/domain/workouts/workout';

import { buildSessionInput } from '../stand-ins/records';
import {
  buildEdit,
  buildWorkoutInput,
  createMember,
  fetchWorkout,
  postPhoto,
  postWorkout,
  runConcurrently,
  startSharedServer,
} from './support/fixtures';

const server = await startSharedServer();
const owner = await createMember(server);

describe('creating a workout', () => {
  it('keeps the rows in order, with a repeated exercise', async () => {
    const items = [
      { exerciseId: 'push-up', sets: 2, reps: 5 },
      { exerciseId: 'plank', sets: 3, reps: 10 },
      { exerciseId: 'push-up', sets: 4, reps: 10 },
    ];
    const { id } = await postWorkout(owner, { items });

    expect((await fetchWorkout(owner, id)).items).toEqual(items);
  });

  it('adds the equipment that the rows need', async () => {
    const items = [{ exerciseId: 'dumbbell-bench-press', sets: 3, reps: 8 }];

    expect((await postWorkout(owner, { items, equipment: ['none'] })).equipment).toEqual([
      'dumbbells',
      'bench',
    ]);
  });

  it('ignores an owner, counts and a photo path in the body', async () => {
    const forgedFields = {
      ownerUid: randomUUID(),
      ownerIsTrainer: true,
      saveCount: 99,
      completeCount: 99,
      photoPath: '/x.jpg',
    };

    expect(
      await owner.fetchBody('POST /workouts', { ...buildWorkoutInput(), ...forgedFields }),
    ).toMatchObject({
      ownerUid: owner.uid,
      ownerIsTrainer: false,
      saveCount: 0,
      completeCount: 0,
      photoPath: null,
    });
  });

  it('accepts the longest name and description in emoji', async () => {
    const text = { name: '💪'.repeat(40), description: '🏋'.repeat(280) };

    expect(await postWorkout(owner, text)).toMatchObject(text);
  });

  it.each(['CAFÉ LEGS ', 'café   legs', 'Cafe\u0301 Legs'])(
    'refuses %j beside "Café Legs"',
    async (name) => {
      const member = await createMember(server);
      await postWorkout(member, { name: 'Café Legs' });

      expect(await member.sendRequest('POST /workouts', buildWorkoutInput({ name }))).toMatchObject(
        {
          status: 409,
          body: {
            code: 'nameTaken',
            fields: { name: 'You already have a workout with this name' },
          },
        },
      );
    },
  );

  it("accepts the name of another member's workout", async () => {
    const { name } = await postWorkout(owner);

    expect(await postWorkout(await createMember(server), { name })).toMatchObject({ name });
  });

  it('returns one workout to simultaneous repeats', async () => {
    const input = buildWorkoutInput();
    const workouts = await runConcurrently(5, () => owner.fetchBody('POST /workouts', input));

    expect(workouts).toEqual(Array(5).fill(await fetchWorkout(owner, input.id)));
  });

  it('does not undo an edit when it is repeated', async () => {
    const input = buildWorkoutInput();
    const created = await postWorkout(owner, input);
    const edited = await owner.fetchBody(
      `PUT /workouts/${input.id}`,
      buildEdit(created, { description: 'Edited' }),
    );

    expect(await postWorkout(owner, input)).toEqual(edited);
  });
});

describe('editing a workout', () => {
  it('changes nothing when the new name is taken', async () => {
    await postWorkout(owner, { name: 'Legs' });
    const workout = await postWorkout(owner);
    const reply = await owner.sendRequest(
      `PUT /workouts/${workout.id}`,
      buildEdit(workout, { name: 'LEGS ' }),
    );

    expect(reply.body.code).toBe('nameTaken');
    expect(await fetchWorkout(owner, workout.id)).toEqual(workout);
  });

  it('applies simultaneous repeats once', async () => {
    const workout = await postWorkout(owner);
    const edit = buildEdit(workout, { description: 'Edited' });
    const results = await runConcurrently(5, () =>
      owner.fetchBody<Workout>(`PUT /workouts/${workout.id}`, edit),
    );

    expect(results).toEqual(Array(5).fill(await fetchWorkout(owner, workout.id)));
    expect(results[0]?.updatedAt).toBeGreaterThan(workout.updatedAt);
  });

  it('accepts one of two different edits of the same version', async () => {
    const workout = await postWorkout(owner);
    const replies = await runConcurrently(2, (index) =>
      owner.sendRequest(
        `PUT /workouts/${workout.id}`,
        buildEdit(workout, { description: `Edit ${index}` }),
      ),
    );

    expect(replies.map((reply) => reply.body.code).sort()).toEqual(['versionConflict', undefined]);
  });

  it('is the only write that moves updatedAt', async () => {
    const trainer = await createMember(server, { isTrainer: true });
    const author = await createMember(server);
    const { id, updatedAt } = await postWorkout(author);
    await postPhoto(author, id);
    await trainer.fetchBody(`PUT /saves/${id}`);
    await trainer.fetchBody('POST /sessions', buildSessionInput({ workoutId: id }));
    await trainer.fetchBody(`PUT /workouts/${id}/featured`, { featured: true });
    await trainer.fetchBody(`PUT /workouts/${id}/hidden`, { reason: 'spam' });
    await author.fetchBody('PATCH /me', { isPublic: false });

    expect((await fetchWorkout(author, id)).updatedAt).toBe(updatedAt);
  });
});

describe('deleting a workout', () => {
  it('succeeds for simultaneous repeats', async () => {
    const { id } = await postWorkout(owner);
    await runConcurrently(3, () => owner.fetchBody(`DELETE /workouts/${id}`));

    expect(await owner.sendRequest(`GET /workouts/${id}`)).toMatchObject({
      status: 404,
      body: { message: 'This workout was removed' },
    });
  });

  it('is not undone by a repeated create', async () => {
    const input = buildWorkoutInput();
    await postWorkout(owner, input);
    await owner.fetchBody(`DELETE /workouts/${input.id}`);

    expect((await owner.sendRequest('POST /workouts', input)).status).toBe(404);
  });

  it('is not undone by a delayed edit', async () => {
    const workout = await postWorkout(owner);
    await owner.fetchBody(`DELETE /workouts/${workout.id}`);

    expect(
      (await owner.sendRequest(`PUT /workouts/${workout.id}`, buildEdit(workout))).status,
    ).toBe(404);
  });

  it('holds when it arrives before the create', async () => {
    const input = buildWorkoutInput();
    await owner.fetchBody(`DELETE /workouts/${input.id}`);

    expect((await owner.sendRequest('POST /workouts', input)).status).toBe(404);
  });

  it('holds when it races the create', async () => {
    const statuses = await runConcurrently(20, async () => {
      const input = buildWorkoutInput();
      await Promise.all([
        owner.sendRequest('POST /workouts', input),
        owner.fetchBody(`DELETE /workouts/${input.id}`),
      ]);
      return (await owner.sendRequest(`GET /workouts/${input.id}`)).status;
    });

    expect(new Set(statuses)).toEqual(new Set([404]));
  });

  it('frees its name', async () => {
    const { id, name } = await postWorkout(owner);
    await owner.fetchBody(`DELETE /workouts/${id}`);

    expect(await postWorkout(owner, { name })).toMatchObject({ name });
  });
});

describe('the workouts table', () => {
  it.each([
    ['name', 'ab'],
    ['description', 'x'.repeat(281)],
    ['items', '[]'],
    ['items', '[{"exerciseId":"push-up","sets":11,"reps":10}]'],
    ['items', '[{"exerciseId":"push-up","sets":3,"reps":0}]'],
    ['goal', 'endurance'],
    ['duration_min', '20'],
    ['muscle_groups', '{}'],
    ['equipment', '{sled}'],
    ['save_count', '-1'],
  ])('has a check constraint on %s (case %#)', async (column, value) => {
    const sql = server.database.$client;
    const { id } = await postWorkout(owner);

    await expect(
      sql`update workouts set ${sql(column)} = ${value} where id = ${id}`,
    ).rejects.toThrow('violates check constraint');
  });
});
