import type { Page } from '@playwright/test';

import { getSceneSource, type BoardScene } from '../../test/boardScenes';
import { createPuzzleSave } from '../../test/puzzleFixtures';
import { openRoute } from './openApp';

/** Opens `session` on a day of its type. The app must be running at the default viewport. */
export async function openBoard(
  page: Page,
  { session, pressedTestId }: Omit<BoardScene, 'name'>,
): Promise<void> {
  const source = getSceneSource(session.variant.typeId);
  await openRoute(page, { name: 'Wheel', params: undefined });
  await page.evaluate(
    (json) => window.daystone.commands.replaceSave(JSON.parse(json)),
    JSON.stringify(createPuzzleSave(source, session)),
  );
  await openRoute(page, { name: 'Puzzle', params: { source } });
  await page.getByTestId('board').waitFor();
  if (pressedTestId === undefined) return;
  await pressControl(page, pressedTestId);
  const confirmButton = page.getByTestId('seal-confirm');
  if (await confirmButton.isVisible()) await confirmButton.click();
}

/** Presses a control of the Puzzle screen, through the hint sheet if the hint tray is collapsed. */
export async function pressControl(page: Page, testId: string): Promise<void> {
  const control = page.getByTestId(testId);
  const hintMenu = page.getByTestId('hint-menu');
  await control.or(hintMenu).first().waitFor();
  if (!(await control.isVisible())) await hintMenu.click();
  await control.click();
}
