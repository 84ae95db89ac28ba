import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { formatDayHeading } from '@/domain/calendar/dateLabels';
import type { CompletedSession } from '@/domain/sessions/completedSession';
import type { selectMonthStatus } from '@/state/sessions';

import { SessionCard } from './SessionCard';

type DaySessionsProps = {
  date: string;
  today: string;
  /** Latest first, so that the session just finished is in view. */
  sessions: CompletedSession[];
  status: ReturnType<typeof selectMonthStatus>;
};

export function DaySessions({ date, today, sessions, status }: DaySessionsProps) {
  const isEmpty = sessions.length === 0;
  if (isEmpty && status === 'unavailable') {
    return null;
  }

  return (
    <Section title={formatDayHeading(date, today)}>
      {sessions.map((session) => (
        <SessionCard key={session.id} session={session} />
      ))}
      {status === 'loading' && <Skeleton height={120} />}
      {isEmpty && status === 'ready' && (
        <Card>
          <Text color="textSecondary">
            {date === today ? 'Finish a workout and it shows up here.' : 'No workouts on this day.'}
          </Text>
          {date === today && (
            <Button
              variant="secondary"
              label="Generate a workout"
              onPress={() => router.navigate('/generate')}
            />
          )}
        </Card>
      )}
    </Section>
  );
}
