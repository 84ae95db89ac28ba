import { useEffect } from 'react';

import { preloadSheet } from '@/components/ui/Sheet';

const PRELOAD_DELAY_MS = 2000;

/** Loads the deferred modules once start-up is over, so that their first use does not wait. */
export function useDeferredPreload(): void {
  useEffect(() => {
    // A failed preload is repeated on first use.
    const timer = setTimeout(() => void Promise.allSettled([preloadSheet()]), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
