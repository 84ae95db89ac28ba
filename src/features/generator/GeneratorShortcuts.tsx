import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { formatCount } from '@/domain/text';
import { useAppSelector } from '@/state/hooks';
import type { RootState } from '@/state/store';

import { excludedIdsDocument, resultDocument } from './documents';
import { ExcludedExerciseList } from './ExcludedExerciseList';
import { selectStoredResultWorkout } from './selectors';

function selectResultName(state: RootState): string | undefined {
  const result = resultDocument.selectValue(state);
  const isUnsaved = result?.kind === 'built' && !result.wasSaved;
  return isUnsaved ? result.workout.name : selectStoredResultWorkout(state)?.name;
}

/** The ways back to the last result and to the exercises that are no longer suggested. */
export function GeneratorShortcuts() {
  const resultName = useAppSelector(selectResultName);
  const excludedCount = useAppSelector((state) => excludedIdsDocument.selectValue(state).length);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {(resultName !== undefined || excludedCount > 0) && (
        <RowGroup>
          {resultName !== undefined && (
            <Row
              icon={Zap}
              title="Your last result"
              subtitle={resultName}
              hasChevron
              onPress={() => router.navigate('/generated')}
            />
          )}
          {excludedCount > 0 && (
            <Row
              icon={EyeOff}
              title="Hidden exercises"
              subtitle={`${formatCount(excludedCount, 'exercise')} won't be suggested`}
              hasChevron
              onPress={() => setIsSheetOpen(true)}
            />
          )}
        </RowGroup>
      )}
      <Sheet title="Hidden exercises" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <ExcludedExerciseList />
      </Sheet>
    </>
  );
}
