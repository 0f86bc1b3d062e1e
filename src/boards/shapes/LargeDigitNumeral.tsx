import { memo, type ReactElement } from 'react';

import { selectShowsArabicDigits } from '../../settings/settingsSlice';
import { useAppSelector } from '../../state/hooks';
import { boardColors } from '../../theme';
import { BoardText } from './BoardText';
import { Numeral } from './Numeral';
import { getStrokesHeight } from './numeralStrokes';

/** The share of its `size` that the strokes of a `Numeral` take at most. */
const NUMERAL_FILL = { width: 0.6, height: 0.8 };
const DIGIT_HEIGHT_RATIO = 0.6;
const DIGIT_GAP = 3;
const BASE = 20;

interface LargeDigitNumeralProps {
  readonly value: number;
  /** The centre. */
  readonly x: number;
  readonly y: number;
  /** The width of a bar, if `maxHeight` allows it. */
  readonly strokesWidth: number;
  /** The height available for the strokes and the digit together. */
  readonly maxHeight: number;
  readonly digitSize: number;
  readonly isEntry?: boolean;
  readonly color?: string;
  readonly opacity?: number;
}

/** Returns the largest `size` of a `Numeral` whose strokes stay within both limits, and their height. */
function fitStrokes(
  value: number,
  maxWidth: number,
  maxHeight: number,
): { size: number; height: number } {
  if (value >= BASE) {
    const size = Math.min(maxWidth / NUMERAL_FILL.width, maxHeight / NUMERAL_FILL.height);
    return { size, height: NUMERAL_FILL.height * size };
  }
  const width = Math.min(maxWidth, maxHeight / getStrokesHeight(value, 1));
  return { size: width / NUMERAL_FILL.width, height: getStrokesHeight(value, width) };
}

/** A `Numeral` for tight spaces. The Arabic digit keeps `digitSize`, and the strokes shrink. */
export const LargeDigitNumeral = memo(function LargeDigitNumeral({
  value,
  x,
  y,
  strokesWidth,
  maxHeight,
  digitSize,
  isEntry = false,
  color = isEntry ? boardColors.entry : boardColors.given,
  opacity,
}: LargeDigitNumeralProps): ReactElement {
  const hasDigit = useAppSelector(selectShowsArabicDigits);
  const digitHeight = DIGIT_HEIGHT_RATIO * digitSize;
  const captionHeight = hasDigit ? DIGIT_GAP + digitHeight : 0;
  const strokes = fitStrokes(value, strokesWidth, maxHeight - captionHeight);
  return (
    <>
      <Numeral
        {...{ value, x, color, opacity }}
        y={y - captionHeight / 2}
        size={strokes.size}
        hasDigit={false}
      />
      {hasDigit && (
        <BoardText
          {...{ x, color, opacity }}
          y={y + (strokes.height + DIGIT_GAP) / 2}
          size={digitSize}
          font={isEntry ? 'sansBoldItalic' : 'sansBold'}
        >
          {value}
        </BoardText>
      )}
    </>
  );
});
