import {
  getLinkActions,
  listRequiredPlacements,
  type InputAction,
  type InputRequest,
} from '../../boards/testInput';
import { createDominoGrid, type DominosaGivens } from './givens';

export function listInputActions(request: InputRequest<DominosaGivens>): InputAction[] {
  const { links } = createDominoGrid(request.givens);
  return listRequiredPlacements(request).flatMap(({ cell }) =>
    getLinkActions(links[cell], request.canDrag),
  );
}
