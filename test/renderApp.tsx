import { CommonActions } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Route } from '../src/navigation/routes';
import { AppRoot } from '../src/shell/AppRoot';
import type { AppHandle } from '../src/shell/Game';
import { selectUnreadableRecordCount } from '../src/state/persistence/saveStatusSlice';
import type { TestStoreOptions } from './createTestStore';
import { createFakeServices, type FakeServices } from './fakes/fakeServices';
import { seedStorage } from './seedStorage';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const STARTUP_TIMEOUT_MS = 60_000;

export interface RenderAppOptions extends TestStoreOptions {
  /** Opened above the Wheel. */
  route?: Route;
}

export interface RenderedApp extends AppHandle {
  services: FakeServices;
  /** Unmounts the app without a final save, then launches it on the same services. */
  restart(route?: Route): Promise<RenderedApp>;
}

/** Renders the whole app on fake services, and resolves when the navigator is ready. */
export async function renderApp({
  savedState,
  services: overrides,
  route,
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const services = createFakeServices(overrides);
  seedStorage(services.storage, savedState ?? {});
  const app = await launchApp(services, route);
  if (savedState !== undefined && selectUnreadableRecordCount(app.store.getState()) > 0) {
    throw new Error(
      `savedState does not match its schema: ${JSON.stringify(services.monitoring.events)}`,
    );
  }
  return app;
}

/** Renders the app without waiting for the navigator, for tests of a failed start. */
export async function mountApp(
  services: FakeServices,
  onReady?: (handle: AppHandle) => void,
): Promise<void> {
  await render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <AppRoot services={services} onReady={onReady} />
    </SafeAreaProvider>,
  );
}

async function launchApp(services: FakeServices, route?: Route): Promise<RenderedApp> {
  let readyHandle: AppHandle | undefined;
  await mountApp(services, (handle) => {
    readyHandle = handle;
  });
  const hasRenderError = (): boolean =>
    services.monitoring.events.some(({ name }) => name === 'renderError');
  await waitFor(() => expect(readyHandle !== undefined || hasRenderError()).toBe(true), {
    timeout: STARTUP_TIMEOUT_MS,
  });
  if (readyHandle === undefined) {
    throw new Error(`The app failed to render: ${JSON.stringify(services.monitoring.events)}`);
  }

  const { store, navigation } = readyHandle;
  if (route !== undefined) {
    await act(async () => navigation.dispatch(CommonActions.navigate(route.name, route.params)));
  }
  return {
    store,
    navigation,
    services,
    async restart(nextRoute) {
      await screen.unmount();
      return launchApp(services, nextRoute);
    },
  };
}
