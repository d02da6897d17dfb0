import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../testing';
import {
  createCompanyRoutes,
  createDescription,
  createProfile,
  createRecord,
  CREDIT_CODE,
} from '../../../testing/companyFixtures';
import { CompanyProfileScreen } from '../screens/CompanyProfileScreen';

const KEY = 'related_party_risks';
const DESCRIPTION = createDescription(KEY, 'Related-party risks', {
  previewFields: ['relationship'],
  fields: [
    {
      key: 'relationship',
      type: 'label',
      label: { en: 'Relationship', zh: '关联关系' },
    },
  ],
});

async function renderDimension(summary, language) {
  await renderScreen(CompanyProfileScreen, {
    language,
    params: { creditCode: CREDIT_CODE, dimension: KEY },
    routes: createCompanyRoutes(
      createProfile({ summaries: { [KEY]: summary } }),
      [DESCRIPTION],
    ),
  });
  return screen.findByTestId(`dimension-${KEY}`);
}

test("a label field is shown in the user's language", async () => {
  const payload = { relationship: { en: 'Subsidiary', zh: '子公司' } };
  const dimension = await renderDimension(
    { records: [createRecord('1', { payload })] },
    'zh',
  );
  expect(dimension).toHaveTextContent(/关联关系子公司/);
});

test('an undetermined dimension does not read as empty', async () => {
  const dimension = await renderDimension({ isUndetermined: true });
  expect(dimension).toHaveTextContent(/Not determined/);
  expect(dimension).not.toHaveTextContent(/No records found/);
});

test('a list with records and no coverage reads as partly checked', async () => {
  const dimension = await renderDimension({
    records: [createRecord('1')],
    coverage: [],
  });
  expect(dimension).toHaveTextContent(/Partly checked/);
  expect(dimension).not.toHaveTextContent(/Not checked/);
});
