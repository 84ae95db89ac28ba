import * as v from 'valibot';

import { UserSchema } from '../accounts/account';
import {
  BlockedMemberSchema,
  ReceivedShareSchema,
  SavedExerciseSchema,
  SavedWorkoutSchema,
} from '../library/records';
import { CompletedSessionSchema } from '../sessions/completedSession';
import { WorkoutSchema } from '../workouts/workout';

/*
 * A member's data is divided into partitions, each with an opaque version that the server derives
 * from its records. A device sends the versions that it holds and receives the partitions that
 * differ, whole. Deletions need no tombstones, and a lost partition is simply sent again.
 */

const RECORD_SCHEMAS = {
  workouts: WorkoutSchema,
  saves: SavedWorkoutSchema,
  featured: WorkoutSchema,
  sessions: CompletedSessionSchema,
  stars: SavedExerciseSchema,
  shares: ReceivedShareSchema,
  blocks: BlockedMemberSchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;
export type CollectionRecord<Name extends CollectionName> = v.InferOutput<
  (typeof RECORD_SCHEMAS)[Name]
>;

/** The only bucket of `stars`, `shares` and `blocks`. */
export const SINGLE_BUCKET = 'all';

/** Returns the bucket of `workouts`, `saves` and `featured`: the id's first hex digit. */
export function getWorkoutBucket(workoutId: string): string {
  return workoutId.slice(0, 1);
}

/** Returns the bucket of `sessions`: the YYYY-MM of a YYYY-MM-DD `date`. */
export function getMonthBucket(date: string): string {
  return date.slice(0, 7);
}

export function getPartitionKey(collection: CollectionName, bucket: string): string {
  return `${collection}/${bucket}`;
}

function createPartitionSchema<Name extends CollectionName>(collection: Name) {
  return v.object({
    collection: v.literal(collection),
    bucket: v.string(),
    /** Null when the partition has no records left. */
    version: v.nullable(v.string()),
    records: v.array(RECORD_SCHEMAS[collection]),
  });
}

const PartitionSchema = v.variant('collection', [
  createPartitionSchema('workouts'),
  createPartitionSchema('saves'),
  createPartitionSchema('featured'),
  createPartitionSchema('sessions'),
  createPartitionSchema('stars'),
  createPartitionSchema('shares'),
  createPartitionSchema('blocks'),
]);

export const ChangesRequestSchema = v.object({
  /** Maps each partition key that the device holds to its version. */
  versions: v.record(
    v.pipe(v.string(), v.regex(/^[a-z]{1,16}\/[a-z0-9-]{1,7}$/, 'Expected collection/bucket')),
    v.pipe(v.string(), v.maxLength(32, 'Expected a version of at most 32 characters')),
  ),
});

export const ChangesSchema = v.object({
  user: UserSchema,
  /** The ETag that `GET /exercises` currently returns. */
  catalogueVersion: v.string(),
  partitions: v.array(PartitionSchema),
  /** True when further partitions differ; call again with the updated versions. */
  hasMore: v.boolean(),
});

export type Partition = v.InferOutput<typeof PartitionSchema>;
export type ChangesRequest = v.InferOutput<typeof ChangesRequestSchema>;
export type Changes = v.InferOutput<typeof ChangesSchema>;
