import type { Browser, Page } from '@playwright/test';

import { createSampleSolves } from '../test/sampleSaves';
import { openApp, restartApp } from './support/openApp';
import { openAccount, signIn } from './support/signIn';
import { startServer, type TestServer } from './support/startServer';
import { expect, test } from './support/test';

// One worker, so that the tests share one server process.
test.describe.configure({ mode: 'default' });

let server: TestServer;
test.beforeAll(async () => {
  server = await startServer();
});
test.afterAll(() => server.stop());

function openDevice(page: Page, solvedDayCount = 0): Promise<void> {
  const { apiUrl, issuerUrl } = server;
  const savedState = { solvedPieces: createSampleSolves(solvedDayCount) };
  return openApp(page, { apiUrl, issuerUrl, savedState, startTime: Date.now() });
}

/** A browser context has its own storage, as a second phone does. */
async function openSecondDevice(browser: Browser, solvedDayCount = 0): Promise<Page> {
  const page = await (await browser.newContext()).newPage();
  await openDevice(page, solvedDayCount);
  return page;
}

async function confirmDeletion(page: Page): Promise<void> {
  await page.getByTestId('delete-data').click();
  await page.getByTestId('continue-deletion').click();
  await page.getByTestId('confirm-deletion').click();
}

/** Counts the subpaths of the visible wheel's gold path, which has one per day. */
async function countGoldSegments(page: Page): Promise<number> {
  const paths = await page.getByTestId('wheel-gold-days').filter({ visible: true }).all();
  const pathData = await paths.at(-1)?.getAttribute('d');
  return pathData?.match(/M/g)?.length ?? 0;
}

test('acceptance check 11: a new device shows the 20 gold days', async ({ page, browser }) => {
  await openDevice(page, 20);
  await signIn(page, server, 'restore@example.com');
  await expect(page.getByTestId('backup-status')).toContainText('Last backup');

  const newDevice = await openSecondDevice(browser);
  await signIn(newDevice, server, 'restore@example.com');
  await expect(newDevice.getByText('Your wheel is back from the cloud.')).toBeVisible();
  await restartApp(newDevice);
  await expect.poll(() => countGoldSegments(newDevice)).toBe(20);
  await newDevice.context().close();
});

test('acceptance check 12: deletion leaves a fresh app and no backup', async ({ page }) => {
  await openDevice(page, 20);
  await signIn(page, server, 'delete@example.com');
  await expect(page.getByTestId('backup-status')).toContainText('Last backup');

  await confirmDeletion(page);
  await expect(page.getByTestId('account-screen')).toHaveCount(0);
  await expect.poll(() => countGoldSegments(page)).toBe(0);

  await signIn(page, server, 'delete@example.com');
  await expect(page.getByTestId('backup-status')).toHaveText('No backup yet');
});

test('a choice on one device reaches the other open device', async ({ page, browser }) => {
  await openDevice(page, 5);
  await signIn(page, server, 'live@example.com');
  await expect(page.getByTestId('backup-status')).toContainText('Last backup');

  const secondDevice = await openSecondDevice(browser, 9);
  await signIn(secondDevice, server, 'live@example.com');
  await secondDevice.getByRole('button', { name: 'Keep this phone’s copy' }).click();
  await expect.poll(() => countGoldSegments(page)).toBe(9);
  await secondDevice.context().close();
});

test('a deletion without a network wipes nothing', async ({ page, context }) => {
  await openDevice(page, 5);
  await signIn(page, server, 'offline@example.com');
  await expect(page.getByTestId('backup-status')).toContainText('Last backup');

  await context.setOffline(true);
  await confirmDeletion(page);
  await expect(page.getByText('Nothing on this phone was deleted')).toBeVisible();
  await context.setOffline(false);
  await restartApp(page);
  await expect.poll(() => countGoldSegments(page)).toBe(5);
});

test('the platform account signs in through the local token issuer', async ({ page }) => {
  await openDevice(page);
  await openAccount(page);
  await page.getByTestId('platform-sign-in').click();
  await expect(page.getByTestId('backup-status')).toHaveText('No backup yet');
});
