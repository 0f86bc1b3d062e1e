import { launchDevice, type EconomyDevice } from '../../test/economyDevice';
import type { ProductId } from '../services/billing';
import { DAY_MS, HOUR_MS } from '../services/timeUnits';
import { selectBottledInk, selectInkwell, selectLanternUntil } from '../wallet/selectors';
import { selectIsAdFree, selectIsPassActive } from './entitlementSlice';
import { loadCatalog, purchaseProduct, restorePurchases } from './purchases';
import { STORE_PROMPT_TIMEOUT_MS, STORE_QUERY_TIMEOUT_MS } from './storeTimeouts';

jest.useFakeTimers();

async function launchWithPurchase(productId: ProductId): Promise<EconomyDevice> {
  const device = await launchDevice();
  await device.store.dispatch(purchaseProduct(productId));
  return device;
}

describe('purchaseProduct', () => {
  it.each([
    ['inkPot', 40],
    ['inkChest', 250],
  ] as const)('grants %s as %i bottled Ink', async (productId, ink) => {
    expect((await launchWithPurchase(productId)).select(selectBottledInk)).toBe(ink);
  });

  it('extends a lit Lantern by 3 hours', async () => {
    const device = await launchWithPurchase('lantern');
    await device.tickAfter(HOUR_MS);
    await device.store.dispatch(purchaseProduct('lantern'));
    expect(device.select(selectLanternUntil)).toBe(device.services.clock.getNow() + 5 * HOUR_MS);
  });

  it.each(['pending', 'cancelled', 'refused', 'unavailable'] as const)(
    'leaves the wallet unchanged when the purchase is %s',
    async (status) => {
      const { store, services } = await launchDevice();
      const { wallet } = store.getState();
      services.billing.purchaseStatus = status;
      await store.dispatch(purchaseProduct('inkPot'));
      expect(store.getState().wallet).toBe(wallet);
    },
  );

  it('treats a double tap as one purchase', async () => {
    const device = await launchDevice();
    const { dispatch } = device.store;
    await Promise.all([dispatch(purchaseProduct('inkPot')), dispatch(purchaseProduct('inkPot'))]);
    expect(device.select(selectBottledInk)).toBe(40);
  });

  it('reports a purchase that never answers as pending', async () => {
    const { store, services } = await launchDevice();
    services.billing.connection = 'hanging';
    void store.dispatch(purchaseProduct('inkPot'));
    await jest.advanceTimersByTimeAsync(STORE_PROMPT_TIMEOUT_MS);
    expect(store.getState().shop).toMatchObject({
      activeRequest: null,
      pendingProductIds: ['inkPot'],
    });
  });
});

describe('unfinished transactions', () => {
  it('finishes a transaction once its grant is stored', async () => {
    const { services } = await launchWithPurchase('inkPot');
    expect(services.billing.account.unfinishedTransactions).toEqual([]);
  });

  it('grants a payment that completed after the app was killed', async () => {
    const device = await launchDevice();
    device.services.billing.completePayment('inkChest');
    await device.restart();
    expect(device.select(selectBottledInk)).toBe(250);
  });

  it('grants a purchase again if the first grant was never stored', async () => {
    const device = await launchDevice();
    device.services.storage.remainingWriteCount = 0;
    await device.store.dispatch(purchaseProduct('inkPot'));
    await device.restart();
    expect(device.select(selectBottledInk)).toBe(40);
  });

  it('does not extend the Lantern when its transaction is delivered again', async () => {
    const device = await launchDevice();
    jest
      .spyOn(device.services.billing, 'finishTransaction')
      .mockRejectedValue(new Error('offline'));
    await device.store.dispatch(purchaseProduct('lantern'));
    await device.restart();
    expect(device.select(selectLanternUntil)).toBe(device.services.clock.getNow() + 3 * HOUR_MS);
  });

  it('grants a pending purchase that is approved while the app is open', async () => {
    const device = await launchDevice();
    device.services.billing.purchaseStatus = 'pending';
    await device.store.dispatch(purchaseProduct('inkPot'));
    device.services.billing.completePayment('inkPot');
    await device.tickAfter(15_000);
    expect(device.select(selectBottledInk)).toBe(40);
  });
});

describe('the Pass', () => {
  it('refills the inkwell to 40', async () => {
    const device = await launchWithPurchase('passMonthly');
    await device.resumeAfter(2 * HOUR_MS);
    expect(device.select(selectInkwell)).toBe(40);
  });

  it('grants one Field Kit per month of a yearly Pass', async () => {
    const device = await launchWithPurchase('passYearly');
    await device.resumeAfter(30 * DAY_MS);
    expect(device.select(selectBottledInk)).toBe(60);
    await device.resumeAfter(2 * DAY_MS);
    await device.restart();
    expect(device.select(selectBottledInk)).toBe(120);
  });

  it('ends at its expiry when the store is reachable', async () => {
    const device = await launchWithPurchase('passMonthly');
    await device.resumeAfter(31 * DAY_MS);
    expect(device.select(selectIsPassActive)).toBe(false);
  });

  it('lasts 3 days past its expiry when the store is unreachable', async () => {
    const device = await launchWithPurchase('passMonthly');
    device.services.billing.connection = 'offline';
    await device.resumeAfter(34 * DAY_MS - 1);
    expect(device.select(selectIsPassActive)).toBe(true);
    await device.resumeAfter(1);
    expect(device.select(selectIsPassActive)).toBe(false);
  });

  it('leaves Ink above the standard cap when it ends', async () => {
    const device = await launchWithPurchase('passMonthly');
    await device.resumeAfter(DAY_MS);
    await device.resumeAfter(40 * DAY_MS);
    expect(device.select(selectInkwell)).toBe(40);
  });
});

describe('restorePurchases', () => {
  it('restores Remove Ads from the store account', async () => {
    const device = await launchDevice();
    device.services.billing.account = { removeAds: true, pass: null, unfinishedTransactions: [] };
    await device.store.dispatch(restorePurchases());
    expect(device.select(selectIsAdFree)).toBe(true);
  });

  it('keeps the cached entitlements when the store is unreachable', async () => {
    const device = await launchWithPurchase('removeAds');
    device.services.billing.connection = 'offline';
    await device.store.dispatch(restorePurchases());
    expect(device.select(selectIsAdFree)).toBe(true);
  });
});

describe('loadCatalog', () => {
  it('reports a store that never answers as unavailable', async () => {
    const { store, services } = await launchDevice();
    services.billing.connection = 'hanging';
    void store.dispatch(loadCatalog());
    await jest.advanceTimersByTimeAsync(STORE_QUERY_TIMEOUT_MS);
    expect(store.getState().shop.catalogStatus).toBe('unavailable');
  });
});
