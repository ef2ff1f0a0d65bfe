import { createSelector } from '@reduxjs/toolkit';
import { selectCache } from '../store/slices/offline';
import { definePagedQuery, serverApi } from './serverApi';

const DOWNLOAD_TIMEOUT_MS = 120_000;

export const ISSUE_COUNTS_CACHE_KEY = 'issue-counts';
export const getIssueCacheKey = id => `issue/${id}`;
export const getIssueListCacheKey = ({ scope, status }) =>
  `issues/${scope}/${status}`;

export const selectCachedIssueEntries = createSelector(selectCache, cache =>
  Object.values(cache).filter(
    ({ key, data }) => key === getIssueCacheKey(data.id),
  ),
);

/** A thunk that puts a delivered outbox item in the cache, so that it never drops out of view. */
export function showDeliveredItem(item, record) {
  return (dispatch, _getState, { cache }) => {
    const key = getIssueCacheKey(item.issueId);
    const entry = cache.getEntry(key);
    if (item.kind === 'report') {
      cache.saveResponse(key, record);
    } else if (entry) {
      const notes = [
        ...entry.data.notes.filter(note => note.id !== record.id),
        record,
      ];
      cache.saveResponse(key, { ...entry.data, notes }, entry.fetchedAtMs);
    }
    dispatch(serverApi.util.invalidateTags(['Issues']));
  };
}

function readDataUri(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

const buildIssueRequest = id => ({
  url: `/issues/${id}`,
  cacheKey: getIssueCacheKey(id),
});

const issuesApi = serverApi.injectEndpoints({
  endpoints: build => ({
    countIssues: build.query({
      query: () => ({
        url: '/issues/counts',
        cacheKey: ISSUE_COUNTS_CACHE_KEY,
      }),
      providesTags: ['Issues'],
    }),
    listIssues: definePagedQuery(
      build,
      params => ({
        url: '/issues',
        params,
        cacheKey: getIssueListCacheKey(params),
      }),
      {
        providesTags: ['Issues'],
      },
    ),
    getIssue: build.query({
      query: buildIssueRequest,
      providesTags: ['Issues'],
    }),
    changeIssue: build.mutation({
      query: ({ id, ...data }) => ({
        ...buildIssueRequest(id),
        method: 'PATCH',
        data,
      }),
      invalidatesTags: (_issue, error) => (error ? ['Issues'] : []),
    }),
    // <Image> would bypass the token refresh and leave the photo in a disk cache.
    getPhoto: build.query({
      query: path => ({
        url: path,
        responseType: 'blob',
        timeout: DOWNLOAD_TIMEOUT_MS,
      }),
      transformResponse: readDataUri,
      keepUnusedDataFor: 30,
    }),
  }),
});

export const {
  useCountIssuesQuery,
  useGetIssueQuery,
  useChangeIssueMutation,
  useGetPhotoQuery,
} = issuesApi;
export const issueListEndpoint = issuesApi.endpoints.listIssues;
