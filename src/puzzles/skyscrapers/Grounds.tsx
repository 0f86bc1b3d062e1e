import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import {
  getBoundingFrame,
  getCenter,
  getFramePath,
  insetFrame,
  type Frame,
  type Point,
} from '../../boards/geometry';
import { getTreePath } from '../../boards/shapes/foliagePaths';
import { Tablet } from '../../boards/shapes/Tablet';
import { boardColors } from '../../theme';
import { CLUE_MARGIN, type SkyscrapersLayout } from './layout';

const LAWN_COLOR = '#7FA578';
const LAWN_MARGIN = 3.5;

/** The trees of a corner and of a viewpoint without a clue, from the back layer to the front. */
const TREE_LAYERS = [
  { color: '#A3BC96', corner: { x: -7, y: -7, size: 22 }, viewpoint: { x: 6, y: -2, size: 16 } },
  { color: '#6F9A73', corner: { x: 8, y: -3, size: 24 }, viewpoint: { x: -4, y: 1, size: 19 } },
  { color: boardColors.forest, corner: { x: -3, y: 5, size: 27 } },
];

function getTreesPath(centers: readonly Point[], tree: Point & { size: number }): string {
  return centers
    .map(({ x, y }) => getTreePath({ x: x + tree.x, y: y + tree.y }, tree.size))
    .join('');
}

function listCornerCenters({ x, y, width, height }: Frame): Point[] {
  const distance = CLUE_MARGIN / 2;
  return [x - distance, x + width + distance].flatMap((cornerX) =>
    [y - distance, y + height + distance].map((cornerY) => ({ x: cornerX, y: cornerY })),
  );
}

/** The tablet, the lawn between the plots, and trees wherever the margin holds no clue. */
export const Grounds = memo(function Grounds({
  layout,
}: {
  readonly layout: SkyscrapersLayout;
}): ReactElement {
  const gridFrame = getBoundingFrame(layout.cellFrames);
  const lawnFrame = { ...insetFrame(gridFrame, -LAWN_MARGIN), radius: 12 };
  const cornerCenters = listCornerCenters(gridFrame);
  const viewpointCenters = layout.spareFrames.map(getCenter);
  return (
    <>
      <Tablet width={layout.width} height={layout.height} />
      <Path d={getFramePath({ ...lawnFrame, y: lawnFrame.y + 1.5 })} fill={boardColors.forest} />
      <Path d={getFramePath(lawnFrame)} fill={LAWN_COLOR} />
      {TREE_LAYERS.map(({ color, corner, viewpoint }) => (
        <Path
          key={color}
          d={
            getTreesPath(cornerCenters, corner) +
            (viewpoint ? getTreesPath(viewpointCenters, viewpoint) : '')
          }
          fill={color}
        />
      ))}
    </>
  );
});
