import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import { getCenter, type Frame } from '../../boards/geometry';
import {
  getCellGroupPath,
  getInnerLinesPath,
  type GridGeometry,
} from '../../boards/shapes/cellGroupPaths';
import { boardColors } from '../../theme';

const RELIEF_HEIGHT = 3;
/** Every water cell whose index is a multiple of one of these shows that piece. */
const LILY_PERIOD = 11;
const FISH_PERIOD = 13;

interface TerrainProps {
  readonly grid: GridGeometry;
  readonly cellFrames: readonly Frame[];
  readonly cells: readonly number[];
}

function getRipplePath(frame: Frame, cell: number): string {
  const { x, y } = getCenter(frame);
  const unit = frame.width / 8;
  const shift = ((cell % 3) - 1) * unit * 0.7;
  const wave = `q${unit / 2} ${-unit * 0.7} ${unit} 0t${unit} 0`;
  return `M${x - 2 * unit + shift} ${y - unit}${wave}t${unit} 0M${x - shift} ${y + 1.3 * unit}${wave}`;
}

/** Merged water, with ripples that keep its cells countable. */
export function Water({ grid, cellFrames, cells }: TerrainProps): ReactElement | null {
  if (cells.length === 0) return null;
  const lilyCells = cells.filter((cell) => (cell + 4) % LILY_PERIOD === 0);
  const fishCells = cells.filter(
    (cell) => (cell + 10) % FISH_PERIOD === 0 && !lilyCells.includes(cell),
  );
  const ripplesPath = cells
    .filter((cell) => !lilyCells.includes(cell) && !fishCells.includes(cell))
    .map((cell) => getRipplePath(cellFrames[cell], cell))
    .join('');
  const radius = grid.pitch / 4;
  return (
    <>
      <Path d={getCellGroupPath(grid, cells, 0, radius)} fill="#6CC3C6" />
      <Path d={getCellGroupPath(grid, cells, 3, radius)} fill={boardColors.water} />
      <Path d={getInnerLinesPath(grid)} stroke={boardColors.tile} strokeOpacity={0.13} />
      <Path d={ripplesPath} fill="none" stroke="#9ADBDB" strokeWidth={1.3} strokeLinecap="round" />
      {lilyCells.map((cell) => (
        <ArtShape
          key={cell}
          art={boardPieces.waterLily}
          {...getCenter(cellFrames[cell])}
          size={grid.pitch * 0.52}
        />
      ))}
      {fishCells.map((cell) => (
        <ArtShape
          key={cell}
          art={boardPieces.fish}
          {...getCenter(cellFrames[cell])}
          size={grid.pitch * 0.52}
          rotation={(cell % 3) * 25 - 25}
          color="#1C6877"
        />
      ))}
    </>
  );
}

function getTuftPath(frame: Frame): string {
  const { x, y } = getCenter(frame);
  const unit = frame.width / 9;
  return [-1.5, -0.5, 0.5, 1.5]
    .map((lean) => {
      const height = (Math.abs(lean) > 1 ? 1.5 : 2.4) * unit;
      return `M${x + lean * unit * 0.35} ${y + unit}q0 ${-height * 0.7} ${lean * unit * 0.8} ${-height}`;
    })
    .join('');
}

/** Raised rock. Each of `bareCells`, which have no numeral, grows a tuft. */
export function Rock({
  grid,
  cellFrames,
  cells,
  bareCells,
}: TerrainProps & { readonly bareCells: readonly number[] }): ReactElement {
  const path = getCellGroupPath(grid, cells, 2.5, grid.pitch / 3.5);
  return (
    <>
      <Path d={path} fill={boardColors.base} transform="translate(0 1.5)" />
      <Path
        d={path}
        fill="#FAF3E0"
        stroke={boardColors.line}
        strokeWidth={0.8}
        transform={`translate(0 ${1.5 - RELIEF_HEIGHT})`}
      />
      <Path
        d={bareCells.map((cell) => getTuftPath(cellFrames[cell])).join('')}
        fill="none"
        stroke="#5F8D6B"
        strokeWidth={1.7}
        strokeLinecap="round"
      />
    </>
  );
}
