import { getTableColumns } from 'drizzle-orm';

import { workouts } from '../db/schema';

const { ownerIsPublic, searchKey, ...recordColumns } = getTableColumns(workouts);

/** The columns of a `Workout`. */
export const workoutFields = recordColumns;
