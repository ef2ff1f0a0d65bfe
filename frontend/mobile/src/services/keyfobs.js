import { serverApi } from './serverApi';

export const { useValidateKeyfobMutation, useDisableKeyfobMutation } =
  serverApi.injectEndpoints({
    endpoints: build => ({
      validateKeyfob: build.mutation({
        query: data => ({ method: 'POST', url: '/keyfobs/validate', data }),
      }),
      disableKeyfob: build.mutation({
        query: ({ uid, reason }) => ({
          method: 'PATCH',
          url: `/keyfobs/${uid}`,
          data: { status: 'disabled', reason },
        }),
      }),
    }),
  });
