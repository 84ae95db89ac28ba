import { useEffect, useRef } from 'react';

import { ReorderableList, ReorderableScrollView } from '@/components/ui/ReorderableList';
import { preloadSheet } from '@/components/ui/Sheet';
import { selectAuthStatus } from '@/state/auth';
import { useAppSelector } from '@/state/hooks';

const PRELOAD_DELAY_MS = 2000;

function preloadComponents(): void {
  // A failed preload is repeated on first use.
  void Promise.allSettled([
    preloadSheet(),
    ReorderableScrollView.preload(),
    ReorderableList.preload(),
  ]);
}

/** Loads the deferred modules once start-up is over, so that their first use does not wait. */
export function useDeferredPreload(): void {
  const authStatus = useAppSelector(selectAuthStatus);
  const previousStatus = useRef(authStatus);

  useEffect(() => {
    // A sign-in proves that there is a connection, which a browser needs for the first download.
    if (previousStatus.current === 'signedOut' && authStatus === 'signedIn') {
      preloadComponents();
    }
    previousStatus.current = authStatus;
  }, [authStatus]);

  useEffect(() => {
    const timer = setTimeout(preloadComponents, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
