import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DevCommands } from '../devCommands';
import type { DevEnvironment } from '../devEnvironment';
import { SimulatorButton } from '../store/SimulatorButton';
import { PanelSections } from './PanelSections';

interface DevPanelProps {
  environment: DevEnvironment;
  commands: DevCommands;
}

/** Its opener is a tab inside the left screen margin, below the top bar, where no control is. */
export function DevPanel({ environment, commands }: DevPanelProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const [status, setStatus] = useState<'closed' | 'open' | 'hidden'>('closed');

  if (status === 'hidden') {
    return null;
  }
  if (status === 'closed') {
    return (
      <Pressable
        role="button"
        aria-label="Open the dev panel"
        onPress={() => setStatus('open')}
        style={[styles.opener, { top: insets.top + 60 }]}
      />
    );
  }
  return (
    <View style={[styles.panel, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <SimulatorButton label="Hide until reload" onPress={() => setStatus('hidden')} />
        <SimulatorButton label="Close" isFilled onPress={() => setStatus('closed')} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}
      >
        <PanelSections
          environment={environment}
          commands={commands}
          onClose={() => setStatus('closed')}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  opener: {
    position: 'absolute',
    left: 0,
    width: 10,
    height: 56,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: '#1F5FD6',
  },
  panel: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: '#FFFFFF' },
  header: { flexDirection: 'row', justifyContent: 'space-between', padding: 12 },
  content: { gap: 16, paddingHorizontal: 12 },
});
