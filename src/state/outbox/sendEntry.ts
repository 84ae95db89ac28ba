import type { CompletedSession } from '@/domain/sessions/completedSession';
import { getMonthBucket, getWorkoutBucket, SINGLE_BUCKET } from '@/domain/sync/partition';

import { saveCountsChanged } from '../cache/cacheSlice';
import { editPartition } from '../cache/persistence';
import { callApi, callApiAllowingNotFound } from '../core/callApi';
import type { AccountScope } from '../core/types';
import { applySaveEntry, applyShareEntry, applyStarEntry } from './applyEntries';
import type { OutboxEntry } from './entry';
import {
  sendPhotoDelete,
  sendPhotoUpload,
  sendWorkoutCreate,
  sendWorkoutDelete,
  sendWorkoutUpdate,
} from './sendWorkoutWrites';

async function sendSave(scope: AccountScope, entry: OutboxEntry<'saveWorkout' | 'unsaveWorkout'>) {
  const { kind, recordId } = entry.write;
  const reply = await (kind === 'saveWorkout'
    ? callApi(scope, (api) => api.saveWorkout(recordId))
    : callApiAllowingNotFound(scope, (api) => api.unsaveWorkout(recordId)));
  if (reply) {
    scope.dispatch(saveCountsChanged({ [recordId]: reply.saveCount }));
  }
  await editPartition(scope, 'saves', getWorkoutBucket(recordId), (saves) =>
    applySaveEntry(saves, entry),
  );
}

async function sendStar(
  scope: AccountScope,
  entry: OutboxEntry<'starExercise' | 'unstarExercise'>,
) {
  const { kind, recordId } = entry.write;
  await (kind === 'starExercise'
    ? callApi(scope, (api) => api.starExercise(recordId))
    : callApiAllowingNotFound(scope, (api) => api.unstarExercise(recordId)));
  await editPartition(scope, 'stars', SINGLE_BUCKET, (stars) => applyStarEntry(stars, entry));
}

async function sendShareDismissal(scope: AccountScope, entry: OutboxEntry<'dismissShare'>) {
  await callApiAllowingNotFound(scope, (api) => api.dismissShare(entry.write.recordId));
  await editPartition(scope, 'shares', SINGLE_BUCKET, (shares) => applyShareEntry(shares, entry));
}

/** Replaces the cached copy of a session; a null `session` removes it. */
function cacheSession(
  scope: AccountScope,
  month: string,
  sessionId: string,
  session: CompletedSession | null,
) {
  return editPartition(scope, 'sessions', month, (sessions) =>
    sessions.filter(({ id }) => id !== sessionId).concat(session ?? []),
  );
}

/** Sends the entry's write, and stores the acknowledged result in the cache. */
export async function sendEntry(scope: AccountScope, entry: OutboxEntry): Promise<void> {
  const { write } = entry;
  switch (write.kind) {
    case 'createWorkout':
      return sendWorkoutCreate(scope, write);
    case 'updateWorkout':
      return sendWorkoutUpdate(scope, write);
    case 'deleteWorkout':
      return sendWorkoutDelete(scope, write);
    case 'uploadPhoto':
      return sendPhotoUpload(scope, write);
    case 'deletePhoto':
      return sendPhotoDelete(scope, write);
    case 'saveWorkout':
    case 'unsaveWorkout':
      return sendSave(scope, { ...entry, write });
    case 'starExercise':
    case 'unstarExercise':
      return sendStar(scope, { ...entry, write });
    case 'dismissShare':
      return sendShareDismissal(scope, { ...entry, write });
    case 'createSession': {
      const session = await callApiAllowingNotFound(scope, (api) =>
        api.createSession(write.session),
      );
      return cacheSession(scope, getMonthBucket(write.session.date), write.recordId, session);
    }
    case 'deleteSession':
      await callApiAllowingNotFound(scope, (api) => api.deleteSession(write.recordId));
      return cacheSession(scope, write.month, write.recordId, null);
  }
}
