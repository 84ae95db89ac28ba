import { describe, expect, it } from 'vitest';

import type { DiscoverPage, MemberProfile } from '@/domain/responses';
import type { Changes } from '@/domain/sync/partition';
import { isEffectivelyPublic } from '@/domain/workouts/permissions';
import type { Workout } from '@/domain/workouts/workout';

import { buildSessionInput } from '../stand-ins/records';
import {
  buildEdit,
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
async function setUpWorkout(state: (typeof STATES)[number]) {
  const [owner, nonOwner] = await Promise.all([createMember(server), createMember(server)]);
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
  return { owner, nonOwner, id, workout: await fetchWorkout(owner, id) };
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
    const { owner, workout } = await setUpWorkout(state);

    expect(workout.isPublic).toBe(isEffectivelyPublic(workout, await owner.fetchBody('GET /me')));
  });

  it.each(['owner', 'nonOwner'] as const)('opens by link for the %s', async (role) => {
    const fixture = await setUpWorkout(state);

    expect((await fetchWorkout(fixture[role], fixture.id)).items).toEqual(fixture.workout.items);
  });

  it('is completed by its owner without a change to it', async () => {
    const { owner, id, workout } = await setUpWorkout(state);
    await owner.fetchBody('POST /sessions', buildSessionInput({ workoutId: id }));

    expect(await fetchWorkout(owner, id)).toEqual(workout);
  });

  it('gets no save row from its owner', async () => {
    const { owner, id } = await setUpWorkout(state);

    expect(await owner.fetchBody(`PUT /saves/${id}`)).toEqual({ saveCount: 0 });
    expect(await owner.fetchAllItems('/saves')).toEqual([]);
  });

  it('is sent by its owner', async () => {
    const { owner, nonOwner, id } = await setUpWorkout(state);
    await owner.fetchBody(`POST /workouts/${id}/shares`, { username: nonOwner.username });

    expect(await nonOwner.fetchAllItems('/shares')).toMatchObject([{ workout: { id } }]);
  });

  it('is edited by its owner alone', async () => {
    const { owner, nonOwner, id, workout } = await setUpWorkout(state);
    const edit = buildEdit(workout, { description: 'Edited' });

    expect((await nonOwner.sendRequest(`PUT /workouts/${id}`, edit)).status).toBe(403);
    expect(await fetchWorkout(owner, id)).toEqual(workout);
    expect((await owner.sendRequest(`PUT /workouts/${id}`, edit)).status).toBe(200);
  });

  it('is deleted by its owner alone', async () => {
    const { owner, nonOwner, id, workout } = await setUpWorkout(state);

    expect((await nonOwner.sendRequest(`DELETE /workouts/${id}`)).status).toBe(403);
    expect(await fetchWorkout(owner, id)).toEqual(workout);
    expect((await owner.sendRequest(`DELETE /workouts/${id}`)).status).toBe(204);
  });
});

describe('a public workout', () => {
  it.each(['owner', 'nonOwner'] as const)('is in every list for the %s', async (role) => {
    const fixture = await setUpWorkout('public');

    expect(await findListings(fixture[role], fixture.workout)).toEqual(ALL_LISTINGS);
  });

  it("counts a non-owner's completion", async () => {
    const { nonOwner, id } = await setUpWorkout('public');
    await nonOwner.fetchBody('POST /sessions', buildSessionInput({ workoutId: id }));

    expect((await fetchWorkout(nonOwner, id)).completeCount).toBe(1);
  });

  it('is saved by a non-owner', async () => {
    const { nonOwner, id } = await setUpWorkout('public');

    expect(await nonOwner.fetchBody(`PUT /saves/${id}`)).toEqual({ saveCount: 1 });
  });

  it('is sent by a non-owner', async () => {
    const { owner, nonOwner, id } = await setUpWorkout('public');
    await nonOwner.fetchBody(`POST /workouts/${id}/shares`, { username: owner.username });

    expect(await owner.fetchAllItems('/shares')).toMatchObject([
      { fromUsername: nonOwner.username },
    ]);
  });

  it('is in no list for a member who blocked its owner', async () => {
    const { owner, nonOwner, workout } = await setUpWorkout('public');
    await nonOwner.fetchBody(`PUT /blocks/${owner.username}`);

    expect(await findListings(nonOwner, workout)).toEqual([]);
    expect(await findListings(trainer, workout)).toEqual(ALL_LISTINGS);
  });

  it('returns to every list when its owner is unblocked', async () => {
    const { owner, nonOwner, workout } = await setUpWorkout('public');
    await nonOwner.fetchBody(`PUT /blocks/${owner.username}`);
    await nonOwner.fetchBody(`DELETE /blocks/${owner.username.toUpperCase()}`);

    expect(await findListings(nonOwner, workout)).toEqual(ALL_LISTINGS);
  });
});

describe.each(NON_PUBLIC_STATES)('a workout that is not public (%s)', (state) => {
  it('is in no list for anyone', async () => {
    const { owner, nonOwner, workout } = await setUpWorkout(state);

    for (const viewer of [owner, nonOwner, trainer]) {
      expect(await findListings(viewer, workout)).toEqual([]);
    }
  });

  it('is completed by a holder of the link without a change to it', async () => {
    const { owner, nonOwner, id, workout } = await setUpWorkout(state);
    await nonOwner.fetchBody('POST /sessions', buildSessionInput({ workoutId: id }));

    expect(await fetchWorkout(owner, id)).toEqual(workout);
  });

  it('cannot be saved by a holder of the link', async () => {
    const { nonOwner, id } = await setUpWorkout(state);

    expect((await nonOwner.sendRequest(`PUT /saves/${id}`)).body.code).toBe('notPublic');
  });

  it('cannot be sent by a holder of the link', async () => {
    const { nonOwner, id } = await setUpWorkout(state);
    const reply = await nonOwner.sendRequest(`POST /workouts/${id}/shares`, {
      username: trainer.username,
    });

    expect(reply.body.code).toBe('notPublic');
  });

  it('cannot be featured', async () => {
    const { id } = await setUpWorkout(state);
    const reply = await trainer.sendRequest(`PUT /workouts/${id}/featured`, { featured: true });

    expect(reply.body.code).toBe('notPublic');
  });
});

describe('a private profile', () => {
  it('shows its username and nothing else', async () => {
    const { owner, nonOwner } = await setUpWorkout('private profile');

    expect(await nonOwner.fetchBody(`GET /users/@${owner.username.toUpperCase()}`)).toEqual({
      username: owner.username,
      isPublic: false,
      isTrainer: false,
      workouts: { items: [], nextCursor: null },
    });
  });

  it('returns its workouts to every list when it turns public', async () => {
    const { owner, nonOwner, workout } = await setUpWorkout('private profile');
    await owner.fetchBody('PATCH /me', { isPublic: true });

    expect(await findListings(nonOwner, workout)).toEqual(ALL_LISTINGS);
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
