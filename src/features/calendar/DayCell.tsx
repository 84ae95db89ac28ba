import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatCount } from '@/domain/text';
import { createStylesHook } from '@/theme/createStylesHook';
import { SIZE } from '@/theme/tokens';

/** Seven columns must fit the narrowest phone. */
export const MAX_GRID_FONT_SCALE = 1.3;

const CIRCLE_SIZE = 40;
const DOT_SIZE = 6;

type DayCellProps = {
  dayOfMonth: number;
  monthHeading: string;
  sessionCount: number;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
};

export function DayCell({
  dayOfMonth,
  monthHeading,
  sessionCount,
  isToday,
  isSelected,
  onPress,
}: DayCellProps) {
  const styles = useStyles();
  const hasSessions = sessionCount > 0;
  const labelParts = [
    `${dayOfMonth} ${monthHeading}`,
    isToday && 'today',
    hasSessions && formatCount(sessionCount, 'session'),
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant={isToday || hasSessions ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {dayOfMonth}
        </Text>
        {hasSessions && (
          <View testID="session-dot" style={[styles.dot, isSelected && styles.selectedDot]} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  cell: { alignItems: 'center', height: SIZE.touchTarget, justifyContent: 'center' },
  circle: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: CIRCLE_SIZE / 2,
    borderWidth: 1.5,
    height: CIRCLE_SIZE,
    justifyContent: 'center',
    width: CIRCLE_SIZE,
  },
  today: { borderColor: palette.accentText },
  selected: { backgroundColor: palette.accent, borderColor: palette.accent },
  dot: {
    backgroundColor: palette.accentText,
    borderRadius: DOT_SIZE / 2,
    bottom: 2,
    height: DOT_SIZE,
    position: 'absolute',
    width: DOT_SIZE,
  },
  selectedDot: { backgroundColor: palette.onAccent },
}));
