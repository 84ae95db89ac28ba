import { shallowEqual } from 'react-redux';
import * as v from 'valibot';

import { loadCache } from '../cache/persistence';
import { removeStoredPhoto } from '../core/storedPhotos';
import { captureOutcome } from '../core/tasks';
import type { AccountScope } from '../core/types';
import { compactEntries } from './compaction';
import { type OutboxEntry, OutboxEntrySchema, type Write } from './entry';
import { corruptKeysChanged, entriesChanged } from './outboxSlice';

const StoredEntrySchema = v.pipe(v.string(), v.parseJson(), OutboxEntrySchema);

function getEntryKey(scope: AccountScope, entry: OutboxEntry): string {
  return scope.keys.outboxPrefix + entry.id;
}

function removeEntries(scope: AccountScope, entries: OutboxEntry[]): Promise<void> {
  return scope.storage.removeItems(entries.map((entry) => getEntryKey(scope, entry)));
}

/** Reads the stored entries that are not in memory yet, and sets corrupt ones aside. */
async function readEntries(scope: AccountScope): Promise<OutboxEntry[]> {
  const known = scope.getState().outbox;
  const knownEntries = new Map(known.entries.map((entry) => [getEntryKey(scope, entry), entry]));
  const entries: OutboxEntry[] = [];
  const corruptKeys: string[] = [];
  for (const key of (await scope.storage.listKeys(scope.keys.outboxPrefix)).sort()) {
    const knownEntry = knownEntries.get(key);
    if (knownEntry) {
      entries.push(knownEntry);
      continue;
    }
    // A failed read counts as corruption; null means that another tab has just removed the entry.
    const text = await scope.storage.readItem(key).catch(() => '');
    const parsed = v.safeParse(StoredEntrySchema, text);
    if (parsed.success && getEntryKey(scope, parsed.output) === key) {
      entries.push(parsed.output);
    } else if (text !== null) {
      corruptKeys.push(key);
    }
  }
  if (corruptKeys.length > known.corruptKeys.length) {
    scope.services.crashReporter.recordError(
      new Error(`Unreadable outbox entries: ${corruptKeys.length}`),
    );
  }
  if (!shallowEqual(corruptKeys, known.corruptKeys)) {
    scope.dispatch(corruptKeysChanged(corruptKeys));
  }
  return entries.sort((left, right) => left.sequence - right.sequence);
}

/** Makes the store match storage, which another tab may have changed. */
async function loadEntries(scope: AccountScope): Promise<OutboxEntry[]> {
  const storedEntries = await readEntries(scope);
  // An entry and its replacement are both stored if the app was killed between the two writes.
  const replacedIds = new Set(storedEntries.flatMap((entry) => entry.replacedIds));
  await removeEntries(
    scope,
    storedEntries.filter(({ id }) => replacedIds.has(id)),
  );
  const entries = storedEntries.filter(({ id }) => !replacedIds.has(id));

  const knownEntries = scope.getState().outbox.entries;
  if (!shallowEqual(entries, knownEntries)) {
    if (knownEntries.some((entry) => !entries.includes(entry))) {
      // Another tab has sent the entry, and has stored the acknowledged record.
      await captureOutcome(scope.device, () => loadCache(scope));
    }
    scope.dispatch(entriesChanged(entries));
  }
  return entries;
}

/** Stores all of `entries` or none. */
async function writeEntries(scope: AccountScope, entries: OutboxEntry[]): Promise<void> {
  try {
    for (const entry of entries) {
      await scope.storage.writeItem(getEntryKey(scope, entry), JSON.stringify(entry));
    }
  } catch (error) {
    await removeEntries(scope, entries);
    throw error;
  }
}

export function loadOutbox(scope: AccountScope): Promise<OutboxEntry[]> {
  return scope.runExclusive(() => loadEntries(scope));
}

/** Applies `editEntries` to the stored queue, compacts it, and then updates the store. */
export function editOutbox(
  scope: AccountScope,
  editEntries: (entries: OutboxEntry[]) => OutboxEntry[],
): Promise<void> {
  return scope.runExclusive(async () => {
    const before = await loadEntries(scope);
    const after = compactEntries(editEntries(before));
    const removedEntries = before.filter((entry) => !after.includes(entry));
    await writeEntries(
      scope,
      after.filter((entry) => !before.includes(entry)),
    );
    await removeEntries(scope, removedEntries);
    scope.dispatch(entriesChanged(after));
    for (const { write } of removedEntries) {
      if (write.kind === 'uploadPhoto') {
        await captureOutcome(scope.device, () => removeStoredPhoto(scope, write.photoId));
      }
    }
  });
}

/** Returns `entries` followed by a new entry for each of `writes`. */
export function appendWrites(
  scope: AccountScope,
  entries: OutboxEntry[],
  writes: Write[],
): OutboxEntry[] {
  const queuedAt = Date.now();
  // The clock orders entries across tabs; the last sequence covers a clock that was set back.
  const firstSequence = Math.max(queuedAt, (entries.at(-1)?.sequence ?? 0) + 1);
  const newEntries = writes.map((write, index) => ({
    id: scope.services.generateUuid(),
    sequence: firstSequence + index,
    queuedAt,
    replacedIds: [],
    refusal: null,
    write,
  }));
  return [...entries, ...newEntries];
}
