import { memo, useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { BoardProps } from '../../boards/boardProps';
import { BoardCanvas } from '../../boards/canvas/BoardCanvas';
import { listCellTargets } from '../../boards/canvas/cellTargets';
import { getCenter } from '../../boards/geometry';
import { placeTile } from '../../boards/input/tileMoves';
import { createEraseMove } from '../../boards/input/valueMoves';
import { BoardText } from '../../boards/shapes/BoardText';
import { getArrowheadPath } from '../../boards/shapes/markPaths';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import { DateClueGlyphs, GlyphBlocks, PeriodLabel } from '../../boards/stela/Carvings';
import { RowNumeral } from '../../boards/stela/RowNumeral';
import { CROWN_HEIGHT, hasRoomForCrown, StelaSlab } from '../../boards/stela/StelaSlab';
import { getCrackPath } from '../../boards/stela/stonePaths';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { boardColors } from '../../theme';
import { BAKTUN_DIGIT, PERIOD_COUNT, PERIODS } from '../stela/digits';
import { getDateClueLabel, getDigitLabelParams } from '../stela/labels';
import { usePuzzleText } from '../usePuzzleText';
import {
  getFragment,
  getFragmentTray,
  toFragmentBoard,
  toFragmentInput,
  addGapTargets,
} from './fragmentInput';
import { formatCandidate, Gap } from './Gap';
import { listDigits, type FragmentsGivens } from './givens';
import {
  createLayout,
  FULL_ROW_PITCH,
  getBoardHeight,
  selectRowPitch,
  type FragmentsLayout,
} from './layout';

const NAMES_HEIGHT = 26;
const CROWNED_HEADER_HEIGHT = CROWN_HEIGHT + 44;
const TIMELINE_X = 16;

interface InscriptionProps {
  readonly typeId: string;
  readonly layout: FragmentsLayout;
  readonly hasCrown: boolean;
}

/** Everything that is carved the same way whatever the player enters. */
const Inscription = memo(function Inscription({
  typeId,
  layout,
  hasCrown,
}: InscriptionProps): ReactElement {
  const { getText } = usePuzzleText(typeId);
  const { blocks, baktunFrames, cellFrames, clueFrames, gapFrames } = layout;
  const top = blocks[0].y;
  const bottom = getCenter(blocks[blocks.length - 1]).y + 6;
  const breaks = blocks
    .slice(1)
    .map(({ y }) => getCrackPath({ x: 6, y: y - 2.5 }, { x: layout.width - 8, y: y - 2.5 }, 2));
  const fissures = gapFrames.map(({ x, y, width }) =>
    getCrackPath({ x: x + width - 4, y: y + 6 }, { x: x + width + 9, y: y - 3 }, 1.5),
  );
  return (
    <>
      <StelaSlab height={layout.height} hasCrown={hasCrown} />
      <GlyphBlocks frames={blocks} />
      <Path
        d={[...breaks, ...fissures].join('')}
        fill="none"
        stroke={boardColors.base}
        strokeOpacity={0.8}
        strokeWidth={1.1}
        strokeLinejoin="round"
      />
      <Path
        d={`M${TIMELINE_X} ${top + 8}V${bottom}`}
        stroke={boardColors.clay}
        strokeWidth={1.6}
        strokeDasharray="2 3"
      />
      <Path
        d={getArrowheadPath({ x: TIMELINE_X, y: bottom }, { x: 0, y: 1 }, 9)}
        fill={boardColors.clay}
      />
      {[baktunFrames[0], ...cellFrames.slice(0, PERIOD_COUNT)].map((frame, periodIndex) => (
        <PeriodLabel
          key={periodIndex}
          x={getCenter(frame).x}
          y={top - (hasCrown ? 23 : 9)}
          periodIndex={periodIndex}
          hasSign={hasCrown}
        />
      ))}
      {['board.sign', 'board.lord'].map((key, clue) => (
        <BoardText
          key={key}
          x={getCenter(clueFrames[clue]).x}
          y={top - 9}
          size={13}
          color={boardColors.pencil}
        >
          {getText(key)}
        </BoardText>
      ))}
      {baktunFrames.map((frame) => (
        <RowNumeral key={frame.y} frame={frame} value={BAKTUN_DIGIT} />
      ))}
    </>
  );
});

export function Board(board: BoardProps<FragmentsGivens>): ReactElement {
  const { typeId, givens, values, pencilMarks, completedClues, maxWidth, maxHeight } = board;
  const rowCount = givens.dates.length;
  const crownedHeight = getBoardHeight(rowCount, CROWNED_HEADER_HEIGHT, FULL_ROW_PITCH);
  const hasCrown = hasRoomForCrown(maxWidth, maxHeight, crownedHeight);
  const rowPitch = selectRowPitch(rowCount, NAMES_HEIGHT, board);
  const layout = useMemo(
    () => createLayout(givens, hasCrown ? CROWNED_HEADER_HEIGHT : NAMES_HEIGHT, rowPitch),
    [givens, hasCrown, rowPitch],
  );
  const digits = listDigits(givens.dates);
  const tray = useMemo(() => getFragmentTray(givens), [givens]);
  const fragmentBoard = toFragmentBoard(board, tray);
  const input = board.input && toFragmentInput(board.input);
  const { target, tool } = input?.selection ?? {};

  /** Returns the first cell of the gap that `cell` lies in, or `cell` itself outside the gaps. */
  const getSlot = (cell: number): number => (tray.cells.includes(cell - 1) ? cell - 1 : cell);

  function placeFragment(cell: number, fragment: number): boolean {
    return input !== undefined && placeTile(fragmentBoard, input, [tray], getSlot(cell), fragment);
  }

  function tapCell(cell: number): void {
    if (tool !== undefined && placeFragment(cell, tool)) return;
    const slot = getSlot(cell);
    const hasFragment = tray.cells.includes(slot) && fragmentBoard.values[slot] !== EMPTY;
    if (hasFragment) input?.makeMove(createEraseMove(fragmentBoard, slot));
    const isDeselecting = slot === target && !hasFragment;
    input?.updateSelection({ target: isDeselecting ? undefined : slot, tool: undefined });
  }

  function getCellLabel(cell: number): Message {
    const date = Math.floor(cell / PERIOD_COUNT) + 1;
    const params = { ...getDigitLabelParams(cell, digits[cell], values[cell]), date };
    if (digits[cell] !== null || values[cell] !== EMPTY) return { key: 'labels.digit', params };
    const period = getSlot(cell) % PERIOD_COUNT;
    const periods = PERIODS.slice(period, period + 2).map(({ name }) => name);
    return { key: 'labels.gap', params: { date, periods } };
  }

  return (
    <BoardCanvas
      board={addGapTargets(board, tray)}
      layout={layout}
      targets={listCellTargets(board, layout, getCellLabel)}
      interaction={{ onTap: tapCell, onDrop: placeFragment }}
      selectedFrame={
        target === undefined
          ? undefined
          : (layout.gapFrames[tray.cells.indexOf(target)] ?? layout.cellFrames[target])
      }
      getClueLabel={(clue) => getDateClueLabel(givens.dates, clue)}
      formatNote={(value, cell) => (cell < digits.length ? value : formatCandidate(value))}
    >
      <Inscription typeId={typeId} layout={layout} hasCrown={hasCrown} />
      <ShapeList>
        {digits.map(
          (digit, cell) =>
            digit !== null && (
              <RowNumeral key={cell} frame={layout.cellFrames[cell]} value={digit} />
            ),
        )}
      </ShapeList>
      {tray.cells.map((cell, index) => (
        <Gap
          key={cell}
          frame={layout.gapFrames[index]}
          fragment={getFragment(values, cell)}
          pencilMarks={pencilMarks[cell]}
        />
      ))}
      <DateClueGlyphs
        dates={givens.dates}
        clueFrames={layout.clueFrames}
        completedClues={completedClues}
      />
    </BoardCanvas>
  );
}
