import { memo, useMemo, type ReactElement } from 'react';

import type { BoardProps, Move } from '../../boards/boardProps';
import { getCenter, type Frame } from '../../boards/geometry';
import { getConnectedPath } from '../../boards/input/dragPaths';
import { EdgeBoard } from '../../boards/input/EdgeBoard';
import {
  getNodeLabelParams,
  getPresenceState,
  getPresenceTool,
} from '../../boards/input/linkInput';
import { HighlightHalo } from '../../boards/shapes/HighlightHalo';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import { Numeral } from '../../boards/shapes/Numeral';
import { findLink, listPathLinks } from '../../engine/linkGraph';
import type { Message } from '../../engine/message';
import { PRESENT } from '../../engine/techniques/presence';
import { Cloth } from './Cloth';
import { Counters } from './Counters';
import {
  createDominoGrid,
  getDominoName,
  overlapsCounter,
  type Domino,
  type DominosaGivens,
} from './givens';
import { createLayout } from './layout';
import { listCounterPlacements } from './moves';
import { TallyEntry } from './TallyEntry';

interface NumeralsProps {
  readonly frames: readonly Frame[];
  readonly numerals: readonly number[];
}

const Numerals = memo(function Numerals({ frames, numerals }: NumeralsProps): ReactElement {
  return (
    <>
      {frames.map((frame, square) => (
        <Numeral key={square} {...getCenter(frame)} size={frame.width} value={numerals[square]} />
      ))}
    </>
  );
});

export function Board(board: BoardProps<DominosaGivens>): ReactElement {
  const { givens, values, highlights } = board;
  const grid = useMemo(() => createDominoGrid(givens), [givens]);
  const layout = useMemo(() => createLayout(grid), [grid]);
  const countUses = ({ links }: Domino): number =>
    links.filter((link) => values[link] === PRESENT).length;

  // A joined counter visibly closes the links that overlap it, so a hint does not cross them out.
  const notes = highlights.notes?.filter(({ cell }) => !overlapsCounter(grid, values, cell));

  const nodes = grid.numerals.map((numeral, square) => ({
    frame: layout.squareFrames[square],
    label: {
      key: 'labels.square',
      params: {
        numeral,
        ...getNodeLabelParams(grid, square, (link) => getPresenceState(values[link])),
      },
    },
  }));

  function getClueLabel(clue: number): Message {
    const domino = grid.dominoes[clue - grid.numerals.length];
    return {
      key: 'labels.pair',
      params: { low: domino.low, high: domino.high, useCount: countUses(domino) },
    };
  }

  const canConnect = (from: number, to: number): boolean => findLink(grid, from, to) !== undefined;
  const createMove = (squares: readonly number[]): Move => ({
    placements: listCounterPlacements(
      grid,
      values,
      listPathLinks(grid, squares)[0],
      getPresenceTool(board),
    ),
  });

  return (
    <EdgeBoard
      {...{ layout, nodes, canConnect, createMove }}
      board={{ ...board, highlights: { ...highlights, notes } }}
      getClueLabel={(clue) => (clue >= nodes.length ? getClueLabel(clue) : undefined)}
      hidesQuestionMarks
      getLinkedNodes={(path) => getConnectedPath(path, canConnect).slice(0, 2)}
    >
      <Cloth layout={layout} />
      <Counters {...{ grid, layout, values }} />
      <HighlightHalo {...{ highlights, layout }} />
      <Numerals frames={layout.squareFrames} numerals={grid.numerals} />
      <ShapeList>
        {grid.dominoes.map((domino) => (
          <TallyEntry
            key={domino.clue}
            frame={layout.clueFrames[domino.clue]}
            name={getDominoName(domino)}
            useCount={countUses(domino)}
          />
        ))}
      </ShapeList>
    </EdgeBoard>
  );
}
