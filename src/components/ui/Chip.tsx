import type { LucideIcon } from 'lucide-react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { SIZE, SPACE } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox';
  isSelected?: boolean;
  /** Secondary text after the label. */
  caption?: string;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  caption,
  trailingIcon,
  accessibilityLabel,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="detailStrong" color={color} style={styles.label}>
        {label}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color={isSelected ? 'onAccent' : 'textSecondary'}>
          {caption}
        </Text>
      )}
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  chip: {
    alignItems: 'center',
    backgroundColor: palette.card,
    borderColor: palette.track,
    borderRadius: SIZE.touchTarget / 2,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
  },
  selected: { backgroundColor: palette.accent, borderColor: palette.accent },
  label: { flexShrink: 1 },
}));
