import { getLinkActions, type InputAction, type InputRequest } from '../../boards/testInput';
import { getGridSize } from '../../engine/grid';
import type { ShikakuGivens } from './givens';
import { decodeRectangle, getCorners } from './rectangles';

export function listInputActions(request: InputRequest<ShikakuGivens>): InputAction[] {
  const size = getGridSize(request.givens.grid);
  return request.solution.flatMap((shape) =>
    getLinkActions(getCorners(size, decodeRectangle(size, shape)), request.canDrag),
  );
}
