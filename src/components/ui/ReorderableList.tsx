import { createDeferredComponent } from './createDeferredComponent';

/** A screen's scrolling content, which also scrolls while a ReorderableList's card is dragged. */
export const ReorderableScrollView = createDeferredComponent(
  async () => (await import('./gestureComponents')).DragScrollView,
);

/** Cards that are dragged by a handle to reorder, and swiped left to remove. */
export const ReorderableList = createDeferredComponent(
  async () => (await import('./gestureComponents')).DragList,
);
