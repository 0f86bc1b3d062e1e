import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import { getCenter, getFramePath, type Frame } from '../../boards/geometry';
import type { LineCountLayout } from '../../boards/lineCountLayout';
import { boardColors } from '../../theme';
import { WATER, type BasinMap } from './givens';

/** From the surface down; deeper water keeps the last shade. */
const DEPTH_SHADES = ['#5BB8C0', boardColors.water, '#2C8599'];

const SURFACE_INSET = 0.22;
const LILY_INTERVAL = 7;
const FISH_INTERVAL = 5;

function getWavePath({ x, y, width }: Frame): string {
  const step = width / 4;
  const crest = `q${step / 2} ${-0.09 * width} ${step} 0`;
  return `M${x} ${y + SURFACE_INSET * width}${crest}t${step} 0t${step} 0t${step} 0`;
}

function getBodyPath(frame: Frame, isSurface: boolean): string {
  if (!isSurface) return getFramePath({ ...frame, radius: 0 });
  return `${getWavePath(frame)}V${frame.y + frame.height}H${frame.x}Z`;
}

function getRipplePath({ x, y, width }: Frame, cell: number): string {
  const left = x + width * (0.18 + 0.12 * (cell % 3));
  const top = y + width * (0.68 + 0.09 * (cell % 2));
  return `M${left} ${top}q${0.08 * width} -3 ${0.16 * width} 0t${0.16 * width} 0`;
}

interface WaterProps {
  readonly layout: LineCountLayout;
  readonly map: BasinMap;
  readonly values: readonly number[];
}

/** The water cells, darker with depth, with waves and lilies on top and fish below. */
export const Water = memo(function Water({ layout, map, values }: WaterProps): ReactElement {
  const { pitch, tileFrames } = layout;
  function getDepth(cell: number): number {
    const basin = map.basins[map.basinByCell[cell]];
    const highestWater = basin.find((other) => values[other] === WATER) ?? cell;
    return Math.min(DEPTH_SHADES.length - 1, map.rowByCell[cell] - map.rowByCell[highestWater]);
  }
  const wetCells = values.flatMap((value, cell) => (value === WATER ? cell : []));
  const cellsByDepth = DEPTH_SHADES.map((_, depth) =>
    wetCells.filter((cell) => getDepth(cell) === depth),
  );
  const [surfaceCells, ...deepCells] = cellsByDepth;
  const isDecorated = (cell: number, interval: number): boolean =>
    (cell + 3 * map.rowByCell[cell]) % interval === 1;
  const lilyCells = surfaceCells.filter((cell) => isDecorated(cell, LILY_INTERVAL));
  const fishCells = deepCells.flat().filter((cell) => isDecorated(cell, FISH_INTERVAL));
  const foam = { fill: 'none', stroke: boardColors.tile, strokeLinecap: 'round' } as const;
  return (
    <>
      {cellsByDepth.map((cells, depth) => (
        <Path
          key={depth}
          d={cells.map((cell) => getBodyPath(tileFrames[cell], depth === 0)).join('')}
          fill={DEPTH_SHADES[depth]}
        />
      ))}
      <Path
        {...foam}
        d={surfaceCells.map((cell) => getWavePath(tileFrames[cell])).join('')}
        strokeWidth={1.8}
      />
      <Path
        {...foam}
        d={wetCells
          .filter((cell) => !fishCells.includes(cell))
          .map((cell) => getRipplePath(tileFrames[cell], cell))
          .join('')}
        strokeOpacity={0.45}
      />
      {lilyCells.map((cell) => (
        <ArtShape
          key={cell}
          art={boardPieces.waterLily}
          x={getCenter(tileFrames[cell]).x}
          y={tileFrames[cell].y + 0.3 * pitch}
          size={0.46 * pitch}
        />
      ))}
      {fishCells.map((cell) => (
        <ArtShape
          key={cell}
          art={boardPieces.fish}
          {...getCenter(tileFrames[cell])}
          size={0.5 * pitch}
          color="#DDF1F0"
        />
      ))}
    </>
  );
});
