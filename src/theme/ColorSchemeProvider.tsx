import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { selectAppearance } from '@/state/device';
import { useAppSelector } from '@/state/hooks';

import { PALETTES } from './palettes';
import { ColorSchemeContext } from './usePalette';

export function ColorSchemeProvider({ children }: { children: ReactNode }) {
  const appearance = useAppSelector(selectAppearance);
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
