import { Modal } from 'react-native';

import type { SheetLayerProps } from './types';

/** The web Modal traps the focus and closes on Escape. */
export function SheetLayer({ title, onClose, children }: SheetLayerProps) {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
