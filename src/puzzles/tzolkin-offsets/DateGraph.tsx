import { memo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { daySigns } from '../../art/daySigns';
import { getGearPath } from '../../boards/gears/wheelGeometry';
import { getCenter, getFramePath, getFramesPath, type Frame } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { CandidateList } from '../../boards/shapes/CandidateList';
import { CellFace, type CellKind } from '../../boards/shapes/CellFace';
import { getConnectorPaths } from '../../boards/shapes/connectorPaths';
import { DayName } from '../../boards/shapes/DayName';
import { Numeral } from '../../boards/shapes/Numeral';
import { usePuzzleText } from '../usePuzzleText';
import { boardColors } from '../../theme';
import { NUMBER_WHEEL, SIGN_WHEEL, type Link, type Wheel } from './givens';
import type { OffsetsLayout } from './layout';

const DATE_COLOR = '#F5EDD9';
const SELECTED_DATE_COLOR = '#C9E6D3';
const CARTOUCHE_DEPTH = 2;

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
        stroke={boardColors.clay}
        strokeWidth={3}
      />
      <Path
        d={getFramesPath(dateFrames)}
        fill={boardColors.base}
        stroke={boardColors.base}
        strokeWidth={2}
        transform={`translate(0 ${CARTOUCHE_DEPTH})`}
      />
      {dateFrames.map((frame, date) => (
        <Path
          key={date}
          d={getFramePath(frame)}
          fill={date === selectedDate ? SELECTED_DATE_COLOR : DATE_COLOR}
          stroke={date === selectedDate ? boardColors.entry : boardColors.base}
          strokeWidth={2}
        />
      ))}
      <Path
        d={paths.map(({ head }) => head).join('')}
        fill={boardColors.clay}
        stroke={boardColors.clay}
        strokeWidth={2}
        strokeLinejoin="round"
      />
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
  const { x, y } = getCenter(frame);
  const isEntry = kind === 'entry';
  const color = isEntry ? boardColors.entry : boardColors.given;
  return (
    <>
      {kind !== 'given' && <CellFace frame={frame} kind={kind} />}
      {kind === 'empty' && (
        <BoardText x={x} y={y} size={20} color={boardColors.pencil} opacity={0.6}>
          ?
        </BoardText>
      )}
      {kind !== 'empty' && wheel === NUMBER_WHEEL && (
        <Numeral {...{ x, y, value, isEntry }} size={frame.width} />
      )}
      {kind !== 'empty' && wheel === SIGN_WHEEL && (
        <>
          <ArtShape art={daySigns[value]} x={x + 7} y={y - 7} size={27} color={color} />
          <Circle cx={x - 13} cy={y - 13} r={8.5} fill={boardColors.pencil} />
          <BoardText x={x - 13} y={y - 13} size={13} color={boardColors.tile}>
            {value + 1}
          </BoardText>
          <DayName
            signIndex={value}
            x={x}
            y={y + 15}
            maxWidth={frame.width - 5}
            isEntry={isEntry}
          />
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
