import { api } from '../../api';

export const { useSearchCompanyPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    searchCompanyPages: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/companies',
        params: { ...queryArg, cursor: pageParam ?? undefined },
      }),
    }),
  }),
});
