import { createSelector } from '@reduxjs/toolkit';

import { createRecordsSelector } from './cache/selectors';
import { enqueueWrites } from './core/scheduler';
import { createAccountThunk } from './core/tasks';
import { applyStarEntry } from './outbox/applyEntries';
import { createEntriesSelector } from './outbox/selectors';

/** The ids of starred exercises. Iterates latest first. */
export const selectStarredExerciseIds = createSelector(
  [createRecordsSelector('stars'), createEntriesSelector('starExercise', 'unstarExercise')],
  (stars, entries): ReadonlySet<string> =>
    new Set(
      entries
        .reduce(applyStarEntry, [...stars])
        .sort((left, right) => right.savedAt - left.savedAt)
        .map(({ exerciseId }) => exerciseId),
    ),
);

/** Queued. Stars or unstars an exercise. */
export function setExerciseStarred(exerciseId: string, isStarred: boolean) {
  return createAccountThunk((scope) =>
    enqueueWrites(scope, {
      kind: isStarred ? 'starExercise' : 'unstarExercise',
      recordId: exerciseId,
    }),
  );
}
