import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';

import { type CollectionName, SINGLE_BUCKET } from '../../../src/domain/sync/partition';
import { type Database, defineQuery } from '../db/database';
import { blocks, deletedWorkouts, saves, sessions, shares, stars, workouts } from '../db/schema';
import { isFeatured, RANK_KEYSET } from '../discover/queries';
import { SERVER_LIMITS } from '../limits';
import { isViewersSession } from '../sessions/queries';
import { isSharedWithViewer, SHARE_KEYSET } from '../shares/queries';
import { isListedForViewer, viewerUid } from '../workouts/visibility';

export type PartitionDigest = {
  collection: CollectionName;
  bucket: string;
  version: string | null;
  recordCount: number;
};

const singleBucket = sql`${SINGLE_BUCKET}`.inlineParams();

/** All that can change on a workout, apart from its counts. `updatedAt` stands for the content. */
const WORKOUT_STATE = [
  workouts.id,
  workouts.updatedAt,
  workouts.photoPath,
  workouts.featured,
  workouts.isPublic,
  workouts.hiddenReason,
  workouts.ownerIsTrainer,
];
const WORKOUT_STATE_WITH_COUNTS = [...WORKOUT_STATE, workouts.saveCount, workouts.completeCount];

/** The SQL form of the domain's `getWorkoutBucket`. */
export function toWorkoutBucket(workoutId: SQLWrapper): SQL {
  return sql`left(${workoutId}::text, 1)`;
}

/** Returns the fields that stand for one record: its partition and a 64-bit hash of `state`. */
function describeRecord(collection: CollectionName, bucket: SQLWrapper, state: SQLWrapper[]) {
  return {
    collection: sql<CollectionName>`${sql`${collection}`.inlineParams()}::text`.as('collection'),
    bucket: sql<string>`${bucket}::text`.as('bucket'),
    hash: sql`hash_record_extended(row${state}, 0)`.as('hash'),
  };
}

function selectRecordHashes(database: Database) {
  return unionAll(
    database
      .select(describeRecord('workouts', toWorkoutBucket(workouts.id), WORKOUT_STATE_WITH_COUNTS))
      .from(workouts)
      .where(eq(workouts.ownerUid, viewerUid)),
    database
      .select(
        describeRecord('saves', toWorkoutBucket(workouts.id), [
          ...WORKOUT_STATE,
          saves.savedAt,
          isListedForViewer,
        ]),
      )
      .from(saves)
      .innerJoin(workouts, eq(workouts.id, saves.workoutId))
      .where(eq(saves.uid, viewerUid)),
    database
      .select(describeRecord('featured', toWorkoutBucket(workouts.id), WORKOUT_STATE_WITH_COUNTS))
      .from(workouts)
      .where(and(isFeatured, isListedForViewer))
      .orderBy(...RANK_KEYSET.order)
      .limit(SERVER_LIMITS.maxSyncedFeatured),
    database
      .select(describeRecord('sessions', sessions.month, [sessions.id, deletedWorkouts.id]))
      .from(sessions)
      .leftJoin(deletedWorkouts, eq(deletedWorkouts.id, sessions.workoutId))
      .where(isViewersSession),
    database
      .select(describeRecord('stars', singleBucket, [stars.exerciseId, stars.savedAt]))
      .from(stars)
      .where(eq(stars.uid, viewerUid)),
    database
      .select(
        describeRecord('shares', singleBucket, [...WORKOUT_STATE, shares.senderUid, shares.sentAt]),
      )
      .from(shares)
      .innerJoin(workouts, eq(workouts.id, shares.workoutId))
      .where(isSharedWithViewer)
      .orderBy(...SHARE_KEYSET.order)
      .limit(SERVER_LIMITS.maxSyncedShares),
    database
      .select(describeRecord('blocks', singleBucket, [blocks.blockedUid, blocks.blockedAt]))
      .from(blocks)
      .where(eq(blocks.uid, viewerUid)),
  );
}

const selectDigests = defineQuery((database) => {
  const records = selectRecordHashes(database).as('records');
  // A record's hash is linear in its fields, so the same change to two records could cancel out
  // in the XOR. Hashing it once more, seeded with itself, prevents that.
  const mixedHash = sql`hashint8extended(${records.hash}, ${records.hash})`;
  return database
    .select({
      collection: records.collection,
      bucket: records.bucket,
      version: sql<string>`right(to_hex(bit_xor(${mixedHash})), 12)`,
      recordCount: sql<number>`count(*)::integer`,
    })
    .from(records)
    .groupBy(sql`1, 2`)
    .prepare('select_digests');
});

/** Returns a digest of each of the member's non-empty partitions, from one statement. */
export function listDigests(database: Database, uid: string): Promise<PartitionDigest[]> {
  return selectDigests(database).execute({ viewerUid: uid });
}
