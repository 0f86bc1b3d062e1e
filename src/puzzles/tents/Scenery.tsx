import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import { getFramePath, getFramesPath, insetFrame, type Frame } from '../../boards/geometry';
import type { LineCountLayout } from '../../boards/lineCountLayout';
import { getTreePath } from '../../boards/shapes/foliagePaths';
import { getSteppedFretPath } from '../../boards/shapes/fretPaths';
import { Tablet } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { boardColors } from '../../theme';

export const HEADER_HEIGHT = 42;
export const FOOTER_HEIGHT = 26;

const TABLET_TOP = 44;
const TERRACE_HEIGHT = 7;
const TERRACE_INSET = 7;

const PYRAMIDS = [
  { x: 183, terraceCount: 4 },
  { x: 88, terraceCount: 2 },
  { x: 278, terraceCount: 2 },
];

function getForestPath(firstX: number, y: number, size: number): string {
  return createRange(12)
    .map((index) => getTreePath({ x: firstX + index * 28, y: y - ((index * 5) % 7) }, size))
    .join('');
}

function Pyramid({ x, terraceCount }: (typeof PYRAMIDS)[number]): ReactElement {
  const top = TABLET_TOP + 1 - terraceCount * TERRACE_HEIGHT;
  const terracesPath = createRange(terraceCount)
    .map((index) => {
      const halfWidth = 18 + index * TERRACE_INSET;
      const y = top + index * TERRACE_HEIGHT;
      return `M${x - halfWidth} ${y}h${2 * halfWidth}l2 ${TERRACE_HEIGHT}h${-2 * halfWidth - 4}Z`;
    })
    .join('');
  const outline = { stroke: boardColors.base, strokeWidth: 0.8 };
  return (
    <>
      <Path d={terracesPath} fill={boardColors.board} {...outline} />
      <Path d={`M${x - 7} ${top}h14V${TABLET_TOP + 1}h-14Z`} fill={boardColors.tile} {...outline} />
      <Path
        d={`M${x} ${top + 2}V${TABLET_TOP}`}
        stroke={boardColors.line}
        strokeWidth={13}
        strokeDasharray="1 2"
      />
      <Path
        d={`M${x - 12} ${top}v-8h-2l2-3h6l1-5h10l1 5h6l2 3h-2v8Z`}
        fill="#C9714B"
        {...outline}
      />
      <Path d={`M${x - 3} ${top}v-6h6v6Z`} fill={boardColors.given} />
    </>
  );
}

/** Returns the joints of the paving within one cell, in one of two patterns. */
function getJointsPath({ x, y, width }: Frame, cell: number): string {
  const [upper, lower] = cell % 2 === 0 ? [0.36, 0.68] : [0.62, 0.3];
  return (
    `M${x} ${y + 0.52 * width}h${width}` +
    `M${x + upper * width} ${y}v${0.52 * width}` +
    `M${x + lower * width} ${y + 0.52 * width}v${0.48 * width}`
  );
}

/** A paved plaza below temples and forest, with a painted step along its front. */
export const Scenery = memo(function Scenery({
  layout,
}: {
  readonly layout: LineCountLayout;
}): ReactElement {
  const { width, height, gridFrame, cellFrames } = layout;
  const curb = insetFrame(gridFrame, -3);
  const step = { ...curb, y: curb.y + curb.height + 2, height: 14, radius: 3 };
  return (
    <>
      <Path d={getForestPath(36, 31, 36)} fill={boardColors.forest} />
      <Path d={getForestPath(26, 42, 32)} fill="#5F8D6B" />
      {PYRAMIDS.map((pyramid) => (
        <Pyramid key={pyramid.x} {...pyramid} />
      ))}
      <G transform={`translate(0 ${TABLET_TOP})`}>
        <Tablet width={width} height={height - TABLET_TOP} />
      </G>
      <ArtShape art={boardPieces.tree} x={33} y={gridFrame.y - 21} size={22} color="#8FAE8B" />
      <ArtShape art={boardPieces.tree} x={23} y={gridFrame.y - 24} size={30} color="#5F8D6B" />
      <Path d={getFramePath({ ...curb, radius: 7 })} fill={boardColors.line} />
      <Path
        d={getFramesPath(cellFrames.map((frame) => ({ ...frame, radius: 4 })))}
        fill="#E0D2B0"
      />
      <Path
        d={cellFrames.map(getJointsPath).join('')}
        stroke={boardColors.line}
        strokeOpacity={0.22}
      />
      <Path d={getFramePath(step)} fill={boardColors.clay} />
      <Path
        d={getSteppedFretPath(insetFrame(step, 3))}
        fill="none"
        stroke={boardColors.board}
        strokeWidth={1.1}
      />
    </>
  );
});
