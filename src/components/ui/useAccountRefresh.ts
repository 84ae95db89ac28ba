import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAppDispatch } from '@/state/hooks';
import { refreshAccount } from '@/state/sync';

import { useRunAction } from './useRunAction';

/** Syncs the member's own data whenever the screen gains focus, and returns pull-to-refresh props. */
export function useAccountRefresh() {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const [refreshing, setRefreshing] = useState(false);

  useFocusEffect(useCallback(() => void dispatch(refreshAccount()), [dispatch]));

  async function onRefresh() {
    setRefreshing(true);
    await runAction(refreshAccount());
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
