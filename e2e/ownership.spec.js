import { openCompany, openTab, pressButton } from './support/actions';
import { MOCKUP_COMPANY } from './support/companies';
import { expect, test } from './support/fixtures';

const PARENT_NAME = '杭州澜屿控股集团有限公司';
const GRANDPARENT_NAME = '杭州知远投资管理有限公司';

// A node that moves between the press and its release receives no click.
test.use({ reducedMotion: 'reduce' });

const getNode = (page, name) =>
  page.getByTestId('graph-canvas').getByRole('button', { name });

test('the Ownership tab names the controller and its chain offline', async ({
  app,
  context,
}) => {
  await openCompany(app, MOCKUP_COMPANY);
  await context.setOffline(true);

  await openTab(app, 'Ownership');

  await expect(app.getByTestId('equity-card')).toContainText(/沈知远.*42%/);
  await expect(app.getByTestId('controller')).toContainText(
    new RegExp(`沈知远.*80%${GRANDPARENT_NAME}.*70%${PARENT_NAME}.*28%`),
  );
});

test('a graph node expands upwards and its holder opens a profile', async ({
  app,
}) => {
  await openCompany(app, MOCKUP_COMPANY);
  await openTab(app, 'Ownership');
  await pressButton(app, 'Expand');

  await getNode(app, PARENT_NAME).click();
  await pressButton(app, 'Holders');
  await expect(getNode(app, GRANDPARENT_NAME)).toBeAttached();
  await pressButton(app, 'Fit to screen');
  await getNode(app, GRANDPARENT_NAME).click();
  await expect(app.getByTestId('selected-party')).toContainText(
    GRANDPARENT_NAME,
  );
  await app.getByTestId('selected-party').click();

  await expect(
    app.getByRole('heading', { name: GRANDPARENT_NAME }),
  ).toBeVisible();
});
