import type { ReactElement, ReactNode } from 'react';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { FACE_CENTER, FACE_SIZE } from '../../boards/input/Key';
import { Keypad } from '../../boards/input/Keypad';
import { useScrollingKeys } from '../../boards/input/ScrollingKeyRow';
import { isEditable } from '../../boards/input/valueMoves';
import { Numeral } from '../../boards/shapes/Numeral';
import { createRange } from '../../engine/arrays';
import { DIGIT_COUNT } from '../stela/digits';
import { Board } from './Board';
import type { DistanceGivens } from './givens';

const DIGITS = createRange(DIGIT_COUNT);
const EXCLUDED_KEY_OPACITY = 0.25;

/** A key fades when the strokes or the period of the selected digit exclude it. */
function Controls(controls: ControlsProps<DistanceGivens>): ReactElement {
  const { target } = controls.input.selection;
  const renderKeys = useScrollingKeys(controls.highlights);
  const hasSlot = target !== undefined && isEditable(controls, target);
  const allowedDigits = hasSlot ? controls.model.domains[target] : DIGITS;

  function renderFace(value: number, color: string): ReactNode {
    const opacity = allowedDigits.includes(value) ? 1 : EXCLUDED_KEY_OPACITY;
    return <Numeral {...FACE_CENTER} size={FACE_SIZE} {...{ value, color, opacity }} />;
  }

  return <Keypad {...{ controls, renderFace, renderKeys }} values={DIGITS} />;
}

export const view: PuzzleView<DistanceGivens> = { Board, Controls };
