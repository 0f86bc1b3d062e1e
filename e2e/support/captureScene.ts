import type { Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
/** Longer than a sheet's or a screen's entrance. */
const ENTRANCE_WAIT_MS = 600;
const LAYOUT_WAIT_MS = 150;

/** Writes screenshots/<size>-<theme>/<name>.png for both sizes and themes, then restores the page. */
export async function captureScene(page: Page, name: string): Promise<void> {
  const initialViewport = page.viewportSize() ?? VIEWPORTS[0];
  await page.waitForTimeout(ENTRANCE_WAIT_MS);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_WAIT_MS);
      await page.screenshot({
        path: `screenshots/${viewport.width}x${viewport.height}-${colorScheme}/${name}.png`,
      });
    }
  }
  await page.setViewportSize(initialViewport);
  await page.emulateMedia({ colorScheme: 'dark' });
}
