import { createRange } from '../src/engine/arrays';
import { getSessionId } from '../src/puzzle-session/puzzleSource';
import { readSession, solveOpenBoard } from './support/boardInput';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

test('plays from a fresh install into trecena 2', async ({ page }) => {
  test.slow();
  await openApp(page);
  await page.addLocatorHandler(page.getByText('Finish ad'), (button) => button.click());
  await page.getByTestId('continue-card').click();

  for (const dayIndex of createRange(14)) {
    await expect(page.getByTestId('board')).toBeVisible();
    const session = await readSession(page, getSessionId({ kind: 'wheel', dayIndex }));
    if (session.lesson) await page.getByTestId('lesson-skip').click();
    await solveOpenBoard(page, session);
    await page.getByTestId('solve-screen').getByTestId('skip-animation').click();
    await page.getByTestId(dayIndex < 13 ? 'solve-next' : 'solve-close').click();
  }

  await expect(page.getByTestId('trecena-count')).toContainText('1 of 13');
});
