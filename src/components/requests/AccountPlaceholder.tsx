import type { ReactNode } from 'react';

import { useAppSelector } from '@/state/hooks';
import { refreshAccount, selectIsAccountLoaded, selectRefreshFailure } from '@/state/sync';

import { FailureMessage } from './FailureMessage';
import { useRunAction } from './useRunAction';

type AccountPlaceholderProps = {
  skeleton: ReactNode;
  /** Shown once the list is known to be empty. */
  children: ReactNode;
};

/** Replaces an empty list of the member's own records, which may not have been fetched yet. */
export function AccountPlaceholder({ skeleton, children }: AccountPlaceholderProps) {
  const runAction = useRunAction();
  const isLoaded = useAppSelector(selectIsAccountLoaded);
  const failure = useAppSelector(selectRefreshFailure);

  if (isLoaded) {
    return children;
  }
  return failure ? (
    <FailureMessage failure={failure} onRetry={() => runAction(refreshAccount())} />
  ) : (
    skeleton
  );
}
