import { getVehicleCacheKey, useGetVehicleQuery } from '../services/vehicles';
import { useCachedQuery } from './useServerQuery';

export const LIVE_POLL_INTERVAL_MS = 15_000;

export function useLiveVehicle(id) {
  return useCachedQuery(useGetVehicleQuery, id, {
    cacheKey: getVehicleCacheKey(id),
    pollingInterval: LIVE_POLL_INTERVAL_MS,
  });
}
