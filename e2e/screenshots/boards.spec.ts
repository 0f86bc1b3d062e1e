import { PUZZLE_TYPES } from '../../src/puzzles/registry';
import { listBoardScenes } from '../../test/boardScenes';
import { captureScene } from '../support/captureScene';
import { openApp } from '../support/openApp';
import { openBoard } from '../support/openBoard';
import { test } from '../support/test';

for (const { id } of PUZZLE_TYPES) {
  test(`board ${id}`, async ({ page }) => {
    await openApp(page);
    for (const scene of listBoardScenes(id)) {
      await openBoard(page, scene);
      await captureScene(page, `board-${id}-${scene.name}`);
    }
  });
}
