import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createProductionServices } from './src/services/adapters/productionServices';

void preventAutoHideAsync();

const services = createProductionServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
});

registerRootComponent(() => createElement(App, { services }));
