import { useState } from 'react';

import { refreshAccount } from '@/state/sync';

import { useRunAction } from './useRunAction';

/** Returns the props of a pull-to-refresh that syncs the member's own data. */
export function useAccountRefresh() {
  const runAction = useRunAction();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await runAction(refreshAccount());
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
