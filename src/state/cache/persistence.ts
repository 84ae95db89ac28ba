import type { User } from '@/domain/accounts/account';
import {
  type CollectionName,
  type CollectionRecord,
  getPartitionKey,
  type Partition,
} from '@/domain/sync/partition';

import { captureOutcome } from '../core/tasks';
import type { AccountScope } from '../core/types';
import { decodeCacheValue, encodeCacheValue } from '../storage/cacheEncoding';
import { filterOldMonthKeys, RECENT_MONTH_COUNT } from '../storage/keys';
import {
  type CacheSummary,
  EDITED_VERSION,
  MISSING_VERSION,
  partitionsChanged,
  summaryLoaded,
} from './cacheSlice';
import { decodePartition, encodePartition } from './partitionEncoding';

type StoredSummary = CacheSummary & { user: User | null };

function getStorageKey(scope: AccountScope, collection: CollectionName, bucket: string): string {
  return scope.keys.partitionPrefix + getPartitionKey(collection, bucket);
}

function createEmptyMonth(month: string, version: string | null): Partition {
  return { collection: 'sessions', bucket: month, version, records: [] };
}

/** A failed write raises the storage notice but fails no task: the server still has the data. */
async function writeCacheItem(scope: AccountScope, key: string, text: string): Promise<void> {
  await captureOutcome(scope.device, () => scope.storage.writeItem(key, text));
}

export function writeSummary(scope: AccountScope): Promise<void> {
  const { auth, cache } = scope.getState();
  const summary: StoredSummary = {
    user: auth.user,
    monthVersions: cache.monthVersions,
    isComplete: cache.isComplete,
  };
  return writeCacheItem(scope, scope.keys.summary, encodeCacheValue(summary));
}

/** Loads every intact partition except old session months, and returns the cached user. */
export async function loadCache(scope: AccountScope): Promise<User | null> {
  const storedKeys = await scope.storage.listKeys(scope.keys.partitionPrefix);
  const oldMonthKeys = new Set(filterOldMonthKeys(storedKeys));
  const [summaryItem, ...partitionItems] = await scope.storage.readItems([
    scope.keys.summary,
    ...storedKeys.filter((key) => !oldMonthKeys.has(key)),
  ]);
  const summary = decodeCacheValue<StoredSummary>(summaryItem?.[1]);
  if (summary) {
    scope.dispatch(summaryLoaded(summary));
  }
  scope.dispatch(
    partitionsChanged(partitionItems.flatMap(([, text]) => decodePartition(text, scope.uid) ?? [])),
  );
  const { monthVersions, partitions } = scope.getState().cache;
  const recentMonths = Object.keys(monthVersions)
    .filter((month) => monthVersions[month])
    .sort()
    .slice(-RECENT_MONTH_COUNT);
  const corruptMonths = recentMonths.filter((month) => !partitions.sessions[month]);
  scope.dispatch(
    partitionsChanged(corruptMonths.map((month) => createEmptyMonth(month, MISSING_VERSION))),
  );
  return summary?.user ?? null;
}

/** Brings `month` into memory. Resolves to whether storage lacked its last known version. */
export function loadMonth(scope: AccountScope, month: string): Promise<boolean> {
  return scope.runExclusive(async () => {
    const { partitions, monthVersions } = scope.getState().cache;
    const knownVersion = monthVersions[month] ?? null;
    if (partitions.sessions[month]) {
      return knownVersion === MISSING_VERSION;
    }
    const text = await scope.storage
      .readItem(getStorageKey(scope, 'sessions', month))
      .catch(() => null);
    const partition =
      decodePartition(text, scope.uid) ??
      createEmptyMonth(month, knownVersion === null ? null : MISSING_VERSION);
    scope.dispatch(partitionsChanged([partition]));
    return partition.version === MISSING_VERSION || partition.version !== knownVersion;
  });
}

/** Replaces `partitions` in the store and in storage. The caller holds `scope.runExclusive`. */
export async function writePartitions(scope: AccountScope, partitions: Partition[]): Promise<void> {
  scope.dispatch(partitionsChanged(partitions));
  await Promise.all(
    partitions.map((partition) => {
      const key = getStorageKey(scope, partition.collection, partition.bucket);
      return partition.version === null
        ? scope.storage.removeItems([key])
        : writeCacheItem(scope, key, encodePartition(partition));
    }),
  );
  if (partitions.some(({ collection }) => collection === 'sessions')) {
    await writeSummary(scope);
  }
}

/** Applies an acknowledged write to the cached copy of one partition. */
export async function editPartition<Name extends CollectionName>(
  scope: AccountScope,
  collection: Name,
  bucket: string,
  editRecords: (records: CollectionRecord<Name>[]) => CollectionRecord<Name>[],
): Promise<void> {
  if (collection === 'sessions') {
    await loadMonth(scope, bucket);
  }
  await scope.runExclusive(() => {
    const cached = scope.getState().cache.partitions[collection][bucket];
    const records = editRecords(cached?.records ?? []);
    const version = cached?.version === MISSING_VERSION ? MISSING_VERSION : EDITED_VERSION;
    return writePartitions(scope, [{ collection, bucket, version, records } as Partition]);
  });
}
