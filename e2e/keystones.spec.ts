import { PIECES } from '../src/puzzles/content';
import { openApp } from './support/openApp';
import { playKeystone } from './support/playKeystone';
import { expect, test } from './support/test';

for (const { dayIndex } of PIECES.filter(({ isKeystone }) => isKeystone)) {
  test(`solves the keystone at dayIndex ${dayIndex} layer by layer`, async ({ page }) => {
    await openApp(page);

    await playKeystone(page, dayIndex);

    await expect(page.getByTestId('solve-screen')).toBeVisible();
  });
}
