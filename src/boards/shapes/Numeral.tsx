import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import { getSum } from '../../engine/arrays';
import { selectShowsArabicDigits } from '../../settings/settingsSlice';
import { useAppSelector } from '../../state/hooks';
import { boardColors } from '../../theme';
import { BoardText } from './BoardText';
import { getStrokesHeight, getStrokesPath } from './numeralStrokes';

const MIN_DIGIT_SIZE = 13;
const DIGIT_HEIGHT_RATIO = 0.6;

interface NumeralProps {
  readonly value: number;
  /** The centre. */
  readonly x: number;
  readonly y: number;
  /** The side of the square that it fills. */
  readonly size: number;
  /** An entry is jade with an italic digit. */
  readonly isEntry?: boolean;
  readonly color?: string;
  readonly opacity?: number;
  /** Overrides the player's setting for the Arabic digit. */
  readonly hasDigit?: boolean;
}

function getBase20Digits(value: number): number[] {
  return value < 20 ? [value] : [...getBase20Digits(Math.floor(value / 20)), value % 20];
}

/** A bar-and-dot numeral. From 20, its positions stack with the highest on top. */
export const Numeral = memo(function Numeral({
  value,
  x,
  y,
  size,
  isEntry = false,
  color = isEntry ? boardColors.entry : boardColors.given,
  opacity,
  hasDigit,
}: NumeralProps): ReactElement {
  const showsArabicDigits = useAppSelector(selectShowsArabicDigits);
  const isDigitShown = hasDigit ?? showsArabicDigits;
  const digits = getBase20Digits(value);
  const digitSize = Math.max(MIN_DIGIT_SIZE, 0.28 * size);
  const captionHeight = isDigitShown ? 0.085 * size + DIGIT_HEIGHT_RATIO * digitSize : 0;
  const dividerGap = 0.13 * size;
  const fixedHeight = captionHeight + (digits.length - 1) * dividerGap;
  const heightPerWidth = getSum(digits.map((digit) => getStrokesHeight(digit, 1)));
  const width = Math.min(0.6 * size, (0.8 * size - fixedHeight) / heightPerWidth);
  const top = y - (heightPerWidth * width + fixedHeight) / 2;
  const positions = digits.map((digit, index) => ({
    digit,
    top:
      top +
      index * dividerGap +
      getSum(digits.slice(0, index).map((other) => getStrokesHeight(other, width))),
  }));

  return (
    <G fillOpacity={opacity} strokeOpacity={opacity}>
      {value > 0 && (
        <Path
          d={positions.map((item) => getStrokesPath(item.digit, x, item.top, width)).join('')}
          fill={color}
        />
      )}
      {positions.map(
        (item, index) =>
          item.digit === 0 && (
            <ArtShape
              key={index}
              art={boardPieces.shell}
              x={x}
              y={item.top + getStrokesHeight(0, width) / 2}
              size={width * 1.1}
              color={color}
            />
          ),
      )}
      {digits.length > 1 && (
        <Path
          d={positions
            .slice(1)
            .map((item) => `M${x - width / 2} ${item.top - dividerGap / 2}h${width}`)
            .join('')}
          stroke={color}
          strokeWidth={0.8}
          strokeDasharray="1 2"
        />
      )}
      {isDigitShown && (
        <BoardText
          x={x}
          y={2 * y - top - (DIGIT_HEIGHT_RATIO * digitSize) / 2}
          size={digitSize}
          color={color}
          font={isEntry ? 'sansBoldItalic' : 'sansBold'}
        >
          {value}
        </BoardText>
      )}
    </G>
  );
});
