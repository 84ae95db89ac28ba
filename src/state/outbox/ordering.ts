import { toNameKey } from '@/domain/text';

import { isPhotoOfWorkout, isSameRecord, type OutboxEntry, type Write } from './entry';

function listReleasedNames(write: Write): string[] {
  if (write.kind === 'updateWorkout') {
    return write.ancestors.map(({ name }) => name).filter((name) => name !== write.content.name);
  }
  return write.kind === 'deleteWorkout' ? write.releasedNames : [];
}

/** Returns whether `write` gives a workout a name that `releasingWrite` frees. */
export function takesReleasedName(write: Write, releasingWrite: Write): boolean {
  return (
    'content' in write &&
    listReleasedNames(releasingWrite).some(
      (name) => toNameKey(name) === toNameKey(write.content.name),
    )
  );
}

function dependsOnWrite(write: Write, earlier: Write): boolean {
  return (
    isSameRecord(write, earlier) ||
    isPhotoOfWorkout(write, earlier) ||
    takesReleasedName(write, earlier)
  );
}

/** Returns whether `entry` is not refused and depends on no entry before it in `entries`. */
export function isReadyToSend(entry: OutboxEntry, entries: OutboxEntry[]): boolean {
  const earlierEntries = entries.slice(0, entries.indexOf(entry));
  return !entry.refusal && !earlierEntries.some(({ write }) => dependsOnWrite(entry.write, write));
}
