import { useMemo, type ReactElement } from 'react';

import type { BoardProps } from '../../boards/boardProps';
import { getCenter } from '../../boards/geometry';
import { getStraightRun } from '../../boards/input/dragPaths';
import { PaintBoard } from '../../boards/input/PaintBoard';
import { CrossMarks } from '../../boards/shapes/CrossMarks';
import { HighlightHalo } from '../../boards/shapes/HighlightHalo';
import { LargeDigitNumeral } from '../../boards/shapes/LargeDigitNumeral';
import { COMPLETED_CLUE_OPACITY } from '../../boards/shapes/markPaths';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import { getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { Cartouche } from './Cartouche';
import { BLANK, FILLED, type NonogramGivens } from './givens';
import { JadeInlay } from './JadeInlay';
import { createLayout } from './layout';

const MIN_DIGIT_SIZE = 17;

const CELL_STATES: Record<number, string> = {
  [EMPTY]: 'empty',
  [BLANK]: 'crossed',
  [FILLED]: 'filled',
};

export function Board(board: BoardProps<NonogramGivens>): ReactElement {
  const { givens, completedClues } = board;
  const layout = useMemo(() => createLayout(givens), [givens]);
  const { size, lines, cellFrames, clueFrames, numeralSize } = layout;
  const clueParams = lines.flatMap(({ params, runs, clues }) =>
    clues.map((_, index) => ({
      ...params,
      position: index + 1,
      runCount: clues.length,
      run: runs[index] ?? 0,
    })),
  );

  const getCellLabel = (cell: number): Message => ({
    key: 'labels.cell',
    params: { ...getPositionParams(size, cell), context: CELL_STATES[board.values[cell]] },
  });

  return (
    <PaintBoard
      {...{ board, layout, getCellLabel }}
      getClueLabel={(clue) => ({ key: 'labels.clue', params: clueParams[clue] })}
      getPaintedCells={(path) => getStraightRun(size, path)}
      initialTool={FILLED}
    >
      {(values) => (
        <>
          <Cartouche layout={layout} />
          <ShapeList>
            {clueParams.map(({ run }, clue) => (
              <LargeDigitNumeral
                key={clue}
                {...getCenter(clueFrames[clue])}
                strokesWidth={0.57 * numeralSize}
                maxHeight={0.78 * numeralSize}
                digitSize={Math.max(MIN_DIGIT_SIZE, 0.48 * numeralSize)}
                value={run}
                opacity={completedClues.has(clue) ? COMPLETED_CLUE_OPACITY : 1}
              />
            ))}
          </ShapeList>
          <CrossMarks frames={cellFrames.filter((_, cell) => values[cell] === BLANK)} />
          <JadeInlay layout={layout} values={values} />
          <HighlightHalo highlights={board.highlights} layout={layout} />
        </>
      )}
    </PaintBoard>
  );
}
