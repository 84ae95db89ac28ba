import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { ExerciseThumbnail } from '@/components/workout/ExerciseThumbnail';
import { getExerciseName } from '@/domain/exercises/exercise';
import { MUSCLE_GROUP_NAMES } from '@/domain/labels';
import { formatSetScheme } from '@/domain/workouts/setScheme';
import type { WorkoutItem } from '@/domain/workouts/workout';
import { selectExercisesById } from '@/state/catalogue';
import { useAppSelector } from '@/state/hooks';

type WorkoutItemRowProps = { item: WorkoutItem; trailing?: ReactNode; children?: ReactNode };

/** One exercise of a workout with its sets and reps. It opens the exercise's page. */
export function WorkoutItemRow({ item, trailing, children }: WorkoutItemRowProps) {
  const exercisesById = useAppSelector(selectExercisesById);
  const exercise = exercisesById.get(item.exerciseId);
  return (
    <Row
      title={getExerciseName(item.exerciseId, exercisesById)}
      leading={exercise && <ExerciseThumbnail muscleGroup={exercise.muscleGroups[0]} />}
      trailing={trailing}
      onPress={() => router.navigate(`/exercise/${item.exerciseId}`)}
    >
      <Text variant="detail" color="textSecondary">
        <Text variant="detailStrong" color="accentText">
          {formatSetScheme(item, exercise)}
        </Text>
        {exercise?.isPerSide && ' each side'}
        {exercise && ` · ${MUSCLE_GROUP_NAMES[exercise.muscleGroups[0]]}`}
      </Text>
      {children}
    </Row>
  );
}
