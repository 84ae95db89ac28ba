import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo, useState } from 'react';

import type { DiscoverQuery } from '@/api/endpoints';
import type { Page } from '@/domain/responses';
import type { Workout } from '@/domain/workouts/workout';
import { useFeaturedInfiniteQuery } from '@/state/remoteApi';
import { flattenPages } from '@/state/remotePages';

/** Continues the strip's `firstPage`, which comes with Discover's own, when asked for more. */
export function useFeaturedPages(firstPage: Page<Workout>, searchQuery: DiscoverQuery) {
  const cursor = firstPage.nextCursor;
  const [isContinued, setIsContinued] = useState(false);
  const isActive = isContinued && cursor !== null;
  const query = useFeaturedInfiniteQuery(isActive ? { ...searchQuery, cursor } : skipToken);
  const nextPages = query.currentData?.pages;
  const workouts = useMemo(
    () => flattenPages({ pages: [firstPage, ...(nextPages ?? [])] }),
    [firstPage, nextPages],
  );

  function fetchNextPage() {
    if (!isActive) {
      setIsContinued(cursor !== null);
    } else if (query.hasNextPage) {
      void query.fetchNextPage();
    } else if (query.isError) {
      void query.refetch();
    }
  }

  return { workouts, fetchNextPage };
}
