import type { ReactElement } from 'react';

import { useStableCallback } from '../../components/useStableCallback';
import type { Message } from '../../engine/message';
import type { BoardProps } from '../boardProps';
import { selectFrames, type BoardLayout, type Frame } from '../geometry';
import { AccessibleElement, type ElementStatus } from './AccessibleElement';
import type { BoardInteraction, BoardTarget } from './boardInteraction';

interface AccessibilityLayerProps {
  readonly board: BoardProps;
  readonly layout: BoardLayout;
  readonly scale: number;
  readonly targets: readonly (BoardTarget | undefined)[];
  readonly getClueLabel?: (clue: number) => Message | undefined;
  readonly interaction?: BoardInteraction;
}

/** Presents a board's clues and targets to screen readers. Activating a target taps it. */
export function AccessibilityLayer({
  board,
  layout,
  scale,
  targets,
  getClueLabel,
  interaction,
}: AccessibilityLayerProps): ReactElement {
  const { typeId, highlights, completedClues, input } = board;
  const tapTarget = useStableCallback((target: number) => interaction?.onTap(target));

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
      {layout.clueFrames.map((frame, clue) => {
        const label = frame && getClueLabel?.(clue);
        if (!frame || !label) return null;
        return (
          <AccessibleElement
            key={clue}
            {...{ typeId, frame, scale, label }}
            testID={`clue-${clue}`}
            index={clue}
            status={getClueStatus(clue)}
          />
        );
      })}
      {targets.map(
        (target, index) =>
          target && (
            <AccessibleElement
              key={index}
              {...{ typeId, index, scale }}
              testID={`target-${index}`}
              frame={target.frame}
              label={target.label}
              status={getTargetStatus(target.frame)}
              isSelected={input?.selection.target === index}
              onActivate={input && interaction && tapTarget}
            />
          ),
      )}
    </>
  );
}
