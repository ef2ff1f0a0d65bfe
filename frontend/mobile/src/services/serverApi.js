import { createApi } from '@reduxjs/toolkit/query/react';
import { serializeError } from '../api/requestError';

/**
 * Takes an axios config. With `cacheKey`, the answer is also kept for use offline.
 * With `isPublic`, no token is sent. Every other write carries the phone's position.
 */
async function sendQuery({ cacheKey, isPublic, ...config }, { extra }) {
  const { sendRequest, session, cache, location } = extra;
  const data = config.data && {
    ...config.data,
    ...location.getRecentPosition(),
  };
  const sendAuthorized = () =>
    session.sendAuthorizedRequest({ ...config, data });
  try {
    if (isPublic) return { data: (await sendRequest(config)).data };
    return {
      data: await (cacheKey
        ? cache.fetchAndSave(cacheKey, sendAuthorized)
        : sendAuthorized()),
    };
  } catch (error) {
    return { error: serializeError(error) };
  }
}

export const serverApi = createApi({
  baseQuery: sendQuery,
  tagTypes: ['Issues'],
  refetchOnMountOrArgChange: true,
  keepUnusedDataFor: 300,
  endpoints: () => ({}),
});

/** Defines a list endpoint that follows `nextCursor`. Only its first page is cached offline. */
export function definePagedQuery(build, buildRequest, options) {
  return build.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: page => page.nextCursor,
    },
    query: ({ queryArg, pageParam }) => {
      const request = buildRequest(queryArg);
      return pageParam
        ? { url: request.url, params: { ...request.params, cursor: pageParam } }
        : request;
    },
    ...options,
  });
}
