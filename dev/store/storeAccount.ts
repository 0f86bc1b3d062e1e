import type {
  Product,
  ProductId,
  StoreEntitlements,
  Transaction,
} from '../../src/services/billing';
import { addUtcMonths } from '../../src/wallet/fieldKit';

export const SIMULATOR_STORAGE_KEY = 'dev.store';

export const SAMPLE_PRODUCTS: Product[] = [
  { id: 'inkPot', displayPrice: '$0.99', priceMicros: 990_000 },
  { id: 'inkChest', displayPrice: '$4.99', priceMicros: 4_990_000 },
  { id: 'lantern', displayPrice: '$1.99', priceMicros: 1_990_000 },
  { id: 'removeAds', displayPrice: '$5.99', priceMicros: 5_990_000 },
  { id: 'passMonthly', displayPrice: '$3.99', priceMicros: 3_990_000 },
  { id: 'passYearly', displayPrice: '$24.99', priceMicros: 24_990_000 },
];

/** What a simulated store knows about one customer. Subscriptions do not renew. */
export interface StoreAccount extends StoreEntitlements {
  unfinishedTransactions: Transaction[];
}

export const EMPTY_STORE_ACCOUNT: StoreAccount = {
  removeAds: false,
  pass: null,
  unfinishedTransactions: [],
};

const PASS_TERMS: Partial<Record<ProductId, { period: 'monthly' | 'yearly'; monthCount: number }>> =
  {
    passMonthly: { period: 'monthly', monthCount: 1 },
    passYearly: { period: 'yearly', monthCount: 12 },
  };

export function getEntitlements(account: StoreAccount, now: number): StoreEntitlements {
  const { removeAds, pass } = account;
  return { removeAds, pass: pass !== null && now < pass.expiresAt ? pass : null };
}

export function addPayment(
  account: StoreAccount,
  transaction: Transaction,
  now: number,
): StoreAccount {
  const terms = PASS_TERMS[transaction.productId];
  return {
    removeAds: account.removeAds || transaction.productId === 'removeAds',
    pass: terms
      ? {
          period: terms.period,
          startedAt: getEntitlements(account, now).pass?.startedAt ?? now,
          expiresAt: addUtcMonths(now, terms.monthCount),
        }
      : account.pass,
    unfinishedTransactions: [...account.unfinishedTransactions, transaction],
  };
}

export function removeTransaction(account: StoreAccount, transactionId: string): StoreAccount {
  return {
    ...account,
    unfinishedTransactions: account.unfinishedTransactions.filter(({ id }) => id !== transactionId),
  };
}
