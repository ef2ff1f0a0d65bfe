import { createSelector } from '@reduxjs/toolkit';
import { selectCache } from '../store/slices/offline';
import { serverApi } from './serverApi';

// A short timeout, because a search falls back to the cache.
const SEARCH_TIMEOUT_MS = 6000;

export const getVehicleCacheKey = id => `vehicle/${id}`;

/** The cached vehicle details, most recently seen first. */
export const selectCachedVehicles = createSelector(selectCache, cache =>
  Object.values(cache)
    .filter(({ key, data }) => key === getVehicleCacheKey(data.id))
    .sort((left, right) => right.fetchedAtMs - left.fetchedAtMs)
    .map(entry => entry.data),
);

const buildVehicleRequest = id => ({
  url: `/vehicles/${id}`,
  cacheKey: getVehicleCacheKey(id),
});

export const {
  useLazySearchVehiclesQuery,
  useGetVehicleQuery,
  useReloadVehicleMutation,
  useChangeVehicleMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    searchVehicles: build.query({
      query: q => ({
        url: '/search',
        params: { q },
        timeout: SEARCH_TIMEOUT_MS,
      }),
    }),
    getVehicle: build.query({
      query: buildVehicleRequest,
      providesTags: ['Issues'],
    }),
    // Unlike a refetch, this never settles for a poll that began before the change.
    reloadVehicle: build.mutation({ query: buildVehicleRequest }),
    changeVehicle: build.mutation({
      query: ({ id, ...data }) => ({
        ...buildVehicleRequest(id),
        method: 'PATCH',
        data,
      }),
    }),
  }),
});
