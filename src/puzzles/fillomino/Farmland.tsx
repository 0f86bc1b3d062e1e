import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import { BOARD_WIDTH, createCircleFrame, getFramePath, insetFrame } from '../../boards/geometry';
import {
  getGridFrame,
  getInnerLinesPath,
  type GridGeometry,
} from '../../boards/shapes/cellGroupPaths';
import { getTreePath } from '../../boards/shapes/foliagePaths';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { boardColors, radii } from '../../theme';
import { getBoardHeight } from './layout';

const HORIZON_Y = 52;
const FURROWS_PER_CELL = 4;

const SKY_PATH = `M0 ${HORIZON_Y}V22A22 22 0 0 1 22 0H344a22 22 0 0 1 22 22V${HORIZON_Y}Z`;
const SUN_PATH = getFramePath(createCircleFrame({ x: 214, y: 24 }, 13));
const HILLS_PATH = `M0 34Q50 14 104 32T204 38Q262 12 312 28T366 26V${HORIZON_Y}H0Z`;
const FAR_TREES_PATH = [18, 44, 128, 152, 262, 346]
  .map((x, index) => getTreePath({ x, y: 39 }, 27 + (index % 3) * 3))
  .join('');
const NEAR_TREES_PATH = [31, 140, 178, 240].map((x) => getTreePath({ x, y: 44 }, 20)).join('');
const HOUSE_WALL_PATH = 'M68 35h38v19H68Z';
const HOUSE_DOOR_PATH = 'M82 41h10v13H82Z';
const THATCH_PATH = 'M61 38 75 14h24l14 24Z';
const STRAW_PATH = 'M79 18l-8 17m13-17-3 17m9-17 3 17m2-17 8 17M74 15h26';
const MAIZE_POSITIONS = [286, 305, 324];

function getFurrowsPath(grid: GridGeometry): string {
  const { x, y, width } = getGridFrame(grid);
  return createRange(grid.size.rowCount * FURROWS_PER_CELL)
    .map((index) => `M${x + 4} ${y + ((index + 0.5) * grid.pitch) / FURROWS_PER_CELL}h${width - 8}`)
    .join('');
}

/** A furrowed clearing below a thatched house and the forest. */
export const Farmland = memo(function Farmland({
  grid,
}: {
  readonly grid: GridGeometry;
}): ReactElement {
  const height = getBoardHeight(grid) - TABLET_BASE_HEIGHT;
  const land = { x: 0, y: 0, width: BOARD_WIDTH, height, radius: radii.xl };
  const field = insetFrame({ ...getGridFrame(grid), radius: 8 }, -1.5);
  return (
    <>
      <Path d={getFramePath({ ...land, y: TABLET_BASE_HEIGHT })} fill="#5A4228" />
      <Path d={getFramePath(land)} fill="#5F8D5B" />
      <Path d={SKY_PATH} fill="#BFE0DC" />
      <Path d={SUN_PATH} fill="#F6C868" />
      <Path d={HILLS_PATH} fill="#9DBF8E" />
      <Path d={FAR_TREES_PATH} fill={boardColors.forest} />
      <Path d={NEAR_TREES_PATH} fill="#5F8D5B" />
      <Path d={HOUSE_WALL_PATH} fill={boardColors.tile} />
      <Path d={HOUSE_DOOR_PATH} fill="#5A4228" />
      <Path d={THATCH_PATH} fill="#C9984D" />
      <Path d={STRAW_PATH} stroke="#8F6530" strokeWidth={1.2} strokeLinecap="round" />
      {MAIZE_POSITIONS.map((x, index) => (
        <ArtShape key={x} art={boardPieces.maize} x={x} y={38} size={index === 1 ? 38 : 31} />
      ))}
      <Path d={getFramePath(field)} fill="#D8BC8C" stroke="#7A5A34" strokeWidth={2} />
      <Path
        d={getFurrowsPath(grid)}
        stroke="#CBAB77"
        strokeWidth={2.5}
        strokeDasharray={[grid.pitch - 8, 8]}
        strokeLinecap="round"
      />
      <Path d={getInnerLinesPath(grid)} stroke="#9C7A4A" strokeOpacity={0.7} />
    </>
  );
});
