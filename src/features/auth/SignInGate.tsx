import type { ReactNode } from 'react';

import { selectAuthStatus } from '@/state/auth';
import { useAppSelector } from '@/state/hooks';

import { WelcomeScreen } from './WelcomeScreen';

/** Shows the sign-in form in place of a route, so that a link's address survives signing in or up. */
export function SignInGate({ children }: { children: ReactNode }) {
  const status = useAppSelector(selectAuthStatus);
  if (status === 'starting') {
    return null;
  }
  return status === 'signedIn' ? children : <WelcomeScreen />;
}
