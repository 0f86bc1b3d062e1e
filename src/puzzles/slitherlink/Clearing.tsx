import { memo, type ReactElement } from 'react';
import { Circle, ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import { useSvgIdPrefix } from '../../art/useSvgIdPrefix';
import {
  BOARD_WIDTH,
  getFramePath,
  getFramesPath,
  insetFrame,
  type Point,
} from '../../boards/geometry';
import { getTreePath } from '../../boards/shapes/foliagePaths';
import { Tablet } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { boardColors } from '../../theme';
import { FACE_HEIGHT, FIELD_FRAME, type SlitherlinkLayout } from './layout';

const GRASS_COLOR = '#D5D9A6';
const HORIZON = 50;
const TREE_PITCH = 17;
const TUFT_COUNT = 60;
const SCENE_PATH = getFramePath(
  insetFrame({ x: 0, y: 0, width: BOARD_WIDTH, height: FACE_HEIGHT, radius: 22 }, 5),
);

const TEMPLES = [
  { x: 72, size: 26 },
  { x: 132, size: 33 },
  { x: 183, size: 42 },
  { x: 234, size: 33 },
  { x: 294, size: 26 },
];

/** Trees along the horizon and the other three sides of the clearing. */
function getTreeLinePath(seed: number, horizon: number): string {
  const random = createRandom(seed);
  const listOffsets = (length: number): number[] =>
    createRange(Math.ceil(length / TREE_PITCH)).map(
      (index) => index * TREE_PITCH + random.getInteger(0, TREE_PITCH),
    );
  const points: Point[] = [
    ...listOffsets(BOARD_WIDTH).flatMap((x) => [
      { x, y: horizon },
      { x, y: FACE_HEIGHT - 7 },
    ]),
    ...listOffsets(FACE_HEIGHT - horizon).flatMap((offset) => [
      { x: 7, y: horizon + offset },
      { x: BOARD_WIDTH - 7, y: horizon + offset },
    ]),
  ];
  return points
    .map(({ x, y }) =>
      getTreePath({ x, y: y + random.getInteger(-2, 2) }, random.getInteger(13, 21)),
    )
    .join('');
}

/** Tufts stay clear of the edges and numerals, between a square's centre and one of its posts. */
function getTuftsPath({ squareFrames, pitch }: SlitherlinkLayout): string {
  const random = createRandom(squareFrames.length);
  return createRange(TUFT_COUNT)
    .map(() => {
      const { x, y } = random.pickItem(squareFrames);
      const [dx, dy] = [random.pickItem([0.22, 0.78]), random.pickItem([0.28, 0.8])];
      return `M${x + dx * pitch} ${y + dy * pitch}m-1.5 0-1.5-3m3 3v-4m1.5 4 1.5-3`;
    })
    .join('');
}

/** The open ground that the wall will cross, with the forest around it and temples beyond. */
export const Clearing = memo(function Clearing({
  layout,
}: {
  layout: SlitherlinkLayout;
}): ReactElement {
  const idPrefix = useSvgIdPrefix();
  return (
    <>
      <Tablet width={layout.width} height={layout.height} />
      <Defs>
        <LinearGradient id={`${idPrefix}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#2F6F78" />
          <Stop offset="1" stopColor="#EDC27E" />
        </LinearGradient>
        <ClipPath id={`${idPrefix}scene`}>
          <Path d={SCENE_PATH} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${idPrefix}scene)`}>
        <Path d={`M0 0h${BOARD_WIDTH}v${HORIZON}H0Z`} fill={`url(#${idPrefix}sky)`} />
        <Circle cx={327} cy={38} r={12} fill="#FFEDBF" />
        <Path d={`M0 ${HORIZON - 2}h${BOARD_WIDTH}V${FACE_HEIGHT}H0Z`} fill="#28543F" />
        <Path d={getTreeLinePath(1, HORIZON - 7)} fill="#28543F" />
        {TEMPLES.map(({ x, size }) => (
          <ArtShape key={x} art={boardPieces.city} x={x} y={HORIZON - size / 2} size={size} />
        ))}
        <Path
          d={getFramePath({ ...insetFrame(FIELD_FRAME, -18), radius: 14 })}
          fill={GRASS_COLOR}
        />
        <Path d={getTreeLinePath(2, HORIZON)} fill={boardColors.forest} />
        <Path d={getTreeLinePath(3, HORIZON + 2)} fill="#4E8865" />
      </G>
      <Path d={getFramesPath(layout.squareFrames)} fill="none" stroke="#C0C58D" strokeWidth={1.2} />
      <Path d={getTuftsPath(layout)} fill="none" stroke="#AEB97E" strokeLinecap="round" />
    </>
  );
});
