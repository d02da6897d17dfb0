import { fireEventAsync, screen } from '@testing-library/react-native';

import { createErrorResponse, renderScreen } from '../../../testing';
import { setAppState } from '../../../testing/appState';
import { BookmarksScreen } from '../screens/BookmarksScreen';
import { LearningScreen } from '../screens/LearningScreen';
import { createArticle, pressButton } from './fixtures';

const PROGRESS = {
  completedCount: 3,
  totalCount: 10,
  percent: 30,
  nextArticle: { id: 'a4', title: 'Risk listings' },
};

const renderTab = (tab, response, options) =>
  renderScreen(LearningScreen, {
    params: { tab },
    routes: { 'GET /articles': response },
    ...options,
  });

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('selecting a tab lists its track', async () => {
  await renderTab(undefined, ({ params }) => ({
    items: [createArticle({ title: `About ${params.track}` })],
  }));
  await screen.findByText('About news');

  await fireEventAsync.press(screen.getByRole('tab', { name: 'Expert track' }));

  expect(await screen.findByText('About expert')).toBeOnTheScreen();
  expect(screen.queryByText('About news')).toBeNull();
});

test('a track shows its percentage and continues at the next article', async () => {
  const { onNavigate } = await renderTab('newcomer', {
    items: [createArticle()],
    progress: PROGRESS,
  });

  await pressButton('Continue: Risk listings');

  expect(screen.getByText('30%')).toBeOnTheScreen();
  expect(onNavigate).toHaveBeenCalledWith('Article', { articleId: 'a4' });
});

test('a completed track has nothing to continue', async () => {
  await renderTab('newcomer', {
    items: [createArticle({ completed: true })],
    progress: { ...PROGRESS, percent: 100, nextArticle: null },
  });

  await screen.findByText('You have completed every article in this track.');
  expect(screen.queryByText('Continue')).toBeNull();
});

test("only today's explainer is tagged", async () => {
  const publishedAt = '2026-03-02T04:00:00Z';
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(publishedAt));
  await renderTab('picture', {
    items: [
      createArticle({ track: 'picture', publishedAt }),
      createArticle({ track: 'picture', id: 'a2' }),
    ],
  });

  expect(await screen.findAllByText('Today')).toHaveLength(1);
});

test('a failed list loads on retry', async () => {
  const { server } = await renderTab('news', createErrorResponse(500, 'x'));
  await screen.findByText("Couldn't load this");
  server.routes['GET /articles'] = { items: [] };

  await pressButton('Try again');

  expect(await screen.findByText('No news yet')).toBeOnTheScreen();
});

test('a list that was opened offline loads on reconnection', async () => {
  const { setOnline } = await renderTab(
    'news',
    { items: [] },
    { isOnline: false },
  );
  await screen.findByText('Offline');

  await setOnline(true);

  expect(await screen.findByText('No news yet')).toBeOnTheScreen();
});

test.each([
  [59, 1],
  [60, 2],
])(
  'returning after %i s makes %i requests in all',
  async (seconds, expectedCount) => {
    const { server } = await renderTab('news', { items: [] });
    await screen.findByText('No news yet');
    const startTime = Date.now();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(startTime);
    await setAppState('background');

    clock.mockReturnValue(startTime + seconds * 1000);
    await setAppState('active');

    expect(server.getRequests('GET /articles')).toHaveLength(expectedCount);
  },
);

test('a bookmark opens its article', async () => {
  const { onNavigate } = await renderScreen(BookmarksScreen, {
    routes: { 'GET /articles/bookmarks': { items: [createArticle()] } },
  });

  await pressButton(/Reading a record/);

  expect(onNavigate).toHaveBeenCalledWith('Article', { articleId: 'a1' });
});
