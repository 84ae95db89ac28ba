import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/ToastProvider';
import type { User } from '@/domain/accounts/account';
import { getWorkoutPermissions } from '@/domain/workouts/permissions';
import type { Workout } from '@/domain/workouts/workout';
import { useAppSelector } from '@/state/hooks';
import { useSendWorkoutMutation } from '@/state/remoteApi';
import { toOutcome } from '@/state/remoteErrors';
import { selectIsWorkoutSynced } from '@/state/workouts';

import { LinkActions } from './LinkActions';
import { UsernameForm } from './UsernameForm';

/** Opens the share sheet: the link, and sending to a username. */
export function ShareButton({ workout, viewer }: { workout: Workout; viewer: User }) {
  const showToast = useToast();
  const isSynced = useAppSelector((state) => selectIsWorkoutSynced(state, workout.id));
  const [sendWorkout] = useSendWorkoutMutation();
  const [isOpen, setIsOpen] = useState(false);

  function closeWithToast(message: string) {
    setIsOpen(false);
    showToast({ message });
  }

  async function sendToMember(username: string) {
    const outcome = toOutcome(await sendWorkout({ workoutId: workout.id, username }));
    if (outcome.ok) {
      closeWithToast(`Sent to @${username}`);
    }
    return outcome;
  }

  return (
    <>
      <IconButton icon={Share} label="Share" variant="surface" onPress={() => setIsOpen(true)} />
      <Sheet title="Share workout" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {isSynced ? (
          <LinkActions workout={workout} onCopied={() => closeWithToast('Link copied')} />
        ) : (
          <Notice
            icon={CloudUpload}
            message="This workout hasn't synced yet. Its link will appear here as soon as it has."
          />
        )}
        {isSynced && getWorkoutPermissions(workout, viewer).canSend && (
          <UsernameForm
            label="Send to a username"
            hint="It lands in their library, under Shared with you."
            submitLabel="Send"
            enterKeyHint="send"
            onSubmit={sendToMember}
          />
        )}
      </Sheet>
    </>
  );
}
