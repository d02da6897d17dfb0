import { screen, userEvent } from '@testing-library/react-native';

import { renderApp, renderScreen } from '../../../testing';
import {
  COMPANY_NAME,
  CREDIT_CODE,
  LINKED_CREDIT_CODE,
} from '../../../testing/companyFixtures';
import {
  createAlert,
  createMonitoringRoutes,
  createWatch,
} from '../../../testing/monitoringFixtures';
import { HomeScreen } from '../../home/screens/HomeScreen';

const alerts = [createAlert(2), createAlert(1)];
const routes = createMonitoringRoutes({
  alerts,
  watches: [
    createWatch({
      creditCode: LINKED_CREDIT_CODE,
      name: '宁波砚川新材料有限公司',
    }),
    createWatch({ unreadAlerts: alerts }),
  ],
});

test('the Monitoring tab states the unread count', async () => {
  await renderApp({ routes });
  expect(
    await screen.findByRole('tab', { name: 'Monitoring, 2 unread' }),
  ).toBeOnTheScreen();
});

test('Home has tiles only for companies with unread alerts', async () => {
  await renderScreen(HomeScreen, { routes });
  expect(await screen.findByText('2 new')).toBeOnTheScreen();
  expect(screen.queryByText('宁波砚川新材料有限公司')).toBeNull();
});

test("a Home tile opens that company's alerts", async () => {
  const { onNavigate } = await renderScreen(HomeScreen, { routes });
  await userEvent.press(await screen.findByText(COMPANY_NAME));
  expect(onNavigate).toHaveBeenCalledWith('Monitoring', {
    companyCode: CREDIT_CODE,
  });
});
