import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { MuscleSetCount } from '@/domain/calendar/history';
import { MUSCLE_GROUP_NAMES } from '@/domain/labels';
import { formatCount } from '@/domain/text';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACE } from '@/theme/tokens';

const NAME_WIDTH = 84;
const COUNT_WIDTH = 56;
/** In a narrower window each bar takes a line of its own, under its name and count. */
const MIN_SINGLE_LINE_WIDTH = 290;

export function MuscleSetChart({ muscleSetCounts }: { muscleSetCounts: MuscleSetCount[] }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const maxSetCount = Math.max(...muscleSetCounts.map(({ setCount }) => setCount));

  return (
    <View role="list" aria-label="Sets by muscle group" style={styles.chart}>
      {muscleSetCounts.map(({ muscleGroup, setCount }) => (
        <View
          key={muscleGroup}
          role="listitem"
          accessible
          style={[styles.row, isStacked && styles.stackedRow]}
        >
          <Text variant="detail" style={{ minWidth: NAME_WIDTH * fontScale }}>
            {MUSCLE_GROUP_NAMES[muscleGroup]}
          </Text>
          <View style={[styles.track, isStacked && styles.stackedTrack]}>
            <View style={[styles.bar, { width: `${(100 * setCount) / maxSetCount}%` }]} />
          </View>
          <Text
            variant="detailStrong"
            style={[styles.count, { minWidth: COUNT_WIDTH * fontScale }]}
          >
            {formatCount(setCount, 'set')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  chart: { gap: SPACE.sm },
  row: { alignItems: 'center', columnGap: SPACE.sm, flexDirection: 'row' },
  stackedRow: { justifyContent: 'space-between', paddingBottom: SPACE.md },
  track: {
    backgroundColor: palette.inset,
    borderRadius: RADIUS.pill,
    flexGrow: 1,
    height: 10,
  },
  stackedTrack: { bottom: 0, left: 0, position: 'absolute', right: 0 },
  bar: { backgroundColor: palette.accentText, borderRadius: RADIUS.pill, height: '100%' },
  count: { fontVariant: ['tabular-nums'], textAlign: 'right' },
}));
