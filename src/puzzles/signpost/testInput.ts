import {
  getLinkActions,
  listRequiredPlacements,
  type InputAction,
  type InputRequest,
} from '../../boards/testInput';

export function listInputActions(request: InputRequest): InputAction[] {
  return listRequiredPlacements(request).flatMap(({ cell, value }) =>
    getLinkActions([cell, value], request.canDrag),
  );
}
