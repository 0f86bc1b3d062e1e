import { listPaintActions, type InputAction, type InputRequest } from '../../boards/testInput';
import type { TentsGivens } from './givens';

export function listInputActions(request: InputRequest<TentsGivens>): InputAction[] {
  return listPaintActions(request, request.givens.columnCounts.length);
}
