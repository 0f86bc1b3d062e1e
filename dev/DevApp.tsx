import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppRoot } from '../src/shell/AppRoot';
import type { AppHandle } from '../src/shell/Game';
import { createDevCommands, type DevCommands } from './devCommands';
import type { DevEnvironment } from './devEnvironment';
import { DevPanel } from './panel/DevPanel';
import { SimulatedSafeArea } from './stand-ins/SimulatedSafeArea';

export interface DevHandle extends AppHandle {
  services: DevEnvironment['services'];
  /** Undefined when the app uses a real server. */
  fakeApi: DevEnvironment['fakeApi'];
  commands: DevCommands;
}

declare global {
  interface Window {
    /** For browser tests and the developer console. Set once the navigator is ready. */
    daystone: DevHandle;
  }
}

const SafeArea = Platform.OS === 'web' ? SimulatedSafeArea : SafeAreaProvider;

export function DevApp({ environment }: { environment: DevEnvironment }): ReactElement {
  const { services, fakeApi, devStore, options } = environment;
  const [commands, setCommands] = useState<DevCommands>();

  function handleReady(app: AppHandle): void {
    const appCommands = createDevCommands(app, services);
    window.daystone = { ...app, services, fakeApi, commands: appCommands };
    setCommands(appCommands);
  }

  return (
    <SafeArea>
      <View style={styles.root}>
        <AppRoot services={services} onReady={handleReady} />
        <devStore.Overlay />
        {commands && !options.isPanelHidden && (
          <DevPanel environment={environment} commands={commands} />
        )}
      </View>
    </SafeArea>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
