import type { Page } from '@playwright/test';

import { getTrecenaCentreAngle, WHEEL_UNITS } from '../src/wheel/graphic/geometry';
import { getPolarPoint } from '../src/wheel/graphic/polar';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

const SLAB_RADIUS = 127;

async function movePointerToSlab(page: Page, trecena: number): Promise<void> {
  const box = await page.getByTestId('wheel-touch-area').boundingBox();
  if (!box) throw new Error('wheel-touch-area has no bounding box');
  const { x, y } = getPolarPoint(SLAB_RADIUS / WHEEL_UNITS, getTrecenaCentreAngle(trecena));
  await page.mouse.move(box.x + (0.5 + x) * box.width, box.y + (0.5 + y) * box.height, {
    steps: 5,
  });
}

test('a tap on the open slab opens its trecena', async ({ page }) => {
  await openApp(page);
  await movePointerToSlab(page, 1);
  await page.mouse.down();
  await page.mouse.up();
  await expect(page.getByText('Trecena of Imix', { exact: true })).toBeVisible();
});

test('a slide selects the slab where it is released', async ({ page }) => {
  await openApp(page);
  await movePointerToSlab(page, 1);
  await page.mouse.down();
  await movePointerToSlab(page, 6);
  await page.mouse.up();
  await expect(page.getByTestId('locked-notice')).toContainText('Trecena 6 · Kimi');
});

test('a trecena opens again after going back', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('trecena-1').click();
  await page.getByTestId('back-button').click();
  await page.getByTestId('trecena-1').click();
  await expect(page.getByTestId('trecena-screen')).toBeVisible();
});
