import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { FigureCard, FigureFact } from '@/components/workout/FigureCard';
import { formatMuscleGroups } from '@/domain/labels';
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
      <FigureCard mainGroups={mainGroups} secondaryGroups={secondaryGroups} height={150}>
        <View style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
          <FigureFact label="Mainly" value={formatMuscleGroups(mainGroups)} />
          {secondaryGroups.length > 0 && (
            <FigureFact label="Also" value={formatMuscleGroups(secondaryGroups)} />
          )}
        </View>
      </FigureCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 1, flexShrink: 1, gap: SPACE.md },
});
