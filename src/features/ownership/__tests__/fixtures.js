import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../testing';
import {
  COMPANY_NAME,
  createCompanyParty,
  createCompanyRoutes,
  createOwnership,
  createPersonParty,
  createProfile,
  CREDIT_CODE,
  LINKED_CREDIT_CODE,
} from '../../../testing/companyFixtures';

export const FOUNDER = createPersonParty('沈知远');
export const PARENT = createCompanyParty(
  '宁波砚川新材料有限公司',
  LINKED_CREDIT_CODE,
);
export const HOLDERS = [
  [FOUNDER, '60'],
  [PARENT, '40'],
];

export function createHolders(...shareRatios) {
  return shareRatios.map((ratio, index) => [
    createPersonParty(`Holder ${index}`),
    ratio,
  ]);
}

/** Renders a screen of the company whose profile has `ownership`. */
export async function renderWithOwnership(
  component,
  ownership,
  { params, routes, summaries } = {},
) {
  const profile = createProfile({
    ownership: createOwnership(ownership),
    summaries,
  });
  const result = await renderScreen(component, {
    params: { creditCode: CREDIT_CODE, ...params },
    routes: { ...createCompanyRoutes(profile), ...routes },
  });
  await screen.findAllByText(COMPANY_NAME);
  return result;
}
