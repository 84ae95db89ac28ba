import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, SPACE } from '@/theme/tokens';

import { ScreenBottomSpacer } from './Screen';

/** A screen's scrolling content: padded, centred, with its children a section apart. */
export function ScreenScrollContent({ children }: { children: ReactNode }) {
  return (
    <>
      <View style={styles.content}>{children}</View>
      <ScreenBottomSpacer />
    </>
  );
}

export function ScreenScrollView({
  children,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...props}>
      <ScreenScrollContent>{children}</ScreenScrollContent>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACE.xxl, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
