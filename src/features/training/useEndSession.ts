import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';

import { goBack } from '@/components/navigation/goBack';
import { useRunAction } from '@/components/requests/useRunAction';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { formatCount } from '@/domain/text';
import { type ActiveSession, countSets } from '@/domain/training/activeSession';
import type { RootState } from '@/state/store';

import { activeSessionDocument, finishActiveSession } from './activeSessionDocument';

/** Finish and Abandon. `endedSession` stays on screen while the route animates out. */
export function useEndSession() {
  const store = useStore<RootState>();
  const requestConfirmation = useConfirm();
  const runAction = useRunAction();
  const [endedSession, setEndedSession] = useState<ActiveSession | null>(null);

  const confirmAbandon = useCallback(
    async (title: string, message: string) => {
      const dialogTexts = { title, message, confirmLabel: 'Abandon', cancelLabel: 'Keep going' };
      if (await requestConfirmation({ ...dialogTexts, isDestructive: true })) {
        setEndedSession(activeSessionDocument.selectValue(store.getState()));
        void runAction(activeSessionDocument.updateValue(null));
        goBack();
      }
    },
    [requestConfirmation, runAction, store],
  );

  const abandonSession = useCallback(
    () => confirmAbandon('Abandon this workout?', 'Nothing from it will go on your calendar.'),
    [confirmAbandon],
  );

  const finishSession = useCallback(async () => {
    const session = activeSessionDocument.selectValue(store.getState());
    if (!session) {
      return;
    }
    const { doneCount, totalCount } = countSets(session.rows);
    if (doneCount === 0) {
      return confirmAbandon('No sets ticked yet', 'Tick at least one set to finish this workout.');
    }
    const isConfirmed =
      doneCount === totalCount ||
      (await requestConfirmation({
        title: `Finish with ${formatCount(totalCount - doneCount, 'set')} left?`,
        message: 'Only the sets you ticked will count.',
        confirmLabel: 'Finish',
        cancelLabel: 'Keep going',
      }));
    if (!isConfirmed) {
      return;
    }
    setEndedSession(session);
    const outcome = await runAction(finishActiveSession(session));
    if (outcome.ok) {
      const params = { date: session.date, sessionId: session.id };
      router.dismissTo({ pathname: '/calendar', params });
    }
  }, [confirmAbandon, requestConfirmation, runAction, store]);

  return { endedSession, finishSession, abandonSession };
}
