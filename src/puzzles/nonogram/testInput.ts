import { listPaintActions, type InputAction, type InputRequest } from '../../boards/testInput';
import type { NonogramGivens } from './givens';

export function listInputActions(request: InputRequest<NonogramGivens>): InputAction[] {
  return listPaintActions(request, request.givens.columnClues.length);
}
