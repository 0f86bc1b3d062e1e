import { PIECES } from '../../src/puzzles/content';
import { PUZZLE_TYPES } from '../../src/puzzles/registry';
import { listBoardScenes } from '../../test/boardScenes';
import { captureScene } from '../support/captureScene';
import { openApp } from '../support/openApp';
import { openBoard } from '../support/openBoard';
import { playKeystone } from '../support/playKeystone';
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

for (const { dayIndex } of PIECES.filter(({ isKeystone }) => isKeystone)) {
  test(`keystone ${dayIndex}`, async ({ page }) => {
    await openApp(page);
    await playKeystone(page, dayIndex, (layerIndex) =>
      captureScene(page, `keystone-${dayIndex}-layer-${layerIndex + 1}`),
    );
  });
}
