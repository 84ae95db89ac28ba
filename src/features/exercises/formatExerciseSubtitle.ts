import type { Exercise } from '@/domain/exercises/exercise';
import { formatEquipmentList, MUSCLE_GROUP_NAMES } from '@/domain/labels';

/** Returns for example "Chest · Barbell, Bench". */
export function formatExerciseSubtitle({ muscleGroups, equipment }: Exercise): string {
  return `${MUSCLE_GROUP_NAMES[muscleGroups[0]]} · ${formatEquipmentList(equipment)}`;
}
