import { useMemo } from 'react';

import { formatDaysAgo } from '@/domain/calendar/dateLabels';
import { findLastTrainedDates } from '@/domain/calendar/history';
import type { MuscleGroup } from '@/domain/tags';
import { useAppSelector } from '@/state/hooks';
import { selectRecentSessions } from '@/state/sessions';

import { useToday } from './useToday';

/** When each recently trained muscle group was last trained, such as "yesterday" or "3d ago". */
export function useLastTrainedCaptions(): Partial<Record<MuscleGroup, string>> {
  const sessions = useAppSelector(selectRecentSessions);
  const today = useToday();
  return useMemo(
    () =>
      Object.fromEntries(
        Array.from(findLastTrainedDates(sessions), ([muscleGroup, date]) => [
          muscleGroup,
          formatDaysAgo(date, today),
        ]),
      ),
    [sessions, today],
  );
}
