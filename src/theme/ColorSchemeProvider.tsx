import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { type ColorScheme, PALETTES } from './palettes';
import { ColorSchemeContext } from './usePalette';

type ColorSchemeProviderProps = { appearance: ColorScheme | 'system'; children: ReactNode };

export function ColorSchemeProvider({ appearance, children }: ColorSchemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    // The keyboard, pickers and share sheet follow this override.
    if (Platform.OS !== 'web') {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    }
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].page);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
