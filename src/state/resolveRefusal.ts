import { pickWorkoutContent } from '@/domain/workouts/content';
import { findFreeName } from '@/domain/workouts/findFreeName';
import { WorkoutContentSchema } from '@/domain/workouts/workout';

import { createRecordsSelector, selectSyncedWorkout } from './cache/selectors';
import { editOutboxAndSend } from './core/scheduler';
import { createAccountThunk, parseInput } from './core/tasks';
import type { AccountScope } from './core/types';
import { isPhotoOfWorkout, type OutboxEntry, reviseEntry, type Write } from './outbox/entry';
import { selectOwnWorkouts } from './workouts';
import { assertNameIsFree } from './workoutWrites';

export type Resolution =
  /** Sends the workout under another name. */
  | { kind: 'rename'; name: string }
  /** Replaces the version that another device wrote. */
  | { kind: 'overwrite' }
  /** Makes the edit a new workout under a free name, and leaves the original as the server has it. */
  | { kind: 'keepCopy' }
  | { kind: 'retry' }
  | { kind: 'discard' };

const selectSyncedWorkouts = createRecordsSelector('workouts');

function resolveWrite(scope: AccountScope, write: Write, resolution: Resolution): Write {
  const state = scope.getState();
  if (resolution.kind === 'rename' && 'content' in write) {
    const content = parseInput(WorkoutContentSchema, { ...write.content, name: resolution.name });
    assertNameIsFree(scope, write.recordId, content.name);
    return { ...write, content };
  }
  if (resolution.kind === 'overwrite' && write.kind === 'updateWorkout') {
    const serverCopy = selectSyncedWorkout(state, write.recordId);
    return serverCopy ? { ...write, ancestors: [pickWorkoutContent(serverCopy)] } : write;
  }
  if (resolution.kind === 'keepCopy' && write.kind === 'updateWorkout') {
    const otherWorkouts = selectOwnWorkouts(state).filter(({ id }) => id !== write.recordId);
    const takenNames = [...otherWorkouts, ...selectSyncedWorkouts(state)].map(({ name }) => name);
    const content = { ...write.content, name: findFreeName(write.content.name, takenNames) };
    return { kind: 'createWorkout', recordId: scope.services.generateUuid(), content };
  }
  return write;
}

/**
 * Settles one of `selectRefusedWrites`. A photo that waits behind it follows the decision. A rename
 * can fail with `nameTaken` or `invalidInput`.
 */
export function resolveRefusal(entryId: string, resolution: Resolution) {
  return createAccountThunk((scope) =>
    editOutboxAndSend(scope, (entries) => {
      const refused = entries.find(({ id, refusal }) => id === entryId && refusal);
      if (!refused) {
        return entries;
      }
      const isDependentPhoto = ({ write, sequence }: OutboxEntry) =>
        sequence > refused.sequence && isPhotoOfWorkout(write, refused.write);
      if (resolution.kind === 'discard') {
        return entries.filter((entry) => entry !== refused && !isDependentPhoto(entry));
      }
      const write = resolveWrite(scope, refused.write, resolution);
      return entries.map((entry) => {
        if (entry === refused) {
          return reviseEntry(entry, { write, refusal: null });
        }
        return isDependentPhoto(entry)
          ? reviseEntry(entry, { write: { ...entry.write, recordId: write.recordId } })
          : entry;
      });
    }),
  );
}
