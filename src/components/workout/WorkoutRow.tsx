import type { ReactNode } from 'react';

import { formatMinutes, formatMuscleGroups } from '@/domain/labels';
import type { Workout } from '@/domain/workouts/workout';
import { RADIUS } from '@/theme/tokens';

import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { useOpenWorkout } from './useOpenWorkout';
import { WorkoutCover } from './WorkoutCover';

export const ROW_COVER_SIZE = 64;

type WorkoutRowProps = {
  workout: Workout;
  /** The last line, such as the author or the counts. */
  caption: string;
  trailing?: ReactNode;
};

/** A row that opens the workout. */
export function WorkoutRow({ workout, caption, trailing }: WorkoutRowProps) {
  const openWorkout = useOpenWorkout();
  return (
    <Row
      title={workout.name}
      leading={
        <WorkoutCover
          workout={workout}
          height={ROW_COVER_SIZE}
          width={ROW_COVER_SIZE}
          radius={RADIUS.small}
          sides="best"
        />
      }
      trailing={trailing}
      onPress={() => openWorkout(workout)}
    >
      <Text variant="detail" color="textSecondary" numberOfLines={1}>
        {formatMinutes(workout.durationMin)} · {formatMuscleGroups(workout.muscleGroups)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </Row>
  );
}
