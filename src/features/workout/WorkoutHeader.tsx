import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { WorkoutCover } from '@/components/workout/WorkoutCover';
import { WorkoutTagList } from '@/components/workout/WorkoutTagList';
import type { WorkoutTags } from '@/domain/tags';
import type { Workout } from '@/domain/workouts/workout';
import { SPACE } from '@/theme/tokens';

/** Moves the body figure down, clear of the cover's badge. */
const BADGE_CLEARANCE = 28;

type WorkoutHeaderProps = {
  workout: WorkoutTags & Pick<Workout, 'id' | 'name' | 'description' | 'photoPath'>;
  coverHeight?: number;
  /** A Badge with the `onCover` tone. */
  coverBadge?: ReactNode;
  /** The line under the name, such as the author. */
  byline?: ReactNode;
};

/** The cover, name, description and tags, for stored and generated workouts alike. */
export function WorkoutHeader({
  workout,
  coverHeight = 200,
  coverBadge,
  byline,
}: WorkoutHeaderProps) {
  return (
    <View style={styles.header}>
      <WorkoutCover
        workout={workout}
        height={coverHeight}
        photoSize="full"
        style={
          Boolean(coverBadge) && {
            height: coverHeight + BADGE_CLEARANCE,
            paddingTop: BADGE_CLEARANCE,
          }
        }
      >
        <View style={styles.coverBadge}>{coverBadge}</View>
      </WorkoutCover>
      <View style={styles.title}>
        <Text variant="title" headingLevel={2}>
          {workout.name}
        </Text>
        {byline}
      </View>
      {workout.description !== '' && <Text color="textSecondary">{workout.description}</Text>}
      <WorkoutTagList tags={workout} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
  coverBadge: { left: SPACE.md, position: 'absolute', right: SPACE.md, top: SPACE.md },
  title: { marginTop: SPACE.xs },
});
