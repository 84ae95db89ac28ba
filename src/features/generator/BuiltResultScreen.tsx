import { useCallback, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { describeShortfall } from '@/domain/generator/describeShortfall';
import type { Workout } from '@/domain/workouts/workout';
import { useOpenBuilder } from '@/features/builder/useOpenBuilder';

import { BuiltItemRow } from './BuiltItemRow';
import type { BuiltResult } from './documents';
import { ResultFrame } from './ResultFrame';
import { SwapSheet } from './SwapSheet';

type BuiltResultScreenProps = {
  result: BuiltResult;
  savedWorkout: Workout | undefined;
  onSave: () => void;
};

export function BuiltResultScreen({ result, savedWorkout, onSave }: BuiltResultScreenProps) {
  const { openCopy, openEditor } = useOpenBuilder();
  // Separate from `isSwapOpen`, so that the sheet keeps its title while it closes.
  const [swapExerciseId, setSwapExerciseId] = useState('');
  const [isSwapOpen, setIsSwapOpen] = useState(false);
  const workout = { ...result.workout, id: result.workoutId, photoPath: null };
  const shortfall = describeShortfall(result.request, result.workout);

  const openSwapSheet = useCallback((exerciseId: string) => {
    setSwapExerciseId(exerciseId);
    setIsSwapOpen(true);
  }, []);

  return (
    <>
      <ResultFrame
        result={result}
        workout={workout}
        notice={shortfall !== null && <Notice message={shortfall} />}
        rows={workout.items.map((item, index) => (
          <BuiltItemRow
            // By index, so that a swap keeps the row's button and the keyboard focus returns to it.
            key={index}
            item={item}
            difficulty={workout.difficulty}
            isKept={result.keptExerciseIds.includes(item.exerciseId)}
            onSwap={openSwapSheet}
          />
        ))}
        saveButton={
          <Button
            label={result.wasSaved ? 'Saved' : 'Save'}
            variant="secondary"
            disabled={result.wasSaved}
            onPress={onSave}
          />
        }
        onCustomise={() =>
          void (savedWorkout ? openEditor(savedWorkout) : openCopy(result.workout))
        }
      />
      <SwapSheet
        result={result}
        exerciseId={swapExerciseId}
        isOpen={isSwapOpen}
        onClose={() => setIsSwapOpen(false)}
      />
    </>
  );
}
