import { useMemo, type ReactElement } from 'react';

import type { BoardProps } from '../../boards/boardProps';
import { BOARD_WIDTH, createGridFrames, getCenter } from '../../boards/geometry';
import { PaintBoard } from '../../boards/input/PaintBoard';
import { HighlightHalo } from '../../boards/shapes/HighlightHalo';
import { COMPLETED_CLUE_OPACITY } from '../../boards/shapes/markPaths';
import { MemoizedShapes, ShapeList } from '../../boards/shapes/MemoizedShapes';
import { Numeral } from '../../boards/shapes/Numeral';
import { getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { createCenote } from './cenote';
import { ROCK, WATER, type NurikabeGivens } from './givens';
import { createGrid, getBoardHeight } from './layout';
import { findEnclosedIsland } from './rules';
import { Sinkhole } from './Sinkhole';
import { Rock, Water } from './Terrain';

const CELL_GAP = 2;
const MAX_NUMERAL_SIZE = 54;
const LABEL_CONTEXTS: Readonly<Record<number, string>> = {
  [EMPTY]: 'empty',
  [ROCK]: 'rock',
  [WATER]: 'water',
};

export function Board(board: BoardProps<NurikabeGivens>): ReactElement {
  const { givens, completedClues } = board;
  const cenote = useMemo(() => createCenote(givens), [givens]);
  const { size, cells, clues, numerals } = cenote;
  const grid = useMemo(() => createGrid(size), [size]);
  const cellFrames = useMemo(
    () => createGridFrames(grid.size, grid.origin, grid.pitch, CELL_GAP),
    [grid],
  );
  const layout = {
    width: BOARD_WIDTH,
    height: getBoardHeight(grid),
    cellFrames,
    clueFrames: cellFrames,
  };

  // A hint's blue tint disappears on water, so its region gets a pale edge too.
  const { evidenceCells = [], regionCells = [] } = board.highlights;
  const haloHighlights = { ...board.highlights, evidenceCells: [...evidenceCells, ...regionCells] };

  function getCellLabel(cell: number): Message {
    const clueContext = completedClues.has(cell) ? 'completed' : 'numeral';
    const context = numerals[cell] > 0 ? clueContext : LABEL_CONTEXTS[board.values[cell]];
    return {
      key: 'labels.cell',
      params: { ...getPositionParams(size, cell), context, size: numerals[cell] },
    };
  }

  function renderTerrain(values: readonly number[]): ReactElement {
    const enclosedCells = clues.flatMap((clue) => findEnclosedIsland(cenote, values, clue) ?? []);
    const rockCells = cells.filter((cell) => values[cell] === ROCK || enclosedCells.includes(cell));
    return (
      <>
        <Sinkhole grid={grid} />
        <MemoizedShapes>
          <Water {...{ grid, cellFrames }} cells={cells.filter((cell) => values[cell] === WATER)} />
          <Rock
            {...{ grid, cellFrames }}
            cells={rockCells}
            bareCells={rockCells.filter((cell) => numerals[cell] === 0)}
          />
        </MemoizedShapes>
        <HighlightHalo highlights={haloHighlights} layout={layout} />
        <ShapeList>
          {clues.map((clue) => (
            <Numeral
              key={clue}
              x={getCenter(cellFrames[clue]).x}
              y={getCenter(cellFrames[clue]).y - 1.5}
              size={Math.min(MAX_NUMERAL_SIZE, grid.pitch - 2)}
              value={numerals[clue]}
              opacity={completedClues.has(clue) ? COMPLETED_CLUE_OPACITY : 1}
            />
          ))}
        </ShapeList>
      </>
    );
  }

  return (
    <PaintBoard {...{ board, layout, getCellLabel }} initialTool={WATER} formatNote={() => '~'}>
      {renderTerrain}
    </PaintBoard>
  );
}
