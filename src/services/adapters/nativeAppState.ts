import { AppState as NativeAppState } from 'react-native';

import type { AppState } from '../appState';

export const nativeAppState: AppState = {
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) =>
      listener(status === 'active'),
    );
    return () => subscription.remove();
  },
};
