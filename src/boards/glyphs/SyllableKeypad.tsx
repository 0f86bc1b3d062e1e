import type { ReactElement, ReactNode } from 'react';

import { createRange } from '../../engine/arrays';
import type { WordGrid } from '../../engine/techniques/wordGrid';
import { useIsCompact } from '../../theme';
import type { BoardHighlights, ControlsProps } from '../boardProps';
import { Keypad } from '../input/Keypad';
import { renderScrollingKeys } from '../input/ScrollingKeyRow';
import { useIsShortScreen } from '../useBoardScreen';
import { findWordTarget } from './wordTargets';

interface SyllableKeypadProps {
  readonly controls: ControlsProps;
  readonly grid: WordGrid;
  readonly renderFace: (syllable: number, color: string) => ReactNode;
}

/** Whether `highlights` belong to an explanation that concludes about whole words. */
function isWordExplained(grid: WordGrid, highlights: BoardHighlights): boolean {
  const { targetCells, regionCells = [] } = highlights;
  return targetCells !== undefined && regionCells.some((cell) => cell >= grid.cellCount);
}

/**
 * The keypad of a `WordBoard`, with a key for each syllable. On a compact screen it gives its
 * height to the board while a word is explained, since the word list can enter that word. On a
 * short screen its keys scroll in one row.
 */
export function SyllableKeypad({
  controls,
  grid,
  renderFace,
}: SyllableKeypadProps): ReactElement | null {
  const { input, highlights } = controls;
  const isCompact = useIsCompact();
  const isShortScreen = useIsShortScreen();
  if (isCompact && isWordExplained(grid, highlights)) return null;
  // `Keypad` expects the selected target to be a cell.
  const selection = {
    ...input.selection,
    target: findWordTarget(grid, input.selection.target)?.cell,
  };
  return (
    <Keypad
      controls={{ ...controls, input: { ...input, selection } }}
      values={createRange(grid.syllables.length)}
      copyCount={grid.hasDistinctCells ? 1 : undefined}
      getKeyLabel={(syllable) => grid.syllables[syllable]}
      renderFace={renderFace}
      renderKeys={isShortScreen ? renderScrollingKeys : undefined}
    />
  );
}
