import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { daySigns } from '../../art/daySigns';
import { icons } from '../../art/icons';
import { boardColors } from '../../theme';
import { NumeralShape } from './NumeralShape';

const NUMBERS = Array.from({ length: 13 }, (_, index) => index + 1);

interface DayRingsProps {
  number: number;
  signIndex: number;
  size: number;
}

/** A ring of 13 numerals inside a ring of 20 signs, turned so that one day is at the top. */
export const DayRings = memo(function DayRings({
  number,
  signIndex,
  size,
}: DayRingsProps): ReactElement {
  const getColor = (isCurrent: boolean): string =>
    isCurrent ? boardColors.tile : boardColors.given;
  return (
    <Svg width={size} height={size} viewBox="-150 -148 300 300" aria-hidden>
      <Circle cy={5} r={146} fill={boardColors.base} />
      <Circle r={146} fill={boardColors.board} stroke={boardColors.line} />
      <Circle r={98} fill={boardColors.recess} stroke={boardColors.clay} strokeWidth={1.5} />
      <Circle r={50} fill={boardColors.board} stroke={boardColors.clay} strokeWidth={1.5} />
      <Rect x={-20} y={-143} width={40} height={88} rx={12} fill={boardColors.entry} />
      {daySigns.map((art, index) => (
        <G key={index} transform={`rotate(${((index - signIndex) * 360) / daySigns.length})`}>
          <ArtShape art={art} x={0} y={-121} size={32} color={getColor(index === signIndex)} />
        </G>
      ))}
      {NUMBERS.map((value) => (
        <G key={value} transform={`rotate(${((value - number) * 360) / NUMBERS.length})`}>
          <NumeralShape value={value} x={0} y={-78} size={24} color={getColor(value === number)} />
        </G>
      ))}
      <ArtShape art={icons.dailySun} x={0} y={0} size={72} color={boardColors.clay} />
    </Svg>
  );
});
