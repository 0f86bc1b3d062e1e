import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getCenter, getFramePath, insetFrame, type Point } from '../../boards/geometry';
import type { GridGeometry } from '../../boards/shapes/cellGroupPaths';
import { boardColors } from '../../theme';
import { getStoneFrame } from './layout';
import { createRectangle, decodeRectangle, listSquares } from './rectangles';

const RELIEF_HEIGHT = 3;
const STONE_COLORS = ['#FFFBF1', '#F5D9BC', '#F8EDD3', '#F1CFAE', '#FBF3E2'];
const UNCARVED_COLOR = '#C9C2B4';

/** Each returns path data around a centre, in steps of `unit`: a diamond, a stair and a fret. */
const MOTIFS: readonly ((center: Point, unit: number) => string)[] = [
  ({ x, y }, unit) =>
    [3, 1]
      .map((steps) => steps * unit)
      .map((size) => `M${x} ${y - size}l${size} ${size}l${-size} ${size}l${-size} ${-size}Z`)
      .join(''),
  ({ x, y }, unit) =>
    `M${x - 2.4 * unit} ${y + 2.4 * unit}${`v${-1.6 * unit}h${1.6 * unit}`.repeat(3)}v${4.8 * unit}Z`,
  ({ x, y }, unit) =>
    `M${x - 2.4 * unit} ${y + 2.4 * unit}v${-4.8 * unit}h${4.8 * unit}v${4.8 * unit}` +
    `h${-3.2 * unit}v${-3.2 * unit}h${1.6 * unit}v${1.6 * unit}`,
];

interface StoneProps {
  readonly grid: GridGeometry;
  /** The encoded rectangle. */
  readonly shape: number;
  readonly clue: number;
  readonly clueSquare: number;
  /** A stone of the wrong area stays grey and bare, with a broken edge. */
  readonly isCarved: boolean;
}

export const Stone = memo(function Stone({
  grid,
  shape,
  clue,
  clueSquare,
  isCarved,
}: StoneProps): ReactElement {
  const { size, pitch } = grid;
  const rectangle = decodeRectangle(size, shape);
  const frame = getStoneFrame(grid, rectangle);
  const face = { ...frame, height: frame.height - RELIEF_HEIGHT };
  const getMotifPath = MOTIFS[clue % MOTIFS.length];
  const motifsPath = listSquares(size, rectangle)
    .filter((square) => square !== clueSquare)
    .map((square) => getCenter(getStoneFrame(grid, createRectangle(size, square, square))))
    .map(({ x, y }) => getMotifPath({ x, y: y - RELIEF_HEIGHT / 2 }, pitch / 15))
    .join('');
  return (
    <>
      <Path d={getFramePath(frame)} fill={boardColors.base} />
      <Path
        d={getFramePath(face)}
        fill={isCarved ? STONE_COLORS[clue % STONE_COLORS.length] : UNCARVED_COLOR}
        stroke={isCarved ? boardColors.edge : boardColors.pencil}
        strokeWidth={isCarved ? 1 : 1.6}
        strokeDasharray={isCarved ? undefined : '7 3'}
      />
      {isCarved && (
        <Path
          d={getFramePath(insetFrame(face, pitch / 14)) + motifsPath}
          fill="none"
          stroke={boardColors.clay}
          strokeOpacity={0.32}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
      )}
    </>
  );
});
