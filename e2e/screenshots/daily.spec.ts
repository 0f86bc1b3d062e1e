import type { Page } from '@playwright/test';

import { LOCALES, type Locale } from '../../src/i18n/locales';
import { DAY_MS } from '../../src/services/timeUnits';
import { addDays } from '../../src/state/localDate';
import { createDailyRecords, createSingleSolve } from '../../test/dailyFixtures';
import { captureScene } from '../support/captureScene';
import { openApp } from '../support/openApp';
import { expect, test } from '../support/test';

const TODAY = '2027-01-14';
const STREAK_DATES = Array.from({ length: 9 }, (_, index) => addDays(TODAY, index - 9));

interface DailySceneOptions {
  locale?: Locale;
  solvedDates?: string[];
}

async function openDaily(
  page: Page,
  { locale, solvedDates = STREAK_DATES }: DailySceneOptions = {},
): Promise<void> {
  const savedState = {
    solvedPieces: createSingleSolve('skyscrapers'),
    dailyRecords: createDailyRecords(solvedDates),
  };
  await openApp(page, { locale, savedState, route: { name: 'Daily' } });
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

for (const locale of LOCALES) {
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
  await openDaily(page, { solvedDates: [...STREAK_DATES, TODAY] });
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
