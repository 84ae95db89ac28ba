import { impactAsync } from 'expo-haptics';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import { useRunAction } from '@/components/requests/useRunAction';
import {
  type ActiveSession,
  changeSetReps,
  endRest,
  moveToRow,
  tickSet,
  untickSet,
} from '@/domain/training/activeSession';

import { editActiveSession } from './activeSessionDocument';

/** The changes that a member makes to the session in progress. Each is stored at once. */
export function useSessionEdits() {
  const runAction = useRunAction();

  return useMemo(() => {
    function applyEdit(edit: (session: ActiveSession) => ActiveSession) {
      void runAction(editActiveSession(edit));
    }

    return {
      tickSet(setIndex: number) {
        Keyboard.dismiss();
        applyEdit((session) => tickSet(session, setIndex, Date.now()));
        void impactAsync();
      },
      moveToRow(rowIndex: number) {
        Keyboard.dismiss();
        applyEdit((session) => moveToRow(session, rowIndex));
      },
      untickSet: (setIndex: number) => applyEdit((session) => untickSet(session, setIndex)),
      changeSetReps: (setIndex: number, reps: number) =>
        applyEdit((session) => changeSetReps(session, setIndex, reps)),
      endRest: () => applyEdit(endRest),
    };
  }, [runAction]);
}
