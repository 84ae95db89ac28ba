import { describe, expect, it } from 'vitest';

import type { DiscoverPage, MemberProfile } from '@/domain/responses';
import type { Changes } from '@/domain/sync/partition';
import { isEffectivelyPublic } from '@/domain/workouts/permissions';
import type { Workout } from '@/domain/workouts/workout';

import {
  buildEdit,
  buildSessionInput,
  createMember,
  fetchWorkout,
  type Member,
  postWorkout,
  startSharedServer,
} from './support/fixtures';

const ALL_LISTINGS = ['discover', 'search', 'strip', 'profile', 'featured', 'generator'];
const NON_PUBLIC_STATES = ['private workout', 'private profile', 'hidden by a trainer'] as const;
const STATES = ['public', ...NON_PUBLIC_STATES] as const;

const server = await startSharedServer();
const trainer = await createMember(server, { isTrainer: true });

/** Creates a featured workout, and then puts it into `state`. */
async function createScene(state: (typeof STATES)[number]) {
  const [owner, stranger] = await Promise.all([createMember(server), createMember(server)]);
  const created = await postWorkout(owner);
  const { id } = created;
  await trainer.fetchBody(`PUT /workouts/${id}/featured`, { featured: true });
  if (state === 'private workout') {
    await owner.fetchBody(`PUT /workouts/${id}`, buildEdit(created, { visibility: 'private' }));
  } else if (state === 'private profile') {
    await owner.fetchBody('PATCH /me', { isPublic: false });
  } else if (state === 'hidden by a trainer') {
    await trainer.fetchBody(`PUT /workouts/${id}/hidden`, { reason: 'spam' });
  }
  return { owner, stranger, id, workout: await fetchWorkout(owner, id) };
}

/** Returns the names of the lists in which `viewer` finds `workout`. */
async function findListings(viewer: Member, workout: Workout): Promise<string[]> {
  const search = await viewer.fetchBody<DiscoverPage>(`GET /workouts/discover?q=${workout.name}`);
  const profile = await viewer.fetchBody<MemberProfile>(`GET /users/${workout.ownerUsername}`);
  const { partitions } = await viewer.fetchBody<Changes>('POST /sync', { versions: {} });
  const lists: Record<string, Workout[] | undefined> = {
    discover: await viewer.fetchAllItems('/workouts/discover'),
    search: search.items,
    strip: search.featured,
    profile: profile.workouts.items,
    featured: await viewer.fetchAllItems('/workouts/featured'),
    generator: partitions.flatMap((partition) =>
      partition.collection === 'featured' ? partition.records : [],
    ),
  };
  return ALL_LISTINGS.filter((name) => lists[name]?.some(({ id }) => id === workout.id));
}

describe.each(STATES)('any workout (%s)', (state) => {
  it("has the isPublic of the domain's rule", async () => {
    const { owner, workout } = await createScene(state);

    expect(workout.isPublic).toBe(isEffectivelyPublic(workout, await owner.fetchBody('GET /me')));
  });

  it.each(['owner', 'stranger'] as const)('opens by link for the %s', async (role) => {
    const scene = await createScene(state);

    expect((await fetchWorkout(scene[role], scene.id)).items).toEqual(scene.workout.items);
  });

  it('is completed by its owner without a change to it', async () => {
    const { owner, id, workout } = await createScene(state);
    await owner.fetchBody('POST /sessions', buildSessionInput({ workoutId: id }));

    expect(await fetchWorkout(owner, id)).toEqual(workout);
  });

  it('gets no save row from its owner', async () => {
    const { owner, id } = await createScene(state);

    expect(await owner.fetchBody(`PUT /saves/${id}`)).toEqual({ saveCount: 0 });
    expect(await owner.fetchAllItems('/saves')).toEqual([]);
  });

  it('is sent by its owner', async () => {
    const { owner, stranger, id } = await createScene(state);
    await owner.fetchBody(`POST /workouts/${id}/shares`, { username: stranger.username });

    expect(await stranger.fetchAllItems('/shares')).toMatchObject([{ workout: { id } }]);
  });

  it('is edited by its owner alone', async () => {
    const { owner, stranger, id, workout } = await createScene(state);
    const edit = buildEdit(workout, { description: 'Edited' });

    expect((await stranger.sendRequest(`PUT /workouts/${id}`, edit)).status).toBe(403);
    expect(await fetchWorkout(owner, id)).toEqual(workout);
    expect((await owner.sendRequest(`PUT /workouts/${id}`, edit)).status).toBe(200);
  });

  it('is deleted by its owner alone', async () => {
    const { owner, stranger, id, workout } = await createScene(state);

    expect((await stranger.sendRequest(`DELETE /workouts/${id}`)).status).toBe(403);
    expect(await fetchWorkout(owner, id)).toEqual(workout);
    expect((await owner.sendRequest(`DELETE /workouts/${id}`)).status).toBe(204);
  });
});

describe('a public workout', () => {
  it.each(['owner', 'stranger'] as const)('is in every list for the %s', async (role) => {
    const scene = await createScene('public');

    expect(await findListings(scene[role], scene.workout)).toEqual(ALL_LISTINGS);
  });

  it("counts a stranger's completion", async () => {
    const { stranger, id } = await createScene('public');
    await stranger.fetchBody('POST /sessions', buildSessionInput({ workoutId: id }));

    expect((await fetchWorkout(stranger, id)).completeCount).toBe(1);
  });

  it('is saved by a stranger', async () => {
    const { stranger, id } = await createScene('public');

    expect(await stranger.fetchBody(`PUT /saves/${id}`)).toEqual({ saveCount: 1 });
  });

  it('is sent by a stranger', async () => {
    const { owner, stranger, id } = await createScene('public');
    await stranger.fetchBody(`POST /workouts/${id}/shares`, { username: owner.username });

    expect(await owner.fetchAllItems('/shares')).toMatchObject([
      { fromUsername: stranger.username },
    ]);
  });

  it('is in no list for a member who blocked its owner', async () => {
    const { owner, stranger, workout } = await createScene('public');
    await stranger.fetchBody(`PUT /blocks/${owner.username}`);

    expect(await findListings(stranger, workout)).toEqual([]);
    expect(await findListings(trainer, workout)).toEqual(ALL_LISTINGS);
  });

  it('returns to every list when its owner is unblocked', async () => {
    const { owner, stranger, workout } = await createScene('public');
    await stranger.fetchBody(`PUT /blocks/${owner.username}`);
    await stranger.fetchBody(`DELETE /blocks/${owner.username.toUpperCase()}`);

    expect(await findListings(stranger, workout)).toEqual(ALL_LISTINGS);
  });
});

describe.each(NON_PUBLIC_STATES)('a workout that is not public (%s)', (state) => {
  it('is in no list for anyone', async () => {
    const { owner, stranger, workout } = await createScene(state);

    for (const viewer of [owner, stranger, trainer]) {
      expect(await findListings(viewer, workout)).toEqual([]);
    }
  });

  it('is completed by a holder of the link without a change to it', async () => {
    const { owner, stranger, id, workout } = await createScene(state);
    await stranger.fetchBody('POST /sessions', buildSessionInput({ workoutId: id }));

    expect(await fetchWorkout(owner, id)).toEqual(workout);
  });

  it('cannot be saved by a holder of the link', async () => {
    const { stranger, id } = await createScene(state);

    expect((await stranger.sendRequest(`PUT /saves/${id}`)).body.code).toBe('notPublic');
  });

  it('cannot be sent by a holder of the link', async () => {
    const { stranger, id } = await createScene(state);
    const reply = await stranger.sendRequest(`POST /workouts/${id}/shares`, {
      username: trainer.username,
    });

    expect(reply.body.code).toBe('notPublic');
  });

  it('cannot be featured', async () => {
    const { id } = await createScene(state);
    const reply = await trainer.sendRequest(`PUT /workouts/${id}/featured`, { featured: true });

    expect(reply.body.code).toBe('notPublic');
  });
});

describe('a private profile', () => {
  it('shows its username and nothing else', async () => {
    const { owner, stranger } = await createScene('private profile');

    expect(await stranger.fetchBody(`GET /users/@${owner.username.toUpperCase()}`)).toEqual({
      username: owner.username,
      isPublic: false,
      isTrainer: false,
      workouts: { items: [], nextCursor: null },
    });
  });

  it('returns its workouts to every list when it turns public', async () => {
    const { owner, stranger, workout } = await createScene('private profile');
    await owner.fetchBody('PATCH /me', { isPublic: true });

    expect(await findListings(stranger, workout)).toEqual(ALL_LISTINGS);
  });

  it('hides workouts that were created while it was turning private', async () => {
    const owner = await createMember(server);
    const [before, , after] = await Promise.all([
      postWorkout(owner),
      owner.fetchBody('PATCH /me', { isPublic: false }),
      postWorkout(owner),
    ]);

    expect((await fetchWorkout(owner, before.id)).isPublic).toBe(false);
    expect((await fetchWorkout(owner, after.id)).isPublic).toBe(false);
  });
});
