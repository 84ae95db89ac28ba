import { hasFailureCode, RequestError } from '@/api/RequestError';
import { getWorkoutBucket } from '@/domain/sync/partition';
import { isSameContent } from '@/domain/workouts/content';
import type { Workout } from '@/domain/workouts/workout';

import { workoutDeleted } from '../cache/cacheSlice';
import { editPartition } from '../cache/persistence';
import { selectSyncedWorkout } from '../cache/selectors';
import { callApi, callApiAllowingNotFound } from '../core/callApi';
import type { AccountScope } from '../core/types';
import type { Write } from './entry';

/** Older than any version, so the server accepts the edit only if it already holds its content. */
const UNKNOWN_UPDATED_AT = 0;

/** Replaces the cached copy of a workout; a null `workout` removes it. */
function cacheWorkout(scope: AccountScope, workoutId: string, workout: Workout | null) {
  return editPartition(scope, 'workouts', getWorkoutBucket(workoutId), (workouts) =>
    workouts.filter(({ id }) => id !== workoutId).concat(workout ?? []),
  );
}

function cachePhotoPath(scope: AccountScope, workoutId: string, photoPath: string | null) {
  return editPartition(scope, 'workouts', getWorkoutBucket(workoutId), (workouts) =>
    workouts.map((workout) => (workout.id === workoutId ? { ...workout, photoPath } : workout)),
  );
}

export async function sendWorkoutCreate(
  scope: AccountScope,
  { recordId, content }: Write<'createWorkout'>,
) {
  const workout = await callApiAllowingNotFound(scope, (api) =>
    api.createWorkout({ ...content, id: recordId }),
  );
  await cacheWorkout(scope, recordId, workout);
}

/**
 * An edit takes its `updatedAt` from a server copy whose content it descends from. Comparing
 * content, not time, tells an earlier edit whose reply was lost from an edit by another device.
 */
export async function sendWorkoutUpdate(
  scope: AccountScope,
  { recordId, content, ancestors }: Write<'updateWorkout'>,
) {
  async function replaceVersion(version: Workout | undefined) {
    const isAncestor = version && ancestors.some((ancestor) => isSameContent(ancestor, version));
    const updatedAt = isAncestor ? version.updatedAt : UNKNOWN_UPDATED_AT;
    const workout = await callApi(scope, (api) =>
      api.updateWorkout(recordId, { ...content, updatedAt }),
    );
    await cacheWorkout(scope, recordId, workout);
  }

  try {
    await replaceVersion(selectSyncedWorkout(scope.getState(), recordId));
  } catch (error) {
    if (!hasFailureCode(error, 'versionConflict')) {
      throw error;
    }
    const currentVersion = await callApi(scope, (api) => api.getWorkout(recordId));
    await cacheWorkout(scope, recordId, currentVersion);
    await replaceVersion(currentVersion);
  }
}

export async function sendWorkoutDelete(scope: AccountScope, { recordId }: Write<'deleteWorkout'>) {
  await callApiAllowingNotFound(scope, (api) => api.deleteWorkout(recordId));
  scope.dispatch(workoutDeleted(recordId));
  await cacheWorkout(scope, recordId, null);
}

export async function sendPhotoUpload(
  scope: AccountScope,
  { recordId, photoId }: Write<'uploadPhoto'>,
) {
  const jpeg = await scope.services.photoStore.readPhoto(photoId);
  if (!jpeg) {
    throw new RequestError({
      code: 'notFound',
      message: 'This photo is no longer on your device. Add it again.',
    });
  }
  const reply = await callApiAllowingNotFound(scope, (api) => api.uploadPhoto(recordId, jpeg));
  await cachePhotoPath(scope, recordId, reply?.photoPath ?? null);
}

export async function sendPhotoDelete(scope: AccountScope, { recordId }: Write<'deletePhoto'>) {
  await callApiAllowingNotFound(scope, (api) => api.deletePhoto(recordId));
  await cachePhotoPath(scope, recordId, null);
}
