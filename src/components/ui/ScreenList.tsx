import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { SIZE, SPACE } from '@/theme/tokens';

import { ScreenBottomSpacer } from './Screen';

// With FlashList's default, a row that is inserted at the top would be scrolled out of view.
const NO_POSITION_ANCHOR = { disabled: true };
export const DRAW_DISTANCE = 250;
const OFFSCREEN_ROW_DELAY_MS = 100;

/** Returns 0 until the first rows have been painted, so that they do not wait for off-screen rows. */
function useDrawDistance(hasRows: boolean): number {
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    if (!hasRows) {
      return;
    }
    const timer = setTimeout(() => setDrawDistance(DRAW_DISTANCE), OFFSCREEN_ROW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasRows]);
  return drawDistance;
}

type ScreenListProps<Item> = Omit<FlashListProps<Item>, 'ListFooterComponent'> & {
  ref?: Ref<FlashListRef<Item>>;
  footer?: ReactNode;
};

/** A screen's virtualised content: padded, centred, and clear of the tab bar. */
export function ScreenList<Item>({ footer, ...props }: ScreenListProps<Item>) {
  const sideMargin = Math.max(0, (useWindowDimensions().width - SIZE.maxContentWidth) / 2);
  const drawDistance = useDrawDistance(Boolean(props.data?.length));
  return (
    <FlashList
      drawDistance={drawDistance}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      contentContainerStyle={{ paddingHorizontal: sideMargin + SPACE.lg }}
      ListFooterComponent={
        <>
          {footer}
          <ScreenBottomSpacer />
        </>
      }
      {...props}
    />
  );
}
