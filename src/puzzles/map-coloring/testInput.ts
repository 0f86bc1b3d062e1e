import { listPaintActions, type InputAction, type InputRequest } from '../../boards/testInput';

/** Districts form no rows, so each is a run of its own. */
export function listInputActions(request: InputRequest): InputAction[] {
  return listPaintActions(request, 1);
}
