import { jest } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';

import { AppProviders } from '@/features/shell/AppProviders';
import type { Services } from '@/services/types';
import { encodeCacheValue } from '@/state/storage/cacheEncoding';

import { createTestServices } from '../../stand-ins/createTestServices';
import { registerMember } from '../../stand-ins/records';
import { routes } from './routes';
import { runAndSettle } from './steps';
import { setLaunchUrl } from './system';

/** Cold-starts the real routes from the https link to `linkPath`. */
export async function launchApp(services: Services, linkPath = '/'): Promise<void> {
  // A killed process leaves no retry timer behind.
  jest.clearAllTimers();
  setLaunchUrl(services.apiUrl + linkPath);
  render(
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>,
  );
  await runAndSettle();
}

/** Returns a new member, and a phone that holds their credentials. The app is not launched yet. */
export async function setUpMemberPhone(overrides?: Partial<Services>) {
  const phone = createTestServices({ overrides });
  const member = await registerMember(phone.server);
  const credentials = { token: member.token, user: member.user };
  await phone.services.tokenVault.writeToken(encodeCacheValue(credentials));
  return { ...phone, member };
}
