import { memo, useMemo, type ReactElement } from 'react';

import type { BoardProps } from '../../boards/boardProps';
import { BoardCanvas } from '../../boards/canvas/BoardCanvas';
import { listCellTargets } from '../../boards/canvas/cellTargets';
import { getCenter, selectFrames } from '../../boards/geometry';
import { createValueMove, isEditable } from '../../boards/input/valueMoves';
import { getCellKind } from '../../boards/shapes/CellFace';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import { BaktunNumeral, GlyphBlocks, PeriodLabel } from '../../boards/stela/Carvings';
import { ErodedDigit } from '../../boards/stela/ErodedDigit';
import { CROWN_HEIGHT, hasRoomForCrown, StelaSlab } from '../../boards/stela/StelaSlab';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { PERIOD_COUNT } from '../stela/digits';
import { getDigitLabelParams } from '../stela/labels';
import { CarryBadges } from './CarryBadges';
import { DistanceBand } from './DistanceBand';
import { DIRECTIONS, FORWARD, listDigits, listRowSums, type DistanceGivens } from './givens';
import { createLayout, type DistanceLayout } from './layout';
import { getTermCells, listVisibleCarries } from './rowSums';

const MARGIN_X = 32;
const CROWNED_TOP = CROWN_HEIGHT + 6;
const PLAIN_TOP = 15;

interface InscriptionProps {
  readonly layout: DistanceLayout;
  readonly hasCrown: boolean;
}

/** Everything that is carved the same way whatever the player enters. */
const Inscription = memo(function Inscription({
  layout,
  hasCrown,
}: InscriptionProps): ReactElement {
  return (
    <>
      <StelaSlab height={layout.height} hasCrown={hasCrown} />
      <GlyphBlocks frames={layout.blocks} />
      {layout.blocks.slice(0, PERIOD_COUNT + 1).map((block, periodIndex) => (
        <PeriodLabel
          key={periodIndex}
          x={MARGIN_X}
          y={getCenter(block).y}
          periodIndex={periodIndex}
          hasSign
        />
      ))}
      {layout.baktunFrames.map((frame) => (
        <BaktunNumeral key={frame.x} frame={frame} />
      ))}
    </>
  );
});

export function Board(board: BoardProps<DistanceGivens>): ReactElement {
  const { givens, model, values, pencilMarks, highlights, input, maxWidth, maxHeight } = board;
  const dateCount = givens.dates.length;
  const hasCrown = hasRoomForCrown(
    maxWidth,
    maxHeight,
    createLayout(dateCount, CROWNED_TOP).height,
  );
  const layout = useMemo(
    () => createLayout(dateCount, hasCrown ? CROWNED_TOP : PLAIN_TOP),
    [dateCount, hasCrown],
  );
  const sumsByDistance = useMemo(() => listRowSums(dateCount), [dateCount]);
  const digits = listDigits(givens);
  const { target, tool, isPencilMode } = input?.selection ?? {};

  function cycleDirection(cell: number): void {
    const value = DIRECTIONS[DIRECTIONS.indexOf(values[cell]) + 1] ?? EMPTY;
    input?.makeMove({ placements: [{ cell, value }] });
  }

  function tapCell(cell: number): void {
    if (cell >= digits.length) {
      if (isEditable(board, cell)) cycleDirection(cell);
    } else if (tool === undefined) {
      input?.updateSelection({ target: cell === target ? undefined : cell });
    } else if (isEditable(board, cell) && model.domains[cell].includes(tool)) {
      input?.makeMove(createValueMove(board, cell, tool, isPencilMode));
    }
  }

  function getCellLabel(cell: number): Message {
    if (cell >= digits.length) {
      const date = cell - digits.length + 1;
      const direction = values[cell] === FORWARD ? 'forward' : 'backward';
      const context = values[cell] === EMPTY ? 'empty' : direction;
      return { key: 'labels.direction', params: { context, date, nextDate: date + 1 } };
    }
    const column = Math.floor(cell / PERIOD_COUNT);
    const date = Math.floor(column / 2) + 1;
    return {
      key: column % 2 === 0 ? 'labels.digit' : 'labels.distance',
      params: {
        ...getDigitLabelParams(cell, digits[cell], values[cell]),
        date,
        nextDate: date + 1,
      },
    };
  }

  const relatedCells = sumsByDistance
    .flat()
    .map((sum) => getTermCells(sum, FORWARD))
    .filter((cells) => target !== undefined && cells.includes(target))
    .flat();
  // The carries are the only derived cells. A hint lists one as evidence only if it holds 1.
  const selectCarryCells = (cells: readonly number[] = []): number[] =>
    cells.filter((cell) => cell >= values.length);
  const carriedCells = [
    ...sumsByDistance.flatMap((sums) => listVisibleCarries(sums, values)),
    ...selectCarryCells(highlights.evidenceCells),
  ];
  return (
    <BoardCanvas
      {...{ board, layout }}
      targets={listCellTargets(board, layout, getCellLabel)}
      interaction={{ onTap: tapCell }}
      hidesQuestionMarks
      renderOverlay={(scale) => (
        <CarryBadges
          {...{ layout, scale, carriedCells }}
          targetCells={selectCarryCells(highlights.targetCells)}
        />
      )}
      selectedFrame={target === undefined ? undefined : layout.cellFrames[target]}
      relatedFrames={selectFrames(layout.cellFrames, [...new Set(relatedCells)])}
    >
      <Inscription layout={layout} hasCrown={hasCrown} />
      {sumsByDistance.map(([{ directionCell }], index) => (
        <DistanceBand
          key={directionCell}
          band={layout.bands[index]}
          directionFrame={layout.cellFrames[directionCell]}
          kind={getCellKind(board, directionCell)}
          direction={values[directionCell]}
        />
      ))}
      <ShapeList>
        {digits.map((digit, cell) => (
          <ErodedDigit
            key={cell}
            frame={layout.cellFrames[cell]}
            digit={digit}
            value={values[cell]}
            pencilMarks={pencilMarks[cell]}
          />
        ))}
      </ShapeList>
    </BoardCanvas>
  );
}
