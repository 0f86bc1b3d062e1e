import { useCallback, useSyncExternalStore } from 'react';

import type { RootNavigation, RouteName } from './routes';

/** For components outside the navigator. Undefined until the navigator is ready. */
export function useCurrentRouteName(navigation: RootNavigation): RouteName | undefined {
  const subscribe = useCallback(
    (listener: () => void) => navigation.addListener('state', listener),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () =>
    navigation.isReady() ? navigation.getCurrentRoute()?.name : undefined,
  );
}
