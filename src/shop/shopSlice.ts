import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Product, ProductId, PurchaseResult, StoreResult } from '../services/billing';
import { inkSpent } from '../wallet/walletSlice';
import { purchaseGranted } from './actions';

export type RestoreStatus = 'restored' | 'nothingToRestore' | 'unavailable';

/** The outcome of the last purchase or restore, shown until the player dismisses it. */
export type ShopNotice =
  | { status: 'purchased'; productId: ProductId }
  | { status: Exclude<PurchaseResult['status'], 'purchased'> | RestoreStatus };

export interface ShopState {
  catalogStatus: 'loading' | 'ready' | 'unavailable';
  products: Product[];
  /** The store request in progress. There is at most one. */
  activeRequest: ProductId | 'restore' | null;
  /** Purchases that await approval or payment outside the app. */
  pendingProductIds: ProductId[];
  isRewardedAdActive: boolean;
  notice: ShopNotice | null;
  /** The latest charge since launch, which the Ink meter animates. `index` counts the charges. */
  lastCharge: { index: number; ink: number } | null;
}

const initialState: ShopState = {
  catalogStatus: 'loading',
  products: [],
  activeRequest: null,
  pendingProductIds: [],
  isRewardedAdActive: false,
  notice: null,
  lastCharge: null,
};

export const shopSlice = createSlice({
  name: 'shop',
  initialState,
  reducers: {
    catalogRequested(shop) {
      if (shop.catalogStatus === 'unavailable') shop.catalogStatus = 'loading';
    },
    catalogReceived(shop, { payload: result }: PayloadAction<StoreResult<Product[]>>) {
      shop.products = result.status === 'ok' ? result.value : [];
      shop.catalogStatus = shop.products.length > 0 ? 'ready' : 'unavailable';
    },
    storeRequestStarted(shop, action: PayloadAction<ProductId | 'restore'>) {
      shop.activeRequest = action.payload;
      shop.notice = null;
    },
    purchaseEnded(
      shop,
      action: PayloadAction<{ productId: ProductId; status: PurchaseResult['status'] }>,
    ) {
      const { productId, status } = action.payload;
      shop.activeRequest = null;
      shop.notice = status === 'purchased' ? { status, productId } : { status };
      shop.pendingProductIds = shop.pendingProductIds.filter((id) => id !== productId);
      if (status === 'pending') shop.pendingProductIds.push(productId);
    },
    restoreEnded(shop, action: PayloadAction<RestoreStatus>) {
      shop.activeRequest = null;
      shop.notice = { status: action.payload };
    },
    rewardedAdStarted(shop) {
      shop.isRewardedAdActive = true;
    },
    rewardedAdEnded(shop) {
      shop.isRewardedAdActive = false;
    },
    noticeDismissed(shop) {
      shop.notice = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(inkSpent, (shop, action) => {
      shop.lastCharge = { index: (shop.lastCharge?.index ?? 0) + 1, ink: action.payload.ink };
    });
    builder.addCase(purchaseGranted, (shop, action) => {
      const { productId } = action.payload.transaction;
      shop.pendingProductIds = shop.pendingProductIds.filter((id) => id !== productId);
      shop.notice = { status: 'purchased', productId };
    });
  },
});

export const {
  catalogRequested,
  catalogReceived,
  storeRequestStarted,
  purchaseEnded,
  restoreEnded,
  rewardedAdStarted,
  rewardedAdEnded,
  noticeDismissed,
} = shopSlice.actions;
