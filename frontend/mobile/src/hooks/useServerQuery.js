import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/slices/connectivity';
import { selectCache } from '../store/slices/offline';
import { useIsInView } from './useIsInView';

const OFFLINE_ERROR = { code: 'network' };

/** Runs a query only while online and in view, so that returning or reconnecting refetches it. */
function useActiveQuery(
  useQuery,
  argument,
  { cacheKey, skip = false, ...options },
) {
  const isOnline = useSelector(selectIsOnline);
  const isActive = useIsInView() && isOnline && !skip;
  const query = useQuery(argument, { ...options, skip: !isActive });
  const entry = useSelector(state => selectCache(state)[cacheKey]);
  return {
    query,
    isActive,
    cachedData: entry?.data,
    status: {
      fetchedAtMs: entry?.fetchedAtMs,
      error: isOnline ? query.error : OFFLINE_ERROR,
      refetch: async () => isActive && query.refetch(),
    },
  };
}

/** Returns `{ data, fetchedAtMs, error, refetch }`. `data` is the last answer, also after an error. */
export function useCachedQuery(useQuery, argument, options) {
  const { cachedData, status } = useActiveQuery(useQuery, argument, options);
  return { ...status, data: cachedData };
}

/** Like `useCachedQuery` for a paged list: `data` holds the items of every loaded page. */
export function usePagedQuery(endpoint, argument, options = {}) {
  const { query, isActive, cachedData, status } = useActiveQuery(
    endpoint.useInfiniteQuery,
    argument,
    options,
  );
  // Read apart from the subscription, so that a list keeps its pages behind another screen.
  const { currentData } = endpoint.useInfiniteQueryState(argument);
  return {
    ...status,
    data: currentData?.pages.flatMap(page => page.items) ?? cachedData?.items,
    hasMore: isActive && query.hasNextPage,
    isFetching: query.isFetching,
    loadMore: () =>
      isActive &&
      query.hasNextPage &&
      !query.isFetching &&
      query.fetchNextPage(),
  };
}
