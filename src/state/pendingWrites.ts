import { createSelector } from '@reduxjs/toolkit';

import type { ExercisesById } from '@/domain/exercises/exercise';
import type { Workout } from '@/domain/workouts/workout';

import { selectExercisesById } from './catalogue';
import { createAccountThunk } from './core/tasks';
import type { RootState } from './core/types';
import type { OutboxEntry, Write, WriteKind } from './outbox/entry';
import { corruptKeysChanged } from './outbox/outboxSlice';
import { STABLE_LIST_OPTIONS } from './outbox/selectors';
import type { Resolution } from './resolveRefusal';
import { selectOwnWorkouts } from './workouts';

/** An outbox entry, described for display. */
type PendingWrite = {
  entryId: string;
  kind: WriteKind;
  /** The id of the workout, exercise or session. */
  recordId: string;
  /** For example "New workout". */
  label: string;
  /** The name of the workout or exercise, where the device knows it. */
  name: string | null;
  /** The server's reason, and what `resolveRefusal` offers, best first. Null while it only waits. */
  refusal: { code: string; message: string; resolutions: Resolution['kind'][] } | null;
};

const LABEL_BY_KIND: Record<WriteKind, string> = {
  createWorkout: 'New workout',
  updateWorkout: 'Edited workout',
  deleteWorkout: 'Workout to delete',
  uploadPhoto: 'New photo',
  deletePhoto: 'Photo to remove',
  saveWorkout: 'Workout to save',
  unsaveWorkout: 'Workout to unsave',
  starExercise: 'Starred exercise',
  unstarExercise: 'Unstarred exercise',
  dismissShare: 'Dismissed share',
  createSession: 'Finished workout',
  deleteSession: 'Calendar entry to delete',
};

function findRecordName(write: Write, workouts: Workout[], exercises: ExercisesById) {
  switch (write.kind) {
    case 'createWorkout':
    case 'updateWorkout':
      return write.content.name;
    case 'deleteWorkout':
      return write.releasedNames.at(-1);
    case 'saveWorkout':
      return write.workout.name;
    case 'createSession':
      return write.session.workoutName;
    default:
      return (exercises.get(write.recordId) ?? workouts.find(({ id }) => id === write.recordId))
        ?.name;
  }
}

function listResolutions({ write, refusal }: OutboxEntry): Resolution['kind'][] {
  switch (refusal?.code) {
    case 'nameTaken':
      return ['rename', 'discard'];
    case 'versionConflict':
      return ['keepCopy', 'overwrite', 'discard'];
    case 'notFound':
      return write.kind === 'updateWorkout' ? ['keepCopy', 'discard'] : ['discard'];
    default:
      return ['retry', 'discard'];
  }
}

/** The number of writes that the server has not accepted yet, refused ones included. */
export const selectPendingCount = (state: RootState) => state.outbox.entries.length;

/** Those writes, in queue order. */
export const selectPendingWrites = createSelector(
  [(state: RootState) => state.outbox.entries, selectOwnWorkouts, selectExercisesById],
  (entries, workouts, exercises) =>
    entries.map((entry): PendingWrite => ({
      entryId: entry.id,
      kind: entry.write.kind,
      recordId: entry.write.recordId,
      label: LABEL_BY_KIND[entry.write.kind],
      name: findRecordName(entry.write, workouts, exercises) ?? null,
      refusal: entry.refusal && { ...entry.refusal, resolutions: listResolutions(entry) },
    })),
  STABLE_LIST_OPTIONS,
);

/** The pending writes that need the member's decision. */
export const selectRefusedWrites = createSelector(
  [selectPendingWrites],
  (writes) => writes.flatMap(({ refusal, ...write }) => (refusal ? { ...write, refusal } : [])),
  STABLE_LIST_OPTIONS,
);

/** The number of stored writes that cannot be read. They are set aside, and never sent. */
export const selectCorruptCount = (state: RootState) => state.outbox.corruptKeys.length;

/** Removes the corrupt writes, once the member has been told. */
export function discardCorruptWrites() {
  return createAccountThunk((scope) =>
    scope.runExclusive(async () => {
      await scope.storage.removeItems(scope.getState().outbox.corruptKeys);
      scope.dispatch(corruptKeysChanged([]));
    }),
  );
}
