import '../i18n/pluralPolyfill';

import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';

import { matchLocale } from '../i18n/locales';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/useServices';
import { fontAssets } from '../theme/fonts';
import { Game, type GameProps } from './Game';
import { PresentationProvider } from './PresentationProvider';
import { RecoveryScreen } from './RecoveryScreen';
import { useStartup } from './useStartup';

interface AppRootProps extends GameProps {
  services: Services;
}

/** The whole app below the safe-area provider. The splash screen stays until it has loaded. */
export function AppRoot({ services, onReady }: AppRootProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { startup, retryStartup } = useStartup(services);
  // After a font error, text falls back to the system font.
  const isLoading = startup.kind === 'loading' || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        {startup.kind === 'started' ? (
          <StoreProvider store={startup.store}>
            <Game onReady={onReady} />
          </StoreProvider>
        ) : (
          <PresentationProvider
            locale={matchLocale(services.locale.getLanguageTags())}
            theme="system"
          >
            <RecoveryScreen reason={startup.kind} onRetry={retryStartup} />
          </PresentationProvider>
        )}
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
