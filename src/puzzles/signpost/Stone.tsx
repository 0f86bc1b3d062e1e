import { memo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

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
const LINKED_POINTER_PATH = 'M0-1.32L.38-.9H-.38Z';
const CARVED_ARROW_PATH = 'M0-.66L.46-.04H.17V.56H-.17V-.04H-.46Z';

interface StoneProps {
  readonly frame: Frame;
  /** Undefined on the last night. */
  readonly arrow?: number;
  readonly lord: number;
  /** The stone's night or chain label, if it has one. */
  readonly label?: string;
  readonly labelColor?: string;
  readonly isEndpoint: boolean;
  readonly isClue: boolean;
  readonly isCompleted: boolean;
  readonly hasSuccessor: boolean;
}

type FaceProps = Pick<StoneProps, 'frame' | 'lord'>;

function CarvedLord({
  frame,
  lord,
  opacity,
}: FaceProps & { readonly opacity: number }): ReactElement {
  const { x, y } = getCenter(frame);
  const radius = frame.width / 2;
  return (
    <>
      <ArtShape
        art={lords[lord - 1]}
        x={x}
        y={y - radius * 0.28}
        size={radius * 1.08}
        color={boardColors.given}
        opacity={opacity}
      />
      <BoardText x={x} y={y + radius * 0.55} size={getLordNameSize(frame)} opacity={opacity}>
        {getLordName(lord)}
      </BoardText>
    </>
  );
}

/** The label of a linked stone, above the Lord that its chain gives it. */
function ChainLabel({
  frame,
  lord,
  text,
  color,
}: FaceProps & { readonly text: string; readonly color?: string }): ReactElement {
  const { x, y } = getCenter(frame);
  const radius = frame.width / 2;
  const hasLord = lord !== NO_LORD;
  return (
    <>
      <BoardText
        x={x}
        y={hasLord ? y - radius * 0.22 : y}
        size={radius * (text.length > 2 ? 0.78 : 0.95)}
        color={color}
        font="sansBoldItalic"
      >
        {text}
      </BoardText>
      {hasLord && (
        <BoardText
          x={x}
          y={y + radius * 0.52}
          size={getLordNameSize(frame)}
          color={boardColors.pencil}
          font="sansItalic"
        >
          {getLordName(lord)}
        </BoardText>
      )}
    </>
  );
}

function getLordNameSize(frame: Frame): number {
  return Math.max(TEXT_SIZE + 1, frame.width * 0.28);
}

/** A round stone with a pointer. Its face is a given Lord, else its label, else a carved arrow. */
export const Stone = memo(function Stone({
  frame,
  arrow,
  lord,
  label,
  labelColor,
  isEndpoint,
  isClue,
  isCompleted,
  hasSuccessor,
}: StoneProps): ReactElement {
  const { x, y } = getCenter(frame);
  const radius = frame.width / 2;
  const transform = `translate(${x} ${y}) rotate(${(arrow ?? 0) * ARROW_DEGREES}) scale(${radius})`;

  function renderFace(): ReactElement {
    if (isClue) {
      return <CarvedLord {...{ frame, lord }} opacity={isCompleted ? COMPLETED_CLUE_OPACITY : 1} />;
    }
    if (label !== undefined)
      return <ChainLabel {...{ frame, lord }} text={label} color={labelColor} />;
    return <Path d={CARVED_ARROW_PATH} transform={transform} fill={boardColors.clay} />;
  }

  return (
    <>
      <Circle cx={x} cy={y + 2.5} r={radius} fill={NIGHT_COLORS.base} fillOpacity={0.7} />
      {isEndpoint && <Circle cx={x} cy={y} r={radius + 3.5} fill={NIGHT_COLORS.zenith} />}
      {arrow !== undefined && (
        <Path
          d={hasSuccessor ? LINKED_POINTER_PATH : POINTER_PATH}
          transform={transform}
          fill={hasSuccessor ? NIGHT_COLORS.base : boardColors.clay}
          stroke={hasSuccessor ? 'none' : boardColors.tile}
          strokeWidth={0.06}
          strokeLinejoin="round"
        />
      )}
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill={label === undefined || isEndpoint ? boardColors.board : boardColors.tile}
        stroke={isClue ? boardColors.given : boardColors.edge}
        strokeWidth={isClue ? 1.8 : 0.8}
      />
      {renderFace()}
    </>
  );
});

interface StoneTagProps {
  readonly frame: Frame;
  readonly arrow?: number;
  readonly text: string;
  readonly color: string;
}

/** The night or chain label of a stone with a given Lord, on its rim and clear of its pointer. */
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
