import { useSyncExternalStore, type ReactElement } from 'react';
import { Modal, Platform, StyleSheet, Text, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { SimulatorButton } from './SimulatorButton';
import type { Prompt, SimulatorState } from './simulatorState';
import { SAMPLE_PRODUCTS } from './storeAccount';

function PromptView({ prompt }: { prompt: Prompt }): ReactElement {
  if (prompt.kind === 'purchase') {
    const price = SAMPLE_PRODUCTS.find(({ id }) => id === prompt.productId)?.displayPrice;
    return (
      <View style={styles.scrim}>
        <View style={styles.sheet}>
          <Text style={styles.caption}>Simulated store. Nothing is charged.</Text>
          <Text style={styles.title}>{`${prompt.productId}: ${price}`}</Text>
          <SimulatorButton isFilled label="Pay" onPress={() => prompt.onChoose('buy')} />
          <SimulatorButton label="Wait for approval" onPress={() => prompt.onChoose('pending')} />
          <SimulatorButton label="Refuse payment" onPress={() => prompt.onChoose('refused')} />
          <SimulatorButton label="Never answer" onPress={() => prompt.onChoose('hang')} />
          <SimulatorButton label="Cancel" onPress={() => prompt.onChoose('cancelled')} />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.ad}>
      <Text style={styles.title}>{`Simulated ${prompt.kind} ad`}</Text>
      <Text style={styles.caption}>
        {prompt.isPersonalised ? 'Personalised' : 'Not personalised'}
      </Text>
      <SimulatorButton isFilled label="Finish ad" onPress={() => prompt.onClose(true)} />
      <SimulatorButton label="Fail ad" onPress={() => prompt.onClose(false)} />
    </View>
  );
}

/** The store sheet and the ad view, above everything that the app shows. */
export function SimulatorOverlay({ state }: { state: SimulatorState }): ReactElement | null {
  const { prompt } = useSyncExternalStore(state.subscribe, state.getSnapshot);
  if (prompt === null) return null;

  // iOS cannot present a modal while the app's low-Ink sheet is presented.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <PromptView prompt={prompt} />
      </FullWindowOverlay>
    );
  }
  const dismiss = (): void =>
    prompt.kind === 'purchase' ? prompt.onChoose('cancelled') : prompt.onClose(false);
  return (
    <Modal transparent statusBarTranslucent onRequestClose={dismiss}>
      <PromptView prompt={prompt} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: '#00000099' },
  sheet: {
    gap: 8,
    padding: 20,
    paddingBottom: 40,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: '#FFFFFF',
  },
  ad: { flex: 1, justifyContent: 'center', gap: 12, padding: 32, backgroundColor: '#FFFFFF' },
  title: { fontSize: 22, fontWeight: '700', textAlign: 'center', color: '#14161C' },
  caption: { fontSize: 14, textAlign: 'center', color: '#555A66' },
});
