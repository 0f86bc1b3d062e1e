import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { RootStackParamList } from './routes';
import { SCREEN_LOADERS } from './screenLoaders';
import { ScreenStoreProvider } from './ScreenStoreProvider';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** iOS 26 starts swipe-back anywhere on the screen, which would cancel rightward drags. */
const DRAG_SCREEN_OPTIONS = { gestureEnabled: false };

export function RootNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator
      initialRouteName="Wheel"
      screenOptions={{ headerShown: false, animation }}
      screenLayout={({ navigation, children }) => (
        <ScreenStoreProvider navigation={navigation}>{children}</ScreenStoreProvider>
      )}
    >
      <Stack.Screen
        name="Wheel"
        getComponent={SCREEN_LOADERS.Wheel}
        options={DRAG_SCREEN_OPTIONS}
      />
      <Stack.Screen
        name="Trecena"
        getComponent={SCREEN_LOADERS.Trecena}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen
        name="Puzzle"
        getComponent={SCREEN_LOADERS.Puzzle}
        options={DRAG_SCREEN_OPTIONS}
      />
      <Stack.Screen
        name="Solve"
        getComponent={SCREEN_LOADERS.Solve}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="Daily" getComponent={SCREEN_LOADERS.Daily} />
      <Stack.Screen name="FieldNotes" getComponent={SCREEN_LOADERS.FieldNotes} />
      <Stack.Screen name="PuzzleGuide" getComponent={SCREEN_LOADERS.PuzzleGuide} />
      <Stack.Screen name="Technique" getComponent={SCREEN_LOADERS.Technique} />
      <Stack.Screen name="Article" getComponent={SCREEN_LOADERS.Article} />
      <Stack.Screen name="Shop" getComponent={SCREEN_LOADERS.Shop} />
      <Stack.Screen name="Settings" getComponent={SCREEN_LOADERS.Settings} />
      <Stack.Screen name="Language" getComponent={SCREEN_LOADERS.Language} />
      <Stack.Screen name="Document" getComponent={SCREEN_LOADERS.Document} />
      <Stack.Screen name="Account" getComponent={SCREEN_LOADERS.Account} />
    </Stack.Navigator>
  );
}
