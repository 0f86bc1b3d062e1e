import type { Page } from '@playwright/test';

import { GILDING_DURATION_MS } from '../../src/boards/boardProps';
import { createSolvedPiece } from '../../src/progress/solvedPiecesSlice';
import type { PuzzleSource } from '../../src/puzzle-session/puzzleSource';
import type { Session } from '../../src/puzzle-session/session';
import { getPieceVariants } from '../../src/puzzles/content';
import { DEFAULT_SETTINGS } from '../../src/settings/settingsSlice';
import { initialWallet } from '../../src/wallet/walletSlice';
import {
  createKeystoneSession,
  createPuzzleSave,
  createTestSession,
  fillCorrectly,
  fillWithOneError,
  findMultiPageSession,
  getSource,
  getUnhintedWrongPlacement,
  KEYSTONE_PIECE,
  LESSON_PIECE,
  listCorrectPlacements,
  REGULAR_PIECE,
} from '../../test/puzzleFixtures';
import { captureScene } from '../support/captureScene';
import { openApp, type OpenAppOptions } from '../support/openApp';
import { pressControl } from '../support/openBoard';
import { expect, test } from '../support/test';

const START_TIME = Date.UTC(2027, 0, 14, 12);
const TABLET_VIEWPORT = { width: 820, height: 1180 };

interface SceneOptions extends OpenAppOptions {
  source?: PuzzleSource;
  session?: Session;
}

function createStartedSession(): Session {
  const session = createTestSession(getPieceVariants(REGULAR_PIECE)[0]);
  const [first, ...others] = listCorrectPlacements(session);
  for (const { cell, value } of others.slice(0, 6)) session.values[cell] = value;
  return { ...session, pencilMarks: { [first.cell]: [1, 2] } };
}

async function openScene(page: Page, options: SceneOptions = {}): Promise<void> {
  const { source = getSource(REGULAR_PIECE), session = createStartedSession() } = options;
  await openApp(page, {
    ...options,
    startTime: START_TIME,
    savedState: { ...createPuzzleSave(source, session), ...options.savedState },
    route: { name: 'Puzzle', params: { source } },
  });
  await expect(page.getByTestId('board')).toBeVisible();
}

test('board and hints', async ({ page }) => {
  await openScene(page);
  await captureScene(page, 'puzzle');
  await pressControl(page, 'hint-look');
  await captureScene(page, 'puzzle-look');
  await pressControl(page, 'hint-explain');
  await captureScene(page, 'puzzle-explain');
  await pressControl(page, 'hint-reveal');
  await captureScene(page, 'puzzle-reveal');
});

for (const locale of ['en', 'de'] as const) {
  test(`explanation of several pages in ${locale}`, async ({ page }) => {
    await openScene(page, { locale, session: findMultiPageSession() });
    await pressControl(page, 'hint-explain');
    await expect(page.getByTestId('hint-next')).toBeVisible();
    await captureScene(page, `puzzle-explain-pages-${locale}`);
  });
}

test('hint sheet', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openScene(page);
  await pressControl(page, 'hint-menu');
  await captureScene(page, 'puzzle-hint-sheet');
});

test('wrong Seal and wrong entries', async ({ page }) => {
  await openScene(page, { session: fillWithOneError(createStartedSession()) });
  await pressControl(page, 'seal-button');
  await captureScene(page, 'puzzle-wrong-seal');
  await pressControl(page, 'hint-look');
  await captureScene(page, 'puzzle-wrong-entries');
});

test('unfinished board', async ({ page }) => {
  await openScene(page);
  await pressControl(page, 'seal-button');
  await captureScene(page, 'puzzle-unfinished');
});

test('ready to Seal', async ({ page }) => {
  await openScene(page, { session: fillCorrectly(createStartedSession()) });
  await pressControl(page, 'hint-look');
  await captureScene(page, 'puzzle-ready');
});

test('left-handed, under the Lantern, in Bulgarian', async ({ page }) => {
  await openScene(page, {
    locale: 'bg',
    savedState: {
      settings: { ...DEFAULT_SETTINGS, isLeftHanded: true },
      wallet: { ...initialWallet, lanternUntil: START_TIME + 9_000_000 },
    },
  });
  await captureScene(page, 'puzzle-lantern-left-handed-bg');
});

test('lesson', async ({ page }) => {
  const session = createTestSession();
  const source = getSource(LESSON_PIECE);
  const wrongValues = [...session.values];
  const { cell, value } = getUnhintedWrongPlacement(session);
  wrongValues[cell] = value;
  const guidedLesson = { phase: 'guided', index: 0, values: session.values } as const;
  const scenes: Record<string, Partial<Session>> = {
    intro: { lesson: { phase: 'intro', index: 0 } },
    guided: { lesson: guidedLesson },
    wrong: { lesson: guidedLesson, values: wrongValues },
    closing: { lesson: { phase: 'closing' } },
  };
  for (const [name, changes] of Object.entries(scenes)) {
    await openScene(page, { source, session: { ...session, ...changes } });
    await captureScene(page, `puzzle-lesson-${name}`);
  }
});

test('keystone', async ({ page }) => {
  const session = fillCorrectly(createKeystoneSession(4));
  await openScene(page, { source: getSource(KEYSTONE_PIECE), session });
  await captureScene(page, 'puzzle-keystone');
  await pressControl(page, 'seal-button');
  await page.waitForTimeout(GILDING_DURATION_MS);
  await page.screenshot({ path: 'screenshots/390x844-dark/puzzle-layer-sealed.png' });
  await expect(page.getByTestId('keystone-carry')).toBeVisible();
  await captureScene(page, 'puzzle-keystone-layer-2');
});

test('solved piece', async ({ page }) => {
  const solvedPiece = createSolvedPiece(createStartedSession().variant, START_TIME);
  await openScene(page, {
    savedState: { solvedPieces: { [REGULAR_PIECE.dayIndex]: solvedPiece } },
  });
  await captureScene(page, 'puzzle-solved');
});

test('solved keystone', async ({ page }) => {
  const { variant, inputTokens } = createKeystoneSession(4);
  const solvedPieces = {
    [KEYSTONE_PIECE.dayIndex]: createSolvedPiece(variant, START_TIME, inputTokens),
  };
  await openScene(page, { source: getSource(KEYSTONE_PIECE), savedState: { solvedPieces } });
  await captureScene(page, 'puzzle-keystone-solved');
});

test('unavailable daily', async ({ page }) => {
  const source = { kind: 'daily', date: '2020-01-01' } as const;
  await openApp(page, { route: { name: 'Puzzle', params: { source } } });
  await expect(page.getByTestId('puzzle-unavailable')).toBeVisible();
  await captureScene(page, 'puzzle-unavailable');
});

test('tablet', async ({ page }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await openScene(page);
  await pressControl(page, 'hint-explain');
  await expect(page.getByTestId('hint-card')).toHaveCSS('opacity', '1');
  await page.screenshot({ path: 'screenshots/tablet/puzzle-explain.png' });
});
