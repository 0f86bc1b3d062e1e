import type { Page } from '@playwright/test';

import { createRange } from '../src/engine/arrays';
import { getSessionId } from '../src/puzzle-session/puzzleSource';
import { readSession, solveOpenBoard } from './support/boardInput';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

async function solveDay(page: Page, dayIndex: number): Promise<void> {
  await expect(page.getByTestId('board')).toBeVisible();
  const session = await readSession(page, getSessionId({ kind: 'wheel', dayIndex }));
  if (session.lesson) await page.getByTestId('lesson-skip').click();
  await solveOpenBoard(page, session);
}

test('plays from a fresh install into trecena 2', async ({ page }) => {
  test.slow();
  await openApp(page);
  await page.addLocatorHandler(page.getByText('Finish ad'), (button) => button.click());

  await page.getByTestId('continue-card').click();
  for (const dayIndex of createRange(13)) {
    await solveDay(page, dayIndex);
    await page.getByTestId('solve-next').click();
    await expect(page.getByTestId('solve-screen')).toBeHidden();
  }
  // The last day of a trecena leads back to the Wheel.
  await page.getByTestId('continue-card').click();
  await solveDay(page, 13);
  await page.getByTestId('solve-close').click();

  await expect(page.getByTestId('wheel-count')).toContainText('14');
});
