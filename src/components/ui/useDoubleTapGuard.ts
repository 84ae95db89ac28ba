import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Makes a control ignore the second tap of a double tap. Call `blockTouches` when it is pressed and
 * apply `guardStyle`. Unlike `disabled`, this keeps its look and its keyboard focus.
 */
export function useDoubleTapGuard({ isInitiallyBlocked = false } = {}) {
  const [isBlocked, setIsBlocked] = useState(isInitiallyBlocked);

  useEffect(() => {
    if (!isBlocked) {
      return;
    }
    const timer = setTimeout(() => setIsBlocked(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isBlocked]);

  return { guardStyle: isBlocked && styles.blocked, blockTouches: () => setIsBlocked(true) };
}

const styles = StyleSheet.create({ blocked: { pointerEvents: 'none' } });
