import type { Page } from '@playwright/test';

import type { Locale } from '../../src/i18n/locales';
import type { Route } from '../../src/navigation/routes';
import type { SavedState } from '../../src/state/savedState';

const DEFAULT_START_TIME = '2027-01-14T12:00:00Z';

export interface OpenAppOptions {
  /** An ISO date and time or epoch milliseconds. The app's clock runs on from it. */
  startTime?: string | number;
  /** A real server. Without it the app uses the in-memory fake. */
  apiUrl?: string;
  issuerUrl?: string;
  /** The device's language. */
  locale?: Locale;
  savedState?: Partial<SavedState>;
  /** Solves every dayIndex below this one. */
  solvedDayCount?: number;
  route?: Route;
}

/** Opens the dev entry with its panel hidden. Storage persists for the page's browser context. */
export async function openApp(page: Page, options: OpenAppOptions = {}): Promise<void> {
  const { startTime = DEFAULT_START_TIME, apiUrl = '', issuerUrl = '', locale = 'en' } = options;
  const parameters = new URLSearchParams({
    panel: 'hidden',
    startTime: new Date(startTime).toISOString(),
    apiUrl,
    issuerUrl,
    locale,
  });
  await page.goto(`/?${parameters}`);
  await waitUntilReady(page);
  if (options.savedState !== undefined) {
    await page.evaluate(
      (json) => window.daystone.commands.replaceSave(JSON.parse(json)),
      JSON.stringify(options.savedState),
    );
  }
  if (options.solvedDayCount !== undefined) {
    await page.evaluate(
      (count) => window.daystone.commands.solveDays(count),
      options.solvedDayCount,
    );
  }
  if (options.route !== undefined) {
    await openRoute(page, options.route);
  }
}

export async function openRoute(page: Page, route: Route): Promise<void> {
  await page.evaluate((target) => window.daystone.commands.openRoute(target), route);
}

/** Reloads the page, as after a kill. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await waitUntilReady(page);
}

async function waitUntilReady(page: Page): Promise<void> {
  await page.waitForFunction(() => 'daystone' in window);
}
