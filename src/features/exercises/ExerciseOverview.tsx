import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { MuscleFigure } from '@/components/workout/MuscleFigure';
import { type Exercise, getExerciseDifficulty } from '@/domain/exercises/exercise';
import {
  DIFFICULTY_NAMES,
  formatEquipmentList,
  formatMuscleGroups,
  MUSCLE_GROUP_NAMES,
} from '@/domain/labels';
import { SPACE } from '@/theme/tokens';

const MIN_FACT_WIDTH = 100;

/** The body figure beside the exercise's muscles, equipment and level. */
export function ExerciseOverview({ exercise }: { exercise: Exercise }) {
  const { fontScale } = useWindowDimensions();
  const factStyle = [styles.fact, { flexBasis: MIN_FACT_WIDTH * fontScale }];
  const [mainGroup, ...secondaryGroups] = exercise.muscleGroups;
  const facts = [
    ['Main muscle', MUSCLE_GROUP_NAMES[mainGroup]],
    ['Also works', formatMuscleGroups(secondaryGroups)],
    ['Equipment', formatEquipmentList(exercise.equipment)],
    ['Level', DIFFICULTY_NAMES[getExerciseDifficulty(exercise)]],
  ].filter(([, value]) => value !== '');

  return (
    <Card style={styles.card}>
      <MuscleFigure mainGroups={[mainGroup]} secondaryGroups={secondaryGroups} height={190} />
      <View style={[styles.facts, factStyle]}>
        {facts.map(([label, value]) => (
          <View key={label} style={factStyle}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="detailStrong">{value}</Text>
          </View>
        ))}
      </View>
    </Card>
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
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  fact: { flexGrow: 1, flexShrink: 1 },
});
