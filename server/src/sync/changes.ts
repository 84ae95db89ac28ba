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
import { listDigests, type PartitionDigest, toVersion } from './digests';
import { RECORD_LOADERS } from './records';

type Versions = ChangesRequest['versions'];

const COLLECTION_ORDER = Object.keys(RECORD_LOADERS) as CollectionName[];

/** Returns the partitions whose version differs from the device's, in sending order. */
function findChangedPartitions(
  digests: PartitionDigest[],
  deviceVersions: Versions,
): PartitionDigest[] {
  const changedByKey = new Map<string, PartitionDigest>();
  // A device's partition counts as emptied unless a digest below says otherwise.
  for (const key of Object.keys(deviceVersions)) {
    const [name, bucket = ''] = key.split('/');
    const collection = COLLECTION_ORDER.find((candidate) => candidate === name);
    if (collection) {
      changedByKey.set(key, { collection, bucket, version: null, recordCount: 0 });
    }
  }
  for (const digest of digests) {
    const key = getPartitionKey(digest.collection, digest.bucket);
    if (deviceVersions[key] === digest.version) {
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
  collection: CollectionName,
  buckets: string[],
): Promise<Partition[]> {
  const entries = await RECORD_LOADERS[collection](database, viewer, buckets);
  return buckets.map((bucket) => {
    const bucketEntries = entries.filter((entry) => entry.bucket === bucket);
    const version = toVersion(bucketEntries.map((entry) => entry.hash));
    const records = bucketEntries.map((entry) => entry.record);
    // TypeScript cannot relate `collection` to its loader's record type.
    return { collection, bucket, version, records } as Partition;
  });
}

export async function listChanges(
  database: Database,
  viewer: User,
  deviceVersions: Versions,
): Promise<Pick<Changes, 'partitions' | 'hasMore'>> {
  const changed = findChangedPartitions(await listDigests(database, viewer.uid), deviceVersions);
  const batch = takeWithinBudget(changed);
  const partitions = [];
  for (const collection of new Set(batch.map((digest) => digest.collection))) {
    const buckets = batch
      .filter((digest) => digest.collection === collection)
      .map((digest) => digest.bucket);
    partitions.push(...(await loadPartitions(database, viewer, collection, buckets)));
  }
  return { partitions, hasMore: batch.length < changed.length };
}
