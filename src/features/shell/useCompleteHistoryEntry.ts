import { useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { HOME_TABS } from '@/components/navigation/homeTabs';
import { selectAuthStatus } from '@/state/auth';
import { useAppSelector } from '@/state/hooks';

/**
 * The router records the browser's first history entry without route keys, so going back to it
 * would remount its screen and lose typed text and scroll positions. Resetting to the current
 * state records the keys.
 */
export function useCompleteHistoryEntry(): void {
  const navigation = useNavigationContainerRef();
  const authStatus = useAppSelector(selectAuthStatus);

  useEffect(() => {
    if (Platform.OS !== 'web' || authStatus === 'starting' || !navigation.isReady()) {
      return;
    }
    // The tab navigator mounts at sign-in. A reset before then would drop the requested tab.
    const requestsTab = HOME_TABS.some(({ routeName }) => location.pathname === `/${routeName}`);
    if (authStatus === 'signedIn' || !requestsTab) {
      navigation.resetRoot(navigation.getRootState());
    }
  }, [authStatus, navigation]);
}
