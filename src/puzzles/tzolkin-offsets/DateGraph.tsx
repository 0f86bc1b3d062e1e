import { memo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { getGearPath } from '../../boards/gears/wheelGeometry';
import { getCenter, getFramePath, type Frame } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { CandidateList } from '../../boards/shapes/CandidateList';
import { CellFace, type CellKind } from '../../boards/shapes/CellFace';
import { getConnectorPaths } from '../../boards/shapes/connectorPaths';
import { DaySign } from '../../boards/shapes/DaySign';
import { Numeral } from '../../boards/shapes/Numeral';
import { usePuzzleText } from '../usePuzzleText';
import { boardColors } from '../../theme';
import { NUMBER_WHEEL, SIGN_WHEEL, type Link, type Wheel } from './givens';
import type { OffsetsLayout } from './layout';

interface ConnectorsProps {
  readonly links: readonly Link[];
  readonly layout: OffsetsLayout;
  readonly selectedDate: number | undefined;
}

/** The dates' cartouches and the arrows between them. */
export const Connectors = memo(function Connectors({
  links,
  layout: { dateFrames, cellFrames },
  selectedDate,
}: ConnectorsProps): ReactElement {
  const paths = links.map(({ from, to, cell }) =>
    getConnectorPaths(dateFrames[from], getCenter(cellFrames[cell]), dateFrames[to]),
  );
  return (
    <>
      <Path
        d={paths.map(({ line }) => line).join('')}
        fill="none"
        stroke={boardColors.edge}
        strokeWidth={2}
      />
      <Path d={paths.map(({ head }) => head).join('')} fill={boardColors.pencil} />
      {dateFrames.map((frame, date) => (
        <Path
          key={date}
          d={getFramePath(frame)}
          fill={date === selectedDate ? '#C9E6D3' : boardColors.board}
          stroke={date === selectedDate ? boardColors.entry : boardColors.edge}
          strokeWidth={1.5}
        />
      ))}
    </>
  );
});

interface SlotProps {
  readonly frame: Frame;
  readonly kind: CellKind;
  readonly value: number;
}

/** A sign carries its position on the 20-wheel, so that steps can be counted without the wheel. */
export const DateSlot = memo(function DateSlot({
  frame,
  kind,
  value,
  wheel,
}: SlotProps & { readonly wheel: Wheel }): ReactElement {
  const face = { ...getCenter(frame), size: frame.width, isEntry: kind === 'entry' };
  return (
    <>
      {kind !== 'given' && <CellFace frame={frame} kind={kind} />}
      {kind === 'empty' && (
        <BoardText {...getCenter(frame)} size={20} color={boardColors.pencil} opacity={0.6}>
          ?
        </BoardText>
      )}
      {kind !== 'empty' && wheel === NUMBER_WHEEL && <Numeral {...face} value={value} />}
      {kind !== 'empty' && wheel === SIGN_WHEEL && (
        <>
          <DaySign {...face} signIndex={value} />
          <Circle cx={frame.x + 4} cy={frame.y + 6} r={7.5} fill={boardColors.base} />
          <BoardText x={frame.x + 4} y={frame.y + 6} size={11.5} color={boardColors.tile}>
            {value + 1}
          </BoardText>
        </>
      )}
    </>
  );
});

/** A link's length, with the step that it makes on the 13-wheel and on the 20-wheel. */
export const LinkTag = memo(function LinkTag({
  frame,
  kind,
  value,
  pencilMarks,
}: SlotProps & { readonly pencilMarks?: readonly number[] }): ReactElement {
  const { getText } = usePuzzleText('tzolkin-offsets');
  const { x, y } = getCenter(frame);
  if (kind === 'empty') {
    return (
      <>
        <CellFace frame={frame} kind={kind} />
        {pencilMarks?.length ? (
          <CandidateList frame={frame} labels={pencilMarks} />
        ) : (
          <BoardText x={x} y={y} size={16} color={boardColors.pencil} font="sans">
            {getText('board.unknownDays')}
          </BoardText>
        )}
      </>
    );
  }
  const isEntry = kind === 'entry';
  return (
    <>
      <CellFace frame={frame} kind={kind} />
      <BoardText
        x={x}
        y={y - 9}
        size={17}
        color={isEntry ? boardColors.entry : boardColors.given}
        font={isEntry ? 'sansBoldItalic' : 'sansBold'}
      >
        {getText('board.days', { count: value })}
      </BoardText>
      <Path d={getGearPath({ x: x - 33, y: y + 10 }, 4, 6, 0, 3)} fill={boardColors.clay} />
      <BoardText x={x - 25} y={y + 10} size={14} anchor="start">
        {`+${value % NUMBER_WHEEL.length}`}
      </BoardText>
      <Path d={getGearPath({ x: x + 8, y: y + 10 }, 5.5, 10, 0, 3)} fill={boardColors.base} />
      <BoardText x={x + 17} y={y + 10} size={14} anchor="start">
        {`+${value % SIGN_WHEEL.length}`}
      </BoardText>
    </>
  );
});
