import type { Page } from '@playwright/test';

import { createSolvedPieces } from '../../dev/solvedPieces';
import type { Locale } from '../../src/i18n/locales';
import type { Route } from '../../src/navigation/routes';
import { createSampleDailies, createSampleSession } from '../../test/sampleSaves';
import { captureScene } from '../support/captureScene';
import { openApp, type OpenAppOptions } from '../support/openApp';
import { expect, test } from '../support/test';

const TODAY = '2027-01-14';
const TOMORROW = '2027-01-15';
const FUTURE_OPENINGS = [
  { act: 3, opensAt: Date.parse('2027-01-26T12:00:00Z') },
  { act: 4, opensAt: Date.parse('2027-03-20T12:00:00Z') },
];
const PAST_OPENINGS = FUTURE_OPENINGS.map(({ act }) => ({ act, opensAt: 0 }));

interface Scene {
  solvedCount: number;
  openings?: typeof FUTURE_OPENINGS;
  savedState?: OpenAppOptions['savedState'];
  route?: Route;
  tappedTestId?: string;
}

function createSolveScene(dayIndex: number): Scene {
  return {
    solvedCount: dayIndex + 1,
    route: { name: 'Solve', params: { source: { kind: 'wheel', dayIndex } } },
  };
}

const SCENES: Record<string, Scene> = {
  'wheel-fresh': { solvedCount: 0 },
  'wheel-in-progress': { solvedCount: 71 },
  'wheel-locked-trecena': { solvedCount: 20, tappedTestId: 'trecena-8' },
  'wheel-locked-act': { solvedCount: 130, tappedTestId: 'trecena-11' },
  'wheel-date-unknown': { solvedCount: 130, openings: [] },
  'wheel-act-opened': { solvedCount: 130, openings: [{ act: 3, opensAt: 0 }] },
  'wheel-complete': { solvedCount: 260 },
  'wheel-finale': {
    solvedCount: 260,
    savedState: {
      wheelDisplay: { pendingDayIndexes: { wheel: [259], trecena: [] }, announcedAct: 4 },
    },
  },
  trecena: {
    solvedCount: 5,
    savedState: { sessions: { 'wheel-5': createSampleSession() } },
    route: { name: 'Trecena', params: { trecena: 1 } },
  },
  'trecena-late': {
    solvedCount: 250,
    openings: PAST_OPENINGS,
    route: { name: 'Trecena', params: { trecena: 20 } },
  },
  'trecena-keystone': { solvedCount: 60, route: { name: 'Trecena', params: { trecena: 5 } } },
  solve: createSolveScene(71),
  'solve-keystone': createSolveScene(64),
  'solve-daily': {
    solvedCount: 20,
    savedState: { dailyRecords: createSampleDailies(TOMORROW, 9) },
    route: { name: 'Solve', params: { source: { kind: 'daily', date: TODAY } } },
  },
};

const TRANSLATED_SCENE_NAMES = ['wheel-in-progress', 'wheel-locked-act', 'trecena', 'solve'];

async function openScene(page: Page, scene: Scene, locale?: Locale): Promise<void> {
  const { solvedCount, openings = FUTURE_OPENINGS, route, tappedTestId } = scene;
  const savedState = {
    solvedPieces: createSolvedPieces(solvedCount, 0),
    actSchedule: { openings },
    ...scene.savedState,
  };
  await openApp(page, { locale, savedState, route });
  if (tappedTestId !== undefined) await page.getByTestId(tappedTestId).click();
  await expect(page.getByTestId('skip-animation')).toBeHidden({ timeout: 15_000 });
}

for (const [name, scene] of Object.entries(SCENES)) {
  test(name, async ({ page }) => {
    await openScene(page, scene);
    await captureScene(page, name);
  });
}

test('trecena-scrolled', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openScene(page, SCENES['trecena-keystone']);
  await page.getByTestId('piece-64').scrollIntoViewIfNeeded();
  await expect(page.getByTestId('collapsed-header')).toBeVisible();
  await captureScene(page, 'trecena-scrolled', page.getByTestId('piece-64'));
});

for (const locale of ['de', 'es', 'fr', 'bg'] as const) {
  for (const name of TRANSLATED_SCENE_NAMES) {
    test(`${name} in ${locale}`, async ({ page }) => {
      await openScene(page, SCENES[name], locale);
      await captureScene(page, `${name}-${locale}`);
    });
  }
}
