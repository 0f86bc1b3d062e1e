import type { Page } from '@playwright/test';

import { addDays } from '../../src/state/localDate';
import { createDailyRecords } from '../../test/dailyFixtures';
import { captureScene } from '../support/captureScene';
import { openApp, type OpenAppOptions } from '../support/openApp';
import { expect, test } from '../support/test';

const DAY_MS = 86_400_000;
const TODAY = '2027-01-14';
const STREAK_DATES = Array.from({ length: 9 }, (_, index) => addDays(TODAY, index - 9));

async function openDaily(page: Page, options: OpenAppOptions = {}): Promise<void> {
  const savedState = { dailyRecords: createDailyRecords(STREAK_DATES) };
  await openApp(page, { solvedDayCount: 1, savedState, route: { name: 'Daily' }, ...options });
}

async function openAndLeaveBoard(page: Page): Promise<void> {
  await page.getByTestId('daily-action').click();
  await page.getByTestId('puzzle-screen').waitFor();
  await page.evaluate(() => window.daystone.commands.openRoute({ name: 'Daily' }));
}

test('before the first solve', async ({ page }) => {
  await openApp(page, { route: { name: 'Daily' } });
  await expect(page.getByTestId('daily-action')).toHaveText('Restore a day');
  await captureScene(page, 'daily-locked');
});

for (const locale of ['en', 'de', 'es', 'fr', 'bg'] as const) {
  test(`open, in ${locale}`, async ({ page }) => {
    await openDaily(page, { locale });
    await expect(page.getByTestId('daily-card')).toBeVisible();
    await captureScene(page, `daily-open-${locale}`);
  });
}

test('in progress', async ({ page }) => {
  await openDaily(page);
  await openAndLeaveBoard(page);
  await expect(page.getByTestId('daily-action')).toHaveText('Continue');
  await captureScene(page, 'daily-in-progress');
});

test('solved', async ({ page }) => {
  await openDaily(page, {
    savedState: { dailyRecords: createDailyRecords([...STREAK_DATES, TODAY]) },
  });
  await expect(page.getByText('10-day streak')).toBeVisible();
  await captureScene(page, 'daily-solved');
});

test('yesterday’s piece still open', async ({ page }) => {
  await openDaily(page);
  await openAndLeaveBoard(page);
  await page.evaluate((durationMs) => window.daystone.commands.advanceClock(durationMs), DAY_MS);
  await expect(page.getByTestId('daily-yesterday')).toBeVisible();
  await captureScene(page, 'daily-yesterday');
});
