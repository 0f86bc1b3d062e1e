import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { daySigns } from '../../art/daySigns';
import { createCenteredFrame, getCenter, getFramePath, type Frame } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { DayName } from '../../boards/shapes/DayName';
import { COMPLETED_CLUE_OPACITY } from '../../boards/shapes/markPaths';
import { Numeral } from '../../boards/shapes/Numeral';
import { boardColors } from '../../theme';

const STONE_COLOR = '#F5EDD9';
const TAG_TEXT_SIZE = 13;
const NAME_PADDING = 2.5;

interface DayFaceProps {
  readonly frame: Frame;
  /** 0 if the clue has no number. */
  readonly number: number;
  readonly sign: number | null;
}

function DayFace({ frame, number, sign }: DayFaceProps): ReactElement {
  const { x, y } = getCenter(frame);
  const side = frame.width;
  if (sign === null) return <Numeral x={x} y={y} size={side} value={number} />;
  const art = daySigns[sign];
  const color = boardColors.given;
  const topY = y - side * 0.16;
  return (
    <>
      {number === 0 ? (
        <ArtShape art={art} x={x} y={topY} size={side * 0.56} color={color} />
      ) : (
        <>
          <Numeral x={x - side * 0.25} y={topY} size={side * 0.62} value={number} />
          <ArtShape art={art} x={x + side * 0.2} y={topY} size={side * 0.5} color={color} />
        </>
      )}
      <DayName signIndex={sign} x={x} y={y + side * 0.29} maxWidth={side - 2 * NAME_PADDING} />
    </>
  );
}

interface DayStoneProps extends DayFaceProps {
  readonly isLinked: boolean;
  readonly isCompleted: boolean;
}

/** A clue square: a day's number, its sign or both. */
export const DayStone = memo(function DayStone({
  isLinked,
  isCompleted,
  ...face
}: DayStoneProps): ReactElement {
  const opacity = isCompleted ? COMPLETED_CLUE_OPACITY : 1;
  return (
    <>
      <Path
        d={getFramePath(face.frame)}
        fill={STONE_COLOR}
        stroke={isLinked ? boardColors.entry : boardColors.edge}
        strokeWidth={isLinked ? 2.5 : 1.1}
      />
      <G fillOpacity={opacity} strokeOpacity={opacity}>
        <DayFace {...face} />
      </G>
    </>
  );
});

interface EndpointTagProps {
  readonly frame: Frame;
  readonly text: string;
  readonly color: string;
  readonly isBelow: boolean;
}

/** Names the first or the last square. */
export const EndpointTag = memo(function EndpointTag({
  frame,
  text,
  color,
  isBelow,
}: EndpointTagProps): ReactElement {
  const center = { x: getCenter(frame).x, y: isBelow ? frame.y + frame.height + 6 : frame.y - 6 };
  const tag = { ...createCenteredFrame(center, 12 + 6.2 * text.length, 14), radius: 7 };
  return (
    <>
      <Path d={getFramePath(tag)} fill={color} />
      <BoardText {...center} size={TAG_TEXT_SIZE} color={boardColors.tile}>
        {text}
      </BoardText>
    </>
  );
});
