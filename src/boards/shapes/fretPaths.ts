import { createRange } from '../../engine/arrays';
import type { Frame } from '../geometry';

const UNIT_ASPECT_RATIO = 2.4;

/** Returns path data to stroke: a band of stepped frets that fills `frame`. */
export function getSteppedFretPath({ x, y, width, height }: Frame): string {
  const unitCount = Math.round(width / (UNIT_ASPECT_RATIO * height));
  const dx = width / unitCount / 7;
  const dy = height / 3;
  return createRange(unitCount)
    .map(
      (unit) =>
        `M${x + unit * 7 * dx} ${y + height}h${dx}v${-dy}h${dx}v${-dy}h${dx}v${-dy}h${3 * dx}` +
        `v${2 * dy}h${-1.6 * dx}v${-dy}M${x + (unit * 7 + 3) * dx} ${y + height}h${4 * dx}`,
    )
    .join('');
}
