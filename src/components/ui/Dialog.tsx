import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACE } from '@/theme/tokens';

import { usePathChange } from '../navigation/usePathChange';
import { Text } from './Text';
import { useDoubleTapGuard } from './useDoubleTapGuard';

// A browser would otherwise focus the first button, and a second Enter would confirm.
const PANEL_TAB_INDEX = -1;

type DialogProps = {
  title: string;
  message?: string;
  /** Called for Android's back button, the Escape key and a change of screen. */
  onClose: () => void;
  /** Fields and buttons, stacked. */
  children: ReactNode;
};

/** Shown while it is mounted. iOS presents one dialog at a time. */
export function Dialog({ title, message, onClose, children }: DialogProps) {
  const styles = useStyles();
  // A button may appear at the position of the one that opened the dialog.
  const { guardStyle } = useDoubleTapGuard({ isInitiallyBlocked: true });
  usePathChange(onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View tabIndex={PANEL_TAB_INDEX} style={styles.panel} onAccessibilityEscape={onClose}>
            <Text variant="heading" headingLevel={2}>
              {title}
            </Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
            <View style={[styles.actions, guardStyle]}>{children}</View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((palette) => ({
  backdrop: { backgroundColor: palette.backdrop, flex: 1 },
  scrollContent: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xxl,
    paddingVertical: SPACE.huge,
  },
  panel: {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderCurve: 'continuous',
    borderRadius: RADIUS.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    gap: SPACE.sm,
    maxWidth: 400,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: SPACE.xxl,
    paddingBottom: SPACE.lg,
    width: '100%',
  },
  actions: { gap: SPACE.sm, marginTop: SPACE.md },
}));
