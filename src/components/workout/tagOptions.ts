import {
  DIFFICULTY_NAMES,
  EQUIPMENT_NAMES,
  formatMinutes,
  GOAL_NAMES,
  MUSCLE_GROUP_NAMES,
} from '@/domain/labels';
import {
  DIFFICULTY_VALUES,
  DURATION_VALUES,
  EQUIPMENT_VALUES,
  GOAL_VALUES,
  MUSCLE_GROUP_VALUES,
} from '@/domain/tags';

/** The choices of each tag, for Segments and ChipGroup. */
export const TAG_OPTIONS = {
  muscleGroups: MUSCLE_GROUP_VALUES.map((value) => ({ value, label: MUSCLE_GROUP_NAMES[value] })),
  equipment: EQUIPMENT_VALUES.map((value) => ({ value, label: EQUIPMENT_NAMES[value] })),
  durationMin: DURATION_VALUES.map((value) => ({ value, label: formatMinutes(value) })),
  goal: GOAL_VALUES.map((value) => ({ value, label: GOAL_NAMES[value] })),
  difficulty: DIFFICULTY_VALUES.map((value) => ({ value, label: DIFFICULTY_NAMES[value] })),
};

export const TAG_KEYS = Object.keys(TAG_OPTIONS) as (keyof typeof TAG_OPTIONS)[];
