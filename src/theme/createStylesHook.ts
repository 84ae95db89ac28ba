import { StyleSheet } from 'react-native';

import type { Palette } from './palettes';
import { usePalette } from './usePalette';

/** Returns a hook for the styles of `buildStyles`, which runs once for each palette. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();

  function getStyles(palette: Palette): Styles {
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(buildStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(usePalette());
  };
}
