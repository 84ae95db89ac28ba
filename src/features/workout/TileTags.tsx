import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import {
  DIFFICULTY_NAMES,
  formatEquipmentList,
  formatMinutes,
  formatMuscleGroups,
  GOAL_NAMES,
} from '@/domain/labels';
import type { Equipment, WorkoutTags } from '@/domain/tags';
import type { PaletteColor } from '@/theme/palettes';

/** Returns for example "Barbell +2". */
function abbreviateEquipment(equipment: Equipment[]): string {
  const firstName = formatEquipmentList(equipment.slice(0, 1));
  return equipment.length > 1 ? `${firstName} +${equipment.length - 1}` : firstName;
}

type TileTagsProps = { workout: WorkoutTags; color: PaletteColor; secondaryColor: PaletteColor };

/** The five tags in three short lines. */
export function TileTags({ workout, color, secondaryColor }: TileTagsProps) {
  return (
    <View>
      <Text variant="label" color={color}>
        {formatMinutes(workout.durationMin)} · {DIFFICULTY_NAMES[workout.difficulty]}
      </Text>
      <Text variant="caption" color={secondaryColor} numberOfLines={1}>
        {formatMuscleGroups(workout.muscleGroups)}
      </Text>
      <Text variant="caption" color={secondaryColor} numberOfLines={1}>
        {GOAL_NAMES[workout.goal]} · {abbreviateEquipment(workout.equipment)}
      </Text>
    </View>
  );
}
