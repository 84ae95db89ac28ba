import { useState } from 'react';
import { useStore } from 'react-redux';

import { useRunAction } from '@/components/requests/useRunAction';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatCount } from '@/domain/text';
import { setProfilePublic } from '@/state/auth';
import type { RootState } from '@/state/store';
import { selectOwnWorkouts } from '@/state/workouts';
import { publishWorkouts } from '@/state/workoutWrites';

export function PrivacySwitch({ isPublic }: { isPublic: boolean }) {
  const store = useStore<RootState>();
  const runAction = useRunAction();
  const requestConfirmation = useConfirm();
  // The value that awaits the server's answer.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function offerPublishing() {
    const privateWorkouts = selectOwnWorkouts(store.getState()).filter(
      ({ visibility }) => visibility === 'private',
    );
    const isConfirmed =
      privateWorkouts.length > 0 &&
      (await requestConfirmation({
        title: `Publish ${formatCount(privateWorkouts.length, 'private workout')} too?`,
        message:
          'Your profile is public now. Private workouts stay out of Discover and off your profile until you publish them.',
        confirmLabel: 'Publish',
        cancelLabel: 'Keep private',
      }));
    if (isConfirmed) {
      await runAction(publishWorkouts(privateWorkouts));
    }
  }

  async function handleChange(value: boolean) {
    // Ignoring the change, unlike disabling the switch, keeps the keyboard focus on it.
    if (pendingValue !== null) {
      return;
    }
    setPendingValue(value);
    const outcome = await runAction(setProfilePublic(value));
    setPendingValue(null);
    if (outcome.ok && value) {
      await offerPublishing();
    }
  }

  return (
    <SwitchRow
      title="Public profile"
      subtitle={
        isPublic
          ? 'Everyone can find and save your public workouts.'
          : 'Nobody can find your workouts. Anyone with a link can still view that one.'
      }
      value={pendingValue ?? isPublic}
      onChange={handleChange}
    />
  );
}
