import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { ConfirmProvider } from '@/components/ui/ConfirmProvider';
import { SheetHost } from '@/components/ui/sheet/SheetHost';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { SignInGate } from '@/features/auth/SignInGate';
import { SyncAlerts } from '@/features/sync/SyncAlerts';
import { selectAuthStatus } from '@/state/auth';
import { useAppSelector } from '@/state/hooks';
import { usePalette } from '@/theme/usePalette';

import { useDeferredPreload } from './useDeferredPreload';

const PUBLIC_ROUTE_NAMES = ['rules', 'privacy', '+not-found'];

function renderGatedScreen({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}) {
  return PUBLIC_ROUTE_NAMES.includes(route.name) ? children : <SignInGate>{children}</SignInGate>;
}

export function AppNavigator() {
  const palette = usePalette();
  const isStarted = useAppSelector(selectAuthStatus) !== 'starting';
  useDeferredPreload();

  useEffect(() => {
    if (isStarted) {
      SplashScreen.hide();
    }
  }, [isStarted]);

  return (
    <ToastProvider>
      <ConfirmProvider>
        <SheetHost>
          <Stack
            screenLayout={renderGatedScreen}
            screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}
          />
        </SheetHost>
      </ConfirmProvider>
      <SyncAlerts />
    </ToastProvider>
  );
}
