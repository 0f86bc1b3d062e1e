import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useServices } from '../services/useServices';
import { useTheme } from '../theme';
import type { RootStackParamList } from './routes';

interface AppNavigationContainerProps {
  navigation: NavigationContainerRefWithCurrent<RootStackParamList>;
  onReady: () => void;
  children: ReactNode;
}

/** Themes the navigator, and opens Daily when the player taps a reminder. */
export function AppNavigationContainer({
  navigation,
  onReady,
  children,
}: AppNavigationContainerProps): ReactElement {
  const { notifications } = useServices();
  const { scheme, colors } = useTheme();
  const [isReady, setIsReady] = useState(false);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [scheme, colors],
  );

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    return notifications.subscribeToOpen(() =>
      navigation.navigate('Daily', undefined, { pop: true }),
    );
  }, [isReady, navigation, notifications]);

  function handleReady(): void {
    setIsReady(true);
    onReady();
  }

  return (
    <NavigationContainer ref={navigation} theme={navigationTheme} onReady={handleReady}>
      {children}
    </NavigationContainer>
  );
}
