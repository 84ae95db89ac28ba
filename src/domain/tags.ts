import * as v from 'valibot';

export const MUSCLE_GROUP_VALUES = [
  'chest',
  'back',
  'shoulders',
  'biceps',
  'triceps',
  'core',
  'quads',
  'hamstrings',
  'glutes',
  'calves',
  'fullBody',
] as const;

export const EQUIPMENT_VALUES = [
  'none',
  'dumbbells',
  'barbell',
  'machines',
  'cables',
  'kettlebell',
  'bands',
  'bench',
] as const;

export const GOAL_VALUES = ['strength', 'muscle', 'fatLoss'] as const;
export const DIFFICULTY_VALUES = ['beginner', 'intermediate', 'advanced'] as const;
export const DURATION_VALUES = [15, 30, 45, 60, 90] as const;

export const MuscleGroupSchema = v.picklist(MUSCLE_GROUP_VALUES, 'Choose a listed muscle group');
export const EquipmentSchema = v.picklist(EQUIPMENT_VALUES, 'Choose listed equipment');
export const GoalSchema = v.picklist(GOAL_VALUES, 'Choose a goal');
export const DifficultySchema = v.picklist(DIFFICULTY_VALUES, 'Choose a difficulty');
export const DurationSchema = v.picklist(DURATION_VALUES, 'Choose a duration');

export type MuscleGroup = v.InferOutput<typeof MuscleGroupSchema>;
export type Equipment = v.InferOutput<typeof EquipmentSchema>;
export type Goal = v.InferOutput<typeof GoalSchema>;
export type Difficulty = v.InferOutput<typeof DifficultySchema>;
export type DurationMin = v.InferOutput<typeof DurationSchema>;

/** The five tags that label every workout. */
export type WorkoutTags = {
  difficulty: Difficulty;
  goal: Goal;
  muscleGroups: MuscleGroup[];
  durationMin: DurationMin;
  equipment: Equipment[];
};

/** Returns whether two lists of distinct tag values are equal in any order. */
export function hasSameValues<Value>(left: readonly Value[], right: readonly Value[]): boolean {
  return left.length === right.length && left.every((value) => right.includes(value));
}
