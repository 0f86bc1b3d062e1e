import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { createGridFrames, getFramesPath, insetFrame, type Frame } from '../../boards/geometry';
import { getOffsetCell, ORTHOGONAL_OFFSETS } from '../../engine/grid';
import { boardColors } from '../../theme';
import { FILLED } from './givens';
import type { NonogramLayout } from './layout';

const RELIEF_HEIGHT = 2;

/** Mosaic pieces take these shades in a fixed, irregular pattern. */
const JADE_SHADES = ['#12745F', '#1B8069', '#0E6C58'];

/** Returns a square whose corners are rounded only where no filled neighbour continues it. */
function getPiecePath(layout: NonogramLayout, values: readonly number[], cell: number): string {
  const [hasUp, hasLeft, hasRight, hasDown] = ORTHOGONAL_OFFSETS.map(([rows, columns]) => {
    const neighbor = getOffsetCell(layout.size, cell, rows, columns);
    return neighbor !== undefined && values[neighbor] === FILLED;
  });
  const { x, y, width: side } = layout.cellFrames[cell];
  const [topLeft, topRight, bottomRight, bottomLeft] = [
    hasUp || hasLeft,
    hasUp || hasRight,
    hasDown || hasRight,
    hasDown || hasLeft,
  ].map((isJoined) => (isJoined ? 0 : Math.min(10, 0.3 * side)));
  const [right, bottom] = [x + side, y + side - (hasDown ? 0 : RELIEF_HEIGHT)];
  return (
    `M${x + topLeft} ${y}H${right - topRight}Q${right} ${y} ${right} ${y + topRight}` +
    `V${bottom - bottomRight}Q${right} ${bottom} ${right - bottomRight} ${bottom}` +
    `H${x + bottomLeft}Q${x} ${bottom} ${x} ${bottom - bottomLeft}` +
    `V${y + topLeft}Q${x} ${y} ${x + topLeft} ${y}Z`
  );
}

function getGlintPath({ x, y, width }: Frame): string {
  return `M${x + 0.17 * width} ${y + 0.4 * width}q0 ${-0.22 * width} ${0.22 * width} ${-0.22 * width}`;
}

function getShadeIndex(cell: number): number {
  return ((cell * cell + 3 * cell) % 7) % JADE_SHADES.length;
}

interface JadeInlayProps {
  readonly layout: NonogramLayout;
  readonly values: readonly number[];
}

/** The filled cells as a raised mosaic, and their miniature in the corner. */
export const JadeInlay = memo(function JadeInlay({ layout, values }: JadeInlayProps): ReactElement {
  const { size, cellFrames, thumbnailFrame } = layout;
  const filledCells = values.flatMap((value, cell) => (value === FILLED ? cell : []));
  const getPiecesPath = (cells: readonly number[]): string =>
    cells.map((cell) => getPiecePath(layout, values, cell)).join('');
  const miniature = insetFrame(thumbnailFrame, 7);
  const miniaturePitch = miniature.width / Math.max(size.rowCount, size.columnCount);
  const miniatureFrames = createGridFrames(size, miniature, miniaturePitch);
  return (
    <>
      <Path
        d={getPiecesPath(filledCells)}
        fill="#06483A"
        transform={`translate(0 ${RELIEF_HEIGHT})`}
      />
      {JADE_SHADES.map((shade, index) => (
        <Path
          key={shade}
          d={getPiecesPath(filledCells.filter((cell) => getShadeIndex(cell) === index))}
          fill={shade}
          stroke="#075443"
          strokeWidth={0.8}
        />
      ))}
      <Path
        d={filledCells.map((cell) => getGlintPath(cellFrames[cell])).join('')}
        fill="none"
        stroke={boardColors.selection}
        strokeOpacity={0.4}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Path
        d={getFramesPath(filledCells.map((cell) => ({ ...miniatureFrames[cell], radius: 0 })))}
        fill={boardColors.entry}
      />
    </>
  );
});
