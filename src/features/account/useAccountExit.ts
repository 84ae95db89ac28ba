import { router } from 'expo-router';
import { useState } from 'react';

import { useRunAction } from '@/components/requests/useRunAction';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { formatCount } from '@/domain/text';
import { deleteOwnAccount, signOut } from '@/state/auth';
import { useAppSelector } from '@/state/hooks';
import { selectPendingCount } from '@/state/pendingWrites';

export function useAccountExit() {
  const requestConfirmation = useConfirm();
  const runAction = useRunAction();
  const pendingCount = useAppSelector(selectPendingCount);
  const [isDeleting, setIsDeleting] = useState(false);

  async function exitAccount(thunk: ReturnType<typeof signOut>) {
    const outcome = await runAction(thunk);
    // The next account starts on Home, not on this one's screens.
    if (outcome.ok) {
      router.dismissTo('/');
    }
  }

  async function requestSignOut() {
    const isConfirmed =
      pendingCount === 0 ||
      (await requestConfirmation({
        title: `${formatCount(pendingCount, 'change')} not synced yet`,
        message: 'Unsynced work stays only on this device, and is sent when you next sign in here.',
        confirmLabel: 'Sign out anyway',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await exitAccount(signOut());
    }
  }

  async function requestDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message:
        "This deletes your workouts, photos, saves and training history for good. It can't be undone.",
      confirmLabel: 'Delete my account',
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsDeleting(true);
      await exitAccount(deleteOwnAccount());
      setIsDeleting(false);
    }
  }

  return { requestSignOut, requestDeletion, isDeleting };
}
