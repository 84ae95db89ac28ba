import type { Exercise } from './exercises/exercise';
import type { Difficulty, Equipment, Goal, MuscleGroup } from './tags';

export const MUSCLE_GROUP_NAMES: Record<MuscleGroup, string> = {
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  core: 'Core',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  glutes: 'Glutes',
  calves: 'Calves',
  fullBody: 'Full body',
};

export const EQUIPMENT_NAMES: Record<Equipment, string> = {
  none: 'No equipment',
  dumbbells: 'Dumbbells',
  barbell: 'Barbell',
  machines: 'Machines',
  cables: 'Cables',
  kettlebell: 'Kettlebell',
  bands: 'Bands',
  bench: 'Bench',
};

export const GOAL_NAMES: Record<Goal, string> = {
  strength: 'Strength',
  muscle: 'Muscle',
  fatLoss: 'Fat loss',
};

export const DIFFICULTY_NAMES: Record<Difficulty, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export function formatMinutes(minutes: number): string {
  return `${minutes} min`;
}

export function formatMuscleGroups(muscleGroups: readonly MuscleGroup[]): string {
  return muscleGroups.map((group) => MUSCLE_GROUP_NAMES[group]).join(', ');
}

export function formatEquipmentList(equipment: readonly Equipment[]): string {
  return equipment.map((value) => EQUIPMENT_NAMES[value]).join(', ');
}

/** Returns for example "Chest · Barbell, Bench". */
export function formatExerciseSubtitle({ muscleGroups, equipment }: Exercise): string {
  return `${MUSCLE_GROUP_NAMES[muscleGroups[0]]} · ${formatEquipmentList(equipment)}`;
}
