import { useState, type ReactElement } from 'react';

import { useStableCallback } from '../../components/useStableCallback';
import type { Message } from '../../engine/message';
import { usePuzzleTranslator } from '../../i18n/usePuzzleTranslator';
import type { BoardProps } from '../boardProps';
import { selectFrames, type BoardLayout, type Frame } from '../geometry';
import { ShapeList } from '../shapes/MemoizedShapes';
import { AccessibleElement, type ElementStatus } from './AccessibleElement';
import type { BoardInteraction, BoardTarget } from './boardInteraction';

interface AccessibilityLayerProps {
  readonly board: BoardProps;
  readonly layout: BoardLayout;
  readonly targets: readonly (BoardTarget | undefined)[];
  readonly getClueLabel?: (clue: number) => Message | undefined;
  readonly interaction?: BoardInteraction;
}

/** Presents a board's clues and targets to screen readers. Activating a target taps it. */
export function AccessibilityLayer({
  board,
  layout,
  targets,
  getClueLabel,
  interaction,
}: AccessibilityLayerProps): ReactElement {
  const { typeId, highlights, completedClues, input } = board;
  const translate = usePuzzleTranslator(typeId);
  const sharedProps = { translate, boardWidth: layout.width, boardHeight: layout.height };
  const tapTarget = useStableCallback((target: number) => input && interaction?.onTap(target));
  // A Seal removes `input`. The targets keep their props then, so that it does not render them all.
  const [hadInputOnMount] = useState(input !== undefined);
  const hasActions = interaction !== undefined && (input !== undefined || hadInputOnMount);

  const errorFrames = selectFrames(layout.cellFrames, highlights.errorCells);
  const hintedFrames = selectFrames(layout.cellFrames, highlights.targetCells);
  function getTargetStatus(frame: Frame): ElementStatus | undefined {
    if (errorFrames.includes(frame)) return 'wrong';
    return hintedFrames.includes(frame) ? 'hinted' : undefined;
  }
  function getClueStatus(clue: number): ElementStatus | undefined {
    if (highlights.errorClues?.includes(clue)) return 'unmet';
    if (highlights.evidenceClues?.includes(clue)) return 'hinted';
    return completedClues.has(clue) ? 'completed' : undefined;
  }

  return (
    <>
      <ShapeList>
        {layout.clueFrames.map((frame, clue) => {
          const label = frame && getClueLabel?.(clue);
          if (!frame || !label) return null;
          return (
            <AccessibleElement
              key={clue}
              {...sharedProps}
              {...{ frame, label }}
              testID={`clue-${clue}`}
              index={clue}
              status={getClueStatus(clue)}
            />
          );
        })}
      </ShapeList>
      <ShapeList>
        {targets.map(
          (target, index) =>
            target && (
              <AccessibleElement
                key={index}
                {...sharedProps}
                index={index}
                testID={`target-${index}`}
                frame={target.frame}
                label={target.label}
                status={getTargetStatus(target.frame)}
                isSelected={input?.selection.target === index}
                onActivate={hasActions ? tapTarget : undefined}
              />
            ),
        )}
      </ShapeList>
    </>
  );
}
