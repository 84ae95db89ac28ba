import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import type { PaletteColor } from '@/theme/palettes';
import { RADIUS, SIZE } from '@/theme/tokens';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'surface' | 'primary';
  color?: PaletteColor;
  isFilled?: boolean;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onAccent' : 'text',
  isFilled,
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon icon={icon} size={22} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: SIZE.touchTarget,
    justifyContent: 'center',
    width: SIZE.touchTarget,
  },
  surface: {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderWidth: StyleSheet.hairlineWidth,
  },
  primary: { backgroundColor: palette.accent },
}));
