import { listPaintActions, type InputAction, type InputRequest } from '../../boards/testInput';
import type { AquariumGivens } from './givens';

export function listInputActions(request: InputRequest<AquariumGivens>): InputAction[] {
  return listPaintActions(request, request.givens.columnCounts.length);
}
