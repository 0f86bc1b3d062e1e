import { useMemo } from 'react';

import { findCompletedClues } from '../engine/boardChecks';
import type { BoardState } from './boardProps';

const NO_PENCIL_MARKS: BoardState['pencilMarks'] = {};

export function useBoardState(
  { typeId, givens, model }: Pick<BoardState, 'typeId' | 'givens' | 'model'>,
  values: BoardState['values'],
  pencilMarks = NO_PENCIL_MARKS,
): BoardState {
  const completedClues = useMemo(() => findCompletedClues(model, values), [model, values]);
  return { typeId, givens, model, values, pencilMarks, completedClues };
}
