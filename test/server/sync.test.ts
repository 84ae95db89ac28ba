import { describe, expect, it } from 'vitest';

import { type Changes, getPartitionKey, getWorkoutBucket } from '@/domain/sync/partition';
import type { Workout } from '@/domain/workouts/workout';

import { setTrainerFlag } from '../../server/src/accounts/queries';
import { buildSessionInput } from '../stand-ins/records';
import { copySession, copyWorkout, saveAllWorkouts } from './support/bulkRows';
import {
  buildEdit,
  createMember,
  fetchWorkout,
  type Member,
  postPhoto,
  postWorkout,
  runConcurrently,
  startSharedServer,
} from './support/fixtures';

const server = await startSharedServer();
const sql = server.database.$client;
const trainer = await createMember(server, { isTrainer: true });

/** A device that remembers the versions which it has received. */
function createDevice(member: Member) {
  const versions: Record<string, string> = {};

  async function syncOnce(): Promise<Changes> {
    const changes = await member.fetchBody<Changes>('POST /sync', { versions });
    for (const { collection, bucket, version } of changes.partitions) {
      const key = getPartitionKey(collection, bucket);
      if (version === null) {
        delete versions[key];
      } else {
        versions[key] = version;
      }
    }
    return changes;
  }

  async function syncFully(): Promise<Changes[]> {
    const changes = await syncOnce();
    return changes.hasMore ? [changes, ...(await syncFully())] : [changes];
  }

  async function syncCollection(collection: string) {
    return (await syncOnce()).partitions.filter((partition) => partition.collection === collection);
  }

  return { versions, syncOnce, syncFully, syncCollection };
}

/** Two synced devices: the owner's of a workout, and that of a saver who saved and received it. */
async function setUpSyncedWorkout() {
  const [owner, saver] = await Promise.all([createMember(server), createMember(server)]);
  const workout = await postWorkout(owner);
  await saver.fetchBody(`PUT /saves/${workout.id}`);
  await owner.fetchBody(`POST /workouts/${workout.id}/shares`, { username: saver.username });
  const [ownersDevice, saversDevice] = [createDevice(owner), createDevice(saver)];
  await Promise.all([ownersDevice.syncFully(), saversDevice.syncFully()]);
  return { owner, saver, workout, id: workout.id, ownersDevice, saversDevice };
}

describe.each<[string, (owner: Member, workout: Workout) => Promise<unknown>]>([
  [
    'an edit',
    (owner, workout) =>
      owner.fetchBody(`PUT /workouts/${workout.id}`, buildEdit(workout, { description: 'Edited' })),
  ],
  ['a photo', (owner, { id }) => postPhoto(owner, id)],
  [
    'featuring',
    (_, { id }) => trainer.fetchBody(`PUT /workouts/${id}/featured`, { featured: true }),
  ],
  ["its owner's appointment as a trainer", ({ uid }) => setTrainerFlag(server.database, uid, true)],
])('after %s', (_, applyChange) => {
  it('the owner receives the workout again', async () => {
    const { owner, workout, id, ownersDevice } = await setUpSyncedWorkout();
    await applyChange(owner, workout);

    expect(await ownersDevice.syncCollection('workouts')).toMatchObject([
      { bucket: getWorkoutBucket(id), records: [await fetchWorkout(owner, id)] },
    ]);
  });

  it.each(['saves', 'shares'])('another member receives it again in %s', async (collection) => {
    const { owner, saver, workout, id, saversDevice } = await setUpSyncedWorkout();
    await applyChange(owner, workout);

    expect(await saversDevice.syncCollection(collection)).toMatchObject([
      { records: [{ workout: await fetchWorkout(saver, id) }] },
    ]);
  });
});

describe("another member's save", () => {
  it('causes no download for a member who saved or received the workout', async () => {
    const { id, saversDevice } = await setUpSyncedWorkout();
    await trainer.fetchBody(`PUT /saves/${id}`);

    expect((await saversDevice.syncOnce()).partitions).toEqual([]);
  });

  it.each(['workouts', 'featured'])('updates the count in %s', async (collection) => {
    const { id, ownersDevice } = await setUpSyncedWorkout();
    await trainer.fetchBody(`PUT /workouts/${id}/featured`, { featured: true });
    await ownersDevice.syncFully();
    await trainer.fetchBody(`PUT /saves/${id}`);

    const [partition] = await ownersDevice.syncCollection(collection);

    expect(partition?.records).toContainEqual(expect.objectContaining({ id, saveCount: 2 }));
  });
});

it('sends a save without its workout once the owner turns private', async () => {
  const { owner, saversDevice } = await setUpSyncedWorkout();
  await owner.fetchBody('PATCH /me', { isPublic: false });

  expect(await saversDevice.syncCollection('saves')).toMatchObject([
    { records: [{ workout: null }] },
  ]);
});

it('sends an emptied partition once, with a null version', async () => {
  const { owner, id, ownersDevice } = await setUpSyncedWorkout();
  await owner.fetchBody(`DELETE /workouts/${id}`);

  expect((await ownersDevice.syncOnce()).partitions).toEqual([
    { collection: 'workouts', bucket: getWorkoutBucket(id), version: null, records: [] },
  ]);
  expect((await ownersDevice.syncOnce()).partitions).toEqual([]);
});

it('sends only the month whose workout was deleted', async () => {
  const { owner, saver, id, saversDevice } = await setUpSyncedWorkout();
  await saver.fetchBody('POST /sessions', buildSessionInput({ workoutId: id, date: '2026-05-31' }));
  await saver.fetchBody('POST /sessions', buildSessionInput({ date: '2026-06-01' }));
  await saversDevice.syncFully();
  await owner.fetchBody(`DELETE /workouts/${id}`);

  expect(await saversDevice.syncCollection('sessions')).toMatchObject([
    { bucket: '2026-05', records: [{ isWorkoutDeleted: true }] },
  ]);
});

it('sends the stars that remain after repeated stars and unstars', async () => {
  const { saver, saversDevice } = await setUpSyncedWorkout();
  for (const route of ['PUT /stars/plank', 'PUT /stars/push-up', 'DELETE /stars/plank']) {
    await runConcurrently(3, () => saver.fetchBody(route));
  }

  expect(await saversDevice.syncCollection('stars')).toMatchObject([
    { bucket: 'all', records: [{ exerciseId: 'push-up' }] },
  ]);
});

it('pairs each version with the same records while a write keeps changing them', async () => {
  const { owner, saver } = await setUpSyncedWorkout();
  const availabilityByVersion = new Map<unknown, Set<boolean>>();

  await runConcurrently(40, async (index) => {
    await owner.fetchBody('PATCH /me', { isPublic: index % 2 === 0 });
    const { partitions } = await createDevice(saver).syncOnce();
    const saves = partitions.find((partition) => partition.collection === 'saves');
    const seen = availabilityByVersion.get(saves?.version) ?? new Set();
    availabilityByVersion.set(saves?.version, seen.add(saves?.records[0]?.workout !== null));
  });

  expect(new Set([...availabilityByVersion.values()].map((seen) => seen.size))).toEqual(
    new Set([1]),
  );
});

it('sends a record with exactly the fields that its own endpoint gives', async () => {
  const { owner, id } = await setUpSyncedWorkout();
  const [partition] = await createDevice(owner).syncCollection('workouts');

  expect(partition?.records).toEqual([await fetchWorkout(owner, id)]);
});

it('sends blocked members', async () => {
  const { owner, saver, saversDevice } = await setUpSyncedWorkout();
  await saver.fetchBody(`PUT /blocks/${owner.usernameLower}`);

  expect(await saversDevice.syncCollection('blocks')).toMatchObject([
    { records: [{ username: owner.username }] },
  ]);
});

it("sends a new member nothing of others' data but featured workouts", async () => {
  const { saver } = await setUpSyncedWorkout();
  await saver.fetchBody('PUT /stars/plank');
  await saver.fetchBody('POST /sessions', buildSessionInput());
  const { partitions } = await createDevice(await createMember(server)).syncOnce();

  expect(partitions.filter((partition) => partition.collection !== 'featured')).toEqual([]);
});

it('ignores unknown collections', async () => {
  const { saversDevice } = await setUpSyncedWorkout();
  Object.assign(saversDevice.versions, { 'programmes/all': 'abc', 'constructor/all': 'abc' });

  expect(await saversDevice.syncOnce()).toMatchObject({ partitions: [], hasMore: false });
});

describe('with 500 saves and 2,500 sessions', async () => {
  const [author, veteran] = await Promise.all([createMember(server), createMember(server)]);
  await copyWorkout(sql, (await postWorkout(author)).id, 499);
  await saveAllWorkouts(sql, author.uid, veteran.uid);
  const session = buildSessionInput();
  await veteran.fetchBody('POST /sessions', session);
  await copySession(sql, session.id, 2499);

  it('sends every record once, over several bounded responses', async () => {
    const recordCounts = (await createDevice(veteran).syncFully()).map(({ partitions }) =>
      partitions.reduce(
        (count, { collection, records }) =>
          count + (collection === 'featured' ? 0 : records.length),
        0,
      ),
    );

    expect(recordCounts.reduce((sum, count) => sum + count)).toBe(3000);
    expect(Math.max(...recordCounts)).toBeLessThan(400);
  });

  it('sends the session months last, newest first', async () => {
    const partitions = (await createDevice(veteran).syncFully()).flatMap(
      (changes) => changes.partitions,
    );
    const months = partitions
      .filter(({ collection }) => collection === 'sessions')
      .map(({ bucket }) => bucket);

    expect(partitions.slice(-months.length).map(({ bucket }) => bucket)).toEqual(
      [...months].sort().reverse(),
    );
  });

  it('moves under 10 kB when nothing is new', async () => {
    const device = createDevice(veteran);
    await device.syncFully();
    const changes = await device.syncOnce();

    expect(changes.partitions).toEqual([]);
    expect(JSON.stringify([device.versions, changes]).length).toBeLessThan(8000);
  });
});
