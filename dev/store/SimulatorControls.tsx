import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Clock } from '../../src/services/clock';
import { recordPayment } from './simulatedBilling';
import { SimulatorButton } from './SimulatorButton';
import type { Behavior, SimulatorState } from './simulatorState';
import { EMPTY_STORE_ACCOUNT } from './storeAccount';

const NEXT_BEHAVIOR: Record<Behavior, Behavior> = {
  succeed: 'fail',
  fail: 'hang',
  hang: 'succeed',
};

interface SimulatorControlsProps {
  state: SimulatorState;
  clock: Clock;
}

export function SimulatorControls({ state, clock }: SimulatorControlsProps): ReactElement {
  const { storeBehavior, adBehavior, pendingProductIds } = useSyncExternalStore(
    state.subscribe,
    state.getSnapshot,
  );

  function approvePendingPurchases(): void {
    for (const productId of pendingProductIds) recordPayment(state, productId, clock.getNow());
    state.updateSnapshot({ pendingProductIds: [] });
  }

  return (
    <View style={styles.controls}>
      <SimulatorButton
        label={`Store: ${storeBehavior}`}
        onPress={() => state.updateSnapshot({ storeBehavior: NEXT_BEHAVIOR[storeBehavior] })}
      />
      <SimulatorButton
        label={`Ads: ${adBehavior}`}
        onPress={() => state.updateSnapshot({ adBehavior: NEXT_BEHAVIOR[adBehavior] })}
      />
      <SimulatorButton
        label={`Approve pending (${pendingProductIds.length})`}
        onPress={approvePendingPurchases}
      />
      <SimulatorButton
        label="Reset store account"
        onPress={() =>
          state.updateSnapshot({ account: EMPTY_STORE_ACCOUNT, pendingProductIds: [] })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
