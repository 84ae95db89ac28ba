import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACE } from '@/theme/tokens';

import { usePathChange } from '../../navigation/usePathChange';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useDoubleTapGuard } from '../useDoubleTapGuard';
import { SheetLayer } from './SheetLayer';
import type { SheetProps } from './types';

const ANIMATION_CONFIG = { duration: 220 };
const MAX_SHEET_WIDTH = 560;

type SheetPanelProps = SheetProps & { onHidden: () => void };

export function SheetPanel({
  title,
  isOpen,
  onClose,
  onHidden,
  children,
  footer,
}: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  // A sheet lies above every screen, including one that a link or the browser's back opens.
  usePathChange(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    if (isOpen) {
      return;
    }
    sheetRef.current?.forceClose();
    // A timer, because the library reports no close for a sheet that had not finished opening.
    const timer = setTimeout(onHidden, ANIMATION_CONFIG.duration);
    return () => clearTimeout(timer);
  }, [isOpen, onHidden]);

  function handleSwipeClose() {
    if (isOpen) {
      onClose();
    }
  }

  const paddingBottom = insets.bottom + SPACE.lg;
  return (
    <SheetLayer title={title} onClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
          <BackdropPressable onPress={onClose} />
        </Animated.View>
        <View style={styles.column}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={animatedIndex}
            animationConfigs={ANIMATION_CONFIG}
            backgroundComponent={null}
            handleComponent={SheetHandle}
            enablePanDownToClose
            keyboardBlurBehavior="restore"
            topInset={insets.top}
            maxDynamicContentSize={windowSize.height - insets.top - SPACE.xxl}
            onClose={handleSwipeClose}
            style={styles.sheet}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                style={[
                  styles.content,
                  { paddingBottom: footer ? footerHeight + SPACE.lg : paddingBottom },
                ]}
              >
                <View style={styles.header}>
                  <Text variant="heading" headingLevel={2} style={styles.fill}>
                    {title}
                  </Text>
                  <IconButton icon={X} label="Close" color="textSecondary" onPress={onClose} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
            {footer && (
              <View>
                <View
                  onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                  style={[styles.footer, { paddingBottom }]}
                >
                  {footer}
                </View>
              </View>
            )}
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </SheetLayer>
  );
}

function BackdropPressable({ onPress }: { onPress: () => void }) {
  // It appears above the button that opened the sheet.
  const { guardStyle } = useDoubleTapGuard({ isInitiallyBlocked: true });
  return (
    <Pressable tabIndex={-1} onPress={onPress} style={[StyleSheet.absoluteFill, guardStyle]} />
  );
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: palette.backdrop, inset: 0, position: 'absolute' },
  column: {
    alignSelf: 'center',
    flex: 1,
    maxWidth: MAX_SHEET_WIDTH,
    pointerEvents: 'box-none',
    width: '100%',
  },
  sheet: {
    backgroundColor: palette.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handleArea: { alignItems: 'center', paddingBottom: SPACE.xs, paddingTop: SPACE.sm },
  handle: { backgroundColor: palette.track, borderRadius: RADIUS.pill, height: 5, width: 40 },
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.lg },
  header: { alignItems: 'center', flexDirection: 'row', marginBottom: -SPACE.sm },
  footer: {
    backgroundColor: palette.card,
    borderTopColor: palette.hairline,
    borderTopWidth: StyleSheet.hairlineWidth,
    bottom: 0,
    left: 0,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    position: 'absolute',
    right: 0,
  },
}));
