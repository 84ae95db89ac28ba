import type { ReactNode } from 'react';

export type SheetProps = {
  title: string;
  isOpen: boolean;
  /** Called for the close button, the backdrop, a swipe down, Android's back button and Escape. */
  onClose: () => void;
  /** Mounted only while the sheet shows. Keep a text input's state inside these children. */
  children: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
};

export type SheetLayerProps = Pick<SheetProps, 'title' | 'onClose' | 'children'>;
