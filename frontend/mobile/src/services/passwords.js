import { serverApi } from './serverApi';

export const { useRequestCodeMutation, useSetPasswordMutation } =
  serverApi.injectEndpoints({
    endpoints: build => ({
      requestCode: build.mutation({
        query: data => ({
          method: 'POST',
          url: '/auth/codes',
          data,
          isPublic: true,
        }),
      }),
      setPassword: build.mutation({
        query: data => ({
          method: 'POST',
          url: '/auth/password',
          data,
          isPublic: true,
        }),
      }),
    }),
  });
