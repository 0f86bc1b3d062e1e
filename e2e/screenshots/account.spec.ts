import type { Page } from '@playwright/test';

import type { FakeApiSwitches } from '../../dev/api/fakeApi';
import type { Locale } from '../../src/i18n/locales';
import { createSolvedPiece } from '../../src/progress/solvedPiecesSlice';
import { initialWallet } from '../../src/wallet/walletSlice';
import { SAMPLE_VARIANT } from '../../test/sampleSaves';
import { captureScene } from '../support/captureScene';
import { openApp } from '../support/openApp';
import { expect, test } from '../support/test';

const EMAIL = 'ana@example.com';

function openAccount(page: Page, locale: Locale = 'en'): Promise<void> {
  const piece = createSolvedPiece(SAMPLE_VARIANT, Date.UTC(2027, 0, 14, 9, 32));
  const solvedPieces = Object.fromEntries(Array.from({ length: 71 }, (_, index) => [index, piece]));
  const wallet = { ...initialWallet, ledger: { grants: { inkPot: 40 }, spentByInstallation: {} } };
  return openApp(page, {
    locale,
    savedState: { solvedPieces, wallet },
    route: { name: 'Account' },
  });
}

async function setSwitches(page: Page, switches: Partial<FakeApiSwitches>): Promise<void> {
  await page.evaluate((changes) => {
    Object.assign(window.daystone.fakeApi?.switches ?? {}, changes);
  }, switches);
}

async function submitEmail(page: Page, email = EMAIL): Promise<void> {
  await page.getByTestId('email-input').fill(email);
  await page.getByTestId('send-code').click();
}

async function enterSentCode(page: Page): Promise<void> {
  await expect(page.getByTestId('code-input')).toBeAttached();
  const code = await page.evaluate(
    (email) => window.daystone.fakeApi?.server.getSentCode(email) ?? '',
    EMAIL,
  );
  await page.getByTestId('code-input').fill(code);
}

async function signIn(page: Page): Promise<void> {
  await submitEmail(page);
  await enterSentCode(page);
  await expect(page.getByTestId('back-up-now')).toBeEnabled();
}

/** Stores a changed backup through another session, which sends this device a live event. */
async function changeCloudCopy(
  page: Page,
  change: 'otherDays' | 'newerVersion' | 'unreadable',
): Promise<void> {
  await page.evaluate(
    ([email, kind]) => {
      const server = window.daystone.fakeApi?.server;
      const backup = server?.getStoredBackup(email);
      if (!server || !backup) throw new Error(`The fake server has no backup for ${email}`);
      const [piece] = Object.values(window.daystone.store.getState().solvedPieces);
      const dayIndexes = Array.from({ length: 77 }, (_, index) => index);
      const solvedPieces = Object.fromEntries(
        dayIndexes.filter((index) => index < 69 || index > 70).map((index) => [index, piece]),
      );
      server.putBackup(server.createSession(email).token, {
        payload: kind === 'unreadable' ? {} : { ...backup.payload, solvedPieces },
        schemaVersion: backup.schemaVersion + (kind === 'newerVersion' ? 1 : 0),
        baseRevision: backup.revision,
      });
    },
    [EMAIL, change],
  );
}

test('account: address entry', async ({ page }) => {
  await openAccount(page);
  await captureScene(page, 'account-signed-out');
  await submitEmail(page, 'ana@example');
  await captureScene(page, 'account-invalid-address');

  const refusals = {
    offline: { code: 'offline' },
    'timed-out': { code: 'timeout' },
    'rate-limited': { code: 'rateLimited', retryAfterSeconds: 840 },
  } as const;
  for (const [name, refusal] of Object.entries(refusals)) {
    await setSwitches(page, { refusal });
    await submitEmail(page);
    await captureScene(page, `account-${name}`);
  }

  await page.getByTestId('platform-sign-in').click();
  await captureScene(page, 'account-platform-failed');
  await setSwitches(page, { refusal: null, delayMs: 10_000 });
  await submitEmail(page);
  await captureScene(page, 'account-sending');
});

test('account: code entry', async ({ page }) => {
  await openAccount(page);
  await submitEmail(page);
  await page.getByTestId('code-input').fill('48 16');
  await captureScene(page, 'account-code');
  await setSwitches(page, { refusal: { code: 'wrongCode' } });
  await page.getByTestId('code-input').fill('481 602');
  await captureScene(page, 'account-wrong-code');
  await setSwitches(page, { refusal: { code: 'codeExpired' } });
  await page.getByTestId('submit-code').click();
  await captureScene(page, 'account-expired-code');
});

test('account: signed in', async ({ page }) => {
  await openAccount(page);
  await signIn(page);
  await captureScene(page, 'account-signed-in');
  await changeCloudCopy(page, 'unreadable');
  await captureScene(page, 'account-unreadable-backup');
  await changeCloudCopy(page, 'newerVersion');
  await captureScene(page, 'account-newer-backup');
  await setSwitches(page, { isOffline: true });
  await page.getByTestId('back-up-now').click();
  await captureScene(page, 'account-backup-offline');
  await setSwitches(page, { isOffline: false });
  await page.evaluate(() => window.daystone.fakeApi?.server.expireSessions());
  await captureScene(page, 'account-session-expired');
});

test('account: no backup, and local deletion', async ({ page }) => {
  await openApp(page, { route: { name: 'Account' } });
  await signIn(page);
  await page.getByTestId('restore-backup').click();
  await captureScene(page, 'account-no-backup');
  await page.getByTestId('sign-out').click();
  await expect(page.getByTestId('email-input')).toBeVisible();
  await page.getByTestId('delete-data').click();
  await captureScene(page, 'account-delete-local');
});

for (const locale of ['en', 'de', 'es', 'fr', 'bg'] as const) {
  test(`account: code, chooser and deletion in ${locale}`, async ({ page }) => {
    await openAccount(page, locale);
    await submitEmail(page);
    await captureScene(page, `account-code-sent-${locale}`);
    await enterSentCode(page);
    await expect(page.getByTestId('back-up-now')).toBeEnabled();
    await changeCloudCopy(page, 'otherDays');
    await captureScene(page, `account-chooser-${locale}`);
    await page.getByTestId('decide-later').click();
    await captureScene(page, `account-choice-postponed-${locale}`);
    await page.getByTestId('back-up-now').click();
    await page.getByTestId('keep-copy').click();
    await captureScene(page, `account-restored-${locale}`);

    await page.getByTestId('delete-data').click();
    await captureScene(page, `account-delete-step-1-${locale}`);
    await page.getByTestId('continue-deletion').click();
    await captureScene(page, `account-delete-step-2-${locale}`);
    await setSwitches(page, { isOffline: true });
    await page.getByTestId('confirm-deletion').click();
    await captureScene(page, `account-delete-failed-${locale}`);
  });
}
