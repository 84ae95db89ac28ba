import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/state/hooks';
import { refreshAccount } from '@/state/sync';

import { useRunAction } from './useRunAction';

/** Syncs the member's own data whenever the screen gains focus, and returns pull-to-refresh props. */
export function useAccountRefresh() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const [refreshing, setRefreshing] = useState(false);

  // expo-router's `useFocusEffect` would render the whole calling screen twice on mount.
  useEffect(
    () => navigation.addListener('focus', () => void dispatch(refreshAccount())),
    [dispatch, navigation],
  );

  async function onRefresh() {
    setRefreshing(true);
    await runAction(refreshAccount());
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
