import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import type { PaletteColor } from '@/theme/palettes';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'accentText',
  plain: 'accentText',
  danger: 'danger',
} satisfies Record<string, PaletteColor>;

/** Limits how far the system's text size enlarges the labels of the buttons inside it. */
export const MaxLabelScaleContext = createContext<number | undefined>(undefined);

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const maxLabelScale = useContext(MaxLabelScaleContext);
  const color = LABEL_COLORS[variant];

  function handlePress() {
    // Ignoring the press, unlike disabling the button, keeps the keyboard focus on it.
    if (!isLoading) {
      onPress();
    }
  }

  return (
    <Touchable
      onPress={handlePress}
      disabled={disabled}
      aria-busy={isLoading}
      aria-label={accessibilityLabel}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-label="Working" color={palette[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} />}
      <Text
        variant="bodyStrong"
        color={color}
        maxFontSizeMultiplier={maxLabelScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    alignItems: 'center',
    borderCurve: 'continuous',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'center',
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.accentSoft },
  plain: { paddingHorizontal: SPACE.md },
  danger: {
    backgroundColor: palette.inset,
    borderColor: palette.hairline,
    borderWidth: StyleSheet.hairlineWidth,
  },
}));
