import {
  addPayment,
  EMPTY_STORE_ACCOUNT,
  getEntitlements,
  removeTransaction,
  SAMPLE_PRODUCTS,
  type StoreAccount,
} from '../../dev/store/storeAccount';
import type {
  Billing,
  ProductId,
  PurchaseResult,
  StoreResult,
  Transaction,
} from '../../src/services/billing';
import type { Clock } from '../../src/services/clock';

export interface FakeBilling extends Billing {
  account: StoreAccount;
  connection: 'online' | 'offline' | 'hanging';
  /** The answer to every following `purchase` call. */
  purchaseStatus: PurchaseResult['status'];
  /** Records a payment without telling the app, as after an approval or a kill. */
  completePayment(productId: ProductId): Transaction;
}

let transactionCount = 0;

export function createFakeBilling(clock: Clock): FakeBilling {
  function createResponse<Value>(getValue: () => Value): Promise<StoreResult<Value>> {
    if (billing.connection === 'hanging') return new Promise(() => undefined);
    if (billing.connection === 'offline') return Promise.resolve({ status: 'unavailable' });
    return Promise.resolve({ status: 'ok', value: getValue() });
  }

  const billing: FakeBilling = {
    account: EMPTY_STORE_ACCOUNT,
    connection: 'online',
    purchaseStatus: 'purchased',
    completePayment(productId) {
      transactionCount += 1;
      const transaction = { id: `transaction-${transactionCount}`, productId };
      billing.account = addPayment(billing.account, transaction, clock.getNow());
      return transaction;
    },
    getProducts: () => createResponse(() => SAMPLE_PRODUCTS),
    async purchase(productId) {
      const response = await createResponse(() => billing.purchaseStatus);
      if (response.status !== 'ok') return response;
      if (response.value !== 'purchased') return { status: response.value };
      return { status: 'purchased', transaction: billing.completePayment(productId) };
    },
    restore: () => createResponse(() => getEntitlements(billing.account, clock.getNow())),
    currentEntitlements: () =>
      createResponse(() => getEntitlements(billing.account, clock.getNow())),
    getUnfinishedTransactions: () => createResponse(() => billing.account.unfinishedTransactions),
    async finishTransaction(transactionId) {
      await createResponse(() => {
        billing.account = removeTransaction(billing.account, transactionId);
      });
    },
  };
  return billing;
}
