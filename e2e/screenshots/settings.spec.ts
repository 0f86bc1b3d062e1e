import type { Locale } from '../../src/i18n/locales';
import { createSampleSolves } from '../../test/sampleSaves';
import { captureScene } from '../support/captureScene';
import { openApp, openRoute } from '../support/openApp';
import { expect, test } from '../support/test';

for (const locale of ['en', 'de', 'es', 'fr', 'bg'] satisfies Locale[]) {
  test(`settings in ${locale}`, async ({ page }) => {
    await openApp(page, {
      locale,
      savedState: { solvedPieces: createSampleSolves(71) },
      route: { name: 'Settings' },
    });
    await captureScene(page, `settings-${locale}`);

    await page.evaluate(() => {
      const { notifications, tracking } = window.daystone.services;
      for (const service of [notifications, tracking]) {
        service.requestPermission = async () => 'denied' as const;
      }
    });
    await page.getByTestId('settings-reminder').click();
    await page.getByTestId('settings-tracking').click();
    await expect(page.getByTestId('reminder-denied')).toBeVisible();
    await captureScene(page, `settings-denied-${locale}`, page.getByTestId('settings-reminder'));

    await openRoute(page, { name: 'Language' });
    await captureScene(page, `language-${locale}`);
  });
}

for (const [documentId, locale] of [
  ['privacy', 'en'],
  ['terms', 'de'],
  ['credits', 'bg'],
] as const) {
  test(`${documentId} in ${locale}`, async ({ page }) => {
    await openApp(page, { locale, route: { name: 'Document', params: { documentId } } });
    await expect(page.getByTestId('document-screen')).toBeVisible();
    await captureScene(page, `${documentId}-${locale}`);
  });
}
