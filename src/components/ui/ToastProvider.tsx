import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';

import { useRequiredContext } from '@/services/useRequiredContext';

import { useAnnouncement } from './useAnnouncement';

type Toast = { message: string; action?: { label: string; onPress: () => void } };

/** Replaces the current toast; null hides it. */
type ShowToast = (toast: Toast | null) => void;

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ToastProvider');
}

export function useCurrentToast(): Toast | null {
  return useContext(CurrentToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timeoutMs = toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}
