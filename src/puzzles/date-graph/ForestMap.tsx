import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import {
  createCircleFrame,
  getCenter,
  getFramePath,
  getFramesPath,
  getPolylinePath,
  type Frame,
  type Point,
} from '../../boards/geometry';
import { getTreePath } from '../../boards/shapes/foliagePaths';
import { getSteppedFretPath } from '../../boards/shapes/fretPaths';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { getFernPath } from '../../boards/stela/stonePaths';
import { createRange } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { boardColors, radii } from '../../theme';
import { LEGEND_HEIGHT, type DateGraphLayout } from './layout';

const GROUND_COLOR = '#2C5741';
const BASE_COLOR = '#1A382A';
const CLEARING_COLOR = '#4C7B55';
const TREE_COLORS = ['#234835', '#3A7051', '#47805B'];
const ROAD_COLOR = '#E9DDBF';
const CLEARING_RADIUS = 42;
const TREE_PITCH = 19;

function getSegmentDistance(point: Point, from: Point, to: Point): number {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const projection = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy);
  const share = Math.min(1, Math.max(0, projection));
  return Math.hypot(point.x - from.x - share * dx, point.y - from.y - share * dy);
}

/** Returns a jittered lattice of trees that keeps clear of the monuments and the roads. */
function listTrees({ width, height, cellFrames, roads }: DateGraphLayout): Point[] {
  const random = createRandom(roads.length);
  const columnCount = Math.floor((width - 24) / TREE_PITCH);
  const rowCount = Math.floor((height - LEGEND_HEIGHT - 24) / TREE_PITCH);
  return createRange(columnCount * rowCount)
    .map((index) => ({
      x: 21 + (index % columnCount) * TREE_PITCH + random.getInteger(-5, 5),
      y:
        LEGEND_HEIGHT +
        18 +
        Math.floor(index / columnCount) * TREE_PITCH +
        random.getInteger(-5, 5),
    }))
    .filter(
      (tree) =>
        roads.every(({ from, to }) => getSegmentDistance(tree, from, to) > 17) &&
        cellFrames
          .map(getCenter)
          .every(({ x, y }) => Math.hypot(tree.x - x, tree.y - y) > CLEARING_RADIUS + 2),
    );
}

function getMonumentPath({ x, y, width, height }: Frame): string {
  const [left, right] = [x - 5, x + width + 5];
  return (
    `M${left} ${y + height + 4}L${left + 1} ${y - 2}Q${left + 2} ${y - 16} ${x + width / 2} ${y - 16}` +
    `l9 0.6l2 3l3 -1.8Q${right - 2} ${y - 12} ${right - 1} ${y - 2}L${right} ${y + height + 4}Z`
  );
}

/** The forest, its roads and the blank monuments. */
export const ForestMap = memo(function ForestMap({
  layout,
}: {
  readonly layout: DateGraphLayout;
}): ReactElement {
  const { width, height, cellFrames, roads } = layout;
  const ground = { x: 0, y: 0, width, height: height - TABLET_BASE_HEIGHT, radius: radii.xl };
  const trees = listTrees(layout);
  const roadsPath = roads.map(({ from, to }) => getPolylinePath([from, to])).join('');
  const monumentsPath = cellFrames.map(getMonumentPath).join('');
  const plinths = cellFrames.map(({ x, y, width: side }) => ({
    x: x - 9,
    y: y + side + 3,
    width: side + 18,
    height: 6,
    radius: 2,
  }));
  return (
    <>
      <Path d={getFramePath({ ...ground, y: TABLET_BASE_HEIGHT })} fill={BASE_COLOR} />
      <Path d={getFramePath(ground)} fill={GROUND_COLOR} />
      <Path
        d={getFramesPath(
          cellFrames.map((frame) => createCircleFrame(getCenter(frame), CLEARING_RADIUS)),
        )}
        fill={CLEARING_COLOR}
      />
      {TREE_COLORS.map((color, layer) => (
        <Path
          key={color}
          d={trees
            .filter(({ x, y }) => (x + y) % TREE_COLORS.length === layer)
            .map((tree) => getTreePath(tree, 25 - 2 * layer))
            .join('')}
          fill={color}
        />
      ))}
      <Path d={roadsPath} stroke={BASE_COLOR} strokeWidth={10} transform="translate(0 1.5)" />
      <Path d={roadsPath} stroke={ROAD_COLOR} strokeWidth={8} />
      <Path d={roadsPath} stroke={boardColors.line} strokeWidth={8} strokeDasharray="0.8 7" />
      <Path d={monumentsPath} fill={boardColors.base} transform="translate(3 1)" />
      <Path
        d={monumentsPath}
        fill={boardColors.board}
        stroke={boardColors.edge}
        strokeWidth={0.8}
      />
      <Path
        d={cellFrames
          .map(({ x, y }) => getSteppedFretPath({ x: x + 7, y: y - 10, width: 34, height: 6.5 }))
          .join('')}
        fill="none"
        stroke={boardColors.clay}
        strokeWidth={1.1}
      />
      <Path d={getFramesPath(plinths)} fill={boardColors.edge} />
      <Path
        d={plinths.map(({ x, y }) => getFernPath({ x: x + 1, y: y + 6 }, 11)).join('')}
        fill="#8DB877"
      />
    </>
  );
});
