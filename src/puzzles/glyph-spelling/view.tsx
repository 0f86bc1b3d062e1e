import { useMemo, type ReactElement } from 'react';

import type { ControlsProps, PuzzleView, ReferenceProps } from '../../boards/boardProps';
import { GlyphSign } from '../../boards/glyphs/GlyphSign';
import { SyllableKeypad } from '../../boards/glyphs/SyllableKeypad';
import { WordList } from '../../boards/glyphs/WordList';
import { FACE_CENTER } from '../../boards/input/Key';
import { BoardText } from '../../boards/shapes/BoardText';
import { Board } from './Board';
import { createWordGrid, getSign, type SpellingGivens } from './givens';

const KEY_SIGN_FRAME = { x: 10, y: 3.5, width: 24, height: 24 };

function Controls(controls: ControlsProps<SpellingGivens>): ReactElement {
  const { givens } = controls;
  const grid = useMemo(() => createWordGrid(givens), [givens]);
  return (
    <SyllableKeypad
      {...{ controls, grid }}
      renderFace={(syllable, color) => (
        <>
          <GlyphSign sign={getSign(givens, syllable)} frame={KEY_SIGN_FRAME} color={color} />
          <BoardText x={FACE_CENTER.x} y={34} size={14} color={color}>
            {grid.syllables[syllable]}
          </BoardText>
        </>
      )}
    />
  );
}

function Reference(board: ReferenceProps<SpellingGivens>): ReactElement {
  const { givens } = board;
  const grid = useMemo(() => createWordGrid(givens), [givens]);
  return <WordList {...{ board, grid }} glosses={givens.words.map(([, gloss]) => gloss)} />;
}

export const view: PuzzleView<SpellingGivens> = { Board, Controls, Reference };
