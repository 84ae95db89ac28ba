import { captureOutcome } from '../core/tasks';
import type { AccountScope, Lane, LaneResult } from '../core/types';
import type { ActionFailure } from '../outcome';
import { getRecordType, type OutboxEntry } from './entry';
import { isReadyToSend, takesReleasedName } from './ordering';
import { editOutbox, loadOutbox, reviseEntry } from './persistence';
import { sendEntry } from './sendEntry';

/** After one of these, every other entry would fail as well. */
const LANE_FAILURE_CODES: ActionFailure['code'][] = ['offline', 'rateLimited', 'unauthenticated'];
/** These may be particular to one entry, so the remaining entries are still tried. */
const ENTRY_FAILURE_CODES: ActionFailure['code'][] = ['timeout', 'internal', 'unavailable'];

function getLane({ write }: OutboxEntry): Lane {
  return getRecordType(write) === 'photo' ? 'photos' : 'records';
}

function removeAcknowledgedEntry(scope: AccountScope, acknowledged: OutboxEntry) {
  return editOutbox(scope, (entries) =>
    entries
      .filter(({ id }) => id !== acknowledged.id)
      .map((entry) => {
        const isNameFreed =
          entry.refusal?.code === 'nameTaken' && takesReleasedName(entry.write, acknowledged.write);
        return isNameFreed ? reviseEntry(scope, entry, { refusal: null }) : entry;
      }),
  );
}

function markEntryRefused(scope: AccountScope, entryId: string, { code, message }: ActionFailure) {
  return editOutbox(scope, (entries) =>
    entries.map((entry) =>
      entry.id === entryId ? reviseEntry(scope, entry, { refusal: { code, message } }) : entry,
    ),
  );
}

/** Tries each ready entry of `lane` once, one at a time. The two lanes run concurrently. */
export function flushLane(scope: AccountScope, lane: Lane): Promise<LaneResult> {
  return scope.coalescers[lane](async () => {
    const failedIds = new Set<string>();
    let hasSettledEntries = false;
    for (;;) {
      // Read before every send, so that an entry which another tab has sent is not repeated.
      const entries = await loadOutbox(scope);
      const entry = entries.find(
        (candidate) =>
          getLane(candidate) === lane &&
          !failedIds.has(candidate.id) &&
          isReadyToSend(candidate, entries),
      );
      if (!entry) {
        return { hasSettledEntries, needsRetry: failedIds.size > 0 };
      }
      const outcome = await captureOutcome(scope.device, () => sendEntry(scope, entry));
      if (outcome.ok) {
        await removeAcknowledgedEntry(scope, entry);
        hasSettledEntries = true;
      } else if (LANE_FAILURE_CODES.includes(outcome.failure.code)) {
        return { hasSettledEntries, needsRetry: true };
      } else if (ENTRY_FAILURE_CODES.includes(outcome.failure.code)) {
        failedIds.add(entry.id);
      } else {
        await markEntryRefused(scope, entry.id, outcome.failure);
        hasSettledEntries = true;
      }
    }
  });
}
