import { useMemo, type ReactElement } from 'react';

import type { BoardProps } from '../../boards/boardProps';
import { PaintBoard } from '../../boards/input/PaintBoard';
import { createLineCountLayout } from '../../boards/lineCountLayout';
import { CrossMarks } from '../../boards/shapes/CrossMarks';
import { LineCountClues } from '../../boards/shapes/LineCountClues';
import { TopLayer } from '../../boards/shapes/TopLayer';
import { getGridSize, getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { getLineCountLabel, listCountedLines } from '../lineCounts';
import { createBasinMap, DRY, WATER, type AquariumGivens } from './givens';
import { Masonry } from './Masonry';
import { FOOTER_HEIGHT, HEADER_HEIGHT, Scenery } from './Scenery';
import { Water } from './Water';

// The gap keeps a hint's outlines off the walls.
const LAYOUT_OPTIONS = { headerHeight: HEADER_HEIGHT, footerHeight: FOOTER_HEIGHT, cellGap: 8 };

const CELL_STATES: Record<number, string> = { [EMPTY]: 'empty', [DRY]: 'dry', [WATER]: 'water' };

export function Board(board: BoardProps<AquariumGivens>): ReactElement {
  const { givens, completedClues } = board;
  const layout = useMemo(
    () => createLineCountLayout(getGridSize(givens.basins), LAYOUT_OPTIONS),
    [givens],
  );
  const map = useMemo(() => createBasinMap(givens), [givens]);
  const lines = useMemo(() => listCountedLines(givens, WATER), [givens]);

  const getCellLabel = (cell: number): Message => ({
    key: 'labels.cell',
    params: {
      ...getPositionParams(layout.size, cell),
      context: CELL_STATES[board.values[cell]],
      basin: map.basinByCell[cell] + 1,
    },
  });

  const renderWallsAboveHint = (scale: number): ReactElement => (
    <TopLayer layout={layout} scale={scale}>
      <Masonry layout={layout} map={map} />
    </TopLayer>
  );

  return (
    <PaintBoard
      {...{ board, layout, getCellLabel }}
      getClueLabel={(clue) => getLineCountLabel(lines[clue])}
      initialTool={WATER}
      renderOverlay={board.highlights.regionCells && renderWallsAboveHint}
    >
      {(values) => (
        <>
          <Scenery layout={layout} />
          <LineCountClues {...{ layout, lines, completedClues }} />
          <CrossMarks frames={layout.cellFrames.filter((_, cell) => values[cell] === DRY)} />
          <Water {...{ layout, map, values }} />
          <Masonry {...{ layout, map }} />
        </>
      )}
    </PaintBoard>
  );
}
