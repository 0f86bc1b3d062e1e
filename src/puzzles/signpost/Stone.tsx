import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { lords } from '../../art/lords';
import {
  createCenteredFrame,
  getCenter,
  getFramePath,
  getPointOnCircle,
  type Frame,
} from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { COMPLETED_CLUE_OPACITY } from '../../boards/shapes/markPaths';
import { boardColors } from '../../theme';
import { getLordName, NO_LORD } from './givens';
import { NIGHT_COLORS } from './NightCourt';

const ARROW_DEGREES = 45;
const UP_LEFT_ARROW = 7;
const TEXT_SIZE = 13;

// Shapes that point up, in units of the stone's radius.
const POINTER_PATH = 'M0-1.46L.6-.8A1 1 0 0 0-.6-.8Z';
const CARVED_ARROW_PATH = 'M0-.66L.46-.04H.17V.56H-.17V-.04H-.46Z';

interface StoneProps {
  readonly frame: Frame;
  /** Undefined on the last night. */
  readonly arrow?: number;
  readonly lord: number;
  readonly isEndpoint: boolean;
  readonly isClue: boolean;
  readonly isCompleted: boolean;
  readonly hasSuccessor: boolean;
  readonly isLinked: boolean;
}

/** A round stone with a pointer. It shows its Lord once that is known, and a carved arrow before. */
export const Stone = memo(function Stone({
  frame,
  arrow,
  lord,
  isEndpoint,
  isClue,
  isCompleted,
  hasSuccessor,
  isLinked,
}: StoneProps): ReactElement {
  const { x, y } = getCenter(frame);
  const radius = frame.width / 2;
  const transform = `translate(${x} ${y}) rotate(${(arrow ?? 0) * ARROW_DEGREES}) scale(${radius})`;
  const arrowColor = hasSuccessor ? boardColors.entry : boardColors.clay;
  const lordColor = isClue ? boardColors.given : boardColors.entry;
  return (
    <>
      <Circle cx={x} cy={y + 2.5} r={radius} fill={NIGHT_COLORS.base} fillOpacity={0.7} />
      {isEndpoint && <Circle cx={x} cy={y} r={radius + 3.5} fill={NIGHT_COLORS.zenith} />}
      {arrow !== undefined && (
        <Path
          d={POINTER_PATH}
          transform={transform}
          fill={arrowColor}
          stroke={boardColors.tile}
          strokeWidth={0.06}
          strokeLinejoin="round"
        />
      )}
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill={isLinked ? boardColors.tile : boardColors.board}
        stroke={isClue ? boardColors.given : boardColors.edge}
        strokeWidth={isClue ? 1.8 : 0.8}
      />
      {lord === NO_LORD ? (
        <Path
          d={CARVED_ARROW_PATH}
          transform={transform}
          fill={arrowColor}
          fillOpacity={hasSuccessor ? 0.4 : 0.85}
        />
      ) : (
        <G opacity={isCompleted ? COMPLETED_CLUE_OPACITY : 1}>
          <ArtShape
            art={lords[lord - 1]}
            x={x}
            y={y - radius * 0.28}
            size={radius * 1.08}
            color={lordColor}
          />
          <BoardText
            x={x}
            y={y + radius * 0.55}
            size={Math.max(TEXT_SIZE + 1, radius * 0.56)}
            color={lordColor}
            font={isClue ? 'sansBold' : 'sansBoldItalic'}
          >
            {getLordName(lord)}
          </BoardText>
        </G>
      )}
    </>
  );
});

interface StoneTagProps {
  readonly frame: Frame;
  readonly arrow?: number;
  readonly text: string;
  readonly color: string;
}

/** A night or a chain label, on the stone's upper rim and clear of its pointer. */
export const StoneTag = memo(function StoneTag({
  frame,
  arrow,
  text,
  color,
}: StoneTagProps): ReactElement {
  const center = getPointOnCircle(
    getCenter(frame),
    frame.width / 2 + 4,
    arrow === UP_LEFT_ARROW ? 10 : -44,
  );
  const tag = {
    ...createCenteredFrame(center, Math.max(16, 6 + 6 * text.length), 15),
    radius: 7.5,
  };
  return (
    <>
      <Path d={getFramePath(tag)} fill={color} stroke={boardColors.tile} strokeWidth={0.8} />
      <BoardText {...center} size={TEXT_SIZE} color={boardColors.tile}>
        {text}
      </BoardText>
    </>
  );
});
