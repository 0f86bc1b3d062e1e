import { useMemo, type ReactElement } from 'react';
import { G } from 'react-native-svg';

import type { BoardProps } from '../../boards/boardProps';
import type { BoardTarget } from '../../boards/canvas/boardInteraction';
import {
  BOARD_WIDTH,
  createCenteredFrame,
  getBoundingFrame,
  getFramePath,
  insetFrame,
  type BoardLayout,
  type Point,
} from '../../boards/geometry';
import { BlockBadgeOverlay } from '../../boards/glyphs/BlockBadgeOverlay';
import { GlyphSlot } from '../../boards/glyphs/GlyphSlot';
import { WordBoard } from '../../boards/glyphs/WordBoard';
import type { WordTarget } from '../../boards/glyphs/wordTargets';
import { CandidateList } from '../../boards/shapes/CandidateList';
import { getCellKind } from '../../boards/shapes/CellFace';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { listSlotPositions } from '../../engine/techniques/wordLinks';
import { Cord } from './Cord';
import { createWordGrid, getSign, getTraceClue, LOST_PART, type SpellingGivens } from './givens';
import {
  createBlockLayout,
  findCordEnds,
  selectPanelSize,
  type BlockLayout,
  type PanelSize,
} from './layout';
import { Panel } from './Panel';
import { Trace } from './Trace';

const CORD_FRAME_WIDTH = 16;

interface SpellingLayout extends BoardLayout, BlockLayout {
  readonly cordEnds: readonly (readonly Point[])[];
}

function createLayout({ blocks, cords }: SpellingGivens, size: PanelSize): SpellingLayout {
  const { blockFrames, slotFrames, height } = createBlockLayout(
    blocks.map(({ length }) => length),
    size,
  );
  const cordEnds = cords.map(
    ([first, second]) => findCordEnds(slotFrames[first], slotFrames[second]) ?? [],
  );
  const cordFrames = cordEnds.map((ends) =>
    getBoundingFrame(ends.map((end) => createCenteredFrame(end, CORD_FRAME_WIDTH))),
  );
  // An outline keeps the highlights of two blocks in one row from merging into a band.
  const wordFrames = blockFrames
    .map((frame) => insetFrame(frame, -2))
    .map((frame) => ({ ...frame, outline: getFramePath(frame) }));
  return {
    ...{ blockFrames, slotFrames, cordEnds },
    width: BOARD_WIDTH,
    height,
    cellFrames: [...slotFrames, ...wordFrames],
    clueFrames: cordFrames,
  };
}

export function Board(board: BoardProps<SpellingGivens>): ReactElement {
  const { givens, values, pencilMarks, completedClues } = board;
  const grid = useMemo(() => createWordGrid(givens), [givens]);
  const { hasFrieze, blockHeight } = selectPanelSize(board);
  const layout = useMemo(
    () => createLayout(givens, { hasFrieze, blockHeight }),
    [givens, hasFrieze, blockHeight],
  );
  const positions = listSlotPositions(grid);

  function describeTarget({ cell, slot, position = 0 }: WordTarget): BoardTarget | undefined {
    if (slot === undefined) return undefined;
    const trace = grid.partialClues?.[cell]?.text;
    const traceKind = trace?.startsWith(LOST_PART) ? 'vowel' : 'consonant';
    const params = {
      context: trace ? traceKind : 'plain',
      block: grid.slots[slot].name,
      number: position + 1,
      length: grid.slots[slot].cells.length,
      letters: trace?.replace(LOST_PART, '') ?? '',
      content: grid.syllables[values[cell]] ?? { key: 'labels.empty' },
    };
    const key = getCellKind(board, cell) === 'given' ? 'labels.givenSlot' : 'labels.slot';
    return { frame: layout.slotFrames[cell], label: { key, params } };
  }

  function getClueLabel(cord: number): Message {
    const [first, second] = givens.cords[cord].map((cell) => positions[cell]);
    return {
      key: 'labels.cord',
      params: {
        firstBlock: grid.slots[first.slot].name,
        firstNumber: first.position + 1,
        secondBlock: grid.slots[second.slot].name,
        secondNumber: second.position + 1,
      },
    };
  }

  return (
    <WordBoard
      {...{ board, layout, grid, describeTarget, getClueLabel }}
      hidesQuestionMarks
      renderOverlay={(scale) => (
        <BlockBadgeOverlay blockFrames={layout.blockFrames} scale={scale} />
      )}
      getRelatedFrames={({ cell }) => [layout.blockFrames[positions[cell].slot]]}
    >
      <Panel blockFrames={layout.blockFrames} boardHeight={layout.height} hasFrieze={hasFrieze} />
      {layout.slotFrames.map((frame, cell) => {
        const isEmpty = values[cell] === EMPTY;
        const marks = isEmpty ? pencilMarks[cell] : undefined;
        const trace = grid.partialClues?.[cell];
        return (
          <G key={cell}>
            <GlyphSlot
              frame={frame}
              kind={getCellKind(board, cell)}
              sign={isEmpty ? undefined : getSign(givens, values[cell])}
              caption={grid.syllables[values[cell]]}
              number={trace || marks ? undefined : positions[cell].position + 1}
            />
            {marks && (
              <CandidateList
                frame={insetFrame(frame, 3)}
                labels={marks.map((mark) => grid.syllables[mark])}
              />
            )}
            {trace && (
              <Trace
                frame={frame}
                text={trace.text}
                isCovered={!isEmpty || marks !== undefined}
                isCompleted={completedClues.has(getTraceClue(givens, cell))}
              />
            )}
          </G>
        );
      })}
      {layout.cordEnds.map((ends, cord) => (
        <Cord key={cord} ends={ends} isCompleted={completedClues.has(cord)} />
      ))}
    </WordBoard>
  );
}
