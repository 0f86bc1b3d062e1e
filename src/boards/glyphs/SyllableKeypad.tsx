import type { ReactElement, ReactNode } from 'react';

import { createRange } from '../../engine/arrays';
import type { WordGrid } from '../../engine/techniques/wordGrid';
import type { ControlsProps } from '../boardProps';
import { Keypad } from '../input/Keypad';
import { findWordTarget } from './wordTargets';

interface SyllableKeypadProps {
  readonly controls: ControlsProps;
  readonly grid: WordGrid;
  readonly renderFace: (syllable: number, color: string) => ReactNode;
}

/** The keypad of a `WordBoard`, with a key for each syllable. */
export function SyllableKeypad({ controls, grid, renderFace }: SyllableKeypadProps): ReactElement {
  const { input } = controls;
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
    />
  );
}
