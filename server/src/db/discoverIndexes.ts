import { sql } from 'drizzle-orm';
import { type ExtraConfigColumn, index } from 'drizzle-orm/pg-core';

type RankColumn = 'saveCount' | 'createdAt' | 'id';
type TagColumn = 'goal' | 'difficulty' | 'durationMin' | 'equipmentMask' | 'muscleGroupMask';
type Columns = Record<RankColumn | TagColumn | 'ownerUid' | 'searchKey', ExtraConfigColumn>;

/**
 * PostgreSQL finds common values by reading in rank order, and rare ones by tags or by name.
 * Each B-tree holds every column that a filter tests, so only the rows of one page are fetched.
 */
export function defineDiscoverIndexes(table: Columns) {
  const rank = [table.saveCount, table.createdAt, table.id] as const;
  const tags = [
    table.goal,
    table.difficulty,
    table.durationMin,
    table.equipmentMask,
    table.muscleGroupMask,
  ] as const;
  return [
    index('workouts_public_by_rank')
      .on(...rank, ...tags, table.ownerUid, table.searchKey)
      .where(sql`is_public`),
    index('workouts_public_by_tags')
      .on(...tags, ...rank, table.ownerUid, table.searchKey)
      .where(sql`is_public`),
    // Every search reads the whole pending list, so it is kept short (in kB).
    index('workouts_public_by_trigram')
      .using('gin', table.searchKey.op('gin_trgm_ops'))
      .with({ gin_pending_list_limit: 256 })
      .where(sql`is_public`),
    // Not partial, since the planner ignores the statistics of a partial index.
    index('workouts_by_short_gram')
      .using('gin', sql`list_short_grams(search_key)`)
      .with({ gin_pending_list_limit: 256 }),
    index('workouts_featured_by_rank')
      .on(...rank, ...tags, table.ownerUid, table.searchKey)
      .where(sql`is_public and featured`),
  ];
}
