import { api } from '../../../api';

const LIST_TAG = { type: 'statements', id: 'list' };

const getStatementTag = id => ({ type: 'statements', id });

/** Stores the response of `analyseStatement` as that of `getAnalysis`. */
async function cacheAnalysis({ statementId }, { dispatch, queryFulfilled }) {
  const response = await queryFulfilled.catch(() => null);
  if (response === null) return;
  dispatch(
    api.util.upsertQueryEntries([
      {
        endpointName: 'getAnalysis',
        arg: { statementId },
        value: response.data,
      },
    ]),
  );
}

export const statementsApi = api
  .injectEndpoints({
    endpoints: build => ({
      listStatementPages: build.infiniteQuery({
        infiniteQueryOptions: {
          initialPageParam: '',
          getNextPageParam: lastPage => lastPage.nextCursor,
        },
        query: ({ pageParam }) => ({
          url: '/statements',
          params: { cursor: pageParam || undefined },
        }),
        providesTags: [LIST_TAG],
      }),
      uploadStatementFiles: build.mutation({
        query: ({ formData, idempotencyKey, onUploadProgress }) => ({
          url: '/statements/uploads',
          method: 'POST',
          body: formData,
          // Without Content-Type, axios on React Native declares a URL-encoded body.
          headers: {
            'Content-Type': 'multipart/form-data',
            'Idempotency-Key': idempotencyKey,
          },
          // An upload on a weak connection takes minutes; the user can abort it.
          timeout: 0,
          onUploadProgress,
        }),
        invalidatesTags: [LIST_TAG],
      }),
    }),
  })
  .enhanceEndpoints({
    endpoints: {
      // No statement changes the chart of accounts.
      listAccounts: { providesTags: [] },
      getStatement: {
        providesTags: (result, error, { statementId }) => [
          getStatementTag(statementId),
        ],
      },
      // analyseStatement follows every update and invalidates for both.
      updateStatement: { invalidatesTags: [] },
      analyseStatement: {
        invalidatesTags: (result, error, { statementId }) => [
          LIST_TAG,
          getStatementTag(statementId),
        ],
        onQueryStarted: cacheAnalysis,
      },
      // The generated tag would also refetch the deleted statement, which is a 404.
      deleteStatement: { invalidatesTags: [LIST_TAG] },
    },
  });
