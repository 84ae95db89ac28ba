import { createContext } from 'react';

import type { ActiveRow, ActiveSession } from '@/domain/training/activeSession';
import { useRequiredContext } from '@/services/useRequiredContext';

type DisplayedSession = { session: ActiveSession; row: ActiveRow };

/** Carries each tick to the parts that show it, without rendering the screen's frame again. */
export const DisplayedSessionContext = createContext<DisplayedSession | null>(null);

export function useDisplayedSession(): DisplayedSession {
  return useRequiredContext(DisplayedSessionContext, 'DisplayedSessionContext');
}
