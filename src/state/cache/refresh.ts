import { shallowEqual } from 'react-redux';

import { getPartitionKey, type Changes } from '@/domain/sync/partition';
import type { Workout } from '@/domain/workouts/workout';

import { userChanged } from '../core/authSlice';
import { callApi } from '../core/callApi';
import { writeDeviceValue } from '../core/deviceValues';
import { captureOutcome } from '../core/tasks';
import type { AccountScope, RootState } from '../core/types';
import { refreshCompleted } from './cacheSlice';
import { writePartitions, writeSummary } from './persistence';
import { fetchWithSaveCounts } from './saveCounts';

function collectVersions({ partitions, monthVersions }: RootState['cache']) {
  const versions = new Map<string, string | null>();
  for (const [month, version] of Object.entries(monthVersions)) {
    versions.set(getPartitionKey('sessions', month), version);
  }
  // A partition in memory takes precedence, since `monthVersions` may come from another tab.
  for (const collection of Object.keys(partitions) as (keyof typeof partitions)[]) {
    for (const [bucket, { version }] of Object.entries(partitions[collection])) {
      versions.set(getPartitionKey(collection, bucket), version);
    }
  }
  return Object.fromEntries(
    [...versions].filter((entry): entry is [string, string] => entry[1] !== null),
  );
}

function listSaveableWorkouts({ partitions }: Changes): Workout[] {
  return partitions.flatMap(({ collection, records }) => {
    if (collection === 'saves' || collection === 'shares') {
      return records.flatMap(({ workout }) => workout ?? []);
    }
    return collection === 'featured' ? records : [];
  });
}

/**
 * Stores `changes`, except for whatever has changed on the device since the request was sent: the
 * reply may predate that acknowledgement. Resolves to whether every partition was stored.
 */
async function applyChanges(scope: AccountScope, changes: Changes, stateAtRequest: RootState) {
  const { auth, cache } = scope.getState();
  const partitions = changes.partitions.filter(
    ({ collection, bucket }) =>
      cache.partitions[collection][bucket] === stateAtRequest.cache.partitions[collection][bucket],
  );
  if (auth.user === stateAtRequest.auth.user && !shallowEqual(auth.user, changes.user)) {
    scope.dispatch(userChanged(changes.user));
    await writeSummary(scope);
  }
  await writePartitions(scope, partitions);
  return partitions.length === changes.partitions.length;
}

/** Fetches until no partition differs, and resolves to the server's catalogue version. */
async function pullPartitions(scope: AccountScope): Promise<string> {
  for (;;) {
    const state = scope.getState();
    const versions = collectVersions(state.cache);
    const changes = await fetchWithSaveCounts(
      scope,
      (api) => api.fetchChanges({ versions }),
      listSaveableWorkouts,
    );
    const isApplied = await scope.runExclusive(() => applyChanges(scope, changes, state));
    if (isApplied && !changes.hasMore) {
      if (!state.cache.isComplete) {
        scope.dispatch(refreshCompleted());
        await writeSummary(scope);
      }
      return changes.catalogueVersion;
    }
  }
}

async function downloadCatalogue(scope: AccountScope): Promise<void> {
  const { version, items } = await callApi(scope, (api) => api.listExercises());
  await captureOutcome(scope.device, () =>
    writeDeviceValue(scope, 'catalogue', { version, exercises: items }),
  );
}

export async function downloadMissingCatalogue(scope: AccountScope): Promise<void> {
  await scope.coalescers.catalogue(async () => {
    if (!scope.getState().device.catalogue) {
      await downloadCatalogue(scope);
    }
  });
}

/** Brings the user, the partitions and the catalogue up to date. */
export function refreshCache(scope: AccountScope): Promise<void> {
  return scope.coalescers.refresh(async () => {
    // The generator needs the catalogue first, so it does not wait behind years of sessions.
    const firstDownload = captureOutcome(scope.device, () => downloadMissingCatalogue(scope));
    const catalogueVersion = await pullPartitions(scope);
    await firstDownload;
    if (scope.getState().device.catalogue?.version !== catalogueVersion) {
      await downloadCatalogue(scope);
    }
  });
}
