import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getFramePath, getFramesPath, insetFrame, type Point } from '../../boards/geometry';
import { Tablet } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { boardColors } from '../../theme';
import type { NonogramLayout } from './layout';

const GUIDE_INTERVAL = 5;
const PIT_COUNT = 46;
const FOOT_OFFSETS = [-1, 0, 1];

function getFootPath({ x, y }: Point): string {
  return `M${x - 36} ${y}c0 33 72 33 72 0Z`;
}

function getScrollPath({ x, y }: Point): string {
  return `M${x - 23} ${y}c0 21 44 22 44 6c0 -7 -22 -8 -25 -1c-2 6 12 7 13 2`;
}

function getPitsPath({ gridFrame }: NonogramLayout): string {
  const random = createRandom(2);
  const { x, y, width, height } = insetFrame(gridFrame, 10);
  return createRange(PIT_COUNT)
    .map(() => {
      const left = x + random.getInteger(0, Math.floor(width));
      const top = y + random.getInteger(0, Math.floor(height));
      return `M${left} ${top}l${random.getInteger(1, 5)} ${random.getInteger(-2, 2)}`;
    })
    .join('');
}

/** Returns the inner grid lines whose index is a multiple of `interval`. */
function getGridLinesPath({ gridFrame, pitch, size }: NonogramLayout, interval: number): string {
  const { x, y, width, height } = gridFrame;
  const listOffsets = (count: number): number[] =>
    createRange(count - 1, 1).flatMap((index) => (index % interval === 0 ? index * pitch : []));
  return [
    ...listOffsets(size.rowCount).map((offset) => `M${x} ${y + offset}h${width}`),
    ...listOffsets(size.columnCount).map((offset) => `M${x + offset} ${y}v${height}`),
  ].join('');
}

/** Returns a short line between neighbouring clues of a row, whose dots would otherwise read as one numeral. */
function getClueDividersPath({ lines, size, clueFrames }: NonogramLayout): string {
  return lines
    .slice(0, size.rowCount)
    .flatMap(({ clues }) => clues.slice(1).map((clue) => clueFrames[clue]))
    .map(({ x, y, height }) => `M${x} ${y + 0.15 * height}v${0.7 * height}`)
    .join('');
}

/** The tablet, the clue bands, and the eroded frame of a glyph on three scrolled feet. */
export const Cartouche = memo(function Cartouche({
  layout,
}: {
  readonly layout: NonogramLayout;
}): ReactElement {
  const { gridFrame, bandFrames, thumbnailFrame, size } = layout;
  const rim = insetFrame(gridFrame, -5);
  const feet = FOOT_OFFSETS.map((offset) => ({
    x: gridFrame.x + gridFrame.width / 2 + offset * 74,
    y: rim.y + rim.height,
  }));
  const rowBands = bandFrames.slice(0, size.rowCount);
  const columnBands = bandFrames.slice(size.rowCount);
  const shadedBands = [rowBands, columnBands].flatMap((bands) =>
    bands.filter((_, index) => index % 2 === 0),
  );
  const carving = { stroke: boardColors.edge, strokeWidth: 1.8, strokeLinecap: 'round' } as const;
  return (
    <>
      <Tablet width={layout.width} height={layout.height} />
      <Path d={getFramesPath(bandFrames)} fill={boardColors.recess} fillOpacity={0.25} />
      <Path d={getFramesPath(shadedBands)} fill={boardColors.recess} fillOpacity={0.6} />
      <Path d={getClueDividersPath(layout)} stroke={boardColors.edge} strokeWidth={0.9} />
      <Path d={feet.map(getFootPath).join('')} fill="#F6EEDB" {...carving} />
      <Path
        d={feet.map(getScrollPath).join('')}
        fill="none"
        {...carving}
        stroke={boardColors.clay}
      />
      <Path d={getFramePath({ ...rim, y: rim.y + 2 })} fill={boardColors.base} />
      <Path d={getFramePath(rim)} fill="#F6EEDB" {...carving} />
      <Path
        d={getFramesPath([gridFrame, thumbnailFrame])}
        fill={boardColors.recess}
        stroke={boardColors.line}
        strokeWidth={1.2}
      />
      <Path
        d={getPitsPath(layout)}
        stroke={boardColors.line}
        strokeOpacity={0.22}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path d={getGridLinesPath(layout, 1)} stroke={boardColors.line} strokeWidth={0.9} />
      {size.columnCount % GUIDE_INTERVAL === 0 && (
        <Path d={getGridLinesPath(layout, GUIDE_INTERVAL)} {...carving} />
      )}
    </>
  );
});
