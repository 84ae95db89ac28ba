import type { Credentials } from '@/domain/responses';

import { loadCache } from '../cache/persistence';
import { loadOutbox } from '../outbox/persistence';
import { createAccountScope } from './accountScope';
import { accountClosed, accountOpened } from './authSlice';
import { loadDocuments } from './documents';
import { captureOutcome } from './tasks';
import type { AccountScope, DeviceScope } from './types';

/** Loads the account's data from storage and signs it in, without any request. */
export async function openAccount(
  device: DeviceScope,
  credentials: Credentials,
): Promise<AccountScope> {
  if (device.account.current) {
    device.dispatch(accountClosed(null));
  }
  const scope = createAccountScope(device, credentials);
  device.account.current = scope;
  device.services.crashReporter.setUid(scope.uid);
  // Each part fails on its own: an unreadable cache must not hide the outbox.
  const [cachedUser] = await Promise.all([
    captureOutcome(device, () => loadCache(scope)),
    captureOutcome(device, () => loadOutbox(scope)),
    captureOutcome(device, () => loadDocuments(scope)),
  ]);
  device.dispatch(accountOpened((cachedUser.ok && cachedUser.value) || credentials.user));
  return scope;
}
