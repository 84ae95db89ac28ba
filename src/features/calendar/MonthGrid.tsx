import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatMonthHeading } from '@/domain/calendar/dateLabels';
import { buildMonthGrid, offsetMonth, WEEKDAY_NAMES } from '@/domain/calendar/localDate';
import type { CompletedSession } from '@/domain/sessions/completedSession';
import { SPACE } from '@/theme/tokens';

import { DayCell, MAX_GRID_FONT_SCALE } from './DayCell';

type MonthGridProps = {
  month: string;
  today: string;
  selectedDate: string;
  sessions: CompletedSession[];
  onChangeMonth: (month: string) => void;
  onSelectDate: (date: string) => void;
};

export function MonthGrid({
  month,
  today,
  selectedDate,
  sessions,
  onChangeMonth,
  onSelectDate,
}: MonthGridProps) {
  const monthHeading = formatMonthHeading(month);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="heading" headingLevel={2} aria-live="polite" style={styles.heading}>
          {monthHeading}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          color="accentText"
          onPress={() => onChangeMonth(offsetMonth(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          color="accentText"
          onPress={() => onChangeMonth(offsetMonth(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_NAMES.map((name) => (
          <Text
            key={name}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.weekday}
          >
            {name}
          </Text>
        ))}
      </View>
      {buildMonthGrid(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.column}>
              {date !== null && (
                <DayCell
                  dayOfMonth={Number(date.slice(-2))}
                  monthHeading={monthHeading}
                  sessionCount={sessions.filter((session) => session.date === date).length}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onPress={() => onSelectDate(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACE.xs },
  row: { alignItems: 'center', flexDirection: 'row' },
  heading: { flex: 1, padding: SPACE.md },
  weekday: { flex: 1, paddingVertical: SPACE.xs, textAlign: 'center' },
  column: { flex: 1 },
});
