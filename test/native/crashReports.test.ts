import { expect, jest, test } from '@jest/globals';
import { recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { Services } from '@/services/types';

import { launchApp, setUpMemberPhone } from './support/launchApp';
import { pressControl } from './support/steps';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics instance',
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

type TrackerOptions = { onUnhandled(rejectionId: number, reason: unknown): void };

// The reporter reads this global while it loads.
const enablePromiseRejectionTracker = jest.fn<(options: TrackerOptions) => void>();
Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
const { crashReporter } = jest.requireActual<Pick<Services, 'crashReporter'>>(
  '@/services/crashReporter',
);

test('Crashlytics receives the uid of the restored account', async () => {
  const { services, member } = await setUpMemberPhone({ crashReporter });
  await launchApp(services, '/account');
  expect(setUserId).toHaveBeenLastCalledWith('crashlytics instance', member.user.uid);
});

test('signing out clears the uid', async () => {
  const { services } = await setUpMemberPhone({ crashReporter });
  await launchApp(services, '/account');

  await pressControl('Sign out');

  expect(setUserId).toHaveBeenLastCalledWith('crashlytics instance', '');
});

test('an unexpected error is recorded as a non-fatal', async () => {
  const error = new TypeError('Injected defect');
  const { services, network } = await setUpMemberPhone({ crashReporter });
  network.setFault(() => Promise.reject(error), 'getServerInfo');

  await launchApp(services, '/account');

  expect(recordError).toHaveBeenLastCalledWith('crashlytics instance', error);
});

test('a thrown string is wrapped in an Error, since Crashlytics ignores other values', () => {
  crashReporter.recordError('thrown text');
  expect(recordError).toHaveBeenLastCalledWith('crashlytics instance', new Error('thrown text'));
});

test('an unhandled rejection that Hermes reports is recorded as a non-fatal', () => {
  const error = new RangeError('Injected rejection');
  enablePromiseRejectionTracker.mock.lastCall?.[0].onUnhandled(1, error);
  expect(recordError).toHaveBeenLastCalledWith('crashlytics instance', error);
});
