import { useMemo } from 'react';

import { OFFLINE_FAILURE } from '@/api/RequestError';
import { usePagedList } from '@/components/requests/usePagedList';
import type { TagFilters } from '@/domain/filters';
import type { Workout } from '@/domain/workouts/workout';
import { useAppSelector } from '@/state/hooks';
import { useDiscoverInfiniteQuery } from '@/state/remoteApi';
import { flattenPages } from '@/state/remotePages';
import { selectBlockedMembers } from '@/state/shares';
import { selectIsOffline } from '@/state/sync';

export function useDiscoverList(filters: TagFilters, searchText: string) {
  const searchQuery = useMemo(() => ({ ...filters, q: searchText }), [filters, searchText]);
  const query = useDiscoverInfiniteQuery(searchQuery, { refetchCachedPages: false });
  const list = usePagedList(query);
  const isOffline = useAppSelector(selectIsOffline);
  const blockedMembers = useAppSelector(selectBlockedMembers);
  const failure = isOffline ? OFFLINE_FAILURE : list.failure;
  // The previous results stay while a new search loads, but not once it has failed.
  const data = failure ? query.currentData : query.data;

  const { featured, workouts } = useMemo(() => {
    // A long list is not refetched after a block.
    const isListed = (workout: Workout) =>
      !blockedMembers.some(({ username }) => username === workout.ownerUsername);
    return {
      featured: {
        items: (data?.pages[0]?.featured ?? []).filter(isListed),
        nextCursor: data?.pages[0]?.featuredCursor ?? null,
      },
      workouts: flattenPages(data).filter(isListed),
    };
  }, [blockedMembers, data]);

  return {
    ...list,
    failure,
    searchQuery,
    featured,
    workouts,
    isLoaded: query.currentData !== undefined,
  };
}
