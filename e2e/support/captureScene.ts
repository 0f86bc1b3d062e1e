import type { Locator, Page } from '@playwright/test';

const DISPLAYS = [
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 390, height: 844, colorScheme: 'light' },
  { width: 320, height: 568, colorScheme: 'light' },
  { width: 320, height: 568, colorScheme: 'dark' },
  { width: 820, height: 1180, colorScheme: 'dark' },
  { width: 820, height: 1180, colorScheme: 'light' },
] as const;
const DEFAULT_DISPLAY_PATTERN = '390x844|320x568';
/** Longer than a sheet's or a screen's entrance. */
const ENTRANCE_WAIT_MS = 600;
const LAYOUT_WAIT_MS = 150;

/**
 * Writes screenshots/<width>x<height>-<theme>/<name>.png for each display, then restores the page.
 * SCREENSHOT_DISPLAYS is a regular expression that selects displays by that directory name, such as
 * `820x1180` for the tablet. It defaults to both phone sizes in both themes.
 * `scrollTarget` is scrolled to the top of the window in each display.
 */
export async function captureScene(
  page: Page,
  name: string,
  scrollTarget?: Locator,
): Promise<void> {
  const displayPattern = new RegExp(process.env.SCREENSHOT_DISPLAYS ?? DEFAULT_DISPLAY_PATTERN);
  const initialViewport = page.viewportSize();
  await page.waitForTimeout(ENTRANCE_WAIT_MS);
  for (const { width, height, colorScheme } of DISPLAYS) {
    const displayName = `${width}x${height}-${colorScheme}`;
    if (!displayPattern.test(displayName)) continue;
    await page.setViewportSize({ width, height });
    // The page can miss a change of colour scheme that coincides with a resize.
    await page.waitForTimeout(LAYOUT_WAIT_MS);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_WAIT_MS);
    if (scrollTarget) {
      await scrollTarget.evaluate((element) => element.scrollIntoView());
      await page.waitForTimeout(ENTRANCE_WAIT_MS);
    }
    await page.screenshot({ path: `screenshots/${displayName}/${name}.png` });
  }
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.waitForTimeout(LAYOUT_WAIT_MS);
  if (initialViewport) await page.setViewportSize(initialViewport);
}
