import type { Workout } from '@/domain/workouts/workout';
import { useOpenBuilder } from '@/features/builder/useOpenBuilder';
import { WorkoutItemRow } from '@/features/workout/WorkoutItemRow';

import type { BuiltResult } from './documents';
import { ResultFrame } from './ResultFrame';

/** A result that was saved and then edited. Its rows are the member's own, so they offer no swap. */
export function EditedResultScreen({ result, workout }: { result: BuiltResult; workout: Workout }) {
  const { openEditor } = useOpenBuilder();
  return (
    <ResultFrame
      result={result}
      workout={workout}
      rows={workout.items.map((item, index) => (
        <WorkoutItemRow key={index} item={item} />
      ))}
      saveButton={null}
      onCustomise={() => void openEditor(workout)}
    />
  );
}
