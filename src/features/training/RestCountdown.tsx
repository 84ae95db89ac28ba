import { notificationAsync } from 'expo-haptics';
import Timer from 'lucide-react-native/icons/timer';
import { useCallback, useSyncExternalStore } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatCountdown, getRestSecondsLeft } from '@/domain/training/rest';
import { SIZE, SPACE } from '@/theme/tokens';

import { useDisplayedSession } from './DisplayedSessionContext';
import { useSessionEdits } from './useSessionEdits';

const POLL_INTERVAL_MS = 250;

/** Reads the clock rather than counting intervals, which stop while the app is in the background. */
function useRestSecondsLeft(restStartedAt: number | null): number {
  const getSecondsLeft = useCallback(
    () => getRestSecondsLeft(restStartedAt, Date.now()),
    [restStartedAt],
  );

  const subscribeToClock = useCallback(
    (listener: () => void) => {
      if (getSecondsLeft() === 0) {
        return () => undefined;
      }
      const timer = setInterval(() => {
        if (getSecondsLeft() === 0) {
          clearInterval(timer);
          void notificationAsync();
          AccessibilityInfo.announceForAccessibility('Rest is over');
        }
        listener();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [getSecondsLeft],
  );

  return useSyncExternalStore(subscribeToClock, getSecondsLeft);
}

/** Has the same height with and without a rest, so that no control moves when one starts. */
export function RestCountdown({ idleMessage }: { idleMessage: string }) {
  const { session } = useDisplayedSession();
  const { fontScale } = useWindowDimensions();
  const { endRest } = useSessionEdits();
  const secondsLeft = useRestSecondsLeft(session.restStartedAt);

  return (
    <View style={[styles.container, { height: SIZE.control * Math.max(1, fontScale) }]}>
      {secondsLeft === 0 ? (
        <Text color="textSecondary">{idleMessage}</Text>
      ) : (
        <>
          <Icon icon={Timer} size={24} color="accentText" />
          <Text role="timer" variant="title" style={styles.countdown}>
            {formatCountdown(secondsLeft)}
          </Text>
          <Text color="textSecondary" numberOfLines={1} style={styles.label}>
            rest
          </Text>
          <Button variant="plain" label="Skip" accessibilityLabel="Skip rest" onPress={endRest} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'center',
    paddingLeft: SPACE.sm,
  },
  countdown: { fontVariant: ['tabular-nums'] },
  label: { flex: 1 },
});
