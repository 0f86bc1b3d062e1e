import type { ProductId, StoreResult, Transaction } from '../services/billing';
import { flushSavedState } from '../state/persistence/thunks';
import type { AppThunk } from '../state/store';
import { hasGrant } from '../wallet/ledger';
import { purchaseGranted } from './actions';
import { resolveWithFallback } from './resolveWithFallback';
import { entitlementsVerified } from './entitlementSlice';
import {
  catalogReceived,
  catalogRequested,
  purchaseEnded,
  restoreEnded,
  storeRequestStarted,
} from './shopSlice';
import { STORE_PROMPT_TIMEOUT_MS, STORE_QUERY_TIMEOUT_MS } from './storeTimeouts';

const ENTITLEMENT_PRODUCT_IDS: readonly ProductId[] = ['removeAds', 'passMonthly', 'passYearly'];

function awaitStoreQuery<Value>(request: Promise<StoreResult<Value>>): Promise<StoreResult<Value>> {
  return resolveWithFallback(request, STORE_QUERY_TIMEOUT_MS, { status: 'unavailable' });
}

export function loadCatalog(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing }) => {
    dispatch(catalogRequested());
    dispatch(catalogReceived(await awaitStoreQuery(billing.getProducts())));
  };
}

/** Replaces the cached entitlements. Resolves false, keeping the cache, if the store is unavailable. */
export function refreshEntitlements(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { billing, clock }) => {
    const result = await awaitStoreQuery(billing.currentEntitlements());
    if (result.status !== 'ok') return false;
    dispatch(entitlementsVerified({ ...result.value, now: clock.getNow() }));
    return true;
  };
}

/**
 * Grants `transaction` unless the ledger has it, and finishes it once the grant is stored. Until
 * then the store delivers it again. Resolves false if the grant has to wait for the store.
 */
function settleTransaction(transaction: Transaction): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { billing, clock }) => {
    if (ENTITLEMENT_PRODUCT_IDS.includes(transaction.productId)) {
      const isVerified = await dispatch(refreshEntitlements());
      if (!isVerified) return false;
    }
    if (!hasGrant(getState().wallet.ledger, transaction.id)) {
      dispatch(purchaseGranted({ transaction, now: clock.getNow() }));
    }
    if (await dispatch(flushSavedState())) {
      await resolveWithFallback(
        billing.finishTransaction(transaction.id),
        STORE_QUERY_TIMEOUT_MS,
        undefined,
      );
    }
    return true;
  };
}

/** Grants purchases that were approved later, or that completed while the app was not running. */
export function settleUnfinishedTransactions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing }) => {
    const result = await awaitStoreQuery(billing.getUnfinishedTransactions());
    if (result.status !== 'ok') return;
    for (const transaction of result.value) await dispatch(settleTransaction(transaction));
  };
}

export function purchaseProduct(productId: ProductId): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    if (getState().shop.activeRequest !== null) return;
    dispatch(storeRequestStarted(productId));
    // Without an answer the player may still have paid, so the purchase counts as pending.
    const result = await resolveWithFallback(billing.purchase(productId), STORE_PROMPT_TIMEOUT_MS, {
      status: 'pending',
    });
    if (result.status !== 'purchased') {
      dispatch(purchaseEnded({ productId, status: result.status }));
      return;
    }
    const isGranted = await dispatch(settleTransaction(result.transaction));
    dispatch(purchaseEnded({ productId, status: isGranted ? 'purchased' : 'pending' }));
  };
}

export function restorePurchases(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing, clock }) => {
    if (getState().shop.activeRequest !== null) return;
    dispatch(storeRequestStarted('restore'));
    const result = await resolveWithFallback(billing.restore(), STORE_PROMPT_TIMEOUT_MS, {
      status: 'unavailable',
    });
    if (result.status !== 'ok') {
      dispatch(restoreEnded('unavailable'));
      return;
    }
    dispatch(entitlementsVerified({ ...result.value, now: clock.getNow() }));
    const hasEntitlement = result.value.removeAds || result.value.pass !== null;
    dispatch(restoreEnded(hasEntitlement ? 'restored' : 'nothingToRestore'));
    await dispatch(settleUnfinishedTransactions());
  };
}
