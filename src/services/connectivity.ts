import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';

import type { Connectivity } from './types';

// Requests to the API show whether it is reachable; NetInfo's own probe would call a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribeToNetwork(listener) {
    let previous: NetInfoState | undefined;
    return NetInfo.addEventListener((state) => {
      // NetInfo repeats itself at start and reports signal strength; each call starts a sync.
      if (state.type !== previous?.type || state.isConnected !== previous.isConnected) {
        listener(state.isConnected !== false);
      }
      previous = state;
    });
  },
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};

// iOS sends no network event to an app in the background, which could leave it marked as offline.
if (Platform.OS === 'ios') {
  connectivity.subscribeToForeground(() => void NetInfo.refresh());
}

// In Chromium, NetInfo listens only to `navigator.connection`, which can miss a change.
if (Platform.OS === 'web') {
  window.addEventListener('online', () => void NetInfo.refresh());
  window.addEventListener('offline', () => void NetInfo.refresh());
}
