import { listPaintActions, type InputAction, type InputRequest } from '../../boards/testInput';
import type { BarAndDotGivens } from './givens';

export function listInputActions(request: InputRequest<BarAndDotGivens>): InputAction[] {
  return listPaintActions(request, request.givens.columnTotals.length);
}
