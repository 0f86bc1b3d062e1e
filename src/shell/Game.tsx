import { useNavigationContainerRef } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppNavigationContainer } from '../navigation/AppNavigationContainer';
import { RootNavigator } from '../navigation/RootNavigator';
import type { RootNavigation, RootStackParamList } from '../navigation/routes';
import { useServices } from '../services/useServices';
import { selectLocale, selectThemePreference } from '../settings/settingsSlice';
import { useAppSelector, useAppStore } from '../state/hooks';
import type { AppStore } from '../state/store';
import { DeferredBackupChooser } from './DeferredBackupChooser';
import { ErrorBoundary } from './ErrorBoundary';
import { PresentationProvider } from './PresentationProvider';
import { SaveBanner } from './SaveBanner';

export interface AppHandle {
  store: AppStore;
  navigation: RootNavigation;
}

export interface GameProps {
  /** Called when the navigator has mounted. */
  onReady?: (handle: AppHandle) => void;
}

/** The navigator and what is drawn above it. The store is outside, and survives a render error. */
export function Game({ onReady }: GameProps): ReactElement {
  const { monitoring, timePicker } = useServices();
  const store = useAppStore();
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const locale = useAppSelector(selectLocale);
  const theme = useAppSelector(selectThemePreference);
  return (
    <PresentationProvider locale={locale} theme={theme}>
      <ErrorBoundary monitoring={monitoring}>
        <AppNavigationContainer
          navigation={navigation}
          onReady={() => onReady?.({ store, navigation })}
        >
          <RootNavigator />
          <DeferredBackupChooser navigation={navigation} />
        </AppNavigationContainer>
        {timePicker.Host && <timePicker.Host />}
        <SaveBanner />
      </ErrorBoundary>
    </PresentationProvider>
  );
}
