import { useMemo, useState, type ReactElement } from 'react';

import { getTechniqueVariant } from '../../puzzles/content';
import { createExampleBoard } from './exampleBoard';
import { FrameBoard } from './FrameBoard';
import { getTechniqueFrames } from './frames';
import { StepCard } from './StepCard';

/** Lets a square board span a small phone, with the stepper and an explanation under it. */
const BOARD_HEIGHT_RATIO = 0.52;

interface WorkedPositionProps {
  typeId: string;
  techniqueKey: string;
}

/** A position where the technique applies. Give it a `key`: it keeps the index of its frame. */
export function WorkedPosition({ typeId, techniqueKey }: WorkedPositionProps): ReactElement {
  const board = useMemo(
    () => createExampleBoard(getTechniqueVariant(typeId, techniqueKey)),
    [typeId, techniqueKey],
  );
  const { frames, techniqueIndex } = useMemo(
    () => getTechniqueFrames(board.model, board.solution, techniqueKey),
    [board, techniqueKey],
  );
  const [index, setIndex] = useState(techniqueIndex);
  return (
    <FrameBoard
      board={board}
      frame={frames[index]}
      heightRatio={BOARD_HEIGHT_RATIO}
      explanation={
        <StepCard
          typeId={typeId}
          page={frames[index].page}
          index={index}
          stepCount={frames.length}
          onPrevious={index > 0 ? () => setIndex(index - 1) : undefined}
          onNext={index < frames.length - 1 ? () => setIndex(index + 1) : undefined}
        />
      }
    />
  );
}
