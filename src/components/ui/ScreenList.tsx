import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useWindowDimensions } from 'react-native';

import { SIZE, SPACE } from '@/theme/tokens';

import { ScreenBottomSpacer } from './Screen';

// With FlashList's default, a row that is inserted at the top would be scrolled out of view.
const NO_POSITION_ANCHOR = { disabled: true };

type ScreenListProps<Item> = Omit<FlashListProps<Item>, 'ListFooterComponent'> & {
  ref?: Ref<FlashListRef<Item>>;
  footer?: ReactNode;
};

/** A screen's virtualised content: padded, centred, and clear of the tab bar. */
export function ScreenList<Item>({ footer, ...props }: ScreenListProps<Item>) {
  const sideMargin = Math.max(0, (useWindowDimensions().width - SIZE.maxContentWidth) / 2);
  return (
    <FlashList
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
