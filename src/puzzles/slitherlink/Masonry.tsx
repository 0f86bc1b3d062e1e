import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import {
  createCenteredFrame,
  createCircleFrame,
  getCenter,
  getFramesPath,
  getPolylinePath,
} from '../../boards/geometry';
import { getCrossPath } from '../../boards/shapes/markPaths';
import { createRange } from '../../engine/arrays';
import { ABSENT, PRESENT } from '../../engine/techniques/presence';
import { boardColors } from '../../theme';
import type { WallGrid } from './givens';
import type { SlitherlinkLayout } from './layout';
import { countWalls } from './walls';

const MORTAR_COLOR = '#5C3A26';
const STONE_COLOR = '#D98A62';
const STAKE_RADIUS = 3;
const RELIEF = 'translate(0 2.5)';

interface MasonryProps {
  readonly grid: WallGrid;
  readonly layout: SlitherlinkLayout;
  readonly values: readonly number[];
}

/** Masonry between the posts. A post is a stake until a wall reaches it, and then a tower. */
export const Masonry = memo(function Masonry({ grid, layout, values }: MasonryProps): ReactElement {
  const { postCenters, cellFrames, wallWidth, pitch } = layout;
  const listEdges = (value: number): number[] =>
    createRange(values.length).filter((edge) => values[edge] === value);
  const wallsPath = listEdges(PRESENT)
    .map((edge) => getPolylinePath(grid.links[edge].map((post) => postCenters[post])))
    .join('');
  const crossesPath = listEdges(ABSENT)
    .map((edge) => getCrossPath(getCenter(cellFrames[edge]), 7))
    .join('');
  const towerCenters = postCenters.filter(
    (_, post) => countWalls(values, grid.linksByNode[post]) > 0,
  );
  const getTowersPath = (side: number): string =>
    getFramesPath(towerCenters.map((center) => createCenteredFrame(center, side)));
  const stakesPath = getFramesPath(
    postCenters.map((center) => createCircleFrame(center, STAKE_RADIUS)),
  );
  const towersPath = getTowersPath(wallWidth + 4);

  return (
    <>
      <Path d={stakesPath} fill={MORTAR_COLOR} transform="translate(0 1.5)" />
      <Path d={stakesPath} fill={boardColors.tile} stroke={MORTAR_COLOR} strokeWidth={1.2} />
      <Path d={crossesPath} stroke={boardColors.pencil} strokeWidth={1.8} strokeLinecap="round" />
      <Path d={wallsPath} stroke={MORTAR_COLOR} strokeWidth={wallWidth + 1.6} transform={RELIEF} />
      <Path d={wallsPath} stroke={MORTAR_COLOR} strokeWidth={wallWidth + 1.6} />
      <Path
        d={wallsPath}
        stroke={STONE_COLOR}
        strokeWidth={wallWidth}
        strokeDasharray={[pitch / 5 - 0.8, 0.8]}
      />
      <Path d={wallsPath} stroke={boardColors.clay} strokeWidth={0.9} />
      <Path d={towersPath} fill={MORTAR_COLOR} stroke={MORTAR_COLOR} transform={RELIEF} />
      <Path d={towersPath} fill={boardColors.board} stroke={MORTAR_COLOR} />
      <Path d={getTowersPath(0.5 * wallWidth)} fill={boardColors.clay} />
    </>
  );
});
