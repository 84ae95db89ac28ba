import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACE } from '@/theme/tokens';

import { Button } from './Button';
import { Text } from './Text';
import { useCurrentToast, useToast } from './ToastProvider';

/** Draws the current toast inside the focused screen, where it covers no footer or tab bar. */
export function ToastOutlet({ bottomOffset }: { bottomOffset: number }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const toast = useCurrentToast();
  const showToast = useToast();

  function handleAction() {
    showToast(null);
    toast?.action?.onPress();
  }

  return (
    <View role="status" style={[styles.outlet, { bottom: bottomOffset + SPACE.sm }]}>
      {isFocused && toast && (
        <View style={styles.toast}>
          <Text variant="detailStrong" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Button variant="plain" label={toast.action.label} onPress={handleAction} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  outlet: {
    alignItems: 'center',
    left: SPACE.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: SPACE.lg,
  },
  toast: {
    alignItems: 'center',
    backgroundColor: palette.raised,
    borderColor: palette.track,
    borderCurve: 'continuous',
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: `0 6px 24px ${palette.shadow}`,
    flexDirection: 'row',
    maxWidth: '100%',
    paddingHorizontal: SPACE.xs,
  },
  message: { flexShrink: 1, padding: SPACE.md },
}));
