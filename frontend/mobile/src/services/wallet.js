import { definePagedQuery, serverApi } from './serverApi';
import { getVehicleCacheKey } from './vehicles';

// The rider is part of each key and request, because a vehicle can change hands.
export const getWalletCacheKey = ({ vehicleId, riderId }) =>
  `${getVehicleCacheKey(vehicleId)}/${riderId}/wallet`;
export const getStatementCacheKey = ({ vehicleId, riderId, kind }) =>
  `${getVehicleCacheKey(vehicleId)}/${riderId}/statement/${kind}`;

const walletApi = serverApi.injectEndpoints({
  endpoints: build => ({
    getWalletSummary: build.query({
      query: wallet => ({
        url: `/vehicles/${wallet.vehicleId}/wallet`,
        params: { riderId: wallet.riderId },
        cacheKey: getWalletCacheKey(wallet),
      }),
    }),
    listStatement: definePagedQuery(build, filter => ({
      url: `/vehicles/${filter.vehicleId}/statement`,
      params: { riderId: filter.riderId, kind: filter.kind },
      cacheKey: getStatementCacheKey(filter),
    })),
  }),
});

export const { useGetWalletSummaryQuery } = walletApi;
export const statementEndpoint = walletApi.endpoints.listStatement;
