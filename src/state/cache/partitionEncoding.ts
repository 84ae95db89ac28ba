import type { CompletedSession, LoggedSet } from '@/domain/sessions/completedSession';
import type { Partition } from '@/domain/sync/partition';

import { decodeCacheValue, encodeCacheValue } from '../storage/cacheEncoding';

/** Consecutive sets of one exercise. A set that was not done is stored as `-1 - reps`. */
type SetRun = [exerciseId: string, firstSetIndex: number, signedReps: number[]];

type PackedSession = Omit<CompletedSession, 'sets' | 'uid'> & { sets: SetRun[] };
type SessionPartition = Extract<Partition, { collection: 'sessions' }>;
type StoredPartition =
  | Exclude<Partition, SessionPartition>
  | (Omit<SessionPartition, 'records'> & { records: PackedSession[] });

function packSets(sets: LoggedSet[]): SetRun[] {
  const runs: SetRun[] = [];
  let previous: LoggedSet | undefined;
  let signedReps: number[] = [];
  for (const set of sets) {
    if (set.exerciseId !== previous?.exerciseId || set.setIndex !== previous.setIndex + 1) {
      signedReps = [];
      runs.push([set.exerciseId, set.setIndex, signedReps]);
    }
    signedReps.push(set.done ? set.reps : -1 - set.reps);
    previous = set;
  }
  return runs;
}

function unpackSets(runs: SetRun[]): LoggedSet[] {
  return runs.flatMap(([exerciseId, firstSetIndex, signedReps]) =>
    signedReps.map((reps, offset) => ({
      exerciseId,
      setIndex: firstSetIndex + offset,
      reps: reps >= 0 ? reps : -1 - reps,
      done: reps >= 0,
    })),
  );
}

export function encodePartition(partition: Partition): string {
  if (partition.collection !== 'sessions') {
    return encodeCacheValue(partition);
  }
  const records = partition.records.map(({ uid: _uid, ...session }): PackedSession => ({
    ...session,
    sets: packSets(session.sets),
  }));
  return encodeCacheValue({ ...partition, records });
}

/** Returns null when `text` is missing or corrupt. */
export function decodePartition(text: string | null, uid: string): Partition | null {
  const stored = decodeCacheValue<StoredPartition>(text);
  if (stored?.collection !== 'sessions') {
    return stored;
  }
  const records = stored.records.map((session) => ({
    ...session,
    uid,
    sets: unpackSets(session.sets),
  }));
  return { ...stored, records };
}
