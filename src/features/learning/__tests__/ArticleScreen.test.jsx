import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createErrorResponse, renderScreen } from '../../../testing';
import { ArticleScreen } from '../screens/ArticleScreen';
import {
  createArticle,
  createImage,
  findButton,
  pressButton,
} from './fixtures';

const PROGRESS_ROUTE = 'PATCH /articles/a1/progress';

function renderArticle(fields, routes) {
  const article = createArticle(fields);
  return renderScreen(ArticleScreen, {
    params: { articleId: 'a1' },
    routes: {
      'GET /articles/a1': () => ({ ...article }),
      [PROGRESS_ROUTE]: ({ body }) => ({ ...Object.assign(article, body) }),
      ...Object.fromEntries(
        article.images.map(({ url }) => [`GET ${url}`, []]),
      ),
      ...routes,
    },
  });
}

test('headings and tables are rendered from Markdown', async () => {
  await renderArticle({
    body: '## Status\n\n| Wording | Meaning |\n| - | - |\n| 吊销 | **Revoked** |',
  });

  await screen.findByRole('heading', { name: 'Status' });
  expect(screen.getByText('Revoked')).toBeOnTheScreen();
  expect(screen.queryByText(/[|*#]/)).toBeNull();
});

test('only an https link opens', async () => {
  await renderArticle({
    body: '[secure](https://example.test/a) [plain](http://example.test) [call](tel:1)',
  });

  await fireEventAsync.press(await screen.findByRole('link'));

  expect(Linking.openURL.mock.calls).toEqual([['https://example.test/a']]);
});

test('a stored image is shown from its file, and a remote image as its caption', async () => {
  await renderArticle({
    images: [createImage('chart')],
    body: '![Stakes](chart)\n\n![Remote](https://example.test/a.png)',
  });

  const image = await screen.findByLabelText('Drawing of chart');
  expect(image).toHaveProp('source', { uri: 'file:///chart' });
  expect(screen.getByText('Remote')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Enlarge/ })).toHaveLength(1);
});

test('a failed image shows its alt text', async () => {
  await renderArticle(
    { images: [createImage('chart')], body: '![Stakes](chart)' },
    { 'GET /articles/a1/images/chart': createErrorResponse(500, 'x') },
  );

  expect(await screen.findByText('Drawing of chart')).toBeOnTheScreen();
});

test.each([
  ['Bookmark', 'Saved', { bookmarked: true }],
  ['Mark completed', 'Completed', { completed: true }],
])('"%s" is saved', async (label, expectedLabel, expectedBody) => {
  const { server } = await renderArticle();

  await pressButton(label);

  await findButton(expectedLabel);
  expect(server.getRequests(PROGRESS_ROUTE)[0].body).toEqual(expectedBody);
});

test('a failed completion is reported and undone', async () => {
  await renderArticle({}, { [PROGRESS_ROUTE]: createErrorResponse(500, 'x') });

  await pressButton('Mark completed');

  await screen.findByText("Couldn't save the change");
  expect(await findButton('Mark completed')).toBeEnabled();
});

test('an opened explainer stores all its pages', async () => {
  const images = ['p1', 'p2', 'p3', 'p4'].map(createImage);
  const { services } = await renderArticle({ track: 'picture', images });

  await waitFor(() => expect(services.files.save).toHaveBeenCalledTimes(4));
});

test('the buttons turn the pages of an explainer', async () => {
  const images = ['p1', 'p2'].map(createImage);
  await renderArticle({ track: 'picture', images });

  await pressButton('Next picture');

  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  expect(await findButton('Next picture')).toBeDisabled();
});

test('an opened article is readable after an offline restart', async () => {
  await renderArticle();
  await screen.findByText('Start with the status.');
  await screen.unmountAsync();

  await renderScreen(ArticleScreen, {
    params: { articleId: 'a1' },
    isOnline: false,
  });

  await screen.findByText('Start with the status.');
  expect(screen.getByText(/^Offline – data as of/)).toBeOnTheScreen();
  expect(await findButton('Mark completed')).toBeDisabled();
});

test('an article in the other language says so', async () => {
  await renderArticle({ language: 'zh' });

  expect(await screen.findByText(/^Only the Chinese text/)).toBeOnTheScreen();
});

test('a withdrawn article is reported as unavailable', async () => {
  await renderScreen(ArticleScreen, { params: { articleId: 'a1' } });

  expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
});
