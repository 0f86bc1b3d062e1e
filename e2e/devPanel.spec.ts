import { expect, test } from './support/test';

test('the dev panel opens any day', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Open the dev panel' }).click();
  await page.getByLabel('dayIndex').fill('20');

  await page.getByRole('button', { name: 'Open day' }).click();

  await expect
    .poll(() => page.evaluate(() => window.daystone.navigation.getCurrentRoute()?.params))
    .toEqual({ source: { kind: 'wheel', dayIndex: 20 } });
});
