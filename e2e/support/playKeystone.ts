import type { Page } from '@playwright/test';

import { getLayers } from '../../src/puzzle-session/playableLayer';
import { getSessionId } from '../../src/puzzle-session/puzzleSource';
import { readSession, solveOpenBoard } from './boardInput';

/** Opens a keystone and solves it. `onLayerOpen` runs before each layer is touched. */
export async function playKeystone(
  page: Page,
  dayIndex: number,
  onLayerOpen?: (layerIndex: number) => Promise<void>,
): Promise<void> {
  const sessionId = getSessionId({ kind: 'wheel', dayIndex });
  await page.evaluate((index) => window.daystone.commands.openDay(index), dayIndex);
  await page.getByTestId('board').waitFor();
  for (const layerIndex of getLayers(await readSession(page, sessionId)).keys()) {
    await page.getByTestId('gilding-overlay').waitFor({ state: 'detached' });
    await onLayerOpen?.(layerIndex);
    await solveOpenBoard(page, await readSession(page, sessionId));
  }
}
