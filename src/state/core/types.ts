import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/services/types';

import type { cacheSlice } from '../cache/cacheSlice';
import type { outboxSlice } from '../outbox/outboxSlice';
import type { DeviceStorage } from '../storage/createDeviceStorage';
import type { AccountKeys } from '../storage/keys';
import type { authSlice } from './authSlice';
import type { Coalescer, RunTask } from './concurrency';
import type { deviceSlice } from './deviceSlice';
import type { documentsSlice } from './documentsSlice';

/** The state that selectors read. RTK Query's slice is read only through its hooks. */
export type RootState = {
  auth: ReturnType<typeof authSlice.reducer>;
  device: ReturnType<typeof deviceSlice.reducer>;
  cache: ReturnType<typeof cacheSlice.reducer>;
  outbox: ReturnType<typeof outboxSlice.reducer>;
  documents: ReturnType<typeof documentsSlice.reducer>;
};

/** What a task needs that is independent of any account. Thunks receive it as their third argument. */
export type DeviceScope = {
  services: Services;
  storage: DeviceStorage;
  dispatch(action: UnknownAction): void;
  getState(): RootState;
  /** `runExclusive` serialises opening and closing an account. */
  account: { current: AccountScope | null; runExclusive: RunTask };
};

/** Outbox entries are sent on two independent channels, so that an upload delays no other write. */
export type Channel = 'records' | 'photos';
export type ChannelResult = { hasSettledEntries: boolean; needsRetry: boolean };

/**
 * Lives from sign-in to sign-out. Afterwards `dispatch` and `getState` throw, so that a task still
 * in flight can neither read nor change the next account's data.
 */
export type AccountScope = DeviceScope & {
  uid: string;
  token: string;
  keys: AccountKeys;
  device: DeviceScope;
  /** Serialises changes to the cache and the outbox. Never held during a request. */
  runExclusive: RunTask;
  coalescers: Record<'refresh' | 'catalogue', Coalescer<void>> &
    Record<Channel, Coalescer<ChannelResult>>;
  retry: { attemptCount: number; timer?: ReturnType<typeof setTimeout> };
  /** Maps a document's name to the JSON that this scope last read or wrote. */
  storedDocuments: Map<string, string>;
};

export type AppThunk<Result> = ThunkAction<Result, RootState, DeviceScope, UnknownAction>;
