import { getText, listItems, openTab, pressButton } from '../support/actions';
import { rewriteResponses } from '../support/responses';
import { defineScreen } from './support/defineScreen';

const LIST_PATH = /^\/articles$/;
const ARTICLE_PATH = /^\/articles\/\w+$/;
const SESSION_PATH = /^\/live\/\w+$/;

const openLearning = ({ page, t }) =>
  openTab(page, t('navigation:tabs.Learning'));
const selectTrack = ({ page, t }, track) =>
  openTab(page, t(`learning:tracks.${track}`));
const getTitle = ({ page, data }) => getText(page, data.title);
const pressArticle = ({ page, data }) =>
  page.getByRole('button').filter({ hasText: data.title }).last().click();

async function openTrack(context, track) {
  await openLearning(context);
  await selectTrack(context, track);
}

async function listArticles({ api, t }, track) {
  const response = await api.get('/articles', {
    params: { track },
    headers: { 'Accept-Language': t.lng },
  });
  return (await response.json()).items;
}

const getFirstArticle = async (context, track) =>
  (await listArticles(context, track))[0];
const saveProgress = (api, { id }, data) =>
  api.patch(`/articles/${id}/progress`, { data });

/** The library is shared by all accounts, so an empty list is a rewritten response. */
const createEmptyState = (source, path) => ({
  prepare: ({ page }) =>
    rewriteResponses(page, path, () => ({ items: [], nextCursor: null })),
  getContent: ({ page, t }) =>
    getText(page, t(`learning:empty.${source}.title`)),
});

defineScreen('learning-news', {
  prepare: context => getFirstArticle(context, 'news'),
  open: openLearning,
  getContent: getTitle,
  requestPath: LIST_PATH,
  empty: createEmptyState('news', LIST_PATH),
});

defineScreen('learning-newcomer', {
  prepare: async context => {
    const articles = await listArticles(context, 'newcomer');
    for (const article of articles.slice(0, 3)) {
      await saveProgress(context.api, article, { completed: true });
    }
    await saveProgress(context.api, articles[1], { bookmarked: true });
    return articles[0];
  },
  navigate: openLearning,
  open: context => selectTrack(context, 'newcomer'),
  getContent: getTitle,
  empty: createEmptyState('newcomer', LIST_PATH),
});

for (const track of ['expert', 'picture']) {
  defineScreen(`learning-${track}`, {
    prepare: context => getFirstArticle(context, track),
    navigate: openLearning,
    open: context => selectTrack(context, track),
    getContent: getTitle,
    empty: createEmptyState(track, LIST_PATH),
  });
}

defineScreen('learning-live', {
  prepare: async ({ api }) => {
    const sessions = await listItems(api, '/live');
    const { id } = sessions.find(session => session.acceptsReminders);
    await api.put(`/live/${id}/reminder`, { data: { enabled: true } });
  },
  navigate: openLearning,
  open: context => selectTrack(context, 'live'),
  getContent: ({ page }) => page.getByRole('switch'),
  requestPath: /^\/live$/,
  empty: createEmptyState('live', /^\/live$/),
  contentHeight: 1100,
});

defineScreen('article', {
  prepare: context => getFirstArticle(context, 'newcomer'),
  navigate: context => openTrack(context, 'newcomer'),
  open: pressArticle,
  getContent: ({ page, data }) =>
    page.getByRole('heading', { name: data.title }),
  requestPath: ARTICLE_PATH,
  contentHeight: 1800,
});

defineScreen('article-explainer', {
  prepare: context => getFirstArticle(context, 'picture'),
  navigate: context => openTrack(context, 'picture'),
  open: pressArticle,
  getContent: ({ page }) => page.getByTestId('gallery').getByRole('img'),
});

defineScreen('article-images', {
  // No article of the library has a figure in its text.
  prepare: async context => {
    await rewriteResponses(context.page, ARTICLE_PATH, article => ({
      ...article,
      track: 'news',
      body: `![](${article.images[0].name})`,
    }));
    return getFirstArticle(context, 'picture');
  },
  navigate: async context => {
    await openTrack(context, 'picture');
    await pressArticle(context);
  },
  open: ({ page, t, data }) =>
    pressButton(
      page,
      t('learning:gallery.enlarge', { description: data.images[0].altText }),
    ),
  getContent: ({ page }) => page.getByTestId('gallery').getByRole('img'),
});

defineScreen('bookmarks', {
  prepare: async context => {
    let article;
    for (const track of ['news', 'newcomer', 'picture']) {
      article = await getFirstArticle(context, track);
      await saveProgress(context.api, article, {
        bookmarked: true,
        completed: track === 'newcomer',
      });
    }
    return article;
  },
  navigate: openLearning,
  open: ({ page, t }) => pressButton(page, t('learning:bookmarks')),
  getContent: getTitle,
  requestPath: /^\/articles\/bookmarks$/,
  empty: {
    getContent: ({ page, t }) =>
      getText(page, t('learning:empty.bookmarks.title')),
  },
});

defineScreen('live-session', {
  prepare: async ({ api, page }) => {
    const [{ watchUrl }] = await listItems(api, '/live');
    await page.route(watchUrl, route =>
      route.fulfill({ contentType: 'text/html', body: '<h1>Player</h1>' }),
    );
  },
  navigate: context => openTrack(context, 'live'),
  open: ({ page, t }) => pressButton(page, t('learning:live.watch')),
  getContent: ({ page }) => page.frameLocator('iframe').getByText('Player'),
  requestPath: SESSION_PATH,
  empty: {
    prepare: ({ page }) =>
      rewriteResponses(page, SESSION_PATH, session => ({
        ...session,
        watchUrl: null,
      })),
    getContent: ({ page, t }) =>
      getText(page, t('learning:live.opensAutomatically')),
  },
});
