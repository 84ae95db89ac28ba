import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { type ActiveSession, countSets, formatSetProgress } from '@/domain/training/activeSession';
import { createStylesHook } from '@/theme/createStylesHook';
import { CONTENT_COLUMN, RADIUS, SPACE } from '@/theme/tokens';

/** One bar for each exercise, filled by its ticked sets. */
export function SessionProgress({ session: { rows, rowIndex } }: { session: ActiveSession }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.bars}>
        {rows.map((row, index) => {
          const { doneCount, totalCount } = countSets([row]);
          return (
            <View key={index} style={[styles.track, index === rowIndex && styles.currentTrack]}>
              <View style={[styles.fill, { width: `${(100 * doneCount) / totalCount}%` }]} />
            </View>
          );
        })}
      </View>
      <View style={styles.labels}>
        <Text variant="label" color="textSecondary">
          Exercise {rowIndex + 1} of {rows.length}
        </Text>
        <Text variant="label" color="textSecondary">
          {formatSetProgress(rows)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: {
    ...CONTENT_COLUMN,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  bars: { alignItems: 'center', flexDirection: 'row', gap: SPACE.xs },
  track: {
    backgroundColor: palette.track,
    borderRadius: RADIUS.pill,
    flex: 1,
    height: 4,
    overflow: 'hidden',
  },
  currentTrack: { height: 8 },
  fill: { backgroundColor: palette.accentText, height: '100%' },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
}));
