import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { MuscleSetCount } from '@/domain/calendar/history';
import { MUSCLE_GROUP_NAMES } from '@/domain/labels';
import { formatCount } from '@/domain/text';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACE } from '@/theme/tokens';

const NAME_WIDTH = 84;
const COUNT_WIDTH = 56;

export function MuscleSetChart({ muscleSetCounts }: { muscleSetCounts: MuscleSetCount[] }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const maxSetCount = Math.max(...muscleSetCounts.map(({ setCount }) => setCount));

  return (
    <View role="list" aria-label="Sets by muscle group" style={styles.chart}>
      {muscleSetCounts.map(({ muscleGroup, setCount }) => (
        <View key={muscleGroup} role="listitem" accessible style={styles.row}>
          <Text variant="detail" style={{ minWidth: NAME_WIDTH * fontScale }}>
            {MUSCLE_GROUP_NAMES[muscleGroup]}
          </Text>
          <View style={styles.track}>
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
  row: { alignItems: 'center', columnGap: SPACE.sm, flexDirection: 'row', flexWrap: 'wrap' },
  track: {
    backgroundColor: palette.inset,
    borderRadius: RADIUS.pill,
    flexBasis: 64,
    flexGrow: 1,
    height: 10,
  },
  bar: { backgroundColor: palette.accentText, borderRadius: RADIUS.pill, height: '100%' },
  count: { fontVariant: ['tabular-nums'], textAlign: 'right' },
}));
