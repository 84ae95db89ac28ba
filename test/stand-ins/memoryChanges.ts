import { createHash } from 'node:crypto';

import groupBy from 'lodash/groupBy';

import {
  type ChangesRequest,
  type CollectionName,
  type CollectionRecord,
  getMonthBucket,
  getPartitionKey,
  getWorkoutBucket,
  type Partition,
  SINGLE_BUCKET,
} from '@/domain/sync/partition';

import type { MemberRow, MemoryTables } from './memoryTables';

const MAX_PARTITIONS_PER_REPLY = 24;

export function computeVersion(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 12);
}

function partitionRecords<Name extends CollectionName>(
  collection: Name,
  allRecords: CollectionRecord<Name>[],
  getBucket: (record: CollectionRecord<Name>) => string = () => SINGLE_BUCKET,
): Partition[] {
  return Object.entries(groupBy(allRecords, getBucket)).map(
    ([bucket, records]) =>
      ({ collection, bucket, version: computeVersion(records), records }) as Partition,
  );
}

function listPartitions(tables: MemoryTables, member: MemberRow): Partition[] {
  const workouts = tables.listWorkouts();
  const ownWorkouts = workouts.filter(({ ownerUid }) => ownerUid === member.user.uid);
  const featured = workouts.filter((workout) => workout.featured && workout.isPublic);
  const saves = [...member.saves.values()].map((save) => {
    const workout = tables.getWorkout(save.workoutId);
    return { ...save, workout: workout.isPublic ? workout : null };
  });
  const shares = [...member.shares.values()].map((share) => ({
    ...share,
    workout: tables.getWorkout(share.workoutId),
  }));
  const sessions = [...member.sessions.values()]
    .map((session) => tables.toCompletedSession(member, session))
    .sort((left, right) => right.startedAt - left.startedAt);
  return [
    ...partitionRecords('stars', [...member.stars.values()]),
    ...partitionRecords('shares', shares),
    ...partitionRecords('workouts', ownWorkouts, ({ id }) => getWorkoutBucket(id)),
    ...partitionRecords('featured', featured, ({ id }) => getWorkoutBucket(id)),
    ...partitionRecords('saves', saves, ({ workoutId }) => getWorkoutBucket(workoutId)),
    ...partitionRecords('sessions', sessions, ({ date }) => getMonthBucket(date)),
  ];
}

export function listChangedPartitions(
  tables: MemoryTables,
  member: MemberRow,
  { versions }: ChangesRequest,
) {
  const partitionsByKey = new Map(
    listPartitions(tables, member).map((partition) => [
      getPartitionKey(partition.collection, partition.bucket),
      partition,
    ]),
  );
  for (const key of Object.keys(versions).filter((deviceKey) => !partitionsByKey.has(deviceKey))) {
    const [collection, bucket] = key.split('/');
    partitionsByKey.set(key, { collection, bucket, version: null, records: [] } as Partition);
  }
  const changed = [...partitionsByKey]
    .filter(([key, { version }]) => versions[key] !== version)
    .map(([, partition]) => partition);
  return {
    partitions: changed.slice(0, MAX_PARTITIONS_PER_REPLY),
    hasMore: changed.length > MAX_PARTITIONS_PER_REPLY,
  };
}
