import { useEffect } from 'react';

import { ReorderableList, ReorderableScrollView } from '@/components/ui/ReorderableList';
import { preloadSheet } from '@/components/ui/Sheet';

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
  useEffect(() => {
    const timer = setTimeout(preloadComponents, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
