import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { MuscleFigure } from '@/components/workout/MuscleFigure';
import {
  DIFFICULTY_NAMES,
  formatEquipmentList,
  formatMinutes,
  formatMuscleGroups,
  GOAL_NAMES,
} from '@/domain/labels';
import { EQUIPMENT_PRESETS, findPreset, MUSCLE_GROUP_PRESETS } from '@/domain/presets';
import { useAppSelector } from '@/state/hooks';
import { SPACE } from '@/theme/tokens';

import { requestDocument } from './documents';

const FIGURE_HEIGHT = 112;

/** All five choices at a glance. Its lines are clamped, so that the form under it never shifts. */
export function RequestSummary() {
  const { goal, difficulty, durationMin, equipment, muscleGroups } = useAppSelector(
    requestDocument.selectValue,
  );
  const musclePreset = findPreset(MUSCLE_GROUP_PRESETS, muscleGroups);
  const equipmentPreset = equipment.length > 1 ? findPreset(EQUIPMENT_PRESETS, equipment) : null;
  return (
    <Card role="group" aria-label="Your choices" style={styles.card}>
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={2}>
          {musclePreset?.label ?? formatMuscleGroups(muscleGroups)}
        </Text>
        <Text variant="detailStrong" color="accentText">
          {GOAL_NAMES[goal]} · {formatMinutes(durationMin)}
        </Text>
        <Text variant="detail" color="textSecondary" numberOfLines={1}>
          {equipmentPreset?.label ?? formatEquipmentList(equipment)}
        </Text>
        <Text variant="detail" color="textSecondary">
          {DIFFICULTY_NAMES[difficulty]}
        </Text>
      </View>
      <MuscleFigure mainGroups={muscleGroups} height={FIGURE_HEIGHT} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', paddingVertical: SPACE.sm },
  text: { flex: 1 },
});
