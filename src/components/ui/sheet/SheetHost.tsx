import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '@/services/useRequiredContext';

const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Counts the calling sheet as open while it is mounted. */
export function useSheetRegistration(): void {
  const setOpenCount = useRequiredContext(SetOpenCountContext, 'SheetHost');
  useEffect(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [setOpenCount]);
}

/** Draws sheets above `children` on phones, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <PortalProvider>
        <View aria-hidden={openCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </SetOpenCountContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
