import type { Page } from '@playwright/test';

import type { Locale } from '../../src/i18n/locales';
import { initialWallet, type Wallet } from '../../src/wallet/walletSlice';
import {
  createPuzzleSave,
  createTestSession,
  getSource,
  REGULAR_PIECE,
} from '../../test/puzzleFixtures';
import { captureScene } from '../support/captureScene';
import { openApp } from '../support/openApp';
import { expect, test } from '../support/test';

const START_TIME = Date.UTC(2027, 0, 14, 12);

async function openLowInkSheet(
  page: Page,
  locale: Locale,
  wallet: Partial<Wallet> = {},
): Promise<void> {
  const source = getSource(REGULAR_PIECE);
  await openApp(page, {
    locale,
    startTime: START_TIME,
    savedState: {
      ...createPuzzleSave(source, { ...createTestSession(), sealCount: 1 }),
      wallet: { ...initialWallet, inkwell: 1, lastRefillAt: START_TIME - 150_000, ...wallet },
    },
    route: { name: 'Puzzle', params: { source } },
  });
  await page.getByTestId('seal-button').click();
  await expect(page.getByTestId('low-ink-sheet')).toBeVisible();
}

for (const locale of ['en', 'de', 'es', 'fr', 'bg'] satisfies Locale[]) {
  test(`low-Ink sheet in ${locale}`, async ({ page }) => {
    await openLowInkSheet(page, locale);
    await captureScene(page, `low-ink-${locale}`);
  });
}

test('low-Ink sheet after a rewarded ad', async ({ page }) => {
  await openLowInkSheet(page, 'en');
  await page.getByTestId('low-ink-watch-ad').click();
  await page.getByRole('button', { name: 'Finish ad' }).click();
  await expect(page.getByText('You have enough Ink')).toBeVisible();
  await captureScene(page, 'low-ink-enough');
});

test('low-Ink sheet with no ad left today', async ({ page }) => {
  await openLowInkSheet(page, 'en', { rewardedAds: { date: '2027-01-14', usedCount: 5 } });
  await expect(page.getByTestId('low-ink-watch-ad')).toBeDisabled();
  await captureScene(page, 'low-ink-no-ads-left');
});
