import * as v from 'valibot';

import { type ActiveSession, ActiveSessionSchema } from '@/domain/training/activeSession';
import { buildSessionRecord } from '@/domain/training/buildSessionRecord';
import { selectExercisesById } from '@/state/catalogue';
import { defineLocalDocument } from '@/state/localDocument';
import type { Outcome } from '@/state/outcome';
import { createSession } from '@/state/sessions';
import type { AppThunk } from '@/state/store';

export const activeSessionDocument = defineLocalDocument(
  'activeSession',
  v.nullable(ActiveSessionSchema),
  null,
);

/** Applies `edit` to the session in progress, if there is one. */
export function editActiveSession(edit: (session: ActiveSession) => ActiveSession) {
  return activeSessionDocument.updateValue((session) => session && edit(session));
}

/** Queues the record of `session`, and clears the document only once that record is on disk. */
export function finishActiveSession(session: ActiveSession): AppThunk<Promise<Outcome>> {
  return async (dispatch, getState) => {
    const record = buildSessionRecord(session, selectExercisesById(getState()), Date.now());
    const outcome = await dispatch(createSession(record));
    if (outcome.ok) {
      await dispatch(activeSessionDocument.updateValue(null));
    }
    return outcome;
  };
}
