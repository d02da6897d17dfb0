import { api } from '../../../api';

export const referralsApi = api.injectEndpoints({
  endpoints: build => ({
    listReferralPages: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: page => page.nextCursor,
      },
      query: ({ pageParam }) => ({
        url: '/referrals',
        params: { cursor: pageParam || undefined },
      }),
      providesTags: ['referrals'],
    }),
  }),
});
