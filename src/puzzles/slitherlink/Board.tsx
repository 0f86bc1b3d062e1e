import { useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import type { BoardProps, Move } from '../../boards/boardProps';
import { getCenter, getFramesPath, selectFrames } from '../../boards/geometry';
import { EdgeBoard } from '../../boards/input/EdgeBoard';
import {
  getNodeLabelParams,
  getPresenceState,
  getPresenceTool,
  listTogglePlacements,
} from '../../boards/input/linkInput';
import { HighlightHalo } from '../../boards/shapes/HighlightHalo';
import { COMPLETED_CLUE_OPACITY } from '../../boards/shapes/markPaths';
import { Numeral } from '../../boards/shapes/Numeral';
import { getPositionParams } from '../../engine/grid';
import { findLink, listPathLinks } from '../../engine/linkGraph';
import type { Message } from '../../engine/message';
import { ABSENT, PRESENT } from '../../engine/techniques/presence';
import { boardColors } from '../../theme';
import { Clearing } from './Clearing';
import { createWallGrid, isNumbered, type SlitherlinkGivens } from './givens';
import { createLayout } from './layout';
import { Masonry } from './Masonry';
import { countWalls, isSingleLoop, listEnclosedSquares } from './walls';

export function Board(board: BoardProps<SlitherlinkGivens>): ReactElement {
  const { givens, values, completedClues } = board;
  const grid = useMemo(() => createWallGrid(givens), [givens]);
  const layout = useMemo(() => createLayout(grid), [grid]);
  const isClosed = isSingleLoop(grid, (edge) => values[edge] === PRESENT);
  const enclosedSquares = isClosed ? listEnclosedSquares(grid, values) : [];

  // A 0 is met from the start, but it informs the player until its sides are crossed out.
  const isDimmed = (clue: number): boolean => {
    const { total, sides } = grid.squares[clue];
    const isSettled = total !== 0 || isClosed || sides.every((edge) => values[edge] === ABSENT);
    return completedClues.has(clue) && isSettled;
  };

  const nodes = layout.postTargets.map((frame, post) => ({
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

  const createMove = (posts: readonly number[]): Move => ({
    placements: listTogglePlacements(values, listPathLinks(grid, posts), getPresenceTool(board)),
  });

  return (
    <EdgeBoard
      {...{ board, layout, nodes, createMove }}
      canConnect={(from, to) => findLink(grid, from, to) !== undefined}
      isChained
      getClueLabel={(clue) => (clue < grid.squares.length ? getClueLabel(clue) : undefined)}
    >
      <Clearing layout={layout} />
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
      <Masonry {...{ grid, layout, values }} />
      <HighlightHalo highlights={board.highlights} layout={layout} />
      {grid.squares.filter(isNumbered).map(({ clue, total }) => (
        <Numeral
          key={clue}
          {...getCenter(layout.squareFrames[clue])}
          size={0.8 * layout.pitch}
          value={total}
          opacity={isDimmed(clue) ? COMPLETED_CLUE_OPACITY : 1}
        />
      ))}
    </EdgeBoard>
  );
}
