import { createSelector } from '@reduxjs/toolkit';

import {
  type CompletedSession,
  type SessionCreate,
  SessionCreateSchema,
} from '@/domain/sessions/completedSession';
import { getMonthBucket } from '@/domain/sync/partition';

import { selectUser } from './auth';
import { MISSING_VERSION } from './cache/cacheSlice';
import { loadMonth } from './cache/persistence';
import { enqueueWrites, syncAccount } from './core/scheduler';
import { createAccountThunk, parseInput } from './core/tasks';
import type { RootState } from './core/types';
import { createEntriesSelector, STABLE_LIST_OPTIONS } from './outbox/selectors';
import { selectIsAccountLoaded, selectRefreshFailure } from './sync';
import { selectDeletedWorkoutIds } from './workouts';

const selectSessionEntries = createEntriesSelector('createSession', 'deleteSession');

/** The sessions of a YYYY-MM `month`, earliest first. Dispatch `loadSessionMonth` when it is shown. */
export const selectMonthSessions = createSelector(
  [
    (state: RootState, month: string) => state.cache.partitions.sessions[month]?.records,
    (_state: RootState, month: string) => month,
    selectUser,
    selectSessionEntries,
    selectDeletedWorkoutIds,
  ],
  (syncedSessions, month, user, entries, deletedWorkoutIds): CompletedSession[] => {
    const sessions = new Map(syncedSessions?.map((session) => [session.id, session]));
    for (const { write } of entries) {
      if (write.kind === 'deleteSession') {
        sessions.delete(write.recordId);
      } else if (
        user &&
        getMonthBucket(write.session.date) === month &&
        !sessions.has(write.recordId)
      ) {
        sessions.set(write.recordId, { ...write.session, uid: user.uid, isWorkoutDeleted: false });
      }
    }
    return [...sessions.values()]
      .map((session) =>
        deletedWorkoutIds.has(session.workoutId) ? { ...session, isWorkoutDeleted: true } : session,
      )
      .sort((left, right) => left.startedAt - right.startedAt);
  },
);

/** The months that have sessions, latest first. */
const selectSessionMonths = createSelector(
  [(state: RootState) => state.cache.monthVersions, selectSessionEntries],
  (monthVersions, entries) => {
    const syncedMonths = Object.keys(monthVersions).filter(
      (month) => monthVersions[month] !== null,
    );
    const pendingMonths = entries.flatMap(({ write }) =>
      write.kind === 'createSession' ? getMonthBucket(write.session.date) : [],
    );
    return [...new Set([...syncedMonths, ...pendingMonths])].sort().reverse();
  },
);

function selectSessionsByRecency(state: RootState, monthIndex: number) {
  const month = selectSessionMonths(state)[monthIndex];
  return month === undefined ? undefined : selectMonthSessions(state, month);
}

/** The sessions of the latest two months that have any, earliest first. Loaded at start. */
export const selectRecentSessions = createSelector(
  [
    (state: RootState) => selectSessionsByRecency(state, 1),
    (state: RootState) => selectSessionsByRecency(state, 0),
  ],
  (previousMonth = [], latestMonth = []) => [...previousMonth, ...latestMonth],
  STABLE_LIST_OPTIONS,
);

/** `unavailable` means that the month is not on the device, and cannot be fetched now. */
export function selectMonthStatus(
  state: RootState,
  month: string,
): 'ready' | 'loading' | 'unavailable' {
  const version = state.cache.monthVersions[month];
  if (version === MISSING_VERSION || (!version && !selectIsAccountLoaded(state))) {
    return selectRefreshFailure(state) ? 'unavailable' : 'loading';
  }
  return version && !state.cache.partitions.sessions[month] ? 'loading' : 'ready';
}

/** Reads a YYYY-MM `month` from storage, and fetches it if it was evicted. Cheap to repeat. */
export function loadSessionMonth(month: string) {
  return createAccountThunk(async (scope) => {
    const needsFetch = await loadMonth(scope, month);
    if (needsFetch) {
      await syncAccount(scope);
    }
  });
}

/** Queued. Choose `session.id` at Start: finishing twice with one id records one session. */
export function createSession(session: SessionCreate) {
  return createAccountThunk((scope) =>
    enqueueWrites(scope, {
      kind: 'createSession',
      recordId: session.id,
      session: parseInput(SessionCreateSchema, session),
    }),
  );
}

/** Queued. Removes a session from the calendar. */
export function deleteSession({ id, date }: Pick<CompletedSession, 'id' | 'date'>) {
  return createAccountThunk((scope) =>
    enqueueWrites(scope, { kind: 'deleteSession', recordId: id, month: getMonthBucket(date) }),
  );
}
