import type { Page } from '@playwright/test';

import {
  MESHED_WHEELS_HEIGHT,
  MESHED_WHEELS_WIDTH,
  NUMBER_GEOMETRY,
  SIGN_GEOMETRY,
  type WheelGeometry,
} from '../src/boards/gears/wheelGeometry';
import { getPointOnCircle, type Point } from '../src/boards/geometry';
import { createRange } from '../src/engine/arrays';
import { EMPTY } from '../src/engine/model';
import { createSession } from '../src/puzzle-session/openSession';
import { getSessionId } from '../src/puzzle-session/puzzleSource';
import {
  givensSchema,
  NUMBER_WHEEL,
  SIGN_WHEEL,
  type OffsetsGivens,
} from '../src/puzzles/tzolkin-offsets/givens';
import { createDailySession, getSceneSource } from '../test/boardScenes';
import { performAction, readSession } from './support/boardInput';
import { dragOnSvg } from './support/dragOnSvg';
import { openApp } from './support/openApp';
import { openBoard } from './support/openBoard';
import { expect, test } from './support/test';

const TYPE_ID = 'tzolkin-offsets';
const GIVENS: OffsetsGivens = {
  dates: [
    { number: 5, sign: 7 },
    { number: null, sign: 14 },
    { number: null, sign: null },
  ],
  links: [
    { days: null, isReversed: false },
    { days: 21, isReversed: true },
    { days: null, isReversed: true },
  ],
  tray: [7, 28],
};
const SOLUTION = [5, 7, 12, 14, 10, 6, 7, 21, 28];
const GIVEN_SIGN_DATE = 1;
const EMPTY_DATE = 2;

/** The distance of a drag on one wheel from its centre, in board units. */
const DRAG_RADIUS = 60;

/** Returns a vertical drag through the mesh that advances the wheels by `toothCount`. */
function createMeshDrag(toothCount: number): Point[] {
  const { center, pitchRadius } = NUMBER_GEOMETRY;
  const distance = (toothCount * 2 * Math.PI * pitchRadius) / NUMBER_GEOMETRY.toothCount;
  return [1, -1].map((side) => ({
    x: center.x + pitchRadius,
    y: center.y + (side * distance) / 2,
  }));
}

/** Returns an arc around `wheel`, by default from its lowest point, that advances it by `toothCount`. */
function createArcDrag(wheel: WheelGeometry, toothCount: number, startDegrees = 180): Point[] {
  const toothDegrees = 360 / wheel.toothCount;
  return createRange(toothCount + 1).map((tooth) =>
    getPointOnCircle(
      wheel.center,
      DRAG_RADIUS,
      startDegrees - wheel.direction * tooth * toothDegrees,
    ),
  );
}

function dragOnWheels(page: Page, points: readonly Point[]): Promise<void> {
  return dragOnSvg(page, { testId: 'meshed-wheels', viewBoxWidth: MESHED_WHEELS_WIDTH }, points);
}

/** Returns the board units that are cropped from the top of the wheels. */
async function readCroppedHeight(page: Page): Promise<number> {
  const box = await page.getByTestId('meshed-wheels').filter({ visible: true }).boundingBox();
  if (!box) throw new Error('No visible element has testID "meshed-wheels"');
  return Math.round(MESHED_WHEELS_HEIGHT - (box.height * MESHED_WHEELS_WIDTH) / box.width) / 2;
}

function selectDate(page: Page, date: number): Promise<void> {
  return performAction(page, { tap: `target-${NUMBER_WHEEL.getCell(date)}` });
}

async function readDate(page: Page, date: number): Promise<{ number: number; sign: number }> {
  const { values } = await readSession(page, getSessionId(getSceneSource(TYPE_ID)));
  return { number: values[NUMBER_WHEEL.getCell(date)], sign: values[SIGN_WHEEL.getCell(date)] };
}

test.beforeEach(async ({ page }) => {
  const variant = { ...createDailySession(TYPE_ID, 1).variant, givens: GIVENS, solution: SOLUTION };
  await openApp(page);
  await openBoard(page, { session: createSession({ variant, inputTokens: {} }) });
});

// An empty wheel rests on its first tooth: number 1 and sign index 0.

test('a drag at the mesh turns both wheels', async ({ page }) => {
  await selectDate(page, EMPTY_DATE);

  await dragOnWheels(page, createMeshDrag(2));

  await expect.poll(() => readDate(page, EMPTY_DATE)).toEqual({ number: 3, sign: 2 });
});

test('a drag on the number wheel turns only the number', async ({ page }) => {
  await selectDate(page, EMPTY_DATE);

  await dragOnWheels(page, createArcDrag(NUMBER_GEOMETRY, 3));

  await expect.poll(() => readDate(page, EMPTY_DATE)).toEqual({ number: 4, sign: EMPTY });
});

test('a drag on the sign wheel turns only the sign', async ({ page }) => {
  await selectDate(page, EMPTY_DATE);

  await dragOnWheels(page, createArcDrag(SIGN_GEOMETRY, 3));

  await expect.poll(() => readDate(page, EMPTY_DATE)).toEqual({ number: EMPTY, sign: 3 });
});

test('a given sign locks its wheel during a drag at the mesh', async ({ page }) => {
  await selectDate(page, GIVEN_SIGN_DATE);

  await dragOnWheels(page, createMeshDrag(2));

  await expect.poll(() => readDate(page, GIVEN_SIGN_DATE)).toEqual({ number: 3, sign: 14 });
});

test('the list of signs sets a sign in one tap', async ({ page }) => {
  await selectDate(page, EMPTY_DATE);

  await page.getByTestId('key-sign-choose').click();
  await page.getByTestId('tooth-sign-11').click();

  await expect.poll(() => readDate(page, EMPTY_DATE)).toEqual({ number: EMPTY, sign: 11 });
});

test('a drag on the cropped wheels of a small phone turns the wheel under it', async ({ page }) => {
  const session = createDailySession(TYPE_ID, 4);
  const { dates } = givensSchema.parse(session.variant.givens);
  const date = dates.findIndex(({ number }) => number === null);
  await openBoard(page, { session });
  await page.setViewportSize({ width: 320, height: 568 });
  await expect.poll(() => readCroppedHeight(page)).toBeGreaterThan(0);
  await selectDate(page, date);
  const croppedHeight = await readCroppedHeight(page);
  // The arc starts left of the centre, because the crop hides the wheel's lower part.
  const points = createArcDrag(NUMBER_GEOMETRY, 3, 270);

  await dragOnWheels(
    page,
    points.map(({ x, y }) => ({ x, y: y - croppedHeight })),
  );

  await expect.poll(() => readDate(page, date)).toMatchObject({ number: 4 });
});
