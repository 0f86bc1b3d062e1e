import { useMemo, type ReactElement } from 'react';

import type { BoardProps } from '../../boards/boardProps';
import { ValueBoard } from '../../boards/input/ValueBoard';
import { getCellKind } from '../../boards/shapes/CellFace';
import { LargeDigitCells } from '../../boards/shapes/LargeDigitCell';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import { getGridSize, getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { selectShowsArabicDigits } from '../../settings/settingsSlice';
import { useAppSelector } from '../../state/hooks';
import { CageTag } from './CageTag';
import { listCages, type CalcudokuGivens } from './givens';
import { createLayout } from './layout';
import { Stall } from './Stall';

export function Board(board: BoardProps<CalcudokuGivens>): ReactElement {
  const { givens, values, completedClues } = board;
  const hasDigit = useAppSelector(selectShowsArabicDigits);
  const layout = useMemo(() => createLayout(givens, hasDigit), [givens, hasDigit]);
  const cages = useMemo(() => listCages(givens), [givens]);

  const getCellLabel = (cell: number): Message => {
    const cageIndex = cages.findIndex(({ cells }) => cells.includes(cell));
    return {
      key: cageIndex < 0 ? 'labels.cell' : 'labels.bundledCell',
      params: {
        ...getPositionParams(getGridSize(givens.grid), cell),
        context: getCellKind(board, cell),
        value: values[cell],
        bundle: cageIndex + 1,
      },
    };
  };
  const getClueLabel = (clue: number): Message => {
    const { operation, total, cells } = cages[clue];
    return {
      key: 'labels.tag',
      params: { context: operation, bundle: clue + 1, total, cellCount: cells.length },
    };
  };

  return (
    <ValueBoard {...{ board, layout, getCellLabel, getClueLabel }}>
      <Stall layout={layout} />
      <LargeDigitCells board={board} frames={layout.cellFrames} />
      <ShapeList>
        {cages.map(({ clue, operation, total }) => (
          <CageTag
            key={clue}
            frame={layout.clueFrames[clue]}
            isCompleted={completedClues.has(clue)}
            {...{ operation, total, hasDigit }}
          />
        ))}
      </ShapeList>
    </ValueBoard>
  );
}
