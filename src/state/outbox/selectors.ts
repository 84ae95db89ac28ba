import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { RootState } from '../core/types';
import type { OutboxEntry, WriteKind } from './entry';

/** Makes a selector of a list keep its previous result while the elements are the same. */
export const STABLE_LIST_OPTIONS = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

/** What the member wrote stays on screen when it is refused. Any other refused write is undone. */
function isApplied({ refusal, write }: OutboxEntry): boolean {
  return !refusal || 'content' in write || write.kind === 'createSession';
}

/** Returns a selector of the entries of `kinds` that reads apply, in queue order. */
export function createEntriesSelector<Kind extends WriteKind>(
  ...kinds: Kind[]
): (state: RootState) => OutboxEntry<Kind>[] {
  const kindSet = new Set<WriteKind>(kinds);
  return createSelector(
    [(state: RootState) => state.outbox.entries],
    (entries) =>
      entries.filter(
        (entry) => kindSet.has(entry.write.kind) && isApplied(entry),
      ) as OutboxEntry<Kind>[],
    STABLE_LIST_OPTIONS,
  );
}
