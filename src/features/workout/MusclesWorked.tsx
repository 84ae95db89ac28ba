import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { MuscleFigure } from '@/components/workout/MuscleFigure';
import { formatMuscleGroups } from '@/domain/labels';
import type { MuscleGroup } from '@/domain/tags';
import {
  listMainMuscleGroups,
  listSecondaryMuscleGroups,
  lookUpExercises,
} from '@/domain/workouts/deriveTags';
import type { Workout } from '@/domain/workouts/workout';
import { selectExercisesById } from '@/state/catalogue';
import { useAppSelector } from '@/state/hooks';
import { SPACE } from '@/theme/tokens';

const MIN_LEGEND_WIDTH = 80;

/** The body figure with the main muscle groups highlighted, and the secondary ones dimmed. */
export function MusclesWorked({ workout }: { workout: Workout }) {
  const { fontScale } = useWindowDimensions();
  const exercisesById = useAppSelector(selectExercisesById);
  const exercises = lookUpExercises(workout.items, exercisesById);
  // The tag stands in until the catalogue has been downloaded.
  const mainGroups = exercises.length > 0 ? listMainMuscleGroups(exercises) : workout.muscleGroups;
  const secondaryGroups = listSecondaryMuscleGroups(exercises);

  return (
    <Section title="Muscles worked">
      <Card style={styles.card}>
        <MuscleFigure mainGroups={mainGroups} secondaryGroups={secondaryGroups} height={150} />
        <View style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
          <LegendEntry label="Mainly" groups={mainGroups} />
          {secondaryGroups.length > 0 && <LegendEntry label="Also" groups={secondaryGroups} />}
        </View>
      </Card>
    </Section>
  );
}

function LegendEntry({ label, groups }: { label: string; groups: MuscleGroup[] }) {
  return (
    <View>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="detailStrong">{formatMuscleGroups(groups)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.lg,
    justifyContent: 'center',
  },
  legend: { flexGrow: 1, flexShrink: 1, gap: SPACE.md },
});
