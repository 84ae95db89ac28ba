import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { WorkoutStatusBadge } from '@/components/workout/WorkoutStatusBadge';
import { formatCount } from '@/domain/text';
import { formatPopularity } from '@/domain/workouts/popularity';
import { sumSets } from '@/domain/workouts/setScheme';
import type { Workout } from '@/domain/workouts/workout';
import { ShareButton } from '@/features/sharing/ShareButton';
import { selectUser } from '@/state/auth';
import { useAppSelector } from '@/state/hooks';
import { selectSaveCount } from '@/state/saves';
import { SPACE } from '@/theme/tokens';

import { AuthorLink } from './AuthorLink';
import { MissingWorkout } from './MissingWorkout';
import { MusclesWorked } from './MusclesWorked';
import { useWorkoutDetail } from './useWorkoutDetail';
import { VisibilityNotice } from './VisibilityNotice';
import { WorkoutActionRows } from './WorkoutActionRows';
import { WorkoutFooter } from './WorkoutFooter';
import { WorkoutHeader } from './WorkoutHeader';
import { WorkoutItemRow } from './WorkoutItemRow';

export function WorkoutScreen() {
  const { workoutId } = useLocalSearchParams<{ workoutId: string }>();
  const viewer = useAppSelector(selectUser);
  const detail = useWorkoutDetail(workoutId.toLowerCase(), viewer?.uid);

  if (!viewer) {
    return null;
  }
  if (detail.status !== 'loaded') {
    return (
      <Screen title="Workout">
        <ScreenScrollView>
          <MissingWorkout detail={detail} />
        </ScreenScrollView>
      </Screen>
    );
  }

  const { workout } = detail;

  return (
    <Screen
      title="Workout"
      pageTitle={workout.name}
      titleActions={<ShareButton workout={workout} viewer={viewer} />}
      footer={<WorkoutFooter workout={workout} viewer={viewer} />}
    >
      <ScreenScrollView>
        <WorkoutHeader
          workout={workout}
          coverBadge={
            (workout.featured || !workout.isPublic) && <WorkoutStatusBadge workout={workout} />
          }
          byline={<Byline workout={workout} />}
        />
        <VisibilityNotice workout={workout} viewer={viewer} />
        <Section
          title={formatCount(workout.items.length, 'exercise')}
          trailing={
            <Text variant="detail" color="textSecondary">
              {formatCount(sumSets(workout.items), 'set')}
            </Text>
          }
        >
          <RowGroup>
            {workout.items.map((item, index) => (
              <WorkoutItemRow key={index} item={item} />
            ))}
          </RowGroup>
        </Section>
        <MusclesWorked workout={workout} />
        <WorkoutActionRows workout={workout} viewer={viewer} />
      </ScreenScrollView>
    </Screen>
  );
}

function Byline({ workout }: { workout: Workout }) {
  const saveCount = useAppSelector((state) => selectSaveCount(state, workout));

  return (
    <View style={styles.byline}>
      <AuthorLink workout={workout} />
      <Text variant="detail" color="textSecondary">
        {formatPopularity({ ...workout, saveCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    alignItems: 'center',
    columnGap: SPACE.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
