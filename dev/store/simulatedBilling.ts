import type { Billing, ProductId, StoreResult, Transaction } from '../../src/services/billing';
import type { Clock } from '../../src/services/clock';
import type { SheetChoice, SimulatorState } from './simulatorState';
import { addPayment, getEntitlements, removeTransaction, SAMPLE_PRODUCTS } from './storeAccount';

export function recordPayment(
  state: SimulatorState,
  productId: ProductId,
  now: number,
): Transaction {
  const transaction = { id: `dev-${now}-${Math.random().toString(36).slice(2)}`, productId };
  state.updateSnapshot({ account: addPayment(state.getSnapshot().account, transaction, now) });
  return transaction;
}

export function createSimulatedBilling(state: SimulatorState, clock: Clock): Billing {
  async function createResponse<Value>(getValue: () => Value): Promise<StoreResult<Value>> {
    await state.ready;
    const { storeBehavior } = state.getSnapshot();
    if (storeBehavior === 'hang') return new Promise(() => undefined);
    if (storeBehavior === 'fail') return { status: 'unavailable' };
    return { status: 'ok', value: getValue() };
  }

  async function showSheet(productId: ProductId): Promise<SheetChoice> {
    const choice = await new Promise<SheetChoice>((onChoose) => {
      state.updateSnapshot({ prompt: { kind: 'purchase', productId, onChoose } });
    });
    state.updateSnapshot({ prompt: null });
    return choice;
  }

  const readEntitlements: Billing['currentEntitlements'] = () =>
    createResponse(() => getEntitlements(state.getSnapshot().account, clock.getNow()));

  return {
    getProducts: () => createResponse(() => SAMPLE_PRODUCTS),
    async purchase(productId) {
      const response = await createResponse(() => showSheet(productId));
      if (response.status !== 'ok') return response;

      const choice = await response.value;
      if (choice === 'hang') return new Promise(() => undefined);
      if (choice === 'buy') {
        return {
          status: 'purchased',
          transaction: recordPayment(state, productId, clock.getNow()),
        };
      }
      if (choice === 'pending') {
        state.updateSnapshot({
          pendingProductIds: [...state.getSnapshot().pendingProductIds, productId],
        });
      }
      return { status: choice };
    },
    restore: readEntitlements,
    currentEntitlements: readEntitlements,
    getUnfinishedTransactions: () =>
      createResponse(() => state.getSnapshot().account.unfinishedTransactions),
    async finishTransaction(transactionId) {
      await createResponse(() => {
        state.updateSnapshot({
          account: removeTransaction(state.getSnapshot().account, transactionId),
        });
      });
    },
  };
}
