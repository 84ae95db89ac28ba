import { router } from 'expo-router';
import { memo } from 'react';

import { Row } from '@/components/ui/Row';
import { ExerciseThumbnail } from '@/components/workout/ExerciseThumbnail';
import type { Exercise } from '@/domain/exercises/exercise';
import { formatExerciseSubtitle } from '@/domain/labels';

import { StarButton } from './StarButton';

/** An exercise with its star. It opens the exercise's page. */
export const CatalogueRow = memo(function CatalogueRow({ exercise }: { exercise: Exercise }) {
  return (
    <Row
      title={exercise.name}
      subtitle={formatExerciseSubtitle(exercise)}
      leading={<ExerciseThumbnail muscleGroup={exercise.muscleGroups[0]} />}
      trailing={<StarButton exercise={exercise} />}
      onPress={() => router.push(`/exercise/${exercise.id}`)}
    />
  );
});
