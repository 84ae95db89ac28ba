import { describe, expect, it } from 'vitest';

import {
  buildEdit,
  createMember,
  fetchWorkout,
  postWorkout,
  runConcurrently,
  startSharedServer,
} from './support/fixtures';

const server = await startSharedServer({ DATABASE_POOL_SIZE: '10' });

async function createSave() {
  const [owner, saver] = await Promise.all([createMember(server), createMember(server)]);
  const workout = await postWorkout(owner);
  await saver.fetchBody(`PUT /saves/${workout.id}`);
  return { owner, saver, workout };
}

async function readCounts(workoutId: string) {
  const [counts] = await server.database.$client`
    select save_count as "saveCount", (select count(*)::int from saves where workout_id = id) as "rowCount"
    from workouts where id = ${workoutId}`;
  return counts;
}

describe('the save count', () => {
  it('counts simultaneous repeats of a save once', async () => {
    const { workout } = await createSave();
    const member = await createMember(server);
    const replies = await runConcurrently(10, () => member.fetchBody(`PUT /saves/${workout.id}`));

    expect(replies).toEqual(Array(10).fill({ saveCount: 2 }));
  });

  it('stops at 0 under simultaneous repeats of an unsave', async () => {
    const { saver, workout } = await createSave();
    const replies = await runConcurrently(10, () => saver.fetchBody(`DELETE /saves/${workout.id}`));

    expect(replies).toEqual(Array(10).fill({ saveCount: 0 }));
  });

  it('is exact after 50 members save and unsave at once', async () => {
    const { id } = await postWorkout(await createMember(server));
    const members = await runConcurrently(50, () => createMember(server));

    await Promise.all(
      members.map(async (member, index) => {
        await runConcurrently(4, (turn) =>
          member.fetchBody(`${turn % 2 ? 'DELETE' : 'PUT'} /saves/${id}`),
        );
        await member.fetchBody(`${index < 30 ? 'PUT' : 'DELETE'} /saves/${id}`);
      }),
    );

    expect(await readCounts(id)).toEqual({ saveCount: 30, rowCount: 30 });
  });

  it('is exact after members delete their accounts while saving', async () => {
    const { workout } = await createSave();

    await runConcurrently(20, async () => {
      const member = await createMember(server);
      await Promise.all([
        member.sendRequest(`PUT /saves/${workout.id}`),
        member.fetchBody('DELETE /me'),
      ]);
    });

    expect(await readCounts(workout.id)).toEqual({ saveCount: 1, rowCount: 1 });
  });
});

describe('a saved workout', () => {
  it('keeps only the name that it was saved under while it is not public', async () => {
    const { owner, saver, workout } = await createSave();
    await owner.fetchBody(
      `PUT /workouts/${workout.id}`,
      buildEdit(workout, { name: 'Private name', visibility: 'private' }),
    );

    expect(await saver.fetchAllItems('/saves')).toEqual([
      { workoutId: workout.id, savedAt: expect.any(Number), name: workout.name, workout: null },
    ]);
  });

  it('comes back when it is public again', async () => {
    const { owner, saver, workout } = await createSave();
    await owner.fetchBody('PATCH /me', { isPublic: false });
    await owner.fetchBody('PATCH /me', { isPublic: true });

    expect(await saver.fetchAllItems('/saves')).toMatchObject([
      { workout: await fetchWorkout(saver, workout.id) },
    ]);
  });

  it('is unavailable while its owner is blocked', async () => {
    const { owner, saver } = await createSave();
    await saver.fetchBody(`PUT /blocks/${owner.username}`);

    expect(await saver.fetchAllItems('/saves')).toMatchObject([{ workout: null }]);
  });

  it('accepts a repeated save after it stopped being public', async () => {
    const { owner, saver, workout } = await createSave();
    await owner.fetchBody('PATCH /me', { isPublic: false });

    expect(await saver.fetchBody(`PUT /saves/${workout.id}`)).toEqual({ saveCount: 1 });
  });

  it('can be removed while it is not public', async () => {
    const { owner, saver, workout } = await createSave();
    await owner.fetchBody('PATCH /me', { isPublic: false });
    await saver.fetchBody(`DELETE /saves/${workout.id}`);

    expect(await readCounts(workout.id)).toEqual({ saveCount: 0, rowCount: 0 });
  });

  it('leaves the list when it is deleted', async () => {
    const { owner, saver, workout } = await createSave();
    await owner.fetchBody(`DELETE /workouts/${workout.id}`);

    expect(await saver.fetchAllItems('/saves')).toEqual([]);
  });

  it('accepts an unsave that races its deletion', async () => {
    const replies = await runConcurrently(10, async () => {
      const { owner, saver, workout } = await createSave();
      const [, reply] = await Promise.all([
        owner.fetchBody(`DELETE /workouts/${workout.id}`),
        saver.fetchBody(`DELETE /saves/${workout.id}`),
      ]);
      return reply;
    });

    expect(replies).toEqual(Array(10).fill({ saveCount: 0 }));
  });
});

it('pages through more saves than one page holds', async () => {
  const { owner, saver } = await createSave();
  await runConcurrently(24, async () =>
    saver.fetchBody(`PUT /saves/${(await postWorkout(owner)).id}`),
  );
  const saves = await saver.fetchAllItems<{ workoutId: string }>('/saves');

  expect(saves).toHaveLength(25);
  expect(new Set(saves.map((save) => save.workoutId)).size).toBe(25);
});
