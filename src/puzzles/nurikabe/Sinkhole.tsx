import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import {
  BOARD_WIDTH,
  createGridFrames,
  getFramePath,
  insetFrame,
  type Point,
} from '../../boards/geometry';
import {
  getGridFrame,
  getInnerLinesPath,
  type GridGeometry,
} from '../../boards/shapes/cellGroupPaths';
import { getTreePath } from '../../boards/shapes/foliagePaths';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { boardColors, radii } from '../../theme';
import { CLIFF_BOTTOM, getBoardHeight, SIDE_MARGIN } from './layout';

const RIM_TOP = 30;
const RIM_INSET = 7;
const RIM_POINTS_PER_SIDE = 11;
const CANOPY_LAYERS = [
  { color: '#244C39', y: 17, size: 44, count: 9 },
  { color: '#4F8A5F', y: 21, size: 34, count: 10 },
  { color: '#74A873', y: 28, size: 22, count: 8 },
];

/** Returns a ragged outline around the rectangle from the top of the rim to `bottom`. */
function getRimPath(bottom: number): string {
  const random = createRandom(3);
  const right = BOARD_WIDTH - RIM_INSET;
  const corners: Point[] = [
    { x: RIM_INSET, y: RIM_TOP },
    { x: right, y: RIM_TOP },
    { x: right, y: bottom },
    { x: RIM_INSET, y: bottom },
  ];
  const points = corners.flatMap((from, side) => {
    const to = corners[(side + 1) % corners.length];
    return createRange(RIM_POINTS_PER_SIDE).map((index) => {
      const fraction = (index + 0.4) / (RIM_POINTS_PER_SIDE - 0.2);
      const x = from.x + (to.x - from.x) * fraction + random.getInteger(-3, 3);
      return `${x} ${from.y + (to.y - from.y) * fraction + random.getInteger(-3, 3)}`;
    });
  });
  return `M${points.join('L')}Z`;
}

function getCanopyPath({ y, size, count }: (typeof CANOPY_LAYERS)[number]): string {
  const random = createRandom(size);
  const spacing = (BOARD_WIDTH - 64) / (count - 1);
  return createRange(count)
    .map((index) => ({
      x: 32 + index * spacing + random.getInteger(-6, 6),
      y: y + random.getInteger(3, 6),
    }))
    .map((center) => getTreePath(center, size))
    .join('');
}

/** Returns the vines that hang down the cliff, and their leaves. */
function getVinePaths(): { stems: string; leaves: string } {
  const random = createRandom(5);
  const vines = createRange(17).map((index) => ({
    x: 32 + index * 19 + random.getInteger(-6, 6),
    length: random.getInteger(10, 24),
  }));
  return {
    stems: vines
      .map(({ x, length }) => `M${x} ${RIM_TOP + 5}q3 ${length / 2} 0 ${length}`)
      .join(''),
    leaves: vines
      .map(({ x, length }) => `M${x} ${RIM_TOP + 4 + length}l-2 2m3.5 -8l3 1.5`)
      .join(''),
  };
}

/** Returns the cracks and pebbles of the dry floor, each inside one cell and clear of its edges. */
function getFloorPaths({ size, origin, pitch }: GridGeometry): { cracks: string; pebbles: string } {
  const random = createRandom(size.columnCount);
  const unit = pitch / 12;
  const points = createGridFrames(size, origin, pitch).map(({ x, y }) => ({
    x: x + random.getInteger(2, 6) * unit,
    y: y + random.getInteger(3, 8) * unit,
    isCrack: random.getInteger(0, 2) === 0,
  }));
  return {
    cracks: points
      .filter(({ isCrack }) => isCrack)
      .map(
        ({ x, y }) =>
          `M${x} ${y}l${1.5 * unit} ${unit}l${unit} ${-1.4 * unit}l${1.8 * unit} ${0.8 * unit}m${-2.8 * unit} ${0.6 * unit}l${0.3 * unit} ${1.5 * unit}`,
      )
      .join(''),
    pebbles: points
      .filter(({ isCrack }) => !isCrack)
      .map(({ x, y }) => `M${x} ${y}h${0.8 * unit}m${2.2 * unit} ${1.6 * unit}h0.1`)
      .join(''),
  };
}

const STRATA_PATH = createRange(3)
  .map((index) => `M${SIDE_MARGIN} ${CLIFF_BOTTOM - 17 + index * 6}H${BOARD_WIDTH - SIDE_MARGIN}`)
  .join('');

/** The forest, the limestone rim and the dry floor of the cenote. */
export const Sinkhole = memo(function Sinkhole({
  grid,
}: {
  readonly grid: GridGeometry;
}): ReactElement {
  const faceHeight = getBoardHeight(grid) - TABLET_BASE_HEIGHT;
  const forest = { x: 0, y: 0, width: BOARD_WIDTH, height: faceHeight, radius: radii.xl };
  const floor = { ...getGridFrame(grid), radius: 9 };
  const cliff = insetFrame({ ...floor, y: floor.y - 20, height: floor.height + 20 }, -2.5);
  const { stems, leaves } = getVinePaths();
  const { cracks, pebbles } = getFloorPaths(grid);
  return (
    <>
      <Path d={getFramePath({ ...forest, y: TABLET_BASE_HEIGHT })} fill="#1F3F30" />
      <Path d={getFramePath(forest)} fill={boardColors.forest} />
      <Path
        d={getRimPath(faceHeight - RIM_INSET - 1)}
        fill={boardColors.board}
        stroke={boardColors.board}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path d={getFramePath(cliff)} fill={boardColors.edge} />
      <Path d={STRATA_PATH} stroke="#73633F" strokeWidth={1.6} strokeDasharray="38 7 12 5 61 9" />
      <Path d={getFramePath(floor)} fill="#D3C39C" />
      <Path d={cracks} fill="none" stroke="#B9A77B" strokeLinejoin="round" />
      <Path d={pebbles} stroke="#C3B186" strokeWidth={grid.pitch / 11} strokeLinecap="round" />
      <Path d={getFramePath({ ...floor, height: 7, radius: 3 })} fill="#73633F" fillOpacity={0.2} />
      <Path d={getInnerLinesPath(grid)} stroke={boardColors.edge} strokeOpacity={0.6} />
      <Path d={stems} fill="none" stroke="#244C39" strokeWidth={1.3} strokeLinecap="round" />
      <Path d={leaves} stroke="#8FC487" strokeWidth={3} strokeLinecap="round" />
      {CANOPY_LAYERS.map((layer) => (
        <Path key={layer.color} d={getCanopyPath(layer)} fill={layer.color} />
      ))}
    </>
  );
});
