import { listPaintActions, type InputAction, type InputRequest } from '../../boards/testInput';
import type { AkariGivens } from './givens';

export function listInputActions(request: InputRequest<AkariGivens>): InputAction[] {
  return listPaintActions(request, request.givens.rows[0].length);
}
