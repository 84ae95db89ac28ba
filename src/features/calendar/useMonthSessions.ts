import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { loadSessionMonth, selectMonthSessions, selectMonthStatus } from '@/state/sessions';

/** Loads a YYYY-MM `month`. Unless `status` is `ready`, `sessions` may be incomplete. */
export function useMonthSessions(month: string) {
  const dispatch = useAppDispatch();
  const sessions = useAppSelector((state) => selectMonthSessions(state, month));
  const status = useAppSelector((state) => selectMonthStatus(state, month));

  useEffect(() => {
    void dispatch(loadSessionMonth(month));
  }, [dispatch, month]);

  return { sessions, status };
}
