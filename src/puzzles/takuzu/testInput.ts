import { listPaintActions, type InputAction, type InputRequest } from '../../boards/testInput';
import type { TakuzuGivens } from './givens';

export function listInputActions(request: InputRequest<TakuzuGivens>): InputAction[] {
  return listPaintActions(request, request.givens.grid.length);
}
