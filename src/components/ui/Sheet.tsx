import { useCallback, useState } from 'react';

import { createDeferredComponent } from './createDeferredComponent';
import type { SheetProps } from './sheet/types';

const DeferredSheetPanel = createDeferredComponent(
  async () => (await import('./gestureComponents')).SheetPanel,
);

export const preloadSheet = DeferredSheetPanel.preload;

export function Sheet(props: SheetProps) {
  const [phase, setPhase] = useState<'hidden' | 'open' | 'closing'>('hidden');
  // Keys the panel, so that reopening a sheet that is still closing starts afresh.
  const [openCount, setOpenCount] = useState(0);
  const handleHidden = useCallback(() => setPhase('hidden'), []);

  if (props.isOpen && phase !== 'open') {
    setPhase('open');
    setOpenCount(openCount + 1);
  }
  if (!props.isOpen && phase === 'open') {
    setPhase('closing');
  }

  return (
    phase !== 'hidden' && <DeferredSheetPanel key={openCount} {...props} onHidden={handleHidden} />
  );
}
