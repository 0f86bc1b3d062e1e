import { listWordActions } from '../../boards/glyphs/testInput';
import type { InputAction, InputRequest } from '../../boards/testInput';
import { createWordGrid, type SpellingGivens } from './givens';

export function listInputActions(request: InputRequest<SpellingGivens>): InputAction[] {
  const { givens, model, solution } = request;
  return listWordActions(createWordGrid(givens), model.givenValues, solution);
}
