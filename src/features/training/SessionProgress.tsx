import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { type ActiveRow, countSets, formatSetProgress } from '@/domain/training/activeSession';
import { createStylesHook } from '@/theme/createStylesHook';
import { CONTENT_COLUMN, RADIUS, SPACE } from '@/theme/tokens';

import { useDisplayedSession } from './DisplayedSessionContext';

type RowBarProps = { row: ActiveRow; isCurrent: boolean };

const RowBar = memo(function RowBar({ row, isCurrent }: RowBarProps) {
  const styles = useStyles();
  const { doneCount, totalCount } = countSets([row]);
  return (
    <View style={[styles.track, isCurrent && styles.currentTrack]}>
      <View style={[styles.fill, { width: `${(100 * doneCount) / totalCount}%` }]} />
    </View>
  );
});

/** One bar for each exercise, filled by its ticked sets. */
export function SessionProgress() {
  const { rows, rowIndex } = useDisplayedSession().session;
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.bars}>
        {rows.map((row, index) => (
          <RowBar key={index} row={row} isCurrent={index === rowIndex} />
        ))}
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
