import { router, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { Screen } from '@/components/ui/Screen';
import { appendRow, findRow, isDraftFull, updateRow } from '@/domain/builder/draftRows';
import type { Exercise } from '@/domain/exercises/exercise';
import { CatalogueDownload } from '@/features/exercises/CatalogueDownload';
import { selectExercisesById } from '@/state/catalogue';
import { useAppSelector } from '@/state/hooks';

import { useChangeDraft, useDraftValue } from '../draftDocument';
import { PickerFooter } from './PickerFooter';
import { PickerSearch } from './PickerSearch';

/** Also works after a reload, when the builder is not in the stack. */
function returnToBuilder() {
  router.dismissTo('/builder');
}

/** Adds exercises to the draft, or with `?replace={rowKey}` changes the exercise of one row. */
export function PickerScreen() {
  const { replace } = useLocalSearchParams<{ replace?: string }>();
  const replacedRow = useDraftValue((draft) => findRow(draft, Number(replace)));
  const isFull = useDraftValue(isDraftFull);
  const exercisesById = useAppSelector(selectExercisesById);
  const changeDraft = useChangeDraft();

  const handlePick = useCallback(
    ({ id: exerciseId }: Exercise) => {
      if (replacedRow) {
        changeDraft((draft) => updateRow(draft, replacedRow.key, { exerciseId }));
        returnToBuilder();
      } else {
        changeDraft((draft) => appendRow(draft, exerciseId));
      }
    },
    [changeDraft, replacedRow],
  );

  return (
    <Screen
      title={replacedRow ? 'Replace exercise' : 'Add exercises'}
      onBack={returnToBuilder}
      footer={!replacedRow && <PickerFooter onDone={returnToBuilder} />}
    >
      {exercisesById.size === 0 ? (
        <CatalogueDownload />
      ) : (
        <PickerSearch
          replaced={replacedRow && exercisesById.get(replacedRow.exerciseId)}
          isFull={isFull && !replacedRow}
          onPick={handlePick}
        />
      )}
    </Screen>
  );
}
