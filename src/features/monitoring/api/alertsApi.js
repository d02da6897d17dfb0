import { api } from '../../../api';

export const alertsApi = api.injectEndpoints({
  endpoints: build => ({
    listAlertPages: build.infiniteQuery({
      query: ({ queryArg: filter, pageParam }) => ({
        url: '/alerts',
        params: { ...filter, cursor: pageParam ?? undefined },
      }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      providesTags: ['monitoring'],
    }),
  }),
});
