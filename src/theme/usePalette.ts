import { createContext, useContext } from 'react';

import { type ColorScheme, type Palette, PALETTES } from './palettes';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function usePalette(): Palette {
  return PALETTES[useContext(ColorSchemeContext)];
}
