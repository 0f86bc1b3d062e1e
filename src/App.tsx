import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from './services/services';
import { AppRoot } from './shell/AppRoot';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppRoot services={services} />
    </SafeAreaProvider>
  );
}
