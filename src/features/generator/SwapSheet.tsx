import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/ToastProvider';
import { ExerciseThumbnail } from '@/components/workout/ExerciseThumbnail';
import { type Exercise, getExerciseName } from '@/domain/exercises/exercise';
import { listAlternatives } from '@/domain/generator/swapExercise';
import { formatExerciseSubtitle } from '@/domain/labels';
import { selectExercisesById } from '@/state/catalogue';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

import type { BuiltResult } from './documents';
import { LevelWarning } from './LevelWarning';
import { excludeExercise, swapRow } from './resultThunks';
import { selectGeneratorInputs } from './selectors';

const PAGE_SIZE = 6;

type AlternativeListProps = {
  result: BuiltResult;
  exerciseId: string;
  onSelect: (replacement: Exercise) => void;
};

function AlternativeList({ result, exerciseId, onSelect }: AlternativeListProps) {
  const inputs = useAppSelector(selectGeneratorInputs);
  // Computed once for each opening, so that the list does not change while the sheet closes.
  const [alternatives] = useState(() =>
    listAlternatives({ request: result.request, built: result, exerciseId }, inputs),
  );
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (alternatives.length === 0) {
    return (
      <Text color="textSecondary">
        Nothing else trains this muscle with your equipment. Choose more equipment to get
        alternatives.
      </Text>
    );
  }
  return (
    <RowGroup>
      {alternatives.slice(0, visibleCount).map((exercise) => (
        <Row
          key={exercise.id}
          title={exercise.name}
          subtitle={formatExerciseSubtitle(exercise)}
          leading={<ExerciseThumbnail muscleGroup={exercise.muscleGroups[0]} />}
          onPress={() => onSelect(exercise)}
        >
          <LevelWarning exercise={exercise} difficulty={result.request.difficulty} />
        </Row>
      ))}
      {visibleCount < alternatives.length && (
        <Button
          label="Show more"
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}

type SwapSheetProps = {
  result: BuiltResult;
  exerciseId: string;
  isOpen: boolean;
  onClose: () => void;
};

export function SwapSheet({ result, exerciseId, isOpen, onClose }: SwapSheetProps) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const name = getExerciseName(exerciseId, useAppSelector(selectExercisesById));

  function handleSelect(replacement: Exercise) {
    void dispatch(swapRow(exerciseId, replacement));
    onClose();
  }

  function handleExclude() {
    const undoExclusion = dispatch(excludeExercise(exerciseId));
    showToast({
      message: `${name} won't be suggested again`,
      action: { label: 'Undo', onPress: undoExclusion },
    });
    onClose();
  }

  return (
    <Sheet
      title={`Swap ${name}`}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Button
          label="Don't suggest this again"
          variant="secondary"
          icon={EyeOff}
          disabled={!isOpen}
          onPress={handleExclude}
        />
      }
    >
      <AlternativeList result={result} exerciseId={exerciseId} onSelect={handleSelect} />
    </Sheet>
  );
}
