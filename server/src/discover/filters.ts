import { and, type Column, inArray, like, type SQL, sql } from 'drizzle-orm';
import * as v from 'valibot';

import { countFilterValues, type TagFilters } from '../../../src/domain/filters';
import {
  DIFFICULTY_VALUES,
  DifficultySchema,
  DURATION_VALUES,
  DurationSchema,
  EquipmentSchema,
  GOAL_VALUES,
  GoalSchema,
  MUSCLE_GROUP_VALUES,
  MuscleGroupSchema,
} from '../../../src/domain/tags';
import {
  checkCodePointCount,
  createTextSchema,
  toSearchKey,
  truncateCodePoints,
} from '../../../src/domain/text';
import { workouts } from '../db/schema';
import { listSubmasks, MASKED_EQUIPMENT, toMask } from '../db/tagMasks';
import { PageQuerySchema } from '../http/pagination';
import { SERVER_LIMITS } from '../limits';

const { maxSearchLength } = SERVER_LIMITS;
const TRIGRAM = /[\p{L}\p{N}]{3}/u;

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

function matchSearchWord(word: string): SQL | undefined {
  const containsWord = like(workouts.searchKey, `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  if (TRIGRAM.test(word)) {
    return containsWord;
  }
  // The trigram index cannot find this word, so a redundant condition offers the short-gram index.
  const firstGram = truncateCodePoints(word, 2);
  return and(containsWord, sql`list_short_grams(${workouts.searchKey}) @> array[${firstGram}]`);
}

/** An empty selection lists every value, which lets the tags index seek on its later columns. */
function matchAnyValue<Value>(column: Column, selected: Value[], allValues: readonly Value[]): SQL {
  return inArray(column, selected.length > 0 ? selected : allValues);
}

/** The SQL form of the domain's `matchesWorkoutFilters`. */
function matchTags({
  goal,
  difficulty,
  durationMin,
  muscleGroups,
  equipment,
}: TagFilters): SQL | undefined {
  const muscleGroupMask = toMask(muscleGroups, MUSCLE_GROUP_VALUES);
  const allowedEquipmentMasks = listSubmasks(toMask(equipment, MASKED_EQUIPMENT));
  return and(
    sql`${workouts.muscleGroupMask} & ${muscleGroupMask} <> 0`.if(muscleGroups.length),
    inArray(workouts.equipmentMask, allowedEquipmentMasks).if(equipment.length),
    matchAnyValue(workouts.goal, goal, GOAL_VALUES),
    matchAnyValue(workouts.difficulty, difficulty, DIFFICULTY_VALUES),
    matchAnyValue(workouts.durationMin, durationMin, DURATION_VALUES),
  );
}

/** Returns undefined when nothing is filtered. Each word of `q` must occur in the name. */
export function buildFilterCondition({
  q,
  cursor,
  ...tagFilters
}: DiscoverParameters): SQL | undefined {
  const words = toSearchKey(q).split(' ').filter(Boolean);
  const hasTagFilter = countFilterValues(tagFilters) > 0;
  return and(hasTagFilter ? matchTags(tagFilters) : undefined, ...words.map(matchSearchWord));
}
