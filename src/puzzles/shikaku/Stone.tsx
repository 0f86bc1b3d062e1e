import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { getCenter, getFramePath, insetFrame, type Point } from '../../boards/geometry';
import type { GridGeometry } from '../../boards/shapes/cellGroupPaths';
import { boardColors } from '../../theme';
import { getStoneFrame, JOINT_WIDTH } from './layout';
import { createRectangle, decodeRectangle, listSquares } from './rectangles';

const RELIEF_HEIGHT = 3;
const STONE_COLORS = ['#FFF9EA', '#F0C398', '#F1D896', '#E6A985', '#F9E6C6'];
const MORTAR_COLOR = '#5F4B2E';
const CARVING_COLOR = '#94522F';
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
  const carvingsPath = getFramePath(insetFrame(face, pitch / 14)) + motifsPath;
  return (
    <>
      <Path
        d={getFramePath(frame)}
        fill={boardColors.edge}
        stroke={MORTAR_COLOR}
        strokeWidth={JOINT_WIDTH}
      />
      <Path
        d={getFramePath(face)}
        fill={isCarved ? STONE_COLORS[clue % STONE_COLORS.length] : UNCARVED_COLOR}
        stroke={isCarved ? undefined : boardColors.tile}
        strokeWidth={1.6}
        strokeDasharray="7 3"
      />
      {isCarved && (
        <G fill="none" strokeWidth={Math.max(1.2, pitch / 32)} strokeLinejoin="round">
          <Path d={carvingsPath} stroke="#FFFFFF" strokeOpacity={0.7} transform="translate(0 1)" />
          <Path d={carvingsPath} stroke={CARVING_COLOR} strokeOpacity={0.5} />
        </G>
      )}
    </>
  );
});
