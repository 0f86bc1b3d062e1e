import { memo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { daySigns } from '../../art/daySigns';
import { getCenter, type Frame } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { CondensedText } from '../../boards/shapes/CondensedText';
import { Numeral } from '../../boards/shapes/Numeral';
import { getHaabDate, getHaabMonthName } from '../../calendar/haab';
import { boardColors } from '../../theme';
import { formatValue, getCycleOfValue, getOrdinal, getResidueClass, NUMBER, SIGN } from './cycles';

/** Path data around the origin, and the colour of each of `CLASS_SYMBOLS`. */
const SYMBOL_STYLES = [
  { d: 'M-4.4 0a4.4 4.4 0 1 0 8.8 0a4.4 4.4 0 1 0-8.8 0Z', fill: '#B23A22' },
  { d: 'M0-5 5 4H-5Z', fill: '#1F6FA8' },
  { d: 'M-4-4h8v8h-8Z', fill: '#3F7A2E' },
  { d: 'M0-5.6 4.8 0 0 5.6-4.8 0Z', fill: '#7B3F98' },
  { d: 'M-1.7-5h3.4v3.3H5v3.4H1.7V5h-3.4V1.7H-5v-3.4h3.3Z', fill: '#A66400' },
];

const TEXT_SIZE = 13.5;
const BADGE_RADIUS = 8;

interface TileFaceProps {
  readonly frame: Frame;
  readonly value: number;
  readonly isEntry: boolean;
}

/** A number; or a sign or a Haab' date with its ordinal and the symbol of its residue class. */
export const TileFace = memo(function TileFace({
  frame,
  value,
  isEntry,
}: TileFaceProps): ReactElement {
  const cycle = getCycleOfValue(value);
  const center = getCenter(frame);
  if (cycle === NUMBER) return <Numeral {...center} size={44} value={value} isEntry={isEntry} />;

  const { x, y, width, height } = frame;
  const color = isEntry ? boardColors.entry : boardColors.given;
  const font = isEntry ? 'sansBoldItalic' : 'sansBold';
  const index = value - cycle.firstValue;
  const { day, monthIndex } = getHaabDate(index);
  const name = cycle === SIGN ? formatValue(value) : getHaabMonthName(monthIndex);
  // The symbol and the badge share a column on the left, clear of the figure.
  const columnX = x + BADGE_RADIUS + width * 0.03;
  const badgeCenter = { x: columnX, y: y + height * 0.48 };
  const figureCenter = { x: (columnX + BADGE_RADIUS + x + width) / 2, y: y + height * 0.37 };
  return (
    <>
      {cycle === SIGN ? (
        <ArtShape {...figureCenter} art={daySigns[index]} size={width * 0.56} color={color} />
      ) : (
        <BoardText {...figureCenter} {...{ color, font }} size={height * 0.5}>
          {day}
        </BoardText>
      )}
      <CondensedText
        x={center.x}
        y={y + height * 0.83}
        size={TEXT_SIZE}
        maxWidth={width - 1}
        isEntry={isEntry}
      >
        {name}
      </CondensedText>
      <Circle cx={badgeCenter.x} cy={badgeCenter.y} r={BADGE_RADIUS} fill={boardColors.pencil} />
      <BoardText {...badgeCenter} size={TEXT_SIZE} color={boardColors.tile}>
        {getOrdinal(value)}
      </BoardText>
      <Path
        {...SYMBOL_STYLES[getResidueClass(value)]}
        transform={`translate(${columnX} ${y + height * 0.15})`}
      />
    </>
  );
});
