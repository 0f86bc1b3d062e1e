import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useServices } from '../services/useServices';
import { useTheme } from '../theme';
import type { RootNavigation, RootStackParamList } from './routes';

interface AppNavigationContainerProps {
  onReady: (navigation: RootNavigation) => void;
  children: ReactNode;
}

/** Themes the navigator, and opens Daily when the player taps a reminder. */
export function AppNavigationContainer({
  onReady,
  children,
}: AppNavigationContainerProps): ReactElement {
  const { notifications } = useServices();
  const { scheme, colors } = useTheme();
  const navigation = useNavigationContainerRef<RootStackParamList>();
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
    onReady(navigation);
  }

  return (
    <NavigationContainer ref={navigation} theme={navigationTheme} onReady={handleReady}>
      {children}
    </NavigationContainer>
  );
}
