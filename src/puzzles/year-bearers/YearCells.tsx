import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getCenter, type Frame } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { CandidateList } from '../../boards/shapes/CandidateList';
import { CellFace, type CellKind } from '../../boards/shapes/CellFace';
import { getStrokesHeight, getStrokesPath } from '../../boards/shapes/numeralStrokes';
import { selectShowsArabicDigits } from '../../settings/settingsSlice';
import { useAppSelector } from '../../state/hooks';
import { boardColors } from '../../theme';
import { BearerBadge } from '../BearerBadge';
import { getBearerName } from '../bearers';
import { NUMBER, type YearPart } from './givens';

interface YearNumberProps {
  readonly frame: Frame;
  readonly value: number;
  readonly isEntry: boolean;
}

/** Bars and dots with the digit beside them, because the cell is wide and low. */
function YearNumber({ frame, value, isEntry }: YearNumberProps): ReactElement {
  const showsArabicDigits = useAppSelector(selectShowsArabicDigits);
  const { x, y } = getCenter(frame);
  const color = isEntry ? boardColors.entry : boardColors.given;
  const width = Math.min(frame.width * 0.4, frame.height * 0.95);
  const strokesX = showsArabicDigits ? x - frame.width * 0.22 : x;
  return (
    <>
      <Path
        d={getStrokesPath(value, strokesX, y - getStrokesHeight(value, width) / 2, width)}
        fill={color}
      />
      {showsArabicDigits && (
        <BoardText
          x={x + frame.width * 0.24}
          y={y}
          size={frame.height * 0.85}
          color={color}
          font={isEntry ? 'sansBoldItalic' : 'sansBold'}
        >
          {value}
        </BoardText>
      )}
    </>
  );
}

interface PartCellProps {
  readonly frame: Frame;
  readonly part: YearPart;
  readonly kind: CellKind;
  readonly value: number;
  readonly pencilMarks?: readonly number[];
}

/** The number or the bearer of a year. A pencilled bearer is its initial. */
export const PartCell = memo(function PartCell({
  frame,
  part,
  kind,
  value,
  pencilMarks,
}: PartCellProps): ReactElement {
  const labels = pencilMarks?.map((mark) => (part === NUMBER ? mark : getBearerName(mark)[0]));
  return (
    <>
      {kind !== 'given' && <CellFace frame={frame} kind={kind} />}
      {kind === 'empty' && labels && <CandidateList frame={frame} labels={labels} />}
      {kind !== 'empty' &&
        (part === NUMBER ? (
          <YearNumber frame={frame} value={value} isEntry={kind === 'entry'} />
        ) : (
          <BearerBadge {...getCenter(frame)} bearer={value} size={frame.height - 3} />
        ))}
    </>
  );
});
