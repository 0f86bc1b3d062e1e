import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import { BOARD_WIDTH, getFramePath, getFramesPath } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { DIRECTION_COLORS } from '../../boards/shapes/directionColors';
import { Tablet } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { boardColors } from '../../theme';
import { BEARER_DIRECTIONS } from '../bearers';
import { usePuzzleText } from '../usePuzzleText';
import { FACE_HEIGHT, type MapLayout } from './layout';

const SEA_COLOR = '#2F8794';
const SHALLOWS_COLOR = '#5FB5B8';
const SEA_FRAME = { x: 5, y: 5, width: BOARD_WIDTH - 10, height: FACE_HEIGHT - 10, radius: 18 };

const WAVES_PATH = createRange(18)
  .flatMap((row) =>
    createRange(10).map(
      (column) => `M${12 + column * 35 + (row % 2) * 12} ${18 + row * 21.5}q3.5-4 7 0t7 0`,
    ),
  )
  .join('');

/** The centres of the compass points, in the order of `BEARER_DIRECTIONS`. */
const COMPASS_POINTS = [
  { x: BOARD_WIDTH / 2, y: 11 },
  { x: 10, y: FACE_HEIGHT / 2 },
  { x: BOARD_WIDTH / 2, y: FACE_HEIGHT - 11 },
  { x: BOARD_WIDTH - 10, y: FACE_HEIGHT / 2 },
];

const CORNER_ORNAMENTS = [
  { art: boardPieces.fish, x: 24, y: 24, rotation: -40 },
  { art: boardPieces.shell, x: BOARD_WIDTH - 24, y: 24, rotation: 40 },
  { art: boardPieces.shell, x: 24, y: FACE_HEIGHT - 24, rotation: 40 },
  { art: boardPieces.fish, x: BOARD_WIDTH - 24, y: FACE_HEIGHT - 24, rotation: -40 },
];

/** The sea, the beach around the districts and the compass points. */
export const Seascape = memo(function Seascape({
  layout,
}: {
  readonly layout: MapLayout;
}): ReactElement {
  const { getText } = usePuzzleText('map-coloring');
  const landPath = getFramesPath(layout.cellFrames);
  return (
    <>
      <Tablet width={layout.width} height={layout.height} />
      <Path d={getFramePath(SEA_FRAME)} fill={SEA_COLOR} stroke={boardColors.base} />
      <Path d={WAVES_PATH} fill="none" stroke={SHALLOWS_COLOR} strokeLinecap="round" />
      <G fill="none" strokeLinejoin="round">
        <Path d={landPath} stroke={SHALLOWS_COLOR} strokeWidth={16} />
        <Path d={landPath} stroke={boardColors.board} strokeWidth={8} />
      </G>
      {CORNER_ORNAMENTS.map((ornament, index) => (
        <ArtShape key={index} {...ornament} size={24} color="#D5EFEA" />
      ))}
      {COMPASS_POINTS.map((point, direction) => (
        <G key={direction}>
          <Circle
            cx={point.x}
            cy={point.y}
            r={9}
            fill={DIRECTION_COLORS[direction].fill}
            stroke={boardColors.base}
          />
          <BoardText {...point} size={14} color={DIRECTION_COLORS[direction].sign}>
            {getText(`initials.${BEARER_DIRECTIONS[direction]}`)}
          </BoardText>
        </G>
      ))}
    </>
  );
});
