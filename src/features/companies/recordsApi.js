import { api } from '../../api';

const recordsApi = api.injectEndpoints({
  endpoints: build => ({
    listRecordPages: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
        refetchCachedPages: false,
      },
      query: ({ queryArg: { creditCode, dimension }, pageParam }) => ({
        url: `/companies/${encodeURIComponent(creditCode)}/dimensions/${encodeURIComponent(dimension)}`,
        params: { cursor: pageParam ?? undefined },
      }),
    }),
  }),
});

export const { useListRecordPagesInfiniteQuery } = recordsApi;
