import { memo, useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { BoardProps } from '../../boards/boardProps';
import { getCenter, getFramePath, type Frame } from '../../boards/geometry';
import { TileBoard } from '../../boards/input/TileBoard';
import { BoardText } from '../../boards/shapes/BoardText';
import { CandidateList } from '../../boards/shapes/CandidateList';
import { CellFace, getCellKind, type CellKind } from '../../boards/shapes/CellFace';
import { COMPLETED_CLUE_OPACITY, getArrowheadPath } from '../../boards/shapes/markPaths';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { boardColors } from '../../theme';
import { usePuzzleText } from '../usePuzzleText';
import { CYCLES, formatValue, type Unit } from './cycles';
import {
  LINK_LENGTHS,
  listLinks,
  listTrays,
  listVisibleLengths,
  type CalendarRoundGivens,
} from './givens';
import { createLayout } from './layout';
import { Stonework, UNIT_COLORS } from './Stonework';
import { TileFace } from './TileFace';
import { getTileLabel } from './tileLabel';

const UNKNOWN_LENGTH = `1–${LINK_LENGTHS.length}`;

interface SlotProps {
  readonly frame: Frame;
  readonly kind: CellKind;
  readonly value: number;
  readonly cycleName: string;
  readonly pencilMarks?: readonly number[];
}

const Slot = memo(function Slot({
  frame,
  kind,
  value,
  cycleName,
  pencilMarks,
}: SlotProps): ReactElement {
  const { getText } = usePuzzleText('calendar-round');
  return (
    <>
      {kind !== 'given' && <CellFace frame={frame} kind={kind} />}
      {kind !== 'empty' && <TileFace frame={frame} value={value} isEntry={kind === 'entry'} />}
      {kind === 'empty' &&
        (pencilMarks?.length ? (
          <CandidateList frame={frame} labels={pencilMarks.map(formatValue)} />
        ) : (
          <BoardText {...getCenter(frame)} size={13} color={boardColors.pencil} font="sansItalic">
            {getText(`captions.${cycleName}`)}
          </BoardText>
        ))}
    </>
  );
});

interface LinkTagProps {
  readonly frame: Frame;
  readonly date: number;
  readonly unit: Unit;
  /** Undefined until the placed tiles determine it. */
  readonly length: number | undefined;
  readonly isCompleted: boolean;
}

const LinkTag = memo(function LinkTag({
  frame,
  date,
  unit,
  length,
  isCompleted,
}: LinkTagProps): ReactElement {
  const { getText } = usePuzzleText('calendar-round');
  const { x, y } = getCenter(frame);
  const isHorizontal = date % 2 === 0;
  const unitName = getText(`units.${unit}`, { count: length ?? LINK_LENGTHS.length });
  const lengthText = length ?? UNKNOWN_LENGTH;
  const color = boardColors.tile;
  const arrowPath = isHorizontal
    ? getArrowheadPath({ x, y: y + 17 }, { x: date % 4 === 0 ? 1 : -1, y: 0 }, 9) +
      `M${x - (date % 4 === 0 ? 14 : 0)} ${y + 16}h14v2h-14Z`
    : getArrowheadPath({ x: frame.x + 12, y: y + 4 }, { x: 0, y: 1 }, 9) +
      `M${frame.x + 11} ${y - 9}h2v9h-2Z`;
  return (
    <>
      <Path
        d={getFramePath(frame)}
        fill={UNIT_COLORS[unit]}
        fillOpacity={isCompleted ? COMPLETED_CLUE_OPACITY : 1}
      />
      <Path d={arrowPath} fill={color} />
      {isHorizontal ? (
        <>
          <BoardText x={x} y={y - 14} size={18} color={color}>
            {lengthText}
          </BoardText>
          <BoardText x={x} y={y + 1} size={14} color={color}>
            {unitName}
          </BoardText>
        </>
      ) : (
        <BoardText x={x + 9} y={y} size={15.5} color={color}>
          {`${lengthText} ${unitName}`}
        </BoardText>
      )}
    </>
  );
});

export function Board(board: BoardProps<CalendarRoundGivens>): ReactElement {
  const { typeId, givens, values, pencilMarks, completedClues } = board;
  const { getText } = usePuzzleText(typeId);
  const layout = useMemo(() => createLayout(givens.dates.length), [givens]);
  const links = listLinks(givens);
  const knownLengths = links.map((link) => {
    const lengths = listVisibleLengths(link, values);
    return lengths.length === 1 ? lengths[0] : undefined;
  });
  const getCycleName = (cell: number): string => CYCLES[cell % CYCLES.length].name;

  const getCellLabel = (cell: number): Message => ({
    key: 'labels.slot',
    params: {
      context: getCellKind(board, cell),
      date: Math.floor(cell / CYCLES.length) + 1,
      cycle: { key: `legend.${getCycleName(cell)}` },
      tile: values[cell] === EMPTY ? '' : getTileLabel(getText, values[cell]),
    },
  });
  const getClueLabel = (date: number): Message => ({
    key: `labels.link.${links[date].unit}`,
    params: { from: date + 1, to: date + 2, length: knownLengths[date] ?? UNKNOWN_LENGTH },
  });

  return (
    <TileBoard
      {...{ board, layout, getCellLabel, getClueLabel }}
      trays={listTrays(givens)}
      formatNote={formatValue}
    >
      <Stonework layout={layout} />
      {links.map(({ date, unit }) => (
        <LinkTag
          key={date}
          {...{ date, unit }}
          frame={layout.clueFrames[date]}
          length={knownLengths[date]}
          isCompleted={completedClues.has(date)}
        />
      ))}
      <ShapeList>
        {layout.slotFrames.map((frame, cell) => (
          <Slot
            key={cell}
            frame={frame}
            kind={getCellKind(board, cell)}
            value={values[cell]}
            cycleName={getCycleName(cell)}
            pencilMarks={pencilMarks[cell]}
          />
        ))}
      </ShapeList>
    </TileBoard>
  );
}
