export const PRODUCT_IDS = [
  'inkPot',
  'inkChest',
  'lantern',
  'removeAds',
  'passMonthly',
  'passYearly',
] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Product {
  id: ProductId;
  /** The price as the store formats it, with its currency. */
  displayPrice: string;
  /** The same price in millionths of the currency unit. Used only to compare products. */
  priceMicros: number;
}

export interface Transaction {
  /** The store's transaction id. It must be the same every time the transaction is delivered. */
  id: string;
  productId: ProductId;
}

export interface PassSubscription {
  period: 'monthly' | 'yearly';
  /** Start of the uninterrupted subscription. Renewals do not change it. */
  startedAt: number;
  expiresAt: number;
}

export interface StoreEntitlements {
  removeAds: boolean;
  /** `null` when the store account has no active subscription. */
  pass: PassSubscription | null;
}

export type StoreResult<Value> = { status: 'ok'; value: Value } | { status: 'unavailable' };

export type PurchaseResult =
  | { status: 'purchased'; transaction: Transaction }
  | { status: 'pending' | 'cancelled' | 'refused' | 'unavailable' };

/** The app store's billing. docs/store-and-ads.md specifies what an adapter must guarantee. */
export interface Billing {
  getProducts(): Promise<StoreResult<Product[]>>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Synchronises with the store account. It may ask the player to sign in to the store. */
  restore(): Promise<StoreResult<StoreEntitlements>>;
  /** Reads the entitlements without any prompt. */
  currentEntitlements(): Promise<StoreResult<StoreEntitlements>>;
  /** Returns every paid transaction for which `finishTransaction` has not succeeded. */
  getUnfinishedTransactions(): Promise<StoreResult<Transaction[]>>;
  /** Called only after the grant for `transactionId` is stored. */
  finishTransaction(transactionId: string): Promise<void>;
}
