import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ProductId } from '../../src/services/billing';
import { EMPTY_STORE_ACCOUNT, SIMULATOR_STORAGE_KEY, type StoreAccount } from './storeAccount';

export type Behavior = 'succeed' | 'fail' | 'hang';
export type SheetChoice = 'buy' | 'pending' | 'refused' | 'hang' | 'cancelled';

/** The part of the simulator that survives a restart of the app. */
export interface SimulatorRecord {
  account: StoreAccount;
  pendingProductIds: ProductId[];
  storeBehavior: Behavior;
  adBehavior: Behavior;
}

export type Prompt =
  | { kind: 'purchase'; productId: ProductId; onChoose(choice: SheetChoice): void }
  | {
      kind: 'rewarded' | 'interstitial';
      isPersonalised: boolean;
      onClose(isComplete: boolean): void;
    };

interface Snapshot extends SimulatorRecord {
  prompt: Prompt | null;
}

export interface SimulatorState {
  /** Resolves once the stored record is loaded. */
  ready: Promise<void>;
  getSnapshot(): Snapshot;
  subscribe(listener: () => void): () => void;
  updateSnapshot(changes: Partial<Snapshot>): void;
}

export function createSimulatorState(): SimulatorState {
  const listeners = new Set<() => void>();
  let snapshot: Snapshot = {
    account: EMPTY_STORE_ACCOUNT,
    pendingProductIds: [],
    storeBehavior: 'succeed',
    adBehavior: 'succeed',
    prompt: null,
  };

  function updateSnapshot(changes: Partial<Snapshot>): void {
    snapshot = { ...snapshot, ...changes };
    void AsyncStorage.setItem(SIMULATOR_STORAGE_KEY, JSON.stringify({ ...snapshot, prompt: null }));
    listeners.forEach((listener) => listener());
  }

  return {
    ready: AsyncStorage.getItem(SIMULATOR_STORAGE_KEY).then((json) => {
      if (json !== null) updateSnapshot(JSON.parse(json) as Partial<SimulatorRecord>);
    }),
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    updateSnapshot,
  };
}
