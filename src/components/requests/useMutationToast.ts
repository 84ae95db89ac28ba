import { toActionFailure, type RemoteError } from '@/state/remoteErrors';

import { useToast } from '../ui/ToastProvider';

/** Returns a function that shows a mutation's failure, or else `successMessage`, as a toast. */
export function useMutationToast() {
  const showToast = useToast();

  return function showMutationToast({ error }: { error?: RemoteError }, successMessage: string) {
    showToast({ message: error ? toActionFailure(error).message : successMessage });
  };
}
