import { getText, pressButton, searchCompanies } from './support/actions';
import { CLEAN_COMPANY } from './support/companies';
import { expect, test } from './support/fixtures';

const ZHEJIANG_COMPANY = /杭州澜屿控股集团有限公司/;
const JIANGSU_COMPANY = /苏州澜屿机器人技术有限公司/;

// A row of the sliding sheet that moves during a press receives no click.
test.use({ reducedMotion: 'reduce' });

const getResult = (page, name) => page.getByRole('button', { name });

test('a province filter narrows the results until it is removed', async ({
  app,
}) => {
  await searchCompanies(app, '澜屿');
  await expect(getResult(app, ZHEJIANG_COMPANY)).toBeVisible();

  await pressButton(app, 'Filters');
  await pressButton(app, 'Province, Any');
  await app.getByRole('radio', { name: 'Jiangsu' }).click();
  await pressButton(app, 'Show results');

  await expect(getResult(app, JIANGSU_COMPANY)).toBeVisible();
  await expect(getResult(app, ZHEJIANG_COMPANY)).toBeHidden();

  await pressButton(app, 'Remove filter Province: Jiangsu');

  await expect(getResult(app, ZHEJIANG_COMPANY)).toBeVisible();
});

test('pinyin finds a company and says so', async ({ app }) => {
  await searchCompanies(app, 'ningboyanchuan');

  await expect(getResult(app, CLEAN_COMPANY.name).first()).toContainText(
    'Matched by pinyin',
  );
});

test('a former name finds a company and is shown as the reason', async ({
  app,
}) => {
  await searchCompanies(app, '东岭生化制品');

  await expect(
    getText(app, 'Former name: 武汉东岭生化制品有限公司'),
  ).toBeVisible();
});
