import { memo, useMemo, type ReactElement } from 'react';
import { G } from 'react-native-svg';

import type { BoardProps } from '../../boards/boardProps';
import type { BoardTarget } from '../../boards/canvas/boardInteraction';
import { getCenter, type Frame } from '../../boards/geometry';
import { WordBoard } from '../../boards/glyphs/WordBoard';
import type { WordTarget } from '../../boards/glyphs/wordTargets';
import { BoardText } from '../../boards/shapes/BoardText';
import { CandidateList } from '../../boards/shapes/CandidateList';
import { CellFace, getCellKind, type CellKind } from '../../boards/shapes/CellFace';
import { EMPTY } from '../../engine/model';
import { boardColors } from '../../theme';
import { createWordGrid, listRuns, listSquares, type CrosswordGivens } from './givens';
import { createLayout } from './layout';
import { Mat } from './Mat';

const RUN_NUMBER_SIZE = 13;

interface TileProps {
  readonly frame: Frame;
  readonly kind: CellKind;
  readonly syllable?: string;
  readonly runNumber?: number;
}

const Tile = memo(function Tile({ frame, kind, syllable, runNumber }: TileProps): ReactElement {
  const isEntry = kind === 'entry';
  const { x, y } = getCenter(frame);
  return (
    <>
      <CellFace frame={frame} kind={kind} />
      {syllable !== undefined && (
        <BoardText
          x={x}
          y={y + 1}
          size={frame.width * 0.56}
          color={isEntry ? boardColors.entry : boardColors.given}
          font={isEntry ? 'sansBoldItalic' : 'serifBold'}
        >
          {syllable}
        </BoardText>
      )}
      {runNumber !== undefined && (
        <BoardText
          x={frame.x + 3}
          y={frame.y + 8}
          size={RUN_NUMBER_SIZE}
          color={boardColors.pencil}
          anchor="start"
        >
          {runNumber}
        </BoardText>
      )}
    </>
  );
});

export function Board(board: BoardProps<CrosswordGivens>): ReactElement {
  const { givens, values, pencilMarks } = board;
  const grid = useMemo(() => createWordGrid(givens), [givens]);
  const layout = useMemo(() => createLayout(givens, grid), [givens, grid]);
  const runs = useMemo(() => listRuns(givens.rows), [givens]);
  const squares = useMemo(() => listSquares(givens.rows), [givens]);

  function describeTarget({ cell, slot, position = 0 }: WordTarget): BoardTarget | undefined {
    if (slot === undefined) return undefined;
    const { number, direction, cells } = runs[slot];
    const params = {
      context: getCellKind(board, cell),
      number,
      direction: { key: `labels.${direction}` },
      position: position + 1,
      length: cells.length,
      row: squares[cell].row + 1,
      column: squares[cell].column + 1,
      syllable: grid.syllables[values[cell]] ?? '',
    };
    return { frame: layout.tileFrames[cell], label: { key: 'labels.tile', params } };
  }

  return (
    <WordBoard
      {...{ board, layout, grid, describeTarget }}
      hidesQuestionMarks
      getSelectedFrame={({ slot = 0 }) => layout.runFrames[slot]}
    >
      <Mat layout={layout} />
      {layout.tileFrames.map((frame, cell) => {
        const marks = values[cell] === EMPTY ? pencilMarks[cell] : undefined;
        return (
          <G key={cell}>
            <Tile
              frame={frame}
              kind={getCellKind(board, cell)}
              syllable={grid.syllables[values[cell]]}
              runNumber={runs.find(({ cells }) => cells[0] === cell)?.number}
            />
            {marks && (
              <CandidateList
                frame={{ ...frame, y: frame.y + 9, height: frame.height - 9 }}
                labels={marks.map((mark) => grid.syllables[mark])}
              />
            )}
          </G>
        );
      })}
    </WordBoard>
  );
}
