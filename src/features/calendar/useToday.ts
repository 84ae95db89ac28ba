import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate } from '@/domain/calendar/localDate';

const POLL_INTERVAL_MS = 30_000;

function subscribeToClock(listener: () => void) {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function getToday(): string {
  return getLocalDate(Date.now());
}

/** The local date as YYYY-MM-DD. Tabs stay mounted for days, so it follows the clock. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}
