import type { User } from '@/domain/accounts/account';
import type { ReceivedShare, SavedExercise, SavedWorkout } from '@/domain/library/records';
import { toNameKey } from '@/domain/text';
import type { Workout } from '@/domain/workouts/workout';

import type { OutboxEntry } from './entry';

/*
 * Each function returns the records as they will be once the entry is acknowledged. All are
 * idempotent, since a refresh can bring a write's result before its acknowledgement.
 */

export function applyWorkoutEntry(
  workouts: Workout[],
  {
    write,
    queuedAt,
  }: OutboxEntry<'createWorkout' | 'updateWorkout' | 'deleteWorkout' | 'deletePhoto'>,
  owner: User,
): Workout[] {
  function patchWorkout(patch: Partial<Workout>) {
    return workouts.map((workout) =>
      workout.id === write.recordId ? { ...workout, ...patch } : workout,
    );
  }

  if (write.kind === 'deleteWorkout') {
    return workouts.filter(({ id }) => id !== write.recordId);
  }
  if (write.kind === 'deletePhoto') {
    return patchWorkout({ photoPath: null });
  }
  const edit = { ...write.content, nameLower: toNameKey(write.content.name), updatedAt: queuedAt };
  if (write.kind === 'updateWorkout') {
    return patchWorkout(edit);
  }
  if (workouts.some(({ id }) => id === write.recordId)) {
    return workouts;
  }
  return workouts.concat({
    ...edit,
    id: write.recordId,
    photoPath: null,
    ownerUid: owner.uid,
    ownerUsername: owner.username,
    ownerIsTrainer: owner.isTrainer,
    isPublic: false,
    hiddenReason: null,
    featured: false,
    saveCount: 0,
    completeCount: 0,
    createdAt: queuedAt,
  });
}

export function applySaveEntry(
  saves: SavedWorkout[],
  { write, queuedAt }: OutboxEntry<'saveWorkout' | 'unsaveWorkout'>,
): SavedWorkout[] {
  const otherSaves = saves.filter(({ workoutId }) => workoutId !== write.recordId);
  if (write.kind === 'unsaveWorkout') {
    return otherSaves;
  }
  const workout = { ...write.workout, saveCount: write.saveCount };
  return [...otherSaves, { workoutId: workout.id, savedAt: queuedAt, name: workout.name, workout }];
}

export function applyStarEntry(
  stars: SavedExercise[],
  { write, queuedAt }: OutboxEntry<'starExercise' | 'unstarExercise'>,
): SavedExercise[] {
  const otherStars = stars.filter(({ exerciseId }) => exerciseId !== write.recordId);
  return write.kind === 'starExercise'
    ? [...otherStars, { exerciseId: write.recordId, savedAt: queuedAt }]
    : otherStars;
}

export function applyShareEntry(
  shares: ReceivedShare[],
  { write }: OutboxEntry<'dismissShare'>,
): ReceivedShare[] {
  return shares.filter(({ workoutId }) => workoutId !== write.recordId);
}
