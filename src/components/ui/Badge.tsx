import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { PaletteColor } from '@/theme/palettes';
import { MAX_COVER_FONT_SCALE, RADIUS, SPACE } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  neutral: { background: 'inset', foreground: 'text' },
  accent: { background: 'accentSoft', foreground: 'accentText' },
  warning: { background: 'inset', foreground: 'warning' },
  onCover: { background: 'scrim', foreground: 'onAccent' },
} satisfies Record<string, { background: PaletteColor; foreground: PaletteColor }>;

type BadgeProps = { label: string; icon?: LucideIcon; tone?: keyof typeof TONES };

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps) {
  const palette = usePalette();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[background] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text
        variant="label"
        color={foreground}
        maxFontSizeMultiplier={tone === 'onCover' ? MAX_COVER_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: RADIUS.small,
    flexDirection: 'row',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
  },
  label: { flexShrink: 1 },
});
