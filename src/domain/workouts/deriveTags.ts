import type { Exercise, ExercisesById } from '../exercises/exercise';
import { type Equipment, EQUIPMENT_VALUES, type MuscleGroup } from '../tags';

type ExerciseReference = { exerciseId: string };

/** Returns the exercise of each row, skipping ids that `exercisesById` lacks. */
export function lookUpExercises(
  rows: readonly ExerciseReference[],
  exercisesById: ExercisesById,
): Exercise[] {
  return rows.flatMap((row) => exercisesById.get(row.exerciseId) ?? []);
}

export function listMainMuscleGroups(exercises: readonly Exercise[]): MuscleGroup[] {
  return [...new Set(exercises.map((exercise) => exercise.muscleGroups[0]))];
}

/** Returns `chosen` plus what `exercises` need. `none` appears only when nothing else does. */
export function resolveEquipmentTag(
  chosen: readonly Equipment[],
  exercises: readonly Exercise[],
): Equipment[] {
  const included = new Set([...chosen, ...exercises.flatMap((exercise) => exercise.equipment)]);
  const equipment = EQUIPMENT_VALUES.filter((value) => value !== 'none' && included.has(value));
  return equipment.length > 0 ? equipment : ['none'];
}

/** Returns `content` with the equipment tag that the server stores for it. */
export function completeEquipmentTag<
  Content extends { items: ExerciseReference[]; equipment: Equipment[] },
>(content: Content, exercisesById: ExercisesById): Content {
  const exercises = lookUpExercises(content.items, exercisesById);
  return { ...content, equipment: resolveEquipmentTag(content.equipment, exercises) };
}
