import { refreshFailureChanged } from '../cache/cacheSlice';
import { refreshCache } from '../cache/refresh';
import type { OutboxEntry, Write } from '../outbox/entry';
import { flushChannel } from '../outbox/flushChannel';
import { appendWrites, editOutbox } from '../outbox/persistence';
import type { Outcome } from '../outcome';
import { captureOutcome } from './tasks';
import type { AccountScope, Channel } from './types';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** Photos follow records, since an upload waits for its workout's create. */
const CHANNELS: Channel[] = ['records', 'photos'];

/** Without a network nothing is retried: reconnecting starts a sync. */
function canSyncInBackground(scope: AccountScope): boolean {
  return scope.account.current === scope && scope.getState().device.network !== 'disconnected';
}

/** Schedules a sync with exponential back-off and jitter, unless one is scheduled already. */
export function scheduleRetry(scope: AccountScope): void {
  const { retry } = scope;
  if (retry.timer !== undefined || !canSyncInBackground(scope)) {
    return;
  }
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retry.attemptCount, MAX_RETRY_DELAY_MS);
  const delayMs = maxDelayMs * (0.75 + Math.random() / 4);
  retry.attemptCount += 1;
  retry.timer = setTimeout(() => {
    retry.timer = undefined;
    if (canSyncInBackground(scope)) {
      void syncAccount(scope);
    }
  }, delayMs);
}

async function refreshWithRetry(scope: AccountScope): Promise<Outcome> {
  const outcome = await captureOutcome(scope.device, () => refreshCache(scope));
  if (scope.account.current === scope) {
    scope.dispatch(refreshFailureChanged(outcome.ok ? null : outcome.failure));
  }
  if (!outcome.ok) {
    scheduleRetry(scope);
  }
  return outcome;
}

async function flushWithRetry(scope: AccountScope): Promise<void> {
  for (const channel of CHANNELS) {
    const outcome = await captureOutcome(scope.device, () => flushChannel(scope, channel));
    if (!outcome.ok || outcome.value.needsRetry) {
      scheduleRetry(scope);
    } else if (outcome.value.hasSettledEntries) {
      void refreshWithRetry(scope);
    }
  }
}

/** Sends the outbox and refreshes the cache. Resolves when the refresh ends. */
export function syncAccount(scope: AccountScope): Promise<Outcome> {
  const { retry } = scope;
  clearTimeout(retry.timer);
  retry.timer = undefined;
  const refresh = refreshWithRetry(scope);
  void Promise.all([refresh, flushWithRetry(scope)]).then(() => {
    if (retry.timer === undefined) {
      retry.attemptCount = 0;
    }
  });
  return refresh;
}

/** Resolves once the edited queue is stored, and sends it in the background. */
export async function editOutboxAndSend(
  scope: AccountScope,
  editEntries: (entries: OutboxEntry[]) => OutboxEntry[],
): Promise<void> {
  await editOutbox(scope, editEntries);
  if (canSyncInBackground(scope)) {
    void flushWithRetry(scope);
  }
}

export function enqueueWrites(scope: AccountScope, ...writes: Write[]): Promise<void> {
  return editOutboxAndSend(scope, (entries) => appendWrites(scope, entries, writes));
}
