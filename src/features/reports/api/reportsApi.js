import { api } from '../../../api';

const LIST_TAG = { type: 'reports', id: 'list' };

export const reportsApi = api
  .injectEndpoints({
    endpoints: build => ({
      listReportPages: build.infiniteQuery({
        infiniteQueryOptions: {
          initialPageParam: '',
          getNextPageParam: lastPage => lastPage.nextCursor,
        },
        query: ({ pageParam }) => ({
          url: '/reports',
          params: { cursor: pageParam || undefined },
        }),
        providesTags: [LIST_TAG],
      }),
    }),
  })
  .enhanceEndpoints({
    endpoints: {
      // A phone user's first report also sets the account's report address.
      createReport: { invalidatesTags: ['reports', 'account'] },
      // The generated tag would also refetch the deleted report, which is a 404.
      deleteReport: { invalidatesTags: [LIST_TAG] },
    },
  });

/** Returns a thunk that removes `reportId` from the loaded list pages. */
export function removeReportFromList(reportId) {
  return reportsApi.util.updateQueryData('listReportPages', undefined, list => {
    for (const page of list.pages) {
      page.items = page.items.filter(report => report.id !== reportId);
    }
  });
}
