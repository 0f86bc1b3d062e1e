import {
  getLinkActions,
  listRequiredPlacements,
  type InputAction,
  type InputRequest,
} from '../../boards/testInput';
import { createCityMap, getCellLink, type HashiGivens } from './givens';

export function listInputActions(request: InputRequest<HashiGivens>): InputAction[] {
  const { links } = createCityMap(request.givens);
  return listRequiredPlacements(request).flatMap(({ cell }) =>
    getLinkActions(links[getCellLink(cell)], request.canDrag),
  );
}
