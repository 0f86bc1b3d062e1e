import type { Page } from '@playwright/test';

import type { Point } from '../../src/boards/geometry';

const MOUSE_STEPS_PER_SEGMENT = 4;

interface SvgTarget {
  testId: string;
  viewBoxWidth: number;
}

/** Drags the mouse through `points`, which are in the viewBox units of the element `testId`. */
export async function dragOnSvg(
  page: Page,
  { testId, viewBoxWidth }: SvgTarget,
  points: readonly Point[],
): Promise<void> {
  const box = await page.getByTestId(testId).boundingBox();
  if (!box) throw new Error(`No visible element has testID "${testId}"`);
  const scale = box.width / viewBoxWidth;
  const moveMouse = ({ x, y }: Point): Promise<void> =>
    page.mouse.move(box.x + x * scale, box.y + y * scale, { steps: MOUSE_STEPS_PER_SEGMENT });
  const [start, ...waypoints] = points;
  await moveMouse(start);
  await page.mouse.down();
  for (const waypoint of waypoints) await moveMouse(waypoint);
  await page.mouse.up();
}
