import { listPaintActions, type InputAction, type InputRequest } from '../../boards/testInput';
import type { HitoriGivens } from './givens';

export function listInputActions(request: InputRequest<HitoriGivens>): InputAction[] {
  return listPaintActions(request, request.givens.grid[0].length);
}
