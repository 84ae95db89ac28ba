import { RequestError } from '@/api/RequestError';
import { NAME_TAKEN_MESSAGE } from '@/domain/errors';
import { isSameContent } from '@/domain/workouts/content';
import { completeEquipmentTag } from '@/domain/workouts/deriveTags';
import type { PhotoChange } from '@/domain/workouts/photo';
import { type Workout, type WorkoutContent, WorkoutContentSchema } from '@/domain/workouts/workout';

import { selectSyncedWorkout } from './cache/selectors';
import { selectExercisesById } from './catalogue';
import { editOutboxAndSend, enqueueWrites } from './core/scheduler';
import { createAccountThunk, parseInput } from './core/tasks';
import type { AccountScope } from './core/types';
import type { Write } from './outbox/entry';
import { appendWrites } from './outbox/persistence';
import { selectCachedWorkout, selectIsNameTaken } from './workouts';

type WorkoutEdit = {
  workoutId: string;
  /** The content as it was when the member began to edit. Keep it in the draft. */
  original: WorkoutContent;
  content: WorkoutContent;
  photo?: PhotoChange;
};

/** Throws `nameTaken` if an own workout other than `workoutId` has `name`. */
export function assertNameIsFree(scope: AccountScope, workoutId: string, name: string): void {
  if (selectIsNameTaken(scope.getState(), name, workoutId)) {
    throw new RequestError({
      code: 'nameTaken',
      message: NAME_TAKEN_MESSAGE,
      fields: { name: NAME_TAKEN_MESSAGE },
    });
  }
}

/** Returns `content` exactly as the server will store it, so that a later edit recognises it. */
function parseContent(scope: AccountScope, content: WorkoutContent): WorkoutContent {
  return completeEquipmentTag(
    parseInput(WorkoutContentSchema, content),
    selectExercisesById(scope.getState()),
  );
}

/** Two workouts share a name until a clash is resolved, and both stay editable meanwhile. */
function keepsName(write: Write): boolean {
  return write.kind === 'updateWorkout' && write.ancestors[0]?.name === write.content.name;
}

function enqueueWorkoutWrites(scope: AccountScope, writes: Write[]): Promise<void> {
  return editOutboxAndSend(scope, (entries) => {
    // Checked under the outbox's lock, so that a double tap cannot queue one name twice.
    for (const write of writes) {
      if ('content' in write && !keepsName(write)) {
        assertNameIsFree(scope, write.recordId, write.content.name);
      }
    }
    return appendWrites(scope, entries, writes);
  });
}

/**
 * Queued. Resolves to the workout's id, or fails with `nameTaken`, `invalidInput` or `storageFull`.
 * `workoutId` defaults to a new UUID, and must never have been saved before.
 */
export function createWorkout(input: {
  content: WorkoutContent;
  photoId?: string | null;
  workoutId?: string;
}) {
  return createAccountThunk(async (scope) => {
    const recordId = input.workoutId ?? scope.services.generateUuid();
    const writes: Write[] = [
      { kind: 'createWorkout', recordId, content: parseContent(scope, input.content) },
    ];
    if (input.photoId) {
      writes.push({ kind: 'uploadPhoto', recordId, photoId: input.photoId });
    }
    await enqueueWorkoutWrites(scope, writes);
    return recordId;
  });
}

/**
 * Queued. Fails like `createWorkout`. If the server's copy is no longer `original`, the edit
 * appears in `selectRefusedWrites`.
 */
export function updateWorkout({ workoutId: recordId, photo, ...edit }: WorkoutEdit) {
  return createAccountThunk((scope) => {
    const original = parseInput(WorkoutContentSchema, edit.original);
    const content = parseContent(scope, edit.content);
    const writes: Write[] = [];
    if (!isSameContent(original, content)) {
      writes.push({ kind: 'updateWorkout', recordId, content, ancestors: [original] });
    }
    if (photo?.kind === 'replaced') {
      writes.push({ kind: 'uploadPhoto', recordId, photoId: photo.photoId });
    } else if (photo?.kind === 'removed') {
      writes.push({ kind: 'deletePhoto', recordId });
    }
    return enqueueWorkoutWrites(scope, writes);
  });
}

/** Queued. Sets the visibility of each of the member's own `workouts` to public. */
export function publishWorkouts(workouts: Workout[]) {
  return createAccountThunk((scope) => {
    const writes = workouts.map((workout): Write => {
      const original = parseInput(WorkoutContentSchema, workout);
      const content = parseContent(scope, { ...original, visibility: 'public' });
      return { kind: 'updateWorkout', recordId: workout.id, content, ancestors: [original] };
    });
    return enqueueWrites(scope, ...writes);
  });
}

/** Queued. Also cancels the workout's pending photo. */
export function deleteWorkout(workoutId: string) {
  return createAccountThunk((scope) => {
    const state = scope.getState();
    const releasedNames = [
      selectSyncedWorkout(state, workoutId),
      selectCachedWorkout(state, workoutId),
    ].flatMap((workout) => workout?.name ?? []);
    return enqueueWrites(scope, { kind: 'deleteWorkout', recordId: workoutId, releasedNames });
  });
}
