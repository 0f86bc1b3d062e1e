import { useMemo, useState, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { BoardProps } from '../../boards/boardProps';
import { BoardCanvas } from '../../boards/canvas/BoardCanvas';
import { getFramesPath, selectFrames } from '../../boards/geometry';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import { getTzolkinDate } from '../../calendar/tzolkin';
import { boardColors } from '../../theme';
import { usePuzzleText } from '../usePuzzleText';
import { DayStone, EndpointTag } from './DayStone';
import {
  createPathGraph,
  isClueShown,
  type PathClue,
  type PathGivens,
  type PathGraph,
} from './givens';
import { Ground } from './Ground';
import { getSquareLabel } from './labels';
import { createLayout } from './layout';
import { applyDrag, applyTaps, createMove } from './pathMoves';
import { createPosition } from './segments';
import { HintedLinks, Trail } from './Trail';

function listStones({ start, end, firstDay, squares, clues }: PathGraph): PathClue[] {
  const firstDate = getTzolkinDate(firstDay);
  const lastDate = getTzolkinDate(firstDay + squares.length - 1);
  return [
    [start, firstDate.number, firstDate.signIndex],
    [end, lastDate.number, lastDate.signIndex],
    ...clues.filter(isClueShown),
  ];
}

export function Board(board: BoardProps<PathGivens>): ReactElement {
  const { typeId, givens, values, completedClues, highlights, input } = board;
  const { getText } = usePuzzleText(typeId);
  const graph = useMemo(() => createPathGraph(givens), [givens]);
  const layout = useMemo(() => createLayout(graph), [graph]);
  const stones = useMemo(() => listStones(graph), [graph]);
  const [dragSquares, setDragSquares] = useState<readonly number[]>();
  const position = useMemo(
    () =>
      createPosition(graph, dragSquares ? applyDrag(graph, values, dragSquares).values : values),
    [graph, values, dragSquares],
  );
  const { squareFrames } = layout;
  const errorFrames = selectFrames(layout.cellFrames, highlights.errorCells);
  // The notes of squares hold steps, which only `DayStrip` shows.
  const edgeNotes = highlights.notes?.filter(({ cell }) => cell < graph.edges.length);
  const selectedSquare = input?.selection.target;

  /** An endpoint's tag avoids the other endpoint's tag, and then its own link. */
  function isTagBelow(square: number): boolean {
    const endpoints = [graph.start, graph.end];
    const upperSquare = square - graph.size;
    if (endpoints.includes(square + graph.size)) return false;
    return (
      endpoints.includes(upperSquare) ||
      position.links[square].some((link) => link.square === upperSquare)
    );
  }

  function commitValues(nextValues: readonly number[]): void {
    const move = createMove(values, nextValues);
    if (move) input?.makeMove(move);
  }

  function tapSquare(square: number): void {
    if (selectedSquare !== undefined)
      commitValues(applyTaps(graph, values, selectedSquare, square));
    input?.updateSelection({ target: square === selectedSquare ? undefined : square });
  }

  function finishDrag(squares: readonly number[]): void {
    commitValues(applyDrag(graph, values, squares).values);
    input?.updateSelection({ target: undefined });
  }

  return (
    <BoardCanvas
      board={{ ...board, highlights: { ...highlights, notes: edgeNotes } }}
      layout={layout}
      targets={squareFrames.map((frame, square) => ({
        frame,
        label: getSquareLabel(graph, position, square),
      }))}
      interaction={{ onTap: tapSquare, onDragChange: setDragSquares, onDragEnd: finishDrag }}
      selectedFrame={
        selectedSquare === undefined || dragSquares ? undefined : squareFrames[selectedSquare]
      }
    >
      <Ground layout={layout} />
      <HintedLinks {...{ graph, layout }} targetCells={highlights.targetCells} />
      <Trail {...{ graph, layout, position }} />
      <ShapeList>
        {stones.map(([square, number, sign]) => (
          <DayStone
            key={square}
            {...{ number, sign }}
            frame={squareFrames[square]}
            isLinked={position.links[square].length > 0}
            isCompleted={completedClues.has(square)}
          />
        ))}
      </ShapeList>
      {errorFrames.length > 0 && <Path d={getFramesPath(errorFrames)} fill={boardColors.tile} />}
      <EndpointTag
        frame={squareFrames[graph.start]}
        text={getText('board.start')}
        color={boardColors.given}
        isBelow={isTagBelow(graph.start)}
      />
      <EndpointTag
        frame={squareFrames[graph.end]}
        text={getText('board.end')}
        color={boardColors.clay}
        isBelow={isTagBelow(graph.end)}
      />
    </BoardCanvas>
  );
}
