import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getFramePath, getFramesPath, insetFrame, type Frame } from '../../boards/geometry';
import { createRange } from '../../engine/arrays';
import { boardColors } from '../../theme';
import { getMatFrame, type CrosswordLayout } from './layout';

const WEAVE_PITCH = 24;
const REEDS_PER_PATCH = 3;
const FRINGE_PITCH = 5;
const SHADOW_COLOR = '#7A5C2B';
const WARP_COLOR = '#C9A65E';
const WEFT_COLOR = '#B8934C';

/** Returns the reeds of a basket weave that run in one direction, as path data to stroke. */
function getReedsPath({ x, y, width, height }: Frame, isVertical: boolean): string {
  const columnCount = Math.round(width / WEAVE_PITCH);
  const rowCount = Math.round(height / WEAVE_PITCH);
  const patchWidth = width / columnCount;
  const patchHeight = height / rowCount;
  return createRange(rowCount * columnCount)
    .flatMap((patch) => {
      const column = patch % columnCount;
      const row = Math.floor(patch / columnCount);
      if (((row + column) % 2 === 0) !== isVertical) return [];
      const left = x + column * patchWidth;
      const top = y + row * patchHeight;
      return createRange(REEDS_PER_PATCH).map((reed) => {
        const fraction = (reed + 0.5) / REEDS_PER_PATCH;
        return isVertical
          ? `M${left + fraction * patchWidth} ${top}v${patchHeight}`
          : `M${left} ${top + fraction * patchHeight}h${patchWidth}`;
      });
    })
    .join('');
}

function getFringePath({ x, width, height }: Frame): string {
  return createRange(Math.floor(height / FRINGE_PITCH) - 1, 1)
    .map((strand) => {
      const y = strand * FRINGE_PITCH + 1;
      const length = 8 - (strand % 3);
      return `M${x} ${y}h${-length}M${x + width} ${y}h${length}`;
    })
    .join('');
}

/** A fringed reed mat, with a dark band of cloth under each run. */
export const Mat = memo(function Mat({
  layout,
}: {
  readonly layout: CrosswordLayout;
}): ReactElement {
  const frame = getMatFrame(layout);
  const weaveFrame = insetFrame(frame, 5);
  const bindingPath = getFramePath(insetFrame(frame, 3.5));
  return (
    <>
      <Path d={getFringePath(frame)} stroke={WARP_COLOR} strokeWidth={2.4} strokeLinecap="round" />
      <Path d={getFramePath({ ...frame, height: layout.height })} fill="#5E3420" />
      <Path d={getFramePath(frame)} fill="#9A783A" />
      <Path d={getReedsPath(weaveFrame, true)} stroke={WARP_COLOR} strokeWidth={6.8} />
      <Path d={getReedsPath(weaveFrame, false)} stroke={WEFT_COLOR} strokeWidth={6.8} />
      <Path d={bindingPath} fill="none" stroke={boardColors.clay} strokeWidth={7} />
      <Path d={bindingPath} fill="none" stroke="#EBC79C" strokeWidth={1.4} strokeDasharray="5 4" />
      <Path
        d={getFramesPath(layout.runFrames.map((run) => insetFrame(run, -1)))}
        fill={SHADOW_COLOR}
      />
    </>
  );
});
