import { hasFailureCode, RequestError, type RequestFailure } from '@/api/RequestError';

import { captureOutcome } from '../core/tasks';
import type { AccountScope, Channel, ChannelResult } from '../core/types';
import { getRecordType, type OutboxEntry, reviseEntry } from './entry';
import { isReadyToSend, takesReleasedName } from './ordering';
import { editOutbox, loadOutbox } from './persistence';
import { sendEntry } from './sendEntry';

/** After one of these, every other entry would fail as well. */
const CHANNEL_FAILURE_CODES = ['offline', 'rateLimited', 'unauthenticated'] as const;
const TRANSIENT_FAILURE_CODES = [
  ...CHANNEL_FAILURE_CODES,
  'timeout',
  'internal',
  'unavailable',
] as const;

function getChannel({ write }: OutboxEntry): Channel {
  return getRecordType(write) === 'photo' ? 'photos' : 'records';
}

function removeAcknowledgedEntry(scope: AccountScope, acknowledged: OutboxEntry) {
  return editOutbox(scope, (entries) =>
    entries
      .filter(({ id }) => id !== acknowledged.id)
      .map((entry) => {
        const isNameFreed =
          entry.refusal?.code === 'nameTaken' && takesReleasedName(entry.write, acknowledged.write);
        return isNameFreed ? reviseEntry(entry, { refusal: null }) : entry;
      }),
  );
}

function markEntryRefused(scope: AccountScope, entryId: string, { code, message }: RequestFailure) {
  return editOutbox(scope, (entries) =>
    entries.map((entry) =>
      entry.id === entryId ? reviseEntry(entry, { refusal: { code, message } }) : entry,
    ),
  );
}

/** Resolves once `entry` is acknowledged or refused, and rejects if it must be sent again. */
async function settleEntry(scope: AccountScope, entry: OutboxEntry): Promise<void> {
  try {
    await sendEntry(scope, entry);
  } catch (error) {
    if (error instanceof RequestError && !hasFailureCode(error, ...TRANSIENT_FAILURE_CODES)) {
      return markEntryRefused(scope, entry.id, error.failure);
    }
    throw error;
  }
  await removeAcknowledgedEntry(scope, entry);
}

/** Tries each ready entry of `channel` once, one at a time. The two channels run concurrently. */
export function flushChannel(scope: AccountScope, channel: Channel): Promise<ChannelResult> {
  return scope.coalescers[channel](async () => {
    const failedIds = new Set<string>();
    let hasSettledEntries = false;
    for (;;) {
      // Read before every send, so that an entry which another tab has sent is not repeated.
      const entries = await loadOutbox(scope);
      const entry = entries.find(
        (candidate) =>
          getChannel(candidate) === channel &&
          !failedIds.has(candidate.id) &&
          isReadyToSend(candidate, entries),
      );
      if (!entry) {
        return { hasSettledEntries, needsRetry: failedIds.size > 0 };
      }
      const outcome = await captureOutcome(scope.device, () => settleEntry(scope, entry));
      if (outcome.ok) {
        hasSettledEntries = true;
      } else if (CHANNEL_FAILURE_CODES.some((code) => code === outcome.failure.code)) {
        return { hasSettledEntries, needsRetry: true };
      } else {
        failedIds.add(entry.id);
      }
    }
  });
}
