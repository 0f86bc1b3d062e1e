import { useIsCompact, useIsTextLarge } from '../../theme';
import type { ControlsProps } from '../boardProps';

/**
 * Whether a keypad of several rows gives its height to the board: on a compact screen or with large
 * text, from the opening of an explanation until the player selects a cell. A lesson needs the keys.
 */
export function useAreKeysHidden({ highlights, input }: ControlsProps): boolean {
  const { target, tool } = input.selection;
  const isExplanationOpen = highlights.targetCells !== undefined && !highlights.isLesson;
  const isCompact = useIsCompact();
  const isTextLarge = useIsTextLarge();
  return (
    (isCompact || isTextLarge) && isExplanationOpen && target === undefined && tool === undefined
  );
}
