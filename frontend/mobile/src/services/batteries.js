import { toSerialKey } from '@badlo/domain/identifiers';
import { serverApi } from './serverApi';

export const getBatteryCacheKey = serial => `battery/${toSerialKey(serial)}`;

const getBatteryUrl = serial => `/batteries/${toSerialKey(serial)}`;

export const {
  useGetBatteryQuery,
  useLazyGetBatteryQuery,
  useCheckReplacementMutation,
  useRemoveBatteryMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    getBattery: build.query({
      query: serial => ({
        url: getBatteryUrl(serial),
        cacheKey: getBatteryCacheKey(serial),
      }),
    }),
    checkReplacement: build.mutation({
      query: serial => ({
        url: getBatteryUrl(serial),
        params: { purpose: 'issue' },
      }),
    }),
    removeBattery: build.mutation({
      query: ({ serial, ...data }) => ({
        method: 'POST',
        url: `${getBatteryUrl(serial)}/removal`,
        data,
      }),
    }),
  }),
});
