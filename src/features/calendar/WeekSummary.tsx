import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { formatWeekRange } from '@/domain/calendar/dateLabels';
import { summarizeWeek } from '@/domain/calendar/history';
import { getWeekOfDate, type Week } from '@/domain/calendar/localDate';
import { formatCount } from '@/domain/text';
import { getMonthBucket } from '@/domain/sync/partition';
import { selectExercisesById } from '@/state/catalogue';
import { useAppSelector } from '@/state/hooks';

import { MissingSessionsNotice } from './MissingSessionsNotice';
import { MuscleSetChart } from './MuscleSetChart';
import { useMonthSessions } from './useMonthSessions';

function WeekTotals({ week }: { week: Week }) {
  const exercisesById = useAppSelector(selectExercisesById);
  const firstMonth = getMonthBucket(week.firstDate);
  const lastMonth = getMonthBucket(week.lastDate);
  const first = useMonthSessions(firstMonth);
  const last = useMonthSessions(lastMonth);
  const statuses = [first.status, last.status];

  if (statuses.includes('unavailable')) {
    return <MissingSessionsNotice period="part of this week" />;
  }
  if (statuses.includes('loading')) {
    return <Skeleton height={160} />;
  }

  const sessions =
    firstMonth === lastMonth ? first.sessions : [...first.sessions, ...last.sessions];
  const { sessionCount, setCount, muscleSetCounts } = summarizeWeek(week, sessions, exercisesById);
  if (sessionCount === 0) {
    return (
      <Card>
        <Text color="textSecondary">No sets in this week.</Text>
      </Card>
    );
  }
  return (
    <Card>
      <Text variant="bodyStrong">
        {formatCount(setCount, 'set')} in {formatCount(sessionCount, 'session')}
      </Text>
      <MuscleSetChart muscleSetCounts={muscleSetCounts} />
      <Text variant="caption" color="textSecondary">
        A set counts for each muscle group it trains.
      </Text>
    </Card>
  );
}

/** The sets of the week that holds `date`, which may span two months. */
export function WeekSummary({ date }: { date: string }) {
  const week = getWeekOfDate(date);
  return (
    <Section
      title="Week summary"
      trailing={
        <Text variant="detail" color="textSecondary">
          {formatWeekRange(week)}
        </Text>
      }
    >
      <WeekTotals week={week} />
    </Section>
  );
}
