import type { Page } from '@playwright/test';

import type { SimulatorRecord } from '../../dev/store/simulatorState';
import { SIMULATOR_STORAGE_KEY } from '../../dev/store/storeAccount';
import type { Locale } from '../../src/i18n/locales';
import type { ProductId } from '../../src/services/billing';
import { captureScene } from '../support/captureScene';
import { openApp, type OpenAppOptions } from '../support/openApp';
import { expect, test } from '../support/test';

async function openShop(
  page: Page,
  options: OpenAppOptions = {},
  simulator: Partial<SimulatorRecord> = {},
): Promise<void> {
  await page.addInitScript(
    ([key, json]) => localStorage.setItem(key, json),
    [SIMULATOR_STORAGE_KEY, JSON.stringify(simulator)],
  );
  await openApp(page, { ...options, route: { name: 'Shop' } });
}

async function purchase(page: Page, productId: ProductId, choice = 'Pay'): Promise<void> {
  await page.getByTestId(`buy-${productId}`).click();
  await page.getByRole('button', { name: choice, exact: true }).click();
}

async function dismissNotice(page: Page): Promise<void> {
  await page.getByTestId('shop-notice').getByRole('button').click();
}

for (const locale of ['en', 'de', 'es', 'fr', 'bg'] satisfies Locale[]) {
  test(`shop in ${locale}`, async ({ page }) => {
    await openShop(page, { locale });
    await expect(page.getByText('$0.99')).toBeVisible();
    await captureScene(page, `shop-${locale}`);

    for (const productId of ['passYearly', 'lantern', 'removeAds'] as const) {
      await purchase(page, productId);
      await dismissNotice(page);
    }
    await page.getByTestId('pass-card').scrollIntoViewIfNeeded();
    await captureScene(page, `shop-owned-${locale}`);
    await captureScene(page, `shop-owned-end-${locale}`, page.getByTestId('restore-purchases'));
  });
}

test('shop while loading', async ({ page }) => {
  await openShop(page, {}, { storeBehavior: 'hang' });
  await expect(page.getByTestId('buy-inkPot')).toBeDisabled();
  await captureScene(page, 'shop-loading');
});

test('shop without a store', async ({ page }) => {
  await openShop(page, {}, { storeBehavior: 'fail' });
  await expect(page.getByTestId('store-unavailable')).toBeVisible();
  await captureScene(page, 'shop-unavailable');
});

test('shop in the offline grace period', async ({ page }) => {
  const pass = {
    period: 'monthly',
    startedAt: Date.parse('2026-12-13T12:00Z'),
    expiresAt: Date.parse('2027-01-13T12:00Z'),
  } as const;
  const entitlement = { removeAds: false, pass, lastVerifiedAt: null, installationId: null };
  await openShop(page, { savedState: { entitlement } }, { storeBehavior: 'fail' });
  await expect(page.getByText('to confirm its renewal')).toBeVisible();
  await captureScene(page, 'shop-grace');
});

for (const [state, choice] of [
  ['purchased', 'Pay'],
  ['pending', 'Wait for approval'],
  ['refused', 'Refuse payment'],
  ['cancelled', 'Cancel'],
]) {
  test(`shop after a purchase that is ${state}`, async ({ page }) => {
    await openShop(page);
    await purchase(page, 'inkPot', choice);
    await expect(page.getByTestId('shop-notice')).toBeVisible();
    await captureScene(page, `shop-${state}`);
  });
}

test('shop with nothing to restore', async ({ page }) => {
  await openShop(page, {});
  await page.getByTestId('restore-purchases').click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await captureScene(page, 'shop-nothing-to-restore');
});
