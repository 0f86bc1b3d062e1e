import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import type { Frame } from '../../boards/geometry';
import { getCellGroupPath, type GridGeometry } from '../../boards/shapes/cellGroupPaths';
import { isPlotFinished, type Plot } from './field';

/** The crop of a finished plot, by its size from 1. */
const CROP_COLORS = ['#F4D58A', '#CFE3A3', '#A9D6B0', '#E4E48F', '#B5D584', '#BFE2CE'];
const BED_INSET = 1.8;
const BED_RADIUS = 8;

interface PlotBedsProps {
  readonly grid: GridGeometry;
  readonly cellFrames: readonly Frame[];
  readonly plots: readonly Plot[];
}

function getSproutPath(frame: Frame): string {
  const unit = frame.width / 14;
  return (
    `M${frame.x + 2.3 * unit} ${frame.y + 12.7 * unit}v${-2.6 * unit}` +
    `m0 ${1.7 * unit}q0 ${-unit} ${-unit} ${-1.2 * unit}m${unit} ${0.6 * unit}q0 ${-unit} ${unit} ${-1.2 * unit}`
  );
}

/** Outlines each plot: dashed while it is short, planted when finished, red when too large. */
export const PlotBeds = memo(function PlotBeds({
  grid,
  cellFrames,
  plots,
}: PlotBedsProps): ReactElement {
  const getBedsPath = (beds: readonly Plot[]): string =>
    beds.map(({ cells }) => getCellGroupPath(grid, cells, BED_INSET, BED_RADIUS)).join('');
  const finishedPlots = plots.filter(isPlotFinished);
  const finishedSizes = [...new Set(finishedPlots.map(({ targetSize }) => targetSize))];
  return (
    <>
      <Path
        d={getBedsPath(plots.filter(({ cells, targetSize }) => cells.length < targetSize))}
        fill="#EEDDB7"
        stroke="#7A5A34"
        strokeWidth={1.2}
        strokeDasharray="3 3"
      />
      <Path
        d={getBedsPath(plots.filter(({ cells, targetSize }) => cells.length > targetSize))}
        fill="#F0C3AA"
        stroke="#A9573A"
        strokeWidth={3}
        strokeDasharray="9 4"
      />
      {finishedSizes.map((size) => (
        <Path
          key={size}
          d={getBedsPath(finishedPlots.filter(({ targetSize }) => targetSize === size))}
          fill={CROP_COLORS[(size - 1) % CROP_COLORS.length]}
          stroke="#4A7444"
          strokeWidth={1.8}
        />
      ))}
      <Path
        d={finishedPlots
          .flatMap(({ cells }) => cells.map((cell) => getSproutPath(cellFrames[cell])))
          .join('')}
        fill="none"
        stroke="#4A7444"
        strokeWidth={1.3}
        strokeLinecap="round"
      />
    </>
  );
});

/** An ear of maize in the corner of each finished plot. */
export const Harvest = memo(function Harvest({
  grid,
  cellFrames,
  plots,
}: PlotBedsProps): ReactElement {
  return (
    <>
      {plots.filter(isPlotFinished).map(({ cells }) => {
        const cell = Math.max(...cells);
        const { x, y, width } = cellFrames[cell];
        return (
          <ArtShape
            key={cell}
            art={boardPieces.maize}
            x={x + width * 0.81}
            y={y + width * 0.76}
            size={grid.pitch * 0.36}
            rotation={12}
          />
        );
      })}
    </>
  );
});
