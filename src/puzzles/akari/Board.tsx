import { useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { BoardProps } from '../../boards/boardProps';
import { createCircleFrame, getCenter, getFramesPath, selectFrames } from '../../boards/geometry';
import { PaintBoard } from '../../boards/input/PaintBoard';
import { createSinglePieceDrag } from '../../boards/input/singlePieceDrag';
import { HighlightHalo } from '../../boards/shapes/HighlightHalo';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import { getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { ABSENT, PRESENT } from '../../engine/techniques/presence';
import { boardColors } from '../../theme';
import { BLANK_PILLAR, createFloorPlan, type AkariGivens } from './givens';
import { createLayout } from './layout';
import { findLitCells } from './logic';
import { Palace, VaultGlow } from './Palace';
import { Pillar } from './Pillar';
import { Torchlight } from './Torchlight';

const NOTE_DISC_RADIUS = 11;

export function Board(board: BoardProps<AkariGivens>): ReactElement {
  const { givens, values, highlights, completedClues } = board;
  const plan = useMemo(() => createFloorPlan(givens), [givens]);
  const layout = useMemo(() => createLayout(plan), [plan]);
  const litCells = useMemo(() => findLitCells(plan, values), [plan, values]);
  // The canvas draws a hint's crosses in dark blue, which needs a pale ground.
  const noteDiscs = selectFrames(
    layout.cellFrames,
    highlights.notes?.map(({ cell }) => cell),
  ).map((frame) => createCircleFrame(getCenter(frame), NOTE_DISC_RADIUS));

  // A 0 is met from the start, but it informs the player while a cell beside it is dark and unmarked.
  const activeZeros = plan.pillars.filter(
    ({ total, cells }) =>
      total === 0 && cells.some((cell) => values[cell] !== ABSENT && !litCells.has(cell)),
  );
  const isDimmed = (clue: number): boolean =>
    completedClues.has(clue) && activeZeros.every((pillar) => pillar.clue !== clue);

  function getCellLabel(cell: number): Message {
    const params = getPositionParams(plan.size, cell);
    if (values[cell] === PRESENT) return { key: 'labels.torch', params };
    const context = litCells.has(cell) ? 'lit' : 'dark';
    const key = values[cell] === ABSENT ? 'labels.cross' : 'labels.floor';
    return { key, params: { ...params, context } };
  }

  const getClueLabel = (clue: number): Message => ({
    key: plan.symbols[clue] === BLANK_PILLAR ? 'labels.blankPillar' : 'labels.pillar',
    params: { ...getPositionParams(plan.size, clue), total: plan.symbols[clue] },
  });

  return (
    <PaintBoard
      {...{ board, layout, getCellLabel, getClueLabel }}
      initialTool={PRESENT}
      getPaintedCells={createSinglePieceDrag(board, PRESENT)}
    >
      {(shownValues) => (
        <>
          <Palace layout={layout} />
          <VaultGlow litShare={litCells.size / plan.floorCells.length} />
          <Torchlight {...{ plan, layout }} values={shownValues} />
          <ShapeList>
            {layout.clueFrames.flatMap((frame, clue) =>
              frame ? (
                <Pillar
                  key={clue}
                  frame={frame}
                  symbol={plan.symbols[clue]}
                  isCompleted={isDimmed(clue)}
                />
              ) : (
                []
              ),
            )}
          </ShapeList>
          {noteDiscs.length > 0 && (
            <Path d={getFramesPath(noteDiscs)} fill={boardColors.tile} fillOpacity={0.8} />
          )}
          <HighlightHalo {...{ highlights, layout }} />
        </>
      )}
    </PaintBoard>
  );
}
