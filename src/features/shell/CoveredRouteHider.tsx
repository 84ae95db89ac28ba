import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/**
 * Takes a covered route out of a browser's tab order while it keeps its layout. Under
 * `display: none` a virtualised list measures each row as 0 high and loses its scroll position.
 */
export function CoveredRouteHider({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return <View style={[styles.route, !isFocused && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({
  route: { flex: 1 },
  covered: Platform.select({ web: { visibility: 'hidden' }, default: {} }) as ViewStyle,
});
