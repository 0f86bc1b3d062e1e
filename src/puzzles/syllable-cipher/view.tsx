import { useMemo, type ReactElement } from 'react';

import type { ControlsProps, PuzzleView, ReferenceProps } from '../../boards/boardProps';
import { SyllableKeypad } from '../../boards/glyphs/SyllableKeypad';
import { WordList } from '../../boards/glyphs/WordList';
import { FACE_CENTER } from '../../boards/input/Key';
import { BoardText } from '../../boards/shapes/BoardText';
import { Board } from './Board';
import { createWordGrid, type CipherGivens } from './givens';

function Controls(controls: ControlsProps<CipherGivens>): ReactElement {
  const { givens } = controls;
  const grid = useMemo(() => createWordGrid(givens), [givens]);
  return (
    <SyllableKeypad
      {...{ controls, grid }}
      renderFace={(syllable, color) => (
        <BoardText {...FACE_CENTER} size={20} color={color}>
          {grid.syllables[syllable]}
        </BoardText>
      )}
    />
  );
}

function Reference(board: ReferenceProps<CipherGivens>): ReactElement {
  const { givens } = board;
  const grid = useMemo(() => createWordGrid(givens), [givens]);
  return <WordList {...{ board, grid }} glosses={givens.words.map(([, gloss]) => gloss)} />;
}

export const view: PuzzleView<CipherGivens> = { Board, Controls, Reference };
