import type { Page } from '@playwright/test';

import { EMPTY } from '../src/engine/model';
import { getSessionId } from '../src/puzzle-session/puzzleSource';
import { givensSchema } from '../src/puzzles/ring-rotation/givens';
import { createLayout, getRingRadius, getSlotPoint } from '../src/puzzles/ring-rotation/layout';
import { createDailySession, getSceneSource } from '../test/boardScenes';
import { performAction, readSession } from './support/boardInput';
import { dragOnSvg } from './support/dragOnSvg';
import { openApp } from './support/openApp';
import { openBoard } from './support/openBoard';
import { expect, test } from './support/test';

const TYPE_ID = 'ring-rotation';
const SESSION = createDailySession(TYPE_ID, 1);
const LAYOUT = createLayout(givensSchema.parse(SESSION.variant.givens));
const [OUTER_RING, MIDDLE_RING, INNER_RING] = [0, 1, 2];
const [STOP_A, STOP_B, STOP_C, STOP_D] = [0, 1, 2, 3];

type DiscPosition = readonly [ring: number, slot: number];

function dragOnDisc(page: Page, positions: readonly DiscPosition[]): Promise<void> {
  const points = positions.map(([ring, slot]) => getSlotPoint(getRingRadius(LAYOUT, ring), slot));
  return dragOnSvg(page, { testId: 'board', viewBoxWidth: LAYOUT.width }, points);
}

/** Drags along `ring` through `slots`, which count clockwise from the top. */
function dragRing(page: Page, ring: number, slots: readonly number[]): Promise<void> {
  return dragOnDisc(
    page,
    slots.map((slot) => [ring, slot]),
  );
}

async function readStops(page: Page): Promise<readonly number[]> {
  const { values } = await readSession(page, getSessionId(getSceneSource(TYPE_ID)));
  return values;
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openBoard(page, { session: SESSION });
});

test('a clockwise drag across the top slot turns a ring by one stop per slot', async ({ page }) => {
  await dragRing(page, MIDDLE_RING, [12, 0, 1]);

  await expect.poll(() => readStops(page)).toEqual([EMPTY, STOP_C, EMPTY]);
});

test('a counterclockwise drag turns a ring back from its current stop', async ({ page }) => {
  await dragRing(page, OUTER_RING, [3, 4, 5, 6]);

  await dragRing(page, OUTER_RING, [9, 8, 7]);

  await expect.poll(() => readStops(page)).toEqual([STOP_B, EMPTY, EMPTY]);
});

test('a drag that reverses after the last stop turns the ring back at once', async ({ page }) => {
  await dragRing(page, OUTER_RING, [0, 1, 2, 3, 4, 5, 4]);

  await expect.poll(() => readStops(page)).toEqual([STOP_C, EMPTY, EMPTY]);
});

test('a drag that returns to its start sets an unset ring to the first stop', async ({ page }) => {
  await dragRing(page, INNER_RING, [5, 6, 5]);

  await expect.poll(() => readStops(page)).toEqual([EMPTY, EMPTY, STOP_A]);
});

test('a drag that crosses other rings turns only the ring that it started on', async ({ page }) => {
  await dragOnDisc(page, [
    [OUTER_RING, 0],
    [MIDDLE_RING, 1],
    [INNER_RING, 2],
  ]);

  await expect.poll(() => readStops(page)).toEqual([STOP_C, EMPTY, EMPTY]);
});

test('one undo reverts a drag over several stops', async ({ page }) => {
  await dragRing(page, OUTER_RING, [0, 1, 2, 3]);
  await expect.poll(() => readStops(page)).toEqual([STOP_D, EMPTY, EMPTY]);

  await performAction(page, { tap: 'undo-button' });

  await expect.poll(() => readStops(page)).toEqual([EMPTY, EMPTY, EMPTY]);
});
