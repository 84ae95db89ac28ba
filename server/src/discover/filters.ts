import { and, arrayContained, arrayOverlaps, inArray, like, type SQL } from 'drizzle-orm';
import * as v from 'valibot';

import {
  DifficultySchema,
  DurationSchema,
  EquipmentSchema,
  GoalSchema,
  MuscleGroupSchema,
} from '../../../src/domain/tags';
import { checkCodePointCount, createTextSchema, toSearchKey } from '../../../src/domain/text';
import { workouts } from '../db/schema';
import { PageQuerySchema } from '../http/pagination';
import { SERVER_LIMITS } from '../limits';

const { maxSearchLength } = SERVER_LIMITS;

/** Accepts comma-separated values, a repeated parameter, or both. */
function createListParameter<Value>(valueSchema: v.GenericSchema<string, Value>) {
  return v.pipe(
    v.optional(v.union([v.string(), v.array(v.string())]), ''),
    v.transform((parameter) => [
      ...new Set(
        String(parameter)
          .split(/[\s,]+/)
          .filter(Boolean),
      ),
    ]),
    v.array(valueSchema),
  );
}

export const DiscoverQuerySchema = v.object({
  ...PageQuerySchema.entries,
  goal: createListParameter(GoalSchema),
  difficulty: createListParameter(DifficultySchema),
  durationMin: createListParameter(v.pipe(v.string(), v.transform(Number), DurationSchema)),
  muscleGroups: createListParameter(MuscleGroupSchema),
  equipment: createListParameter(EquipmentSchema),
  q: v.optional(
    v.pipe(
      createTextSchema('Search for one name at a time'),
      checkCodePointCount(0, maxSearchLength, `A search has at most ${maxSearchLength} characters`),
    ),
    '',
  ),
});

export type DiscoverParameters = v.InferOutput<typeof DiscoverQuerySchema>;

function matchSearchWords(searchText: string): SQL[] {
  const words = toSearchKey(searchText).split(' ').filter(Boolean);
  return words.map((word) => like(workouts.searchKey, `%${word.replace(/[\\%_]/g, '\\$&')}%`));
}

/** Returns the SQL form of the domain's `matchesWorkoutFilters`, or undefined for no filter. */
export function buildFilterCondition(parameters: DiscoverParameters): SQL | undefined {
  const { goal, difficulty, durationMin, muscleGroups, equipment, q } = parameters;
  return and(
    inArray(workouts.goal, goal).if(goal.length),
    inArray(workouts.difficulty, difficulty).if(difficulty.length),
    inArray(workouts.durationMin, durationMin).if(durationMin.length),
    muscleGroups.length > 0 ? arrayOverlaps(workouts.muscleGroups, muscleGroups) : undefined,
    arrayContained(workouts.equipment, [...equipment, 'none']).if(equipment.length),
    ...matchSearchWords(q),
  );
}
