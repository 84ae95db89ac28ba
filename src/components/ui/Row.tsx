import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type RowProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Rendered beside the pressable area, so it may hold controls of its own. */
  trailing?: ReactNode;
  /** Rendered under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
};

export function Row({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  children,
  onPress,
  hasChevron = false,
  isDestructive = false,
  disabled,
  accessibilityLabel,
}: RowProps) {
  const content = (
    <>
      {icon && <Icon icon={icon} size={22} color={isDestructive ? 'danger' : 'accentText'} />}
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          disabled={disabled}
          aria-label={accessibilityLabel}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingRight: SPACE.sm },
  main: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACE.md,
    minHeight: SIZE.row,
    // Keeps the focus ring inside the clipping card.
    outlineOffset: -2,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.md,
  },
  text: { flex: 1, gap: 2 },
});
