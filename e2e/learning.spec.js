import { getText, listItems, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { waitForResponseTo } from './support/responses';

const pressCard = (page, title) =>
  page.getByRole('button').filter({ hasText: title }).last().click();

async function openLearningTab(page, name) {
  await openTab(page, 'Learning');
  await openTab(page, name);
}

test('check 12: three of ten completed newcomer articles show 30%', async ({
  app,
}) => {
  await openLearningTab(app, 'Newcomer track');
  await expect(getText(app, '0 of 10 completed')).toBeVisible();
  await expect(getText(app, '0%')).toBeVisible();

  for (const completedCount of [1, 2, 3]) {
    await pressButton(app, /^(Start|Continue): /);
    await pressButton(app, 'Mark completed');
    await pressButton(app, 'Back');
    await expect(
      getText(app, `${completedCount} of 10 completed`),
    ).toBeVisible();
  }

  await expect(getText(app, '30%')).toBeVisible();
  await expect(
    app.getByRole('progressbar', { name: 'Newcomer track' }),
  ).toHaveAttribute('aria-valuenow', '30');
});

test('a bookmarked article is listed in Bookmarks', async ({ api, app }) => {
  const [article] = await listItems(api, '/articles', { track: 'newcomer' });
  await openLearningTab(app, 'Newcomer track');
  await pressButton(app, /^Start: /);
  await waitForResponseTo(app, 'PATCH', /\/progress$/, () =>
    pressButton(app, 'Bookmark'),
  );
  await pressButton(app, 'Back');

  await pressButton(app, 'Bookmarks');

  await expect(getText(app, /^Newcomer track · /)).toHaveCount(1);
  await expect(getText(app, article.title)).toBeVisible();
});

test('an opened explainer shows its next page offline', async ({
  api,
  app,
}) => {
  const [explainer] = await listItems(api, '/articles', { track: 'picture' });
  const secondPage = app
    .getByTestId('gallery')
    .getByAltText(explainer.images[1].altText);
  await openLearningTab(app, 'Picture explainers');
  await pressCard(app, explainer.title);
  await expect(secondPage).toBeAttached();
  await expect(
    app.getByTestId('gallery').getByAltText(explainer.images[0].altText),
  ).toBeAttached();
  await pressButton(app, 'Back');

  await app.context().setOffline(true);
  await expect(getText(app, /^Offline – data as of/)).toBeVisible();
  await pressCard(app, explainer.title);
  await pressButton(app, 'Next picture');

  await expect(getText(app, /^Offline – data as of/)).toBeVisible();
  await expect(secondPage).toBeInViewport({ ratio: 0.9 });
});

test('a reminder is kept after a reload', async ({ app }) => {
  const reminder = app.getByRole('switch').first();
  await pressButton(app, 'Live courses');
  await waitForResponseTo(app, 'PUT', /\/reminder$/, () => reminder.click());

  await app.reload();
  await pressButton(app, 'Live courses');

  await expect(reminder).toBeChecked();
});

test('a live course opens its stream page', async ({ api, app }) => {
  const [{ watchUrl }] = await listItems(api, '/live');
  await app.route(watchUrl, route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Player</h1>' }),
  );

  await pressButton(app, 'Live courses');
  await pressButton(app, 'Watch live');

  await expect(app.frameLocator('iframe').getByText('Player')).toBeVisible();
  await expect(getText(app, 'Opening the course…')).toBeHidden();
});
