import type { Page } from '@playwright/test';

import { captureScene } from '../support/captureScene';
import { openApp, openRoute, restartApp } from '../support/openApp';
import { expect, test } from '../support/test';

async function storeWalletRecord(page: Page, text: string): Promise<void> {
  await page.evaluate((value) => localStorage.setItem('save/0/wallet', value), text);
}

test('failed write', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    window.daystone.services.storage.areWritesFailing = true;
    window.daystone.commands.changeSettings({ haptics: false });
  });
  await expect(page.getByText('Your last moves aren’t saved')).toBeVisible();
  await captureScene(page, 'save-write-failed');
});

test('unreadable record', async ({ page }) => {
  await openApp(page, { locale: 'de' });
  await storeWalletRecord(page, '{');
  await restartApp(page);
  await expect(page.getByText('Ein Teil deines Spielstands ist unlesbar')).toBeVisible();
  await captureScene(page, 'save-unreadable-de');
});

test('save of a newer version', async ({ page }) => {
  await openApp(page, { locale: 'bg' });
  await storeWalletRecord(page, '{"schemaVersion":999,"value":{}}');
  await page.reload();
  await expect(page.getByText('Обнови Daystone')).toBeVisible();
  await captureScene(page, 'save-newer-version-bg');
});

test('render error', async ({ page }) => {
  await openApp(page);
  await openRoute(page, { name: 'PuzzleGuide', params: { typeId: 'unknown-type' } });
  await expect(page.getByRole('button', { name: 'Back to the wheel' })).toBeVisible();
  await captureScene(page, 'recovery');
});
