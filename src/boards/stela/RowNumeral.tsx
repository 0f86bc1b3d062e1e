import { memo, type ReactElement } from 'react';

import { selectShowsArabicDigits } from '../../settings/settingsSlice';
import { useAppSelector } from '../../state/hooks';
import { boardColors } from '../../theme';
import { getCenter, type Frame } from '../geometry';
import { BoardText } from '../shapes/BoardText';
import { Numeral } from '../shapes/Numeral';

const MIN_STACKED_HEIGHT = 38;
const FLAT_NUMERAL_SIZE = 32;
const FLAT_DIGIT_SIZE = 16;
const FLAT_OFFSET = 10.5;
const ONE_DIGIT_STROKES_OFFSET = 6.5;

/** Whether `frame` is too low for a caption under its glyph. */
export function isFlatFrame({ height }: Frame): boolean {
  return height < MIN_STACKED_HEIGHT;
}

interface RowNumeralProps {
  readonly frame: Frame;
  readonly value: number;
  readonly isEntry?: boolean;
}

/** A numeral in a row of any height. In a flat frame, the Arabic digit is beside the strokes. */
export const RowNumeral = memo(function RowNumeral({
  frame,
  value,
  isEntry = false,
}: RowNumeralProps): ReactElement {
  const showsArabicDigits = useAppSelector(selectShowsArabicDigits);
  const { x, y } = getCenter(frame);
  if (!showsArabicDigits || !isFlatFrame(frame)) {
    return <Numeral {...{ x, y, value, isEntry }} size={frame.height} />;
  }
  return (
    <>
      <Numeral
        {...{ y, value, isEntry }}
        x={x - (value < 10 ? ONE_DIGIT_STROKES_OFFSET : FLAT_OFFSET)}
        size={Math.min(FLAT_NUMERAL_SIZE, frame.height)}
        hasDigit={false}
      />
      <BoardText
        x={x + FLAT_OFFSET}
        y={y}
        size={FLAT_DIGIT_SIZE}
        color={isEntry ? boardColors.entry : boardColors.given}
        font={isEntry ? 'sansBoldItalic' : 'sansBold'}
      >
        {value}
      </BoardText>
    </>
  );
});
