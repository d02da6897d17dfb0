import { api } from '../../../api';
import { downloadFile } from '../../../api/downloadFile';

/** The `source` of `listArticlePages` that lists bookmarks instead of a track. */
export const BOOKMARKS = 'bookmarks';

/** Builds an `onQueryStarted` that shows a change at once and undoes it on failure. */
const createOptimisticUpdate =
  createPatch =>
  (argument, { dispatch, queryFulfilled }) => {
    const patch = dispatch(createPatch(argument));
    queryFulfilled.catch(patch.undo);
  };

export const learningApi = api
  .injectEndpoints({
    endpoints: build => ({
      listArticlePages: build.infiniteQuery({
        infiniteQueryOptions: {
          initialPageParam: '',
          getNextPageParam: lastPage => lastPage.nextCursor,
        },
        query: ({ queryArg: source, pageParam }) => {
          const cursor = pageParam || undefined;
          return source === BOOKMARKS
            ? { url: '/articles/bookmarks', params: { cursor } }
            : { url: '/articles', params: { track: source, cursor } };
        },
        providesTags: ['articles'],
      }),
      // A query, so that components that show one image share one download.
      getImageUri: build.query({
        serializeQueryArgs: ({ queryArgs: image }) => ({ id: image.id }),
        queryFn: async ({ id, url, mediaType }, { dispatch, extra }) => {
          const name = mediaType.replace('/', '.');
          const file = { id, url, name, mimeType: mediaType };
          try {
            await dispatch(downloadFile(file));
            return { data: await extra.services.files.getUri(file) };
          } catch ({ status = null, code = 'storage_failed' }) {
            return { error: { status, code } };
          }
        },
      }),
    }),
  })
  .enhanceEndpoints({
    endpoints: {
      updateArticleProgress: {
        onQueryStarted: createOptimisticUpdate(
          ({ articleId, progressUpdate }) =>
            api.util.updateQueryData('getArticle', { articleId }, article => {
              Object.assign(article, progressUpdate);
            }),
        ),
      },
      updateLiveReminder: {
        onQueryStarted: createOptimisticUpdate(
          ({ liveSessionId, reminderUpdate }) =>
            api.util.updateQueryData('listLiveSessions', undefined, list => {
              const item = list.items.find(({ id }) => id === liveSessionId);
              if (item) item.hasReminder = reminderUpdate.enabled;
            }),
        ),
      },
    },
  });
