import { PUZZLE_TYPES } from '../src/puzzles/registry';
import { createDailySession, getSceneSource } from '../test/boardScenes';
import { solveOpenBoard } from './support/boardInput';
import { openApp } from './support/openApp';
import { openBoard } from './support/openBoard';
import { expect, test } from './support/test';

for (const { id } of PUZZLE_TYPES) {
  test(`solves a ${id} board with taps and drags`, async ({ page }) => {
    const session = createDailySession(id, 2);
    await openApp(page);
    await openBoard(page, { session });

    await solveOpenBoard(page, session);

    await expect
      .poll(() => page.evaluate(() => Object.keys(window.daystone.store.getState().solvedPieces)))
      .toEqual([String(getSceneSource(id).dayIndex)]);
  });
}
