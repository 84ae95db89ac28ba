import { useCallback } from 'react';
import { useStore } from 'react-redux';

import { useToast } from '@/components/ui/ToastProvider';
import { findRow, insertRow, isDraftFull, removeRow } from '@/domain/builder/draftRows';
import { getExerciseName } from '@/domain/exercises/exercise';
import { MAX_ITEMS_MESSAGE } from '@/domain/workouts/workout';
import { selectExercisesById } from '@/state/catalogue';
import type { RootState } from '@/state/store';

import { selectDraft, useChangeDraft } from './draftDocument';

/** Returns a function that removes a row, and offers to undo that. */
export function useRemoveRow() {
  const store = useStore<RootState>();
  const changeDraft = useChangeDraft();
  const showToast = useToast();

  return useCallback(
    (rowKey: number) => {
      const draft = selectDraft(store.getState());
      const row = findRow(draft, rowKey);
      if (!row) {
        return;
      }
      const restoreRow = () =>
        isDraftFull(selectDraft(store.getState()))
          ? showToast({ message: MAX_ITEMS_MESSAGE })
          : changeDraft((current) => insertRow(current, row, draft.rows.indexOf(row)));

      changeDraft(removeRow(draft, rowKey));
      showToast({
        message: `Removed ${getExerciseName(row.exerciseId, selectExercisesById(store.getState()))}`,
        action: { label: 'Undo', onPress: restoreRow },
      });
    },
    [changeDraft, showToast, store],
  );
}
