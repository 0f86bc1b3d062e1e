import { listPaintActions, type InputAction, type InputRequest } from '../../boards/testInput';
import type { NurikabeGivens } from './givens';

export function listInputActions(request: InputRequest<NurikabeGivens>): InputAction[] {
  return listPaintActions(request, request.givens.grid[0].length);
}
