import { isSameContent } from '@/domain/workouts/content';

import {
  getRecordType,
  isPhotoOfWorkout,
  isSameRecord,
  type OutboxEntry,
  reviseEntry,
  type Write,
} from './entry';

/** Returns whether `later` makes it pointless to send `earlier`. */
function isSuperseded(earlier: OutboxEntry, later: Write): boolean {
  if (!isSameRecord(earlier.write, later)) {
    return later.kind === 'deleteWorkout' && isPhotoOfWorkout(earlier.write, later);
  }
  if (getRecordType(later) !== 'workout') {
    return true;
  }
  // An edit before a deletion is still sent, since an entry between them may take its old name.
  return later.kind === 'deleteWorkout' && earlier.refusal !== null;
}

/** Returns one write with the effect of both, or null if they must be sent separately. */
function mergeEdits({ write: earlier, refusal }: OutboxEntry, later: Write): Write | null {
  if (
    later.kind !== 'updateWorkout' ||
    !('content' in earlier) ||
    !later.ancestors.some((ancestor) => isSameContent(ancestor, earlier.content))
  ) {
    return null;
  }
  if (earlier.kind === 'createWorkout') {
    // Unless it was refused the create may have arrived, and a repeat would not change its content.
    return refusal ? { ...earlier, content: later.content } : null;
  }
  // A rename keeps its own index in the queue, after the entry that frees its name.
  const canMerge = refusal !== null || earlier.content.name === later.content.name;
  return canMerge ? { ...later, ancestors: [...earlier.ancestors, ...later.ancestors] } : null;
}

/** Drops superseded entries and merges consecutive edits of one workout. */
export function compactEntries(entries: OutboxEntry[]): OutboxEntry[] {
  let compacted: OutboxEntry[] = [];
  for (const entry of entries) {
    compacted = compacted.filter((earlier) => !isSuperseded(earlier, entry.write));
    const previous = compacted.findLast(({ write }) => isSameRecord(write, entry.write));
    const write = previous && mergeEdits(previous, entry.write);
    if (previous && write) {
      compacted[compacted.indexOf(previous)] = reviseEntry(entry, {
        sequence: previous.sequence,
        replacedIds: [previous, entry].flatMap(({ id, replacedIds }) => [id, ...replacedIds]),
        write,
      });
    } else {
      compacted.push(entry);
    }
  }
  return compacted;
}
