import { router } from 'expo-router';
import { useStore } from 'react-redux';

import { useRunAction } from '@/components/requests/useRunAction';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import {
  countSets,
  createActiveSession,
  type StartableWorkout,
} from '@/domain/training/activeSession';
import { useServices } from '@/services/ServicesContext';
import type { RootState } from '@/state/store';

import { activeSessionDocument } from './activeSessionDocument';

/**
 * Returns a function that opens Session on `workout`. It resumes that workout if it is in progress,
 * and asks before it discards the ticked sets of another.
 */
export function useStartWorkout(): (workout: StartableWorkout) => Promise<void> {
  // Read on demand: a subscription would re-render the calling screen on every tick.
  const store = useStore<RootState>();
  const { generateUuid } = useServices();
  const requestConfirmation = useConfirm();
  const runAction = useRunAction();

  return async function startWorkout(workout) {
    const current = activeSessionDocument.selectValue(store.getState());
    if (current && countSets(current.rows).doneCount > 0) {
      if (current.workoutId === workout.id) {
        router.navigate('/session');
        return;
      }
      const isConfirmed = await requestConfirmation({
        title: 'Another workout is in progress',
        message: `Starting this one discards the sets you ticked in “${current.workoutName}”.`,
        confirmLabel: 'Discard and start',
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
    }
    const session = createActiveSession(workout, generateUuid(), Date.now());
    void runAction(activeSessionDocument.updateValue(session));
    router.navigate('/session');
  };
}
