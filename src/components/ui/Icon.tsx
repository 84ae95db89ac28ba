import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { PaletteColor } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

type IconProps = { icon: LucideIcon; size?: number; color?: PaletteColor; isFilled?: boolean };

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isFilled = false,
}: IconProps) {
  const tint = usePalette()[color];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={tint}
      fill={isFilled ? tint : 'none'}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
