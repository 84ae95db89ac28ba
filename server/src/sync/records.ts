import { and, desc, eq, inArray } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';

import type { User } from '../../../src/domain/accounts/account';
import {
  type CollectionName,
  type CollectionRecord,
  getMonthBucket,
  getWorkoutBucket,
  SINGLE_BUCKET,
} from '../../../src/domain/sync/partition';
import type { Database } from '../db/database';
import { blocks, saves, sessions, stars, users, workouts } from '../db/schema';
import { isFeatured, RANK_KEYSET } from '../discover/queries';
import { SERVER_LIMITS } from '../limits';
import { selectSaves, toSavedWorkout } from '../saves/queries';
import { isViewersSession, selectSessions } from '../sessions/queries';
import { maskShares, selectShares } from '../shares/queries';
import { isListedForViewer } from '../workouts/visibility';
import { workoutFields } from '../workouts/workoutFields';
import { toWorkoutBucket } from './digests';

/** Resolves to the viewer's records by bucket, for `buckets` at least. */
type RecordLoader<Name extends CollectionName> = (
  database: Database,
  viewer: User,
  buckets: string[],
) => Promise<Record<string, CollectionRecord<Name>[]>>;

/** One query a collection, in the order in which a device receives them. */
export const RECORD_LOADERS: { [Name in CollectionName]: RecordLoader<Name> } = {
  async blocks(database, { uid }) {
    const rows = await database
      .select({ username: users.username, blockedAt: blocks.blockedAt })
      .from(blocks)
      .innerJoin(users, eq(users.uid, blocks.blockedUid))
      .where(eq(blocks.uid, uid))
      .orderBy(desc(blocks.blockedAt));
    return { [SINGLE_BUCKET]: rows };
  },

  async stars(database, { uid }) {
    const rows = await database
      .select({ exerciseId: stars.exerciseId, savedAt: stars.savedAt })
      .from(stars)
      .where(eq(stars.uid, uid))
      .orderBy(desc(stars.savedAt));
    return { [SINGLE_BUCKET]: rows };
  },

  async shares(database, viewer) {
    const rows = await selectShares(database)
      .limit(SERVER_LIMITS.maxSyncedShares)
      .execute({ viewerUid: viewer.uid });
    return { [SINGLE_BUCKET]: maskShares(rows, viewer) };
  },

  async workouts(database, { uid }, buckets) {
    const rows = await database
      .select(workoutFields)
      .from(workouts)
      .where(and(eq(workouts.ownerUid, uid), inArray(toWorkoutBucket(workouts.id), buckets)))
      .orderBy(desc(workouts.createdAt));
    return groupBy(rows, (workout) => getWorkoutBucket(workout.id));
  },

  async featured(database, { uid }, buckets) {
    const mostSavedIds = database
      .select({ id: workouts.id })
      .from(workouts)
      .where(and(isFeatured, isListedForViewer))
      .orderBy(...RANK_KEYSET.order)
      .limit(SERVER_LIMITS.maxSyncedFeatured);
    const rows = await database
      .select(workoutFields)
      .from(workouts)
      .where(
        and(inArray(workouts.id, mostSavedIds), inArray(toWorkoutBucket(workouts.id), buckets)),
      )
      .orderBy(...RANK_KEYSET.order)
      .execute({ viewerUid: uid });
    return groupBy(rows, (workout) => getWorkoutBucket(workout.id));
  },

  async saves(database, { uid }, buckets) {
    const isInBuckets = inArray(toWorkoutBucket(saves.workoutId), buckets);
    const rows = await selectSaves(database, isInBuckets).execute({ viewerUid: uid });
    return groupBy(rows.map(toSavedWorkout), (save) => getWorkoutBucket(save.workoutId));
  },

  async sessions(database, { uid }, buckets) {
    const isInBuckets = and(isViewersSession, inArray(sessions.month, buckets));
    const rows = await selectSessions(database, isInBuckets).execute({ viewerUid: uid });
    return groupBy(rows, (session) => getMonthBucket(session.date));
  },
};
