import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { MuscleFigure } from '@/components/workout/MuscleFigure';
import { formatMuscleGroups } from '@/domain/labels';
import { MUSCLE_GROUP_VALUES, type MuscleGroup } from '@/domain/tags';
import type { Workout } from '@/domain/workouts/workout';
import { selectExercisesById } from '@/state/catalogue';
import { useAppSelector } from '@/state/hooks';
import { SPACE } from '@/theme/tokens';

/** The body figure with the tagged muscle groups lit, and the rows' other groups dimmed. */
export function MusclesWorked({ workout }: { workout: Workout }) {
  const exercisesById = useAppSelector(selectExercisesById);
  const trainedGroups = workout.items.flatMap(
    ({ exerciseId }) => exercisesById.get(exerciseId)?.muscleGroups ?? [],
  );
  const secondaryGroups = MUSCLE_GROUP_VALUES.filter(
    (group) => trainedGroups.includes(group) && !workout.muscleGroups.includes(group),
  );

  return (
    <Section title="Muscles worked">
      <Card style={styles.card}>
        <MuscleFigure
          mainGroups={workout.muscleGroups}
          secondaryGroups={secondaryGroups}
          height={150}
        />
        <View style={styles.legend}>
          <LegendEntry label="Focus" groups={workout.muscleGroups} />
          {secondaryGroups.length > 0 && (
            <LegendEntry label="Also works" groups={secondaryGroups} />
          )}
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
  card: { alignItems: 'center', flexDirection: 'row', gap: SPACE.lg },
  legend: { flex: 1, gap: SPACE.md },
});
