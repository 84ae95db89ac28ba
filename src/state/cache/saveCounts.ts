import type { Workout } from '@/domain/workouts/workout';

import { type ApiCall, callApi } from '../core/callApi';
import type { AccountScope } from '../core/types';
import { saveCountsChanged } from './cacheSlice';

/** Calls an endpoint that returns workouts, whose counts supersede those acknowledged before it. */
export async function fetchWithSaveCounts<Value>(
  scope: AccountScope,
  call: ApiCall<Value>,
  listWorkouts: (value: Value) => Workout[],
): Promise<Value> {
  const countsBefore = scope.getState().cache.saveCounts;
  const value = await callApi(scope, call);
  const countsAfter = scope.getState().cache.saveCounts;
  const newerCounts = listWorkouts(value)
    .filter(({ id }) => id in countsBefore && countsBefore[id] === countsAfter[id])
    .map(({ id, saveCount }) => [id, saveCount] as const);
  scope.dispatch(saveCountsChanged(Object.fromEntries(newerCounts)));
  return value;
}
