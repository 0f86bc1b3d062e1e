import { useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import type { BoardProps } from '../../boards/boardProps';
import { BoardCanvas } from '../../boards/canvas/BoardCanvas';
import { getCenter, getFramesPath, selectFrames } from '../../boards/geometry';
import { getNodeLabelParams, getPresenceState } from '../../boards/input/linkInput';
import { HighlightHalo } from '../../boards/shapes/HighlightHalo';
import { COMPLETED_CLUE_OPACITY } from '../../boards/shapes/markPaths';
import { MemoizedShapes, ShapeList } from '../../boards/shapes/MemoizedShapes';
import { Numeral } from '../../boards/shapes/Numeral';
import { getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { ABSENT, PRESENT } from '../../engine/techniques/presence';
import { boardColors } from '../../theme';
import { Clearing } from './Clearing';
import { createWallGrid, isNumbered, type SlitherlinkGivens } from './givens';
import { createLayout } from './layout';
import { Masonry } from './Masonry';
import { useWallInput } from './useWallInput';
import { countWalls, isSingleLoop, listEnclosedSquares } from './walls';

export function Board(board: BoardProps<SlitherlinkGivens>): ReactElement {
  const { givens, values, completedClues, input } = board;
  const grid = useMemo(() => createWallGrid(givens), [givens]);
  const layout = useMemo(() => createLayout(grid), [grid]);
  const { interaction, shownValues } = useWallInput(board, grid, layout);
  const isClosed = isSingleLoop(grid, (edge) => values[edge] === PRESENT);
  const enclosedSquares = isClosed ? listEnclosedSquares(grid, values) : [];

  // A 0 is met from the start, but it informs the player until its sides are crossed out.
  const isDimmed = (clue: number): boolean => {
    const { total, sides } = grid.squares[clue];
    const isSettled = total !== 0 || isClosed || sides.every((edge) => values[edge] === ABSENT);
    return completedClues.has(clue) && isSettled;
  };

  const targets = layout.postTargets.map((frame, post) => ({
    frame,
    label: {
      key: 'labels.post',
      params: getNodeLabelParams(grid, post, (edge) => getPresenceState(values[edge])),
    },
  }));
  const getClueLabel = (clue: number): Message => ({
    key: 'labels.square',
    params: {
      ...getPositionParams(grid.squareSize, clue),
      total: grid.squares[clue].total ?? 0,
      wallCount: countWalls(values, grid.squares[clue].sides),
    },
  });

  const selectedPost = input?.selection.target;
  return (
    <BoardCanvas
      {...{ board, layout, targets, interaction }}
      selectedFrame={selectedPost === undefined ? undefined : layout.postTargets[selectedPost]}
      getClueLabel={(clue) => (clue < grid.squares.length ? getClueLabel(clue) : undefined)}
    >
      <Clearing layout={layout} />
      <MemoizedShapes>
        <Path
          d={getFramesPath(selectFrames(layout.squareFrames, enclosedSquares))}
          fill={boardColors.tile}
        />
        {enclosedSquares
          .filter((clue) => !isNumbered(grid.squares[clue]))
          .map((clue) => (
            <ArtShape
              key={clue}
              art={boardPieces.temple3}
              {...getCenter(layout.squareFrames[clue])}
              size={0.55 * layout.pitch}
              color={boardColors.line}
            />
          ))}
      </MemoizedShapes>
      <Masonry {...{ grid, layout }} values={shownValues} />
      <HighlightHalo highlights={board.highlights} layout={layout} />
      <ShapeList>
        {grid.squares.filter(isNumbered).map(({ clue, total }) => (
          <Numeral
            key={clue}
            {...getCenter(layout.squareFrames[clue])}
            size={0.8 * layout.pitch}
            value={total}
            opacity={isDimmed(clue) ? COMPLETED_CLUE_OPACITY : 1}
          />
        ))}
      </ShapeList>
    </BoardCanvas>
  );
}
