import { createSelector } from '@reduxjs/toolkit';

import { createRecordsSelector } from './cache/selectors';
import { enqueueWrites } from './core/scheduler';
import { createAccountThunk } from './core/tasks';
import { applyShareEntry } from './outbox/applyEntries';
import { createEntriesSelector } from './outbox/selectors';

/** "Shared with you", latest first. */
export const selectShares = createSelector(
  [createRecordsSelector('shares'), createEntriesSelector('dismissShare')],
  (shares, entries) =>
    entries.reduce(applyShareEntry, [...shares]).sort((left, right) => right.sentAt - left.sentAt),
);

/** The members that this member has blocked. `useSetBlockedMutation` changes them. */
export const selectBlockedMembers = createRecordsSelector('blocks');

/** Queued. Removes a workout from "Shared with you". */
export function dismissShare(workoutId: string) {
  return createAccountThunk((scope) =>
    enqueueWrites(scope, { kind: 'dismissShare', recordId: workoutId }),
  );
}
