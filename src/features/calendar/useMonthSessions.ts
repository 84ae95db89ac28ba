import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { loadSessionMonth, selectMonthSessions, selectMonthStatus } from '@/state/sessions';

/** Brings a YYYY-MM `month` into memory, without rendering the caller again. */
export function useLoadMonth(month: string): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(loadSessionMonth(month));
  }, [dispatch, month]);
}

/** Loads a YYYY-MM `month`. Unless `status` is `ready`, `sessions` may be incomplete. */
export function useMonthSessions(month: string) {
  useLoadMonth(month);
  const sessions = useAppSelector((state) => selectMonthSessions(state, month));
  const status = useAppSelector((state) => selectMonthStatus(state, month));
  return { sessions, status };
}
