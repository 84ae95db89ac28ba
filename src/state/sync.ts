import { OFFLINE_FAILURE } from '@/api/RequestError';

import { syncAccount } from './core/scheduler';
import { SIGNED_OUT_FAILURE } from './core/tasks';
import type { AppThunk, RootState } from './core/types';
import type { ActionFailure, Outcome } from './outcome';

/** True without a network, and from a request that got no reply until the next reply. */
export const selectIsOffline = (state: RootState) => state.device.network !== 'online';

/** False from sign-in until the first whole refresh: an empty list may not be empty yet. */
export const selectIsAccountLoaded = (state: RootState) => state.cache.isComplete;

/** Why records that the device lacks cannot be fetched, or null while they may still arrive. */
export function selectRefreshFailure(state: RootState): ActionFailure | null {
  return selectIsOffline(state) ? OFFLINE_FAILURE : state.cache.refreshFailure;
}

/** Sends pending writes and fetches what changed. Resolves when the fetch ends. */
export function refreshAccount(): AppThunk<Promise<Outcome>> {
  return async (_dispatch, _getState, { account }) =>
    account.current ? syncAccount(account.current) : { ok: false, failure: SIGNED_OUT_FAILURE };
}
