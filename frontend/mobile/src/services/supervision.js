import { MAX_PAGE_SIZE } from '@badlo/domain/schemas/fields';
import { definePagedQuery, serverApi } from './serverApi';

async function fetchAllStaff(_argument, _api, _options, sendQuery) {
  const staff = [];
  let cursor;
  do {
    const { data, error } = await sendQuery({
      url: '/staff',
      params: { cursor, limit: MAX_PAGE_SIZE },
    });
    if (error) return { error };
    staff.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return { data: staff };
}

const supervisionApi = serverApi.injectEndpoints({
  endpoints: build => ({
    listAuditEntries: definePagedQuery(build, params => ({
      url: '/audit',
      params: { ...params, limit: 25 },
    })),
    listStaff: build.query({ queryFn: fetchAllStaff }),
  }),
});

export const { useListStaffQuery } = supervisionApi;
export const auditLogEndpoint = supervisionApi.endpoints.listAuditEntries;
