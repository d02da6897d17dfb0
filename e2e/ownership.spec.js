import { openCompany, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const COMPANY = {
  name: '杭州澜屿精密科技有限公司',
  creditCode: '91330108MA2XK7LY4R',
};
const PARENT_NAME = '杭州澜屿控股集团有限公司';
const GRANDPARENT_NAME = '杭州知远投资管理有限公司';

test('the Ownership tab names the controller and its chain offline', async ({
  app,
  context,
}) => {
  await openCompany(app, COMPANY);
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
  await openCompany(app, COMPANY);
  await openTab(app, 'Ownership');
  await pressButton(app, 'Expand');

  await pressButton(app, new RegExp(`^${PARENT_NAME}`));
  await pressButton(app, 'Holders');
  await pressButton(app, 'Fit to screen');
  await pressButton(app, new RegExp(`^${GRANDPARENT_NAME}`));
  await app.getByTestId('selected-party').click();

  await expect(
    app.getByRole('heading', { name: GRANDPARENT_NAME }),
  ).toBeVisible();
});
