import * as v from 'valibot';

import { SessionCreateSchema } from '@/domain/sessions/completedSession';
import { WorkoutContentSchema, WorkoutSchema } from '@/domain/workouts/workout';

function createWriteSchema<Kind extends string, Entries extends v.ObjectEntries>(
  kind: Kind,
  entries: Entries,
) {
  /** `recordId` is the id of the workout, exercise or session that the write is about. */
  return v.object({ kind: v.literal(kind), recordId: v.string(), ...entries });
}

const WriteSchema = v.variant('kind', [
  createWriteSchema('createWorkout', { content: WorkoutContentSchema }),
  createWriteSchema('updateWorkout', {
    content: WorkoutContentSchema,
    /** The versions that this edit descends from, and may therefore replace. */
    ancestors: v.array(WorkoutContentSchema),
  }),
  createWriteSchema('deleteWorkout', { releasedNames: v.array(v.string()) }),
  createWriteSchema('uploadPhoto', { photoId: v.string() }),
  createWriteSchema('deletePhoto', {}),
  // `saveCount` is the count to display until the server answers.
  createWriteSchema('saveWorkout', { workout: WorkoutSchema, saveCount: v.number() }),
  createWriteSchema('unsaveWorkout', { saveCount: v.nullable(v.number()) }),
  createWriteSchema('starExercise', {}),
  createWriteSchema('unstarExercise', {}),
  createWriteSchema('dismissShare', {}),
  createWriteSchema('createSession', { session: SessionCreateSchema }),
  createWriteSchema('deleteSession', { month: v.string() }),
]);

/** An entry is immutable: a change stores a new entry that lists the old one in `replacedIds`. */
export const OutboxEntrySchema = v.object({
  id: v.string(),
  /** Orders the queue. A replacement inherits it. */
  sequence: v.number(),
  queuedAt: v.number(),
  replacedIds: v.array(v.string()),
  refusal: v.nullable(v.object({ code: v.string(), message: v.string() })),
  write: WriteSchema,
});

type AnyWrite = v.InferOutput<typeof WriteSchema>;
export type WriteKind = AnyWrite['kind'];
export type Write<Kind extends WriteKind = WriteKind> = Extract<AnyWrite, { kind: Kind }>;
export type OutboxEntry<Kind extends WriteKind = WriteKind> = Omit<
  v.InferOutput<typeof OutboxEntrySchema>,
  'write'
> & { write: Write<Kind> };

const RECORD_TYPE_BY_KIND = {
  createWorkout: 'workout',
  updateWorkout: 'workout',
  deleteWorkout: 'workout',
  uploadPhoto: 'photo',
  deletePhoto: 'photo',
  saveWorkout: 'save',
  unsaveWorkout: 'save',
  starExercise: 'star',
  unstarExercise: 'star',
  dismissShare: 'share',
  createSession: 'session',
  deleteSession: 'session',
} as const satisfies Record<WriteKind, string>;

export function getRecordType(write: Write) {
  return RECORD_TYPE_BY_KIND[write.kind];
}

export function isSameRecord(left: Write, right: Write): boolean {
  return left.recordId === right.recordId && getRecordType(left) === getRecordType(right);
}

/** Returns whether `photoWrite` changes the photo of the workout that `workoutWrite` changes. */
export function isPhotoOfWorkout(photoWrite: Write, workoutWrite: Write): boolean {
  return (
    photoWrite.recordId === workoutWrite.recordId &&
    getRecordType(photoWrite) === 'photo' &&
    getRecordType(workoutWrite) === 'workout'
  );
}

/**
 * Returns the entry that replaces `entry`. Its id derives from the old one, so two tabs that record
 * the same refusal write the same storage key.
 */
export function reviseEntry(entry: OutboxEntry, changes: Partial<OutboxEntry>): OutboxEntry {
  return { ...entry, id: `${entry.id}+`, replacedIds: [entry.id], ...changes };
}
