import type { Page } from '@playwright/test';

import type { InputAction } from '../../src/boards/testInput';
import type { Session } from '../../src/puzzle-session/session';
import { listSolvingActions } from '../../test/boardInput';

const MOUSE_STEPS_PER_SEGMENT = 4;

async function getElementCenter(page: Page, testId: string): Promise<[number, number]> {
  const box = await page.getByTestId(testId).filter({ visible: true }).boundingBox();
  if (!box) throw new Error(`No visible element has testID "${testId}"`);
  return [box.x + box.width / 2, box.y + box.height / 2];
}

/** Uses coordinates, as a finger does: a board's targets lie under its gesture view. */
export async function performAction(page: Page, action: InputAction): Promise<void> {
  if ('tap' in action) {
    await page.getByTestId(action.tap).filter({ visible: true }).click({ force: true });
    return;
  }
  const [firstTestId, ...otherTestIds] = action.drag;
  const previousSessions = await page.evaluateHandle(
    () => window.daystone.store.getState().sessions,
  );
  // Scrolling also waits until the element has stopped moving.
  await page.getByTestId(firstTestId).filter({ visible: true }).scrollIntoViewIfNeeded();
  await page.mouse.move(...(await getElementCenter(page, firstTestId)));
  await page.mouse.down();
  for (const testId of otherTestIds) {
    await page.mouse.move(...(await getElementCenter(page, testId)), {
      steps: MOUSE_STEPS_PER_SEGMENT,
    });
  }
  await page.mouse.up();
  // A dropped tile lands asynchronously, and then the tray's other tiles move.
  await page.waitForFunction(
    (sessions) => window.daystone.store.getState().sessions !== sessions,
    previousSessions,
  );
}

export function readSession(page: Page, sessionId: string): Promise<Session> {
  return page.evaluate((id) => window.daystone.store.getState().sessions[id], sessionId);
}

/** Solves the board on screen with taps and drags, and presses Seal. */
export async function solveOpenBoard(page: Page, session: Session): Promise<void> {
  await page.getByTestId('board').filter({ visible: true }).scrollIntoViewIfNeeded();
  for (const action of listSolvingActions(session, true)) await performAction(page, action);
  await page.getByTestId('seal-button').filter({ visible: true }).click();
}
