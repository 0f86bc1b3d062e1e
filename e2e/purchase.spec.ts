import { openApp, openRoute, restartApp } from './support/openApp';
import { expect, test } from './support/test';

test('a purchase adds bottled Ink once, and it survives a restart', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('ink-meter').click();
  await page.getByRole('button', { name: 'Buy Chest for $4.99' }).click();
  await page.getByRole('button', { name: 'Pay', exact: true }).click();
  await expect(page.getByText('250 bottled Ink is yours.')).toBeVisible();

  await restartApp(page);
  await openRoute(page, { name: 'Shop' });
  await expect(page.getByTestId('shop-screen').getByTestId('ink-meter')).toHaveAccessibleName(
    'Ink: 20 of 20 in the inkwell, 250 bottled',
  );
});

test('a rewarded ad adds 5 Ink above the cap', async ({ page }) => {
  await openApp(page, { route: { name: 'Shop' } });
  await page.getByRole('button', { name: 'Watch an ad for 5 Ink' }).click();
  await page.getByRole('button', { name: 'Finish ad' }).click();
  await expect(page.getByTestId('shop-screen').getByTestId('ink-meter')).toContainText('25/20');
});
