import mapValues from 'lodash/mapValues';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import type { PaletteColor } from '@/theme/palettes';
import { TEXT_VARIANTS } from '@/theme/tokens';

type TextProps = NativeTextProps & {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: PaletteColor;
  /** Announces the text as a heading of this level. */
  headingLevel?: 1 | 2 | 3;
};

// Titles are large already; at the full system scale a single word would not fit a line.
const MAX_TITLE_SCALE = 1.4;

export function Text({
  variant = 'body',
  color = 'text',
  headingLevel,
  style,
  ...props
}: TextProps) {
  const colorStyles = useColorStyles();
  const isTitle = variant === 'largeTitle' || variant === 'title';
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_SCALE : undefined}
      style={[variantStyles[variant], colorStyles[color], style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);
const useColorStyles = createStylesHook((palette) => mapValues(palette, (color) => ({ color })));
