import { registerRootComponent } from 'expo';

import App from './src/App';
import { createPhoneServices } from './src/services/phoneServices';

const services = createPhoneServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

registerRootComponent(() => <App services={services} />);
