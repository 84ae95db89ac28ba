import { useEffect, useEffectEvent, useState } from 'react';

import { useAppSelector } from '@/state/hooks';
import { toActionFailure, type RemoteError } from '@/state/remoteErrors';
import { selectIsOffline } from '@/state/sync';

export type InfiniteQuery = {
  error?: RemoteError;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): unknown;
  refetch(options: { refetchCachedPages: boolean }): Promise<unknown>;
};

export type PagedList = ReturnType<typeof usePagedList>;

/** Connects an RTK Query infinite query to a list: endless scrolling, refreshing and retrying. */
export function usePagedList(query: InfiniteQuery) {
  const isOffline = useAppSelector(selectIsOffline);
  const [refreshing, setRefreshing] = useState(false);
  const { isFetching, hasNextPage, isFetchNextPageError } = query;
  const failure = query.error && !isFetching ? toActionFailure(query.error) : undefined;

  /** Fetches the first page alone, however many pages are loaded. */
  async function refreshList() {
    setRefreshing(true);
    await query.refetch({ refetchCachedPages: false });
    setRefreshing(false);
  }

  function retryRequest() {
    void (isFetchNextPageError
      ? query.fetchNextPage()
      : query.refetch({ refetchCachedPages: false }));
  }

  function handleEndReached() {
    if (hasNextPage) {
      query.fetchNextPage();
    }
  }

  const handleReconnect = useEffectEvent(() => failure && retryRequest());
  useEffect(() => {
    if (!isOffline) {
      handleReconnect();
    }
  }, [isOffline]);

  return {
    /** The failure of the first page or of a refresh. */
    failure: isFetchNextPageError ? undefined : failure,
    nextPageFailure: isFetchNextPageError ? failure : undefined,
    hasNextPage,
    isFetching,
    retryRequest,
    listProps: {
      refreshing,
      onRefresh: refreshList,
      onEndReached: handleEndReached,
      onEndReachedThreshold: 1.5,
    },
  };
}
