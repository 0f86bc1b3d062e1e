import { memo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { getCenter, getFramePath, type Frame, type Point } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { CellFace, type CellKind } from '../../boards/shapes/CellFace';
import { boardColors } from '../../theme';
import { LONG_MONTH } from './givens';
import { FULL_MOON_COLOR, MOONLIGHT_COLOR, NIGHT_COLOR } from './moonArt';

const GIVEN_DIGIT_COLORS = { onLight: boardColors.given, onDark: boardColors.tile };
const ENTRY_DIGIT_COLORS = { onLight: boardColors.entry, onDark: '#A5EBD5' };

function getCrescentPath({ x, y }: Point, radius: number): string {
  return (
    `M${x} ${y - radius}a${radius} ${radius} 0 0 0 0 ${2 * radius}` +
    `a${0.62 * radius} ${radius} 0 0 1 0 ${-2 * radius}Z`
  );
}

function getCratersPath({ x, y }: Point, radius: number): string {
  return (
    `M${x - 0.3 * radius} ${y - 0.64 * radius}h${0.16 * radius}` +
    `M${x + 0.4 * radius} ${y + 0.62 * radius}h0.1M${x - 0.72 * radius} ${y + 0.3 * radius}h0.1`
  );
}

interface MoonCellProps {
  readonly frame: Frame;
  readonly kind: CellKind;
  readonly value: number;
}

/** A full disc for 30 days and a crescent for 29. A given is inked flat; an entry is a tile. */
export const MoonCell = memo(function MoonCell({
  frame,
  kind,
  value,
}: MoonCellProps): ReactElement {
  const { x, y } = getCenter(frame);
  const radius = 0.39 * frame.width;
  if (kind === 'empty') {
    return (
      <>
        <CellFace frame={frame} kind={kind} />
        <Circle
          cx={x}
          cy={y + 1}
          r={0.8 * radius}
          fill="none"
          stroke={boardColors.line}
          strokeDasharray="1 4"
          strokeLinecap="round"
        />
      </>
    );
  }
  const isEntry = kind === 'entry';
  const isFull = value === LONG_MONTH;
  const digitColors = isEntry ? ENTRY_DIGIT_COLORS : GIVEN_DIGIT_COLORS;
  const center = { x, y: isEntry ? y - 1 : y };
  return (
    <>
      {isEntry ? (
        <CellFace frame={frame} kind={kind} />
      ) : (
        <Path d={getFramePath(frame)} fill="#AEB4C6" />
      )}
      <Circle
        cx={center.x}
        cy={center.y}
        r={radius}
        fill={isFull ? FULL_MOON_COLOR : NIGHT_COLOR}
        stroke={NIGHT_COLOR}
        strokeWidth={1.5}
      />
      {isFull ? (
        <Path
          d={getCratersPath(center, radius)}
          stroke="#D9AE4A"
          strokeWidth={0.26 * radius}
          strokeLinecap="round"
        />
      ) : (
        <Path d={getCrescentPath(center, radius - 1)} fill={MOONLIGHT_COLOR} />
      )}
      <BoardText
        x={isFull ? x : x + 0.14 * radius}
        y={center.y}
        size={Math.max(16.5, 0.95 * radius)}
        color={isFull ? digitColors.onLight : digitColors.onDark}
        font={isEntry ? 'sansBoldItalic' : 'sansBold'}
      >
        {value}
      </BoardText>
    </>
  );
});
