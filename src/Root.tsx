import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AppProviders } from '@/features/shell/AppProviders';
import type { Services } from '@/services/types';

// AppNavigator hides it once the stored account is loaded.
void SplashScreen.preventAutoHideAsync();

const routes = require.context('./app', true, /\.tsx$/);

export function Root({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
