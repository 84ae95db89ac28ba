import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Page, ReportedWorkout } from '@/domain/responses';
import type { Workout } from '@/domain/workouts/workout';

export function getListedWorkoutId(item: Workout | ReportedWorkout): string {
  return 'id' in item ? item.id : item.workout.id;
}

/**
 * Returns the items of an infinite query's `data`, memoised. A workout whose save count moved it
 * across a page boundary is listed once.
 */
export const flattenPages = weakMapMemoize(
  <Item extends Workout | ReportedWorkout>(data: { pages: Page<Item>[] } | undefined): Item[] => {
    const items = data?.pages.flatMap((page) => page.items) ?? [];
    return [...new Map(items.map((item) => [getListedWorkoutId(item), item])).values()];
  },
);
