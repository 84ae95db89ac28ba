import orderBy from 'lodash/orderBy';

import type { User } from '../../../src/domain/accounts/account';
import {
  type Changes,
  type ChangesRequest,
  type CollectionName,
  getPartitionKey,
  type Partition,
} from '../../../src/domain/sync/partition';
import type { Database } from '../db/database';
import { SERVER_LIMITS } from '../limits';
import { listDigests, type PartitionDigest } from './digests';
import { RECORD_LOADERS } from './records';

type Versions = ChangesRequest['versions'];

const COLLECTION_ORDER = Object.keys(RECORD_LOADERS) as CollectionName[];

/** Returns the partitions whose version differs from the device's, in sending order. */
function findChangedPartitions(
  digests: PartitionDigest[],
  heldVersions: Versions,
): PartitionDigest[] {
  const changedByKey = new Map<string, PartitionDigest>();
  // A held partition counts as emptied unless a digest below says otherwise.
  for (const key of Object.keys(heldVersions)) {
    const [name, bucket = ''] = key.split('/');
    const collection = COLLECTION_ORDER.find((candidate) => candidate === name);
    if (collection) {
      changedByKey.set(key, { collection, bucket, version: null, recordCount: 0 });
    }
  }
  for (const digest of digests) {
    const key = getPartitionKey(digest.collection, digest.bucket);
    if (heldVersions[key] === digest.version) {
      changedByKey.delete(key);
    } else {
      changedByKey.set(key, digest);
    }
  }
  return orderBy(
    [...changedByKey.values()],
    [(digest) => COLLECTION_ORDER.indexOf(digest.collection), 'bucket'],
    ['asc', 'desc'],
  );
}

function takeWithinBudget(digests: PartitionDigest[]): PartitionDigest[] {
  const taken = [];
  let recordCount = 0;
  for (const digest of digests) {
    if (recordCount >= SERVER_LIMITS.syncRecordBudget) {
      break;
    }
    taken.push(digest);
    recordCount += digest.recordCount;
  }
  return taken;
}

async function loadPartitions(
  database: Database,
  viewer: User,
  digests: PartitionDigest[],
): Promise<Partition[]> {
  const partitions: Partition[] = [];
  for (const collection of new Set(digests.map((digest) => digest.collection))) {
    const collectionDigests = digests.filter((digest) => digest.collection === collection);
    const buckets = collectionDigests.map((digest) => digest.bucket);
    const recordsByBucket = await RECORD_LOADERS[collection](database, viewer, buckets);
    for (const { bucket, version } of collectionDigests) {
      // TypeScript cannot relate `collection` to its loader's record type.
      partitions.push({
        collection,
        bucket,
        version,
        records: recordsByBucket[bucket] ?? [],
      } as Partition);
    }
  }
  return partitions;
}

export async function listChanges(
  database: Database,
  viewer: User,
  heldVersions: Versions,
): Promise<Pick<Changes, 'partitions' | 'hasMore'>> {
  // Most calls find nothing new, and need no transaction.
  if (findChangedPartitions(await listDigests(database, viewer.uid), heldVersions).length === 0) {
    return { partitions: [], hasMore: false };
  }
  // One snapshot, so that each version describes exactly the records sent with it.
  return database.transaction(
    async (snapshot) => {
      const changed = findChangedPartitions(await listDigests(snapshot, viewer.uid), heldVersions);
      const partitions = await loadPartitions(snapshot, viewer, takeWithinBudget(changed));
      return { partitions, hasMore: partitions.length < changed.length };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
