import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { useAppStore } from '../state/hooks';
import type { AppStore } from '../state/store';
import type { RootStackParamList } from './routes';

type ScreenNavigation = Pick<
  NativeStackNavigationProp<RootStackParamList>,
  'isFocused' | 'addListener'
>;

function createScreenStore(store: AppStore, navigation: ScreenNavigation): AppStore {
  return {
    ...store,
    subscribe(listener) {
      const unsubscribers = [
        store.subscribe(() => {
          if (navigation.isFocused()) listener();
        }),
        navigation.addListener('focus', listener),
        // An iOS swipe-back shows the screen before it has the focus.
        navigation.addListener('transitionStart', listener),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

interface ScreenStoreProviderProps {
  navigation: ScreenNavigation;
  children: ReactNode;
}

/**
 * Suspends a screen's store subscriptions while another screen covers it, so that a move, a hint
 * or a Seal renders only the screen on top. `getState` and `dispatch` are unaffected.
 */
export function ScreenStoreProvider({
  navigation,
  children,
}: ScreenStoreProviderProps): ReactElement {
  const store = useAppStore();
  const screenStore = useMemo(() => createScreenStore(store, navigation), [store, navigation]);
  return <Provider store={screenStore}>{children}</Provider>;
}
