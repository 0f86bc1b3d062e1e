import { getTrecenaCentreAngle } from '../graphic/geometry';
import type { Viewport } from '../graphic/viewport';

/** The header shows the wheel from this radius inward, measured at the safe area's top edge. */
export const HEADER_TOP_RADIUS = 210;
const HEADER_DEPTH = 145;

/** Points per wheel unit in the Trecena header, for a window of `windowHeight`. */
export function getHeaderScale(windowHeight: number): number {
  return Math.min(3, Math.max(1.55, windowHeight / 392));
}

/** The scroll offset at which the title has reached the back button. */
export function getCollapseOffset(windowHeight: number): number {
  return (getHeaderScale(windowHeight) * HEADER_DEPTH) / 2;
}

/** Frames `trecena` upright across the window. */
export function createHeaderViewport(
  trecena: number,
  window: { width: number; height: number },
): Viewport {
  const scale = getHeaderScale(window.height);
  const width = window.width / scale;
  return {
    bounds: { x: -width / 2, y: -HEADER_TOP_RADIUS, width, height: HEADER_DEPTH },
    scale,
    rotation: -getTrecenaCentreAngle(trecena),
  };
}
