import { useCallback } from 'react';

import { useAppDispatch } from '@/state/hooks';
import type { Outcome } from '@/state/outcome';
import type { AppThunk } from '@/state/store';

import { useToast } from '../ui/ToastProvider';

/** Returns a function that dispatches a thunk and shows its failure, if any, as a toast. */
export function useRunAction() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return useCallback(
    async <Value>(thunk: AppThunk<Promise<Outcome<Value>>>) => {
      const outcome = await dispatch(thunk);
      if (!outcome.ok) {
        showToast({ message: outcome.failure.message });
      }
      return outcome;
    },
    [dispatch, showToast],
  );
}
