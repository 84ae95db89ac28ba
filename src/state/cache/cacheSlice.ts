import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { CollectionName, CollectionRecord, Partition } from '@/domain/sync/partition';

import { accountClosed } from '../core/authSlice';
import type { ActionFailure } from '../outcome';

// Neither version ever equals one of the server's, so the next refresh fetches the partition.
/** The version of a partition that an acknowledged write has changed on the device. */
export const EDITED_VERSION = '(edited)';
/** The version of a session month that was evicted from storage, or is corrupt. */
export const MISSING_VERSION = '(missing)';

export type CacheSummary = {
  /** The last known version of each session month, including those not in memory or evicted. */
  monthVersions: Record<string, string | null>;
  /** Whether a refresh has run to its end since sign-in. */
  isComplete: boolean;
};

type CacheState = CacheSummary & {
  /** The server's last copy, by collection and bucket. */
  partitions: {
    [Name in CollectionName]: Record<
      string,
      { version: string | null; records: CollectionRecord<Name>[] }
    >;
  };
  /** The latest known count of each workout that the member saved or unsaved since the start. */
  saveCounts: Record<string, number>;
  /** Workouts whose deletion the server acknowledged since the start. */
  deletedWorkoutIds: string[];
  /** Null unless the latest refresh failed. */
  refreshFailure: ActionFailure | null;
};

const initialState: CacheState = {
  partitions: {
    workouts: {},
    saves: {},
    featured: {},
    sessions: {},
    stars: {},
    shares: {},
    blocks: {},
  },
  monthVersions: {},
  isComplete: false,
  saveCounts: {},
  deletedWorkoutIds: [],
  refreshFailure: null,
};

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    summaryLoaded(state, { payload }: PayloadAction<CacheSummary>) {
      state.monthVersions = payload.monthVersions;
      state.isComplete = payload.isComplete;
    },
    partitionsChanged(state, { payload }: PayloadAction<Partition[]>) {
      for (const { collection, bucket, version, records } of payload) {
        // A shallow freeze keeps Immer from traversing every record.
        Object.assign(state.partitions[collection], { [bucket]: freeze({ version, records }) });
        if (collection === 'sessions') {
          state.monthVersions[bucket] = version;
        }
      }
    },
    refreshCompleted(state) {
      state.isComplete = true;
    },
    refreshFailureChanged(state, { payload }: PayloadAction<ActionFailure | null>) {
      state.refreshFailure = payload;
    },
    saveCountsChanged(state, { payload }: PayloadAction<Record<string, number>>) {
      Object.assign(state.saveCounts, payload);
    },
    workoutDeleted(state, { payload: workoutId }: PayloadAction<string>) {
      state.deletedWorkoutIds.push(workoutId);
    },
  },
  extraReducers: (builder) => builder.addCase(accountClosed, () => initialState),
});

export const {
  summaryLoaded,
  partitionsChanged,
  refreshCompleted,
  refreshFailureChanged,
  saveCountsChanged,
  workoutDeleted,
} = cacheSlice.actions;
