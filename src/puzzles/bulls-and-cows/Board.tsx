import { useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { BoardProps } from '../../boards/boardProps';
import { BoardCanvas } from '../../boards/canvas/BoardCanvas';
import type { BoardTarget } from '../../boards/canvas/boardInteraction';
import { getFramePath, insetFrame } from '../../boards/geometry';
import { BlockBadge } from '../../boards/glyphs/BlockBadge';
import { GlyphSlot } from '../../boards/glyphs/GlyphSlot';
import { tapValueCell } from '../../boards/input/valueMoves';
import { getCellKind } from '../../boards/shapes/CellFace';
import { COMPLETED_CLUE_OPACITY } from '../../boards/shapes/markPaths';
import { MemoizedShapes, ShapeList } from '../../boards/shapes/MemoizedShapes';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { boardColors } from '../../theme';
import { getIndexLetter } from '../indexLetter';
import { CopyShard } from './CopyShard';
import {
  getPartCell,
  getPartName,
  getSlotCount,
  PART_IN,
  PARTS,
  type EmblemGivens,
} from './givens';
import { createLayout } from './layout';
import { MarkedPart } from './MarkedPart';
import { Monument } from './Monument';
import { PartCandidates } from './PartCandidates';
import { createPartMarkMove, getPartMark } from './partMarks';

/** How far a shard's rough edge and shadow can extend beyond its frame. */
const SHARD_OVERHANG = 3;

export function Board(board: BoardProps<EmblemGivens>): ReactElement {
  const { givens, values, pencilMarks, completedClues, highlights, input } = board;
  const layout = useMemo(() => createLayout(givens), [givens]);
  const slotCount = getSlotCount(givens);
  const selectedSlot = input?.selection.target;

  // A hint ignores the player's marks, so its own conclusions replace them while it is shown.
  const marks = PARTS.map((_, part) =>
    highlights.notes
      ? highlights.notes.find(({ cell }) => cell === getPartCell(slotCount, part))?.values[0]
      : getPartMark(board, part),
  );

  // The canvas would cover the parts with notes.
  const canvasHighlights = { ...highlights, notes: undefined };

  function tapTarget(target: number): void {
    if (target >= slotCount) input?.makeMove(createPartMarkMove(board, target - slotCount));
    else tapValueCell(board, target);
  }

  const slotTargets = layout.slotFrames.map((frame, slot): BoardTarget => {
    const part = values[slot] === EMPTY ? { key: 'labels.empty' } : getPartName(values[slot]);
    return { frame, label: { key: 'labels.slot', params: { slot: slot + 1, part } } };
  });
  const partTargets = layout.partFrames.map((frame, part): BoardTarget => {
    const markName = marks[part] === PART_IN ? 'in' : 'out';
    const context = marks[part] === undefined ? 'unmarked' : markName;
    return { frame, label: { key: 'labels.part', params: { context, part: getPartName(part) } } };
  });

  function getClueLabel(clue: number): Message {
    const { parts, exact, misplaced } = givens.copies[clue];
    const params = { copy: getIndexLetter(clue), parts: parts.map(getPartName), exact, misplaced };
    return { key: 'labels.copy', params };
  }

  return (
    <BoardCanvas
      {...{ layout, getClueLabel }}
      board={{ ...board, highlights: canvasHighlights }}
      targets={[...slotTargets, ...partTargets]}
      interaction={{ onTap: tapTarget }}
      selectedFrame={selectedSlot === undefined ? undefined : layout.slotFrames[selectedSlot]}
      relatedFrames={
        selectedSlot === undefined
          ? []
          : layout.copySlotFrames.map((frames) => frames[selectedSlot])
      }
      hidesLessonFade
      hidesQuestionMarks
    >
      <Monument layout={layout} />
      {layout.slotFrames.map((frame, slot) => {
        const candidates = values[slot] === EMPTY ? pencilMarks[slot] : undefined;
        return (
          <MemoizedShapes key={slot}>
            <GlyphSlot
              frame={frame}
              kind={getCellKind(board, slot)}
              sign={values[slot] === EMPTY ? undefined : PARTS[values[slot]].sign}
              number={candidates ? undefined : slot + 1}
            />
            {candidates && <PartCandidates frame={frame} parts={candidates} />}
          </MemoizedShapes>
        );
      })}
      <ShapeList>
        {layout.partFrames.map((frame, part) => (
          <MarkedPart key={part} {...{ frame, part }} mark={marks[part]} />
        ))}
      </ShapeList>
      {givens.copies.map((copy, clue) => {
        const frame = layout.clueFrames[clue];
        const slotFrames = layout.copySlotFrames[clue];
        return (
          <MemoizedShapes key={clue}>
            <CopyShard {...{ copy, clue, frame, slotFrames }} />
            {copy.parts.map((part, slot) => (
              <MarkedPart key={part} frame={slotFrames[slot]} part={part} mark={marks[part]} />
            ))}
            {completedClues.has(clue) && (
              <Path
                d={getFramePath(insetFrame(frame, -SHARD_OVERHANG))}
                fill={boardColors.recess}
                fillOpacity={1 - COMPLETED_CLUE_OPACITY}
              />
            )}
            <BlockBadge
              x={frame.x + 13}
              y={frame.y + frame.height - 12}
              name={getIndexLetter(clue)}
            />
          </MemoizedShapes>
        );
      })}
    </BoardCanvas>
  );
}
