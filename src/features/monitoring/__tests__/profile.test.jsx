import {
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';

import { createErrorResponse, renderScreen } from '../../../testing';
import {
  createCompanyRoutes,
  createProfile,
  createRecord,
  CREDIT_CODE,
  PROFILE_ROUTE,
} from '../../../testing/companyFixtures';
import {
  createMonitoringRoutes,
  createWatch,
} from '../../../testing/monitoringFixtures';
import { CompanyProfileScreen } from '../../companyProfile/screens/CompanyProfileScreen';

const PROFILE = createProfile({
  summaries: {
    litigation: {
      count: 9,
      records: ['1', '2', '3'].map(itemId => createRecord(itemId)),
    },
  },
});

const renderProfile = (routes, params) =>
  renderScreen(CompanyProfileScreen, {
    params: { creditCode: CREDIT_CODE, ...params },
    routes: { ...createCompanyRoutes(PROFILE), ...routes },
  });

const findButton = name => screen.findByRole('button', { name, busy: false });

test('Monitor watches the company', async () => {
  const { server } = await renderProfile();
  server.routes['POST /watches'] = () => {
    const watches = [createWatch()];
    Object.assign(server.routes, createMonitoringRoutes({ watches }));
    return watches[0];
  };
  await userEvent.press(await findButton('Monitor'));
  expect(await findButton('Unmonitor')).toBeEnabled();
  expect(server.getRequests('POST /watches')[0].body).toEqual({
    companyCode: CREDIT_CODE,
  });
});

test('watching asks for push permission', async () => {
  const { services } = await renderProfile({ 'POST /watches': createWatch() });
  const button = await findButton('Monitor');
  services.push.register.mockClear();
  await userEvent.press(button);
  await waitFor(() => expect(services.push.register).toHaveBeenCalledTimes(1));
});

test('Unmonitor removes the watch', async () => {
  const { server } = await renderProfile(
    createMonitoringRoutes({ watches: [createWatch()] }),
  );
  server.routes[`DELETE /watches/${CREDIT_CODE}`] = () => {
    Object.assign(server.routes, createMonitoringRoutes());
  };
  await userEvent.press(await findButton('Unmonitor'));
  expect(await findButton('Monitor')).toBeEnabled();
});

test('a full watch list refuses the company', async () => {
  await renderProfile({
    'POST /watches': createErrorResponse(409, 'watch_list_full'),
  });
  await userEvent.press(await findButton('Monitor'));
  expect(await screen.findByText('Watch list full (100)')).toBeOnTheScreen();
});

test('Monitor is disabled offline', async () => {
  const { setOnline } = await renderProfile();
  await findButton('Monitor');
  await setOnline(false);
  expect(await findButton('Monitor')).toBeDisabled();
});

describe('opened from an alert', () => {
  const dimension = 'litigation';

  test.each(['2', '9'])('highlights record %s once', async itemId => {
    await renderProfile(
      { [`${PROFILE_ROUTE}/dimensions/litigation/9`]: createRecord('9') },
      { dimension, itemId },
    );
    const target = within(await screen.findByTestId('target-record'));
    expect(target.getByText(`Case ${itemId}`)).toBeOnTheScreen();
    expect(screen.getAllByText(`Case ${itemId}`)).toHaveLength(1);
  });

  test('states that a missing record is no longer listed', async () => {
    await renderProfile({}, { dimension, itemId: '9' });
    expect(await screen.findByText(/no longer listed here/)).toBeOnTheScreen();
  });
});
