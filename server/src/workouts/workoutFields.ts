import { getTableColumns } from 'drizzle-orm';

import { workouts } from '../db/schema';

const { ownerIsPublic, searchKey, muscleGroupMask, equipmentMask, ...recordColumns } =
  getTableColumns(workouts);

/** The columns of a `Workout`. */
export const workoutFields = recordColumns;
