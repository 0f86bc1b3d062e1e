import { listWordActions } from '../../boards/glyphs/testInput';
import type { InputAction, InputRequest } from '../../boards/testInput';
import { createWordGrid, type CrosswordGivens } from './givens';

export function listInputActions(request: InputRequest<CrosswordGivens>): InputAction[] {
  const { givens, model, solution, canDrag } = request;
  return listWordActions(createWordGrid(givens), model.givenValues, solution, canDrag);
}
