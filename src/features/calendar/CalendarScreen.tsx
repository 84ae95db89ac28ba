import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useAccountRefresh } from '@/components/requests/useAccountRefresh';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { offsetMonth } from '@/domain/calendar/localDate';
import { isCalendarDate } from '@/domain/sessions/completedSession';
import { getMonthBucket } from '@/domain/sync/partition';

import { DaySessions } from './DaySessions';
import { MissingSessionsNotice } from './MissingSessionsNotice';
import { MonthGrid } from './MonthGrid';
import { useLoadMonth, useMonthSessions } from './useMonthSessions';
import { useToday } from './useToday';
import { WeekSummary } from './WeekSummary';

/** `date` is absent until a day of `month` is picked. */
type Selection = { month: string; date?: string };

function createSelection(date: string): Selection {
  return { month: getMonthBucket(date), date };
}

function Calendar({ initialSelection }: { initialSelection: Selection | null }) {
  const refreshProps = useAccountRefresh();
  const today = useToday();
  // Null follows today.
  const [selection, setSelection] = useState(initialSelection);
  const { month, date } = selection ?? createSelection(today);
  const { sessions, status } = useMonthSessions(month);
  // The previous month then opens in one render, without a skeleton.
  useLoadMonth(offsetMonth(month, -1));
  const selectedDate = date ?? sessions.at(-1)?.date ?? `${month}-01`;

  function showMonth(nextMonth: string) {
    setSelection(nextMonth === getMonthBucket(today) ? null : { month: nextMonth });
  }

  return (
    <Screen
      title="Calendar"
      titleActions={
        selectedDate !== today && (
          <Button variant="plain" label="Today" onPress={() => setSelection(null)} />
        )
      }
    >
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <MonthGrid
          month={month}
          today={today}
          selectedDate={selectedDate}
          sessions={sessions}
          onChangeMonth={showMonth}
          onSelectDate={(nextDate) => setSelection(createSelection(nextDate))}
        />
        {status === 'unavailable' && <MissingSessionsNotice period="this month" />}
        <DaySessions
          date={selectedDate}
          today={today}
          sessions={sessions.filter((session) => session.date === selectedDate).reverse()}
          status={status}
        />
        {status !== 'unavailable' && <WeekSummary date={selectedDate} />}
      </ScreenScrollView>
    </Screen>
  );
}

/** Finish passes `date` and `sessionId`. Each new session resets the month and the scroll offset. */
export function CalendarScreen() {
  const { date = '', sessionId } = useLocalSearchParams<{ date?: string; sessionId?: string }>();
  const initialSelection = isCalendarDate(date) ? createSelection(date) : null;
  return <Calendar key={sessionId} initialSelection={initialSelection} />;
}
