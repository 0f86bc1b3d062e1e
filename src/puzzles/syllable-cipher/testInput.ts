import { listWordActions } from '../../boards/glyphs/testInput';
import type { InputAction, InputRequest } from '../../boards/testInput';
import { createWordGrid, type CipherGivens } from './givens';

export function listInputActions(request: InputRequest<CipherGivens>): InputAction[] {
  const { givens, model, solution } = request;
  return listWordActions(createWordGrid(givens), model.givenValues, solution);
}
